import { observe } from '../../utils/observe.js';
import { requireNetwork, selectNetwork } from '../network/slice.js';
import { discoveryChanged, selectDiscovery } from './slice.js';

export function createDiscoveryCommands(context) {
    const { store, events } = context;
    let searching = null;

    function cancelFind() {
        searching?.abort();
        if (selectDiscovery(store.getState()).phase === 'searching')
            store.dispatch(discoveryChanged({ phase: 'cancelled' }));
    }

    /** Results and progress go into the state as they come. It resolves when the search has ended. */
    async function findComputers() {
        requireNetwork(store.getState());
        searching?.abort();
        searching = new AbortController();
        const { signal } = searching;
        const report = (changes) => signal.aborted || store.dispatch(discoveryChanged(changes));

        report({ phase: 'searching', progress: 0, narrowedTo: [], found: [] });
        const { search } = await import('./search.js');
        await search(context, selectNetwork(store.getState()).local, { signal, report });
        report({ phase: 'done', progress: 1 });
    }

    observe(store, (state) => state.network.local, cancelFind);
    events.on('stop', cancelFind);

    return { findComputers, cancelFind };
}
