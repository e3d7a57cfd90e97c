import { Problem } from '../../utils/Problem.js';
import { selectMachine } from '../machines/slice.js';
import { remembered, selectMemory } from '../memory/slice.js';
import { selectUsesTunnel, selectWhereabouts } from '../network/slice.js';

const targetOf = ({ host, sshPort }) => `${host}:${sshPort}`;

/** Pins each machine's first host key on this device, and refuses any other that the user hasn't trusted. */
export function createHostKeys({ store, events }) {
    let metInEditor = null;

    /** `trusted` is a fingerprint that the user has just been shown, and has accepted. */
    function check(machine, offered, trusted) {
        const state = store.getState();
        const pinned = selectMemory(state, machine.id).hostKey;
        if (pinned?.fingerprint === offered.fingerprint) return;
        if (trusted !== offered.fingerprint) {
            if (pinned) throw new Problem('hostKeyChanged', { pinned, offered });
            const isHome = selectWhereabouts(state) === 'home' && !selectUsesTunnel(state, machine);
            if (!isHome) throw new Problem('hostKeyUnconfirmed', { offered });
        }
        if (selectMachine(state, machine.id))
            store.dispatch(remembered({ [machine.id]: { hostKey: offered } }));
        else metInEditor = { target: targetOf(machine), hostKey: offered };
    }

    events.on('committed', ({ changes, origin }) => {
        const facts = {};
        for (const { before, after } of changes.filter((change) => !change.after.deleted)) {
            if (selectMemory(store.getState(), after.id).hostKey) continue;
            if (origin === 'user' && metInEditor?.target === targetOf(after)) {
                facts[after.id] = { hostKey: metInEditor.hostKey };
            }
            // With no pin, nothing else keeps the saved password from an address that someone else chose.
            if (origin !== 'user' && before && targetOf(before) !== targetOf(after)) {
                facts[after.id] = { hostUnconfirmed: true };
            }
        }
        if (Object.keys(facts).length > 0) store.dispatch(remembered(facts));
    });

    return { check };
}
