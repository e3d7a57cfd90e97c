import { useSelector } from 'react-redux';
import AppText from '../../components/AppText.jsx';
import Button from '../../components/Button.jsx';
import FactRow from '../../components/FactRow.jsx';
import ProblemBanner from '../../components/ProblemBanner.jsx';
import Row from '../../components/Row.jsx';
import Screen from '../../components/Screen.jsx';
import Section from '../../components/Section.jsx';
import StatusLine from '../../components/StatusLine.jsx';
import { StethoscopeIcon } from '../../components/icons.js';
import { OS_NAMES } from '../../constants/machine.js';
import { useFindings } from '../../hooks/useFindings.js';
import { machinePath, useGo } from '../../hooks/useGo.js';
import { useMemory, useStatus, useStatusLine } from '../../hooks/useMachine.js';
import { stepsFor } from '../../services/checkup/steps.js';
import { selectWakes } from '../../services/memory/slice.js';
import { formatMoment } from '../../utils/formatTime.js';
import { formatMac } from '../../utils/mac.js';
import FindingList from './FindingList.jsx';

/** Why a machine didn't wake, from what is known while it is off. */
export default function WakeHelpScreen({ machine }) {
    const { id, name, os } = machine;
    const go = useGo();
    const { state, symptom, wakeFailure } = useStatus(id);
    const line = useStatusLine(id);
    const { lastWake } = useMemory(id);
    const findings = useFindings(machine);
    const lastWoke = useSelector((store) => {
        const at = selectWakes(store, id).at(-1)?.at;
        return at && formatMoment(at, Date.now());
    });

    return (
        <Screen title="Why it didn't wake">
            {symptom === 'refused' && (
                <ProblemBanner
                    problem={{ code: 'probeRefused' }}
                    tone="waking"
                    title="It is up, and the probe port is wrong"
                    actions={[{ title: 'Change it', onPress: () => go.into(machinePath(id, 'edit')) }]}
                />
            )}
            <ProblemBanner problem={wakeFailure && { code: wakeFailure }} />
            <Section title="Let Rouse look" isPadded>
                <AppText tone="secondary">
                    Press the power button on {name} once. When it is up, Rouse can read its settings over SSH
                    and find the cause.
                </AppText>
                <StatusLine state={state} text={line} variant="body" />
                <Button
                    title="Check wake setup"
                    icon={StethoscopeIcon}
                    variant="primary"
                    onPress={() => go.into(machinePath(id, 'check'))}
                />
            </Section>
            <Section title="Where the packets went">
                <FactRow name="For MAC" value={formatMac(lastWake?.mac ?? machine.mac)} isCode />
                {lastWake?.routes.map(({ from, to, port }) => (
                    <FactRow
                        key={`${from} ${to}`}
                        name={`From ${lastWake.helperName ?? from ?? 'this device'} to`}
                        value={`${to}:${port}`}
                        isCode
                    />
                ))}
                <FactRow
                    name="Has it ever woken?"
                    value={lastWoke ? `Yes, last ${lastWoke}` : 'Not from this device'}
                />
            </Section>
            <FindingList id={id} findings={findings} />
            <Section title={`On ${OS_NAMES[os]}, likeliest first`}>
                {stepsFor(os, Boolean(lastWoke)).map(([title, advice], index) => (
                    <Row key={title} title={`${index + 1}. ${title}`} detail={advice} />
                ))}
            </Section>
        </Screen>
    );
}
