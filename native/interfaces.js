import { isIpv4, networkHolds, subnetOf } from '../utils/ipv4.js';

// What a phone has on a USB cable, or on Wi-Fi that has given it no address yet.
const SELF_ASSIGNED = { address: '169.254.0.0', prefix: 16 };
// A carrier's own tunnels, such as Wi-Fi calling (RFC 6890).
const CARRIER_SERVICES = { address: '192.0.0.0', prefix: 24 };

const isLocal = ({ kind, address, prefix }) =>
    kind === 'local' && isIpv4(address) && prefix <= 30 && !networkHolds(SELF_ASSIGNED, address);

const isTunnel = ({ kind, address }) => kind === 'tunnel' && !networkHolds(CARRIER_SERVICES, address);

/** Sorts the `{name, kind, address, prefix}` that modules/local-networks lists into local networks and tunnels. */
export const classifyInterfaces = (interfaces) => ({
    local: interfaces.filter(isLocal).map(({ name, address, prefix }) => ({ name, address, prefix })),
    tunnel: interfaces.some(isTunnel),
});

/**
 * The name of the network that Android must be told to use, or null for its default. The default is cellular
 * when Wi-Fi has no internet. Under a VPN nothing is bound, since that would go around the tunnel.
 */
export function networkToBind(interfaces) {
    const local = interfaces.filter(isLocal);
    if (interfaces.some(isTunnel) || local.some(({ isDefault }) => isDefault)) return null;
    return local[0]?.name ?? null;
}

/** Some other address on the network. It avoids the first: iOS lets any app reach a router that serves DNS. */
export function neighbourOn(network) {
    const base = subnetOf(network).split('/')[0];
    return [2, 3]
        .map((offset) => base.replace(/\d+$/, (last) => Number(last) + offset))
        .find((address) => address !== network.address);
}
