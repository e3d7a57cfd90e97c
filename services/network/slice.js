import { createSelector, createSlice, lruMemoize } from '@reduxjs/toolkit';
import { Problem } from '../../utils/Problem.js';
import { isIpv4, networkHolds, subnetOf } from '../../utils/ipv4.js';

export const networkSlice = createSlice({
    name: 'network',
    initialState: { known: false, local: [], tunnel: false, denied: false, foreground: false },
    reducers: { networkChanged: (state, { payload }) => Object.assign(state, payload) },
});

export const { networkChanged } = networkSlice.actions;

export const selectNetwork = (state) => state.network;

/** The code of the problem that keeps this device from a machine, or from all of them, or null. */
export function selectNetworkBlock({ network }, machine) {
    if (network.denied) return 'permissionDenied';
    if (network.local.length > 0 || (machine?.viaVpn && network.tunnel)) return null;
    return 'noLocalNetwork';
}

export function requireNetwork(state, machine) {
    const block = selectNetworkBlock(state, machine);
    if (block) throw new Problem(block);
}

/**
 * Where this device is: 'home', 'away', or 'seen', which is a subnet where machines have answered only by
 * name or through a router. Any network can fake that, so it is enough for status and not for trust.
 */
export const selectWhereabouts = createSelector(
    [(state) => state.network.local, (state) => state.memory.subnets],
    (local, subnets) => {
        const standings = local.map((network) => subnets[subnetOf(network)]);
        if (Object.keys(subnets).length === 0 || standings.includes('home')) return 'home';
        return standings.includes('seen') ? 'seen' : 'away';
    },
    { argsMemoize: lruMemoize },
);

/** Whether the way to this machine is the user's VPN and not a local network. */
export function selectUsesTunnel(state, machine) {
    const { local, tunnel } = state.network;
    if (!machine.viaVpn || !tunnel) return false;
    if (isIpv4(machine.host)) return !local.some((network) => networkHolds(network, machine.host));
    return local.length === 0 || selectWhereabouts(state) === 'away';
}
