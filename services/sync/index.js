import { startSyncEngine } from './engine.js';
import { merge } from './merge.js';
import { syncMetaChanged } from './slice.js';

export function createSyncCommands(context) {
    const { platform, store, events, ledger } = context;
    const sync = platform.syncStore ? startSyncEngine(context) : () => {};

    // Old tombstones are purged with or without iCloud. A failed write is tried again at the next launch.
    events.on('loaded', () =>
        ledger.commit((local) => merge(local, [], platform.clock.now()), 'icloud').catch(() => {}),
    );

    async function syncNow() {
        await sync();
    }

    /** The user's yes to merging this device's list into the account that is now signed in. */
    async function acceptSyncAccount() {
        store.dispatch(syncMetaChanged({ accountChanged: false, accountToken: null }));
        await sync();
    }

    return { syncNow, acceptSyncAccount };
}
