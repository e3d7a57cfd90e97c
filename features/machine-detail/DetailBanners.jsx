import Banner from '../../components/Banner.jsx';
import ProblemBanner from '../../components/ProblemBanner.jsx';
import { PORTS } from '../../constants/machine.js';
import { useCommands } from '../../hooks/useCommands.js';
import { machinePath, useGo } from '../../hooks/useGo.js';
import { useMemory, useStatus } from '../../hooks/useMachine.js';
import { useToast } from '../../hooks/useToast.js';

const SYMPTOM_CODES = { refused: 'probeRefused', unresolved: 'hostUnresolved' };

/** What the status means, where that takes more than a line, and the way on from it. */
export default function DetailBanners({ machine: { id, host, streamCheck } }) {
    const commands = useCommands();
    const toast = useToast();
    const go = useGo();
    const { state, symptom, wakeFailure, detectedPort } = useStatus(id);
    const { sleptAt } = useMemory(id);
    const linkTo = (page, title) => [{ title, onPress: () => go.into(machinePath(id, page)) }];

    async function turnStreamingCheckOn() {
        const { problem } = await commands.saveMachine({
            id,
            changes: { streamCheck: true, streamPort: PORTS.stream },
        });
        toast.complain(problem);
    }

    return (
        <>
            {wakeFailure === 'neverWoke' ? (
                <ProblemBanner problem={{ code: wakeFailure }} actions={linkTo('help', 'Find out why')} />
            ) : (
                <ProblemBanner problem={wakeFailure && { code: wakeFailure }} tone="waking" />
            )}
            {state === 'offline' && symptom && (
                <ProblemBanner
                    problem={{ code: SYMPTOM_CODES[symptom], host }}
                    tone="waking"
                    actions={linkTo('edit', 'Change it')}
                />
            )}
            {host === '' && (
                <Banner
                    title="Add its address to see its status"
                    advice="Rouse can wake this computer, but needs its host to tell when it is up."
                    actions={linkTo('edit', 'Add the address')}
                />
            )}
            {Boolean(sleptAt) && (
                <Banner
                    title="Left alone while it sleeps"
                    advice="A probe could wake it, so none is sent until you wake or refresh it."
                />
            )}
            {state === 'online' && detectedPort === PORTS.stream && !streamCheck && (
                <Banner
                    tone="streaming"
                    title="This computer can stream games"
                    advice="Rouse can show the moment that it is ready."
                    actions={[{ title: 'Turn on the streaming check', onPress: turnStreamingCheckOn }]}
                />
            )}
        </>
    );
}
