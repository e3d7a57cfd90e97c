import ipaddr from 'ipaddr.js';

const { IPv4 } = ipaddr;

export const isIpv4 = (text) => IPv4.isValidFourPartDecimal(text);

const cidrOf = ({ address, prefix }) => `${address}/${prefix}`;

/** A network is `{address, prefix}`: this device's address on it, and the length of its mask. */
export const subnetOf = (network) => `${IPv4.networkAddressFromCIDR(cidrOf(network))}/${network.prefix}`;

export const broadcastOf = (network) => IPv4.broadcastAddressFromCIDR(cidrOf(network)).toString();

export const networkHolds = (network, address) =>
    isIpv4(address) && IPv4.parse(address).match(IPv4.parse(network.address), network.prefix);

/** The length of a dotted mask, or null for anything that isn't one. */
export const prefixOfMask = (mask) => (isIpv4(mask) ? IPv4.parse(mask).prefixLengthFromSubnetMask() : null);

/** Whether a computer could have this address, as against a group, a mask or "none". */
export const isHostAddress = (address) => {
    if (!isIpv4(address)) return false;
    const [first] = IPv4.parse(address).octets;
    return first > 0 && first < 224;
};

export const findAddresses = (text) =>
    (text.match(/(?<![\w.])\d{1,3}(?:\.\d{1,3}){3}(?!\w|\.\d)/g) ?? []).filter(isIpv4);

/** Every address that a computer on this network could have. */
export function hostAddressesOf(network) {
    const base = IPv4.networkAddressFromCIDR(cidrOf(network)).octets.reduce(
        (sum, octet) => sum * 256 + octet,
    );
    return Array.from({ length: Math.max(2 ** (32 - network.prefix) - 2, 0) }, (_, index) =>
        [24, 16, 8, 0].map((shift) => ((base + index + 1) >>> shift) & 255).join('.'),
    );
}
