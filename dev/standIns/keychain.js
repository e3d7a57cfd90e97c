/** A keychain over a plain object. `onChange` lets it be kept in a file. */
export function createKeychain(secrets = {}, onChange = () => {}) {
    return {
        secrets,
        isAvailable: async () => true,
        get: async (key) => secrets[key] ?? null,
        async set(key, secret) {
            secrets[key] = secret;
            onChange();
        },
        async remove(key) {
            delete secrets[key];
            onChange();
        },
    };
}
