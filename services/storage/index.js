import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import { problemOf } from '../../utils/Problem.js';
import { STORED_SECTIONS } from './format.js';
import { loadStore } from './load.js';
import { selectStorage, storageChanged } from './slice.js';
import { createWriteQueue } from './writeQueue.js';

/** The Redux store over these slices, and the `persistence` that keeps it on the platform's storage. */
export function createStoredState(slices, storage) {
    const queue = createWriteQueue(storage, () => store.getState());
    let loaded = null;

    /** Resolves once the state has landed. When it can't, `undo` runs before the failure is thrown. */
    async function flush({ undo } = {}) {
        await queue.write(undo);
        store.dispatch(storageChanged({ writeProblem: null }));
    }

    const reducer = persistReducer(
        {
            key: 'rouse',
            whitelist: STORED_SECTIONS,
            // By default, redux-persist starts empty after a slow or failed read, and then overwrites the list.
            timeout: 0,
            getStoredState: async () => loaded.sections,
            serialize: false,
            storage: { setItem: async () => selectStorage(store.getState()).phase === 'ready' && flush() },
            writeFailHandler: (error) => store.dispatch(storageChanged({ writeProblem: problemOf(error) })),
        },
        combineSlices(...slices),
    );
    const store = configureStore({ reducer, middleware: () => [], devTools: false });

    /** Nothing is written until this has succeeded. */
    async function load() {
        store.dispatch(storageChanged({ phase: 'loading' }));
        try {
            loaded = await loadStore(storage);
        } catch (error) {
            store.dispatch(storageChanged({ phase: 'failed', loadProblem: problemOf(error) }));
            throw error;
        }
        await new Promise((resolve) => persistStore(store, null, resolve));
        if (!loaded.recovery) queue.assumeWritten();
        store.dispatch(storageChanged({ phase: 'ready', loadProblem: null, recovery: loaded.recovery }));
    }

    async function close() {
        if (selectStorage(store.getState()).phase !== 'ready') return;
        const lastWrite = flush().catch(() => {});
        store.dispatch(storageChanged({ phase: 'closed' }));
        await lastWrite;
        await queue.idle();
    }

    return { store, persistence: { load, flush, close } };
}
