import plugins from 'expo/config-plugins.js';

/** The list goes in the key-value store. CloudKit is only asked who is signed in, and its container stays empty. */
export default function withICloud(config) {
    const { bundleIdentifier } = config.ios;
    return plugins.withEntitlementsPlist(config, (mod) => {
        Object.assign(mod.modResults, {
            'com.apple.developer.ubiquity-kvstore-identifier': `$(TeamIdentifierPrefix)${bundleIdentifier}`,
            'com.apple.developer.icloud-services': ['CloudKit'],
            'com.apple.developer.icloud-container-identifiers': [`iCloud.${bundleIdentifier}`],
        });
        return mod;
    });
}
