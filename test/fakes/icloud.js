import { syncStoreOver } from '../../services/sync/keyValueStore.js';

/**
 * iCloud's key-value store at its worst. Each device writes to its own copy, and nothing reaches the server or
 * comes back from it until the test says so, in whatever order the test likes.
 */
export function createFakeICloud() {
    const server = {};
    const replicas = [];
    const inFlight = [];

    function join() {
        const replica = {
            values: {},
            pushedKeys: [],
            signedIn: true,
            token: 'owner',
            isRefusing: false,
            notify() {},
        };
        function write(key, value) {
            if (replica.isRefusing) throw new Error('The store refused the write.');
            if (value === undefined) delete replica.values[key];
            else replica.values[key] = value;
            inFlight.push({ replica, key, value });
        }
        replica.store = syncStoreOver({
            account: async () => ({ signedIn: replica.signedIn, token: replica.token }),
            getAll: async () => ({ ...replica.values }),
            async setMany(entries) {
                Object.entries(entries).forEach(([key, value]) => write(key, value));
                replica.pushedKeys.push(...Object.keys(entries));
            },
            removeMany: async (keys) => keys.forEach((key) => write(key, undefined)),
            onChange(listener) {
                replica.notify = listener;
                return () => (replica.notify = () => {});
            },
        });
        replicas.push(replica);
        return replica;
    }

    /** One write reaches the server, where the last to arrive wins. */
    function upload(index = 0) {
        const [{ key, value } = {}] = inFlight.splice(index % inFlight.length, 1);
        if (value === undefined) delete server[key];
        else server[key] = value;
    }

    function download(replica) {
        if (!replica.signedIn) return null;
        replica.values = { ...server };
        return replica.notify('server');
    }

    async function settle() {
        for (let round = 0; round === 0 || inFlight.length > 0; round += 1) {
            if (round > 10) throw new Error('The devices keep writing.');
            while (inFlight.length > 0) upload();
            await Promise.all(replicas.map(download));
        }
    }

    return { server, inFlight, join, upload, download, settle };
}
