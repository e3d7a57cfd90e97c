import { Problem } from '../../utils/Problem.js';
import { readSecureOn } from '../wake/magicPacket.js';
import { append, move, revise } from './records.js';
import { readFields } from './schema.js';

export function createMachineCommands({ platform: { clock, random }, ledger, secrets }) {
    /**
     * Adds a machine, or with `id` writes `changes` over the current record.
     * `sshPassword` and `secureOnPassword` stay as they are when left out, and '' removes them.
     */
    async function saveMachine({ id, changes, sshPassword, secureOnPassword }) {
        const secureOn = secureOnPassword === undefined ? null : readSecureOn(secureOnPassword);
        const machineId = id ?? random.uuid();

        function plan(records) {
            const current = id && ledger.get(id);
            const flag = secureOn && { secureOn: Boolean(secureOn.digits) };
            const { fields, faults } = readFields({ ...current, ...changes, ...flag });
            if (faults || secureOn?.fault) {
                const secureOnFault = secureOn?.fault && { secureOnPassword: secureOn.fault };
                throw new Problem('invalidFields', { faults: { ...faults, ...secureOnFault } });
            }
            if (!current) return append(records, [{ id: machineId, ...fields }], clock.now());
            // Saving an untouched form must not outdate an edit that is still on its way from another device.
            const isSame = JSON.stringify({ ...current, ...fields }) === JSON.stringify(current);
            return isSame ? [] : [revise(current, fields, clock.now())];
        }

        await ledger.commit(plan);
        const secretProblem = await secrets.update(machineId, {
            ssh: sshPassword,
            secureOn: secureOn?.digits,
        });
        return { id: machineId, secretProblem };
    }

    async function deleteMachine({ id }) {
        await ledger.commit(() => [revise(ledger.get(id), { deleted: true }, clock.now())]);
        await secrets.settled();
    }

    async function moveMachine({ id, beforeId }) {
        await ledger.commit((records) => move(records, ledger.get(id), beforeId, clock.now()));
    }

    return { saveMachine, deleteMachine, moveMachine };
}
