import { wakeTimed } from '../../services/memory/slice.js';
import { computer } from '../support/loopback.js';
import { macNumber } from '../support/machines.js';

export const LONG_NAME = 'Workstation in the attic behind the door';
export const CJK_NAME = '書斎のゲーミングパソコン';

const at = (number, machine, more) =>
    computer({ mac: macNumber(0xa1b2c3d400 + number), host: `192.0.2.${number}`, ...machine }, more);

export const HOUSEHOLD = [
    at(
        20,
        { name: 'Gaming PC', kind: 'PC', os: 'windows', streamCheck: true },
        { isOn: true, ports: { 22: 0, 47989: 0 }, fastStartup: true },
    ),
    at(30, { name: 'NAS', kind: 'NAS' }, { isOn: true, ports: { 22: 0, 445: 0 } }),
    at(40, { name: 'Server' }),
    at(50, { name: LONG_NAME, kind: 'PC', streamCheck: true }),
    at(60, { name: CJK_NAME, kind: 'Mac', sshUser: null }),
];

export function rememberWakes({ store, ids }) {
    for (const id of ids.slice(0, 4)) {
        [23, 26, 24, 31, 22, 24, 25].forEach((seconds, index) =>
            store.dispatch(
                wakeTimed({
                    id,
                    at: Date.now() - (9 - index) * 86_400_000,
                    onlineMs: seconds * 1000,
                    streamMs: seconds * 1400,
                }),
            ),
        );
    }
}
