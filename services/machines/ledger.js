import PQueue from 'p-queue';
import { Problem } from '../../utils/Problem.js';
import { recordsPut, recordsRestored, selectMachine, selectRecords } from './slice.js';

/** The one way in which the list changes, for the editor, sync and import alike. */
export function createLedger({ store, persistence, events }) {
    const queue = new PQueue({ concurrency: 1 });

    /**
     * Saves all of the records that `plan` makes from the current ones, or none of them.
     * `origin` is 'user', 'import', 'icloud' or 'nearby'. Gives each change as `{before, after}`.
     */
    const commit = (plan, origin = 'user') =>
        queue.add(async () => {
            const current = selectRecords(store.getState());
            const records = plan(current);
            if (records.length === 0) return [];

            store.dispatch(recordsPut({ records, origin }));
            await persistence.flush({ undo: () => store.dispatch(recordsRestored(current)) });

            const changes = records.map((after) => ({ before: current[after.id], after }));
            events.emit('committed', { changes, origin });
            return changes;
        });

    /** The records once every save under way has landed or been undone. */
    const saved = () => queue.add(() => selectRecords(store.getState()));

    function get(id) {
        const machine = selectMachine(store.getState(), id);
        if (!machine) throw new Problem('machineGone');
        return machine;
    }

    return { commit, saved, get };
}
