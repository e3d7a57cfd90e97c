import { requireNativeModule } from 'expo';
import { syncStoreOver } from '../services/sync/keyValueStore.js';

const ICloudKeyValues = requireNativeModule('ICloudKeyValues');

async function account() {
    const status = await ICloudKeyValues.accountStatus();
    // Not the same as being signed out, so the engine must try again.
    if (status === 'unknown') throw new Error("iCloud didn't say whether an account is signed in.");
    const signedIn = status === 'signedIn';
    // CloudKit may need the internet to name the account. The engine decides what to do without it.
    return { signedIn, token: signedIn ? await ICloudKeyValues.accountToken().catch(() => null) : null };
}

export const syncStore = syncStoreOver({
    account,
    getAll: () => ICloudKeyValues.getAll(),
    setMany: (entries) => ICloudKeyValues.setMany(entries),
    removeMany: (keys) => ICloudKeyValues.removeMany(keys),
    onChange(listener) {
        const subscription = ICloudKeyValues.addListener('onChange', ({ reason }) => listener(reason));
        return () => subscription.remove();
    },
});
