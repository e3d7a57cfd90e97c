const SERVICE = 'Rouse';

// The library's other Linux store forgets everything at a reboot.
const OPTIONS = { linux: { store: 'secret-service' } };

async function entry(key) {
    const { AsyncEntry } = await import('@napi-rs/keyring');
    return new AsyncEntry(SERVICE, key, OPTIONS);
}

const get = async (key) => (await (await entry(key)).getPassword()) ?? null;

export const keychain = {
    get,
    set: async (key, secret) => (await entry(key)).setPassword(secret),
    remove: async (key) => void (await (await entry(key)).deleteCredential()),
    isAvailable: () =>
        get('availability').then(
            () => true,
            () => false,
        ),
};
