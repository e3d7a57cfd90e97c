import AppText from '../../components/AppText.jsx';
import Banner from '../../components/Banner.jsx';
import Button from '../../components/Button.jsx';
import CodeBlock from '../../components/CodeBlock.jsx';
import Sheet from '../../components/Sheet.jsx';
import SlideToConfirm from '../../components/SlideToConfirm.jsx';
import SshJobView from '../../components/ssh/SshJobView.jsx';
import { POWER_ACTION_NAMES } from '../../constants/machine.js';
import { useCommands } from '../../hooks/useCommands.js';
import { useFindings } from '../../hooks/useFindings.js';
import { useSshJob } from '../../hooks/useSshJob.js';
import { obstacleToWakingOf } from '../../services/checkup/findings.js';
import PowerOutcome from './PowerOutcome.jsx';

const UNSAVED_WORK = 'Unsaved work on it may be lost.';

const CONSEQUENCES = {
    shutdown: UNSAVED_WORK,
    restart: UNSAVED_WORK,
    sleep: 'Open work stays in memory, and it wakes in seconds.',
    hibernate: 'Open work is written to disk, and then it powers off.',
};

/** Confirms a power action, and then shows its progress and result. Nothing connects before the confirmation. */
export default function PowerSheet({ machine, action, onSwitch, onClose }) {
    const { id, name, sshUser, host, customCommands } = machine;
    const commands = useCommands();
    const job = useSshJob(id);
    const obstacle = obstacleToWakingOf(useFindings(machine));
    const actionName = POWER_ACTION_NAMES[action];

    function close() {
        job.cancel();
        onClose();
    }

    return (
        <Sheet title={`${actionName} ${name}${job.phase === 'idle' ? '?' : ''}`} onClose={close}>
            {job.phase === 'idle' && (
                <>
                    <AppText tone="secondary">
                        Rouse logs in to {host} as {sshUser}. {CONSEQUENCES[action]}
                    </AppText>
                    {customCommands[action] && (
                        <CodeBlock caption="Your command" text={customCommands[action]} />
                    )}
                    {action === 'shutdown' && obstacle && (
                        <Banner
                            tone="waking"
                            title="It won't wake from off"
                            advice={obstacle.text}
                            actions={[{ title: 'Sleep instead', onPress: () => onSwitch('sleep') }]}
                        />
                    )}
                    <SlideToConfirm
                        title={actionName}
                        onConfirm={() =>
                            job.start((answers) => commands.powerMachine({ id, action, answers }))
                        }
                    />
                    <Button title="Cancel" onPress={close} />
                </>
            )}
            {job.isActive && <SshJobView job={job} onClose={close} />}
            {job.phase === 'done' && (
                <>
                    <PowerOutcome machine={machine} />
                    <Button title="Done" onPress={close} />
                </>
            )}
        </Sheet>
    );
}
