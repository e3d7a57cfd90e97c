import { Problem } from '../../utils/Problem.js';
import { readSecureOn } from '../wake/magicPacket.js';
import { append, move, revise } from './records.js';
import { readFields } from './schema.js';

/** The checked `fields`, and the SecureOn digits to store: '' removes them, and undefined keeps them. */
function readEdit(current, changes, secureOnPassword) {
    const customCommands = { ...current?.customCommands, ...changes.customCommands };
    const draft = { ...current, ...changes, customCommands };
    const { fields, faults } = readFields(draft);
    const needsSecureOn = draft.secureOn && (secureOnPassword !== '' || !current?.secureOn);
    const { digits, fault } = needsSecureOn ? readSecureOn(secureOnPassword) : {};
    if (faults || fault)
        throw new Problem('invalidFields', {
            faults: { ...faults, ...(fault && { secureOnPassword: fault }) },
        });
    return { fields, secureOnDigits: current?.secureOn && !draft.secureOn ? '' : digits };
}

export function createMachineCommands({ platform: { clock, random }, ledger, secrets }) {
    /**
     * Adds a machine, or with `id` writes `changes` over the current record.
     * The SSH password stays as it is when left out, and '' removes it.
     */
    async function saveMachine({ id, changes = {}, sshPassword, secureOnPassword = '' }) {
        const machineId = id ?? random.uuid();
        let edit;
        await ledger.commit((records) => {
            const current = id ? ledger.get(id) : undefined;
            edit = readEdit(current, changes, secureOnPassword);
            if (!current) return append(records, [{ id: machineId, ...edit.fields }], clock.now());
            // Saving an untouched form must not outdate an edit that is still on its way from another device.
            const isSame = JSON.stringify({ ...current, ...edit.fields }) === JSON.stringify(current);
            return isSame ? [] : [revise(current, edit.fields, clock.now())];
        });
        const secretProblem = await secrets.update(machineId, {
            ssh: sshPassword,
            secureOn: edit.secureOnDigits,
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
