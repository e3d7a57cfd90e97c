import { isUsableMac } from '../../utils/mac.js';

/**
 * An adapter is `{name, mac, kind, isUp, addresses, master?}`, where `kind` is 'wired', 'wifi', 'bridge' or
 * 'virtual', and `master` names the bridge or bond that it belongs to.
 */

const holderOf = (adapters, loginAddress) =>
    adapters.find(({ addresses }) => addresses.some(({ address }) => address === loginAddress));

/** The wired adapter that a magic packet must name, or undefined when none has a link. */
export function wiredAdapterOf({ adapters, loginAddress }, savedMac) {
    const holder = holderOf(adapters, loginAddress);
    const linked = adapters.filter(({ kind, isUp, mac }) => kind === 'wired' && isUp && isUsableMac(mac));
    return (
        linked.find(({ mac }) => mac === savedMac) ??
        linked.find((adapter) => holder && (adapter === holder || adapter.master === holder.name)) ??
        linked[0]
    );
}

/** The computer's address and prefix on the network that the adapter is plugged into, or null. */
export function networkOf({ adapters, loginAddress }, wired) {
    const carriers = wired
        ? [wired, adapters.find(({ name }) => name === wired.master)]
        : [holderOf(adapters, loginAddress)];
    const addresses = carriers.flatMap((adapter) => adapter?.addresses ?? []);
    return addresses.find(({ address }) => address === loginAddress) ?? addresses[0] ?? null;
}
