import { useSelector, useStore } from 'react-redux';
import Row from '../../components/Row.jsx';
import Section from '../../components/Section.jsx';
import { CopyIcon, KeyRoundIcon, LinkIcon, StethoscopeIcon, TerminalIcon } from '../../components/icons.js';
import { useCopy } from '../../hooks/useCopy.js';
import { machinePath, useGo } from '../../hooks/useGo.js';
import { useMemory } from '../../hooks/useMachine.js';
import { selectDevice } from '../../services/device/slice.js';
import { selectMachines } from '../../services/machines/slice.js';
import { wakeCommandFor } from '../../services/machines/wakeCommand.js';
import { wakeLink } from '../../utils/links.js';

export default function Tools({ machine }) {
    const { id } = machine;
    const { commandLine } = useSelector(selectDevice);
    const { keyLogin } = useMemory(id);
    const store = useStore();
    const copy = useCopy();
    const go = useGo();
    const copyCommand = () =>
        copy(wakeCommandFor(machine, selectMachines(store.getState()), commandLine), 'Command');

    return (
        <Section title="More">
            <Row
                icon={StethoscopeIcon}
                title="Check wake setup"
                detail="Looks over SSH for what would keep it from waking"
                leadsOn
                onPress={() => go.into(machinePath(id, 'check'))}
            />
            <Row
                icon={KeyRoundIcon}
                title="Key login"
                detail={keyLogin ? 'On' : 'Off: Rouse logs in with the password'}
                leadsOn
                onPress={() => go.into(machinePath(id, 'key-login'))}
            />
            {commandLine ? (
                <Row
                    icon={TerminalIcon}
                    title="Copy wake command"
                    detail="For a terminal, a script or a shortcut"
                    onPress={copyCommand}
                />
            ) : (
                <Row
                    icon={LinkIcon}
                    title="Copy wake link"
                    detail="For Shortcuts, Tasker or an NFC tag"
                    onPress={() => copy(wakeLink(id), 'Link')}
                />
            )}
            <Row
                icon={CopyIcon}
                title="Duplicate"
                leadsOn
                onPress={() => go.into({ pathname: '/add', params: { copyOf: id } })}
            />
        </Section>
    );
}
