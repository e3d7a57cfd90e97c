import { meaningsOf, searchMachines } from '../../services/machines/match.js';
import { selectMachines } from '../../services/machines/slice.js';
import { formatMac } from '../../utils/mac.js';
import { EXIT, Failure } from './Failure.js';

const candidateLine = ({ id, name, mac, group }) =>
    `  ${name}  ${formatMac(mac)}  ${id}${group && `  (group ${group})`}`;

/** The machines that a name, MAC, id or group stands for. Otherwise it fails and lists the candidates. */
export function machinesNamed(core, subject) {
    const machines = selectMachines(core.store.getState());
    const meanings = meaningsOf(machines, subject);
    if (meanings.length === 1) return meanings[0];

    const similar = searchMachines(machines, subject);
    const [verdict, candidates] =
        meanings.length > 1
            ? [`"${subject}" is ambiguous. Use a MAC or an id:`, [...new Set(meanings.flat())]]
            : [
                  `No computer or group is called "${subject}". ${machines.length > 0 ? 'Candidates:' : 'The list is empty.'}`,
                  similar.length > 0 ? similar : machines,
              ];
    throw new Failure([verdict, ...candidates.map(candidateLine)].join('\n'), EXIT.misuse);
}
