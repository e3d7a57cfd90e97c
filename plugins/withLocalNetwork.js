import plugins from 'expo/config-plugins.js';

const REASON =
    'Rouse uses your local network to wake your computers, see which are online and shut them down.';

/** A broadcast needs the multicast entitlement, but signing with it fails until Apple has granted it. */
export default function withLocalNetwork(config, { multicast }) {
    const explained = plugins.withInfoPlist(config, (mod) => {
        mod.modResults.NSLocalNetworkUsageDescription = REASON;
        return mod;
    });
    return plugins.withEntitlementsPlist(explained, (mod) => {
        if (multicast) mod.modResults['com.apple.developer.networking.multicast'] = true;
        return mod;
    });
}
