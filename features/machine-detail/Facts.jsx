import { useSelector } from 'react-redux';
import FactRow from '../../components/FactRow.jsx';
import Row from '../../components/Row.jsx';
import Section from '../../components/Section.jsx';
import { RefreshCwIcon } from '../../components/icons.js';
import { PORTS } from '../../constants/machine.js';
import { useCommands } from '../../hooks/useCommands.js';
import { useMachine, useMemory, useStatus } from '../../hooks/useMachine.js';
import { sinceText } from '../../services/status/line.js';
import { whyNeverProbed } from '../../services/status/selectors.js';
import { selectLastProbeAt, selectStatus } from '../../services/status/slice.js';
import { formatMoment } from '../../utils/formatTime.js';
import { formatMac } from '../../utils/mac.js';

const TO_THE_SECOND = 'HH:mm:ss';
const NOT_YET = 'None yet';

const PORT_USES = {
    [PORTS.stream]: 'game streaming',
    [PORTS.remoteDesktop]: 'remote desktop',
    [PORTS.ssh]: 'SSH',
    [PORTS.fileSharing]: 'file sharing',
};

export function StatusFacts({ machine }) {
    const { id } = machine;
    const commands = useCommands();
    const { detectedPort } = useStatus(id);
    const lastChange = useSelector((state) => {
        const status = selectStatus(state, id);
        const since = status.state === 'waking' ? status.wakeSentAt : status.since;
        return since === null ? NOT_YET : sinceText({ ...status, since }, Date.now(), TO_THE_SECOND);
    });
    const lastProbe = useSelector((state) => {
        const at = selectLastProbeAt(state, id);
        return at === null ? NOT_YET : formatMoment(at, Date.now(), TO_THE_SECOND);
    });

    if (whyNeverProbed(machine)) return null;
    return (
        <Section title="Status">
            <FactRow name="Last change" value={lastChange} />
            <FactRow
                name="Detected port"
                value={
                    detectedPort
                        ? [detectedPort, PORT_USES[detectedPort]].filter(Boolean).join(' · ')
                        : NOT_YET
                }
            />
            <FactRow name="Last probe" value={lastProbe} />
            <Row icon={RefreshCwIcon} title="Probe now" onPress={() => commands.refresh({ id })} />
        </Section>
    );
}

export function AddressFacts({ machine }) {
    const { hostKey } = useMemory(machine.id);
    const helper = useMachine(machine.helperId);
    return (
        <Section title="Address">
            <FactRow name="MAC address" value={formatMac(machine.mac)} isCode />
            {machine.host !== '' && <FactRow name="Host" value={machine.host} isCode />}
            <FactRow name="Wake goes to" value={`${machine.broadcastAddr}:${machine.wolPort}`} isCode />
            {machine.helperId && <FactRow name="Wake through" value={helper?.name ?? 'A deleted computer'} />}
            {hostKey && <FactRow name={`Host key (${hostKey.type})`} value={hostKey.fingerprint} isCode />}
        </Section>
    );
}
