import { useSelector } from 'react-redux';
import { findingsOf } from '../services/checkup/findings.js';
import { selectNetwork } from '../services/network/slice.js';
import { useMemory } from './useMachine.js';

/** The last wake setup check, judged against the machine as it is now. Empty before the first check. */
export function useFindings(machine) {
    const { checkup } = useMemory(machine.id);
    const { local } = useSelector(selectNetwork);
    return checkup ? findingsOf(machine, checkup.facts, local) : [];
}
