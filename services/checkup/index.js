import { Problem } from '../../utils/Problem.js';
import { readFields } from '../machines/schema.js';
import { selectMachine } from '../machines/slice.js';
import { remembered, selectMemory } from '../memory/slice.js';
import { UNSAVED_ID } from '../ssh/slice.js';

// Stands in for the two fields that the editor may not have yet, and that a login doesn't need.
const ANY_NAME_AND_MAC = { name: 'Unsaved', mac: '020000000001' };

const loadInspection = () => import('./inspect.js');

/** Looks at a computer over SSH. What it saw is remembered, and `findingsOf` judges it against the record. */
export function createCheckupCommands({ platform: { clock }, store, ledger, ssh }) {
    /** With `fix`, a command that the last check offered, it runs that first. */
    async function checkWakeSetup({ id, answers, fix }) {
        const machine = ledger.get(id);
        const { applyFix, inspect } = await loadInspection();
        const lastFacts = selectMemory(store.getState(), id).checkup?.facts;
        const { facts, secretProblem } = await ssh.runJob(machine, answers, async (login) => {
            if (fix) await applyFix(login, fix, lastFacts);
            return { facts: await inspect(login, machine) };
        });
        store.dispatch(remembered({ [id]: { checkup: { at: clock.now(), facts } } }));
        return { secretProblem };
    }

    /** `draft` holds the editor's host, SSH user, SSH port and OS, saved or not. */
    async function fetchMac({ id = UNSAVED_ID, draft, answers }) {
        const { fields, faults } = readFields({ ...draft, ...ANY_NAME_AND_MAC });
        if (faults) throw new Problem('invalidFields', { faults });
        const { findAdapter } = await loadInspection();
        // With no pin, a host that is only typed so far gets neither the saved password nor the machine's first pin.
        const state = store.getState();
        const isKnown = selectMemory(state, id).hostKey || selectMachine(state, id)?.host === fields.host;
        return ssh.runJob(
            { ...fields, id: isKnown ? id : UNSAVED_ID },
            answers,
            (login) => findAdapter(login, fields.os),
            id,
        );
    }

    return { checkWakeSetup, fetchMac };
}
