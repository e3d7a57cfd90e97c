import { machinePath, useGo } from '../hooks/useGo.js';
import ProblemBanner from './ProblemBanner.jsx';

/** Its children where the machine has an SSH login, and else the way to give it one. */
export default function NeedsLogin({ machine, children }) {
    const go = useGo();
    if (machine.sshUser && machine.host) return children;
    return (
        <ProblemBanner
            problem={{ code: 'sshNotSetUp' }}
            tone="accentText"
            actions={[{ title: 'Add a login', onPress: () => go.into(machinePath(machine.id, 'edit')) }]}
        />
    );
}
