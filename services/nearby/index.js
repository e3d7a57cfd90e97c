import { Problem } from '../../utils/Problem.js';
import { networkHolds } from '../../utils/ipv4.js';
import { readSyncLink } from '../../utils/links.js';
import { observe } from '../../utils/observe.js';
import { selectNetwork, selectNetworkBlock } from '../network/slice.js';
import { codeOutcomeNoted, selectCodeOutcome } from './slice.js';

export function createNearbyCommands(context) {
    const { store, events } = context;
    const noteOutcome = (outcome) => store.dispatch(codeOutcomeNoted(outcome));
    let showing = null;

    function localNetworks() {
        const block = selectNetworkBlock(store.getState());
        if (block) throw new Problem(block === 'noLocalNetwork' ? 'nearbyNoNetwork' : block);
        return selectNetwork(store.getState()).local;
    }

    function hideSyncCode() {
        if (showing && !selectCodeOutcome(store.getState())) noteOutcome({ isExpired: true });
        showing?.abort();
        showing = null;
    }

    /** The link holds the secret, so it goes to the caller alone and not into the state. */
    async function showSyncCode() {
        hideSyncCode();
        const networks = localNetworks();
        showing = new AbortController();
        const { signal } = showing;
        noteOutcome(null);
        const { hostExchange } = await import('./host.js');
        return { link: await hostExchange(context, networks, { signal, onOutcome: noteOutcome }) };
    }

    function resolveLink(link) {
        const { places, secret } = readSyncLink(link);
        const networks = localNetworks();
        const place = places.find(({ address }) =>
            networks.some((network) => networkHolds(network, address)),
        );
        if (!place) throw new Problem('nearbyOtherNetwork', { address: places[0].address });
        return { place, secret };
    }

    /** Where a link leads, so that the user can be asked. It sends nothing. */
    const inspectSyncLink = ({ link }) => ({ address: resolveLink(link).place.address });

    async function syncWithNearby({ link }) {
        const { place, secret } = resolveLink(link);
        const { visit } = await import('./exchange.js');
        return { summary: await visit(context, place, secret) };
    }

    observe(
        store,
        (state) => state.network.foreground,
        (isOnScreen) => isOnScreen || hideSyncCode(),
    );
    events.on('stop', hideSyncCode);

    return { showSyncCode, hideSyncCode, inspectSyncLink, syncWithNearby };
}
