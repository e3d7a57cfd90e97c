import { syncStoreOver } from '../../services/sync/keyValueStore.js';

/** One iCloud account over a plain object. Each `join` is a device's `SyncStore`, which hears the others' writes. */
export function createICloudAccount(
    { token = 'account', signedIn = true } = {},
    values = {},
    onChange = () => {},
) {
    const listeners = new Set();

    function join() {
        let ownListener;
        function announce() {
            onChange();
            listeners.forEach((listener) => listener !== ownListener && listener('server'));
        }
        return syncStoreOver({
            account: async () => ({ signedIn, token }),
            getAll: async () => ({ ...values }),
            setMany: async (entries) => announce(Object.assign(values, entries)),
            removeMany: async (keys) => announce(keys.forEach((key) => delete values[key])),
            onChange(listener) {
                ownListener = listener;
                listeners.add(listener);
                return () => listeners.delete(listener);
            },
        });
    }

    return { values, join };
}
