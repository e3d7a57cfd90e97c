import { networkHolds, subnetOf } from '../../utils/ipv4.js';
import { subnetLearnt } from '../memory/slice.js';
import { networkChanged, selectNetwork } from './slice.js';

/** Wi-Fi and Ethernet on one subnet are one network, which must get each packet once. */
const onePerSubnet = (networks) =>
    networks.filter(
        (network, index) => networks.findIndex((other) => subnetOf(other) === subnetOf(network)) === index,
    );

/** Keeps the state's picture of this device's networks current, and learns which of them are home. */
export function createNetwork({ platform: { networks }, store, events }) {
    let latestRead = null;
    let isOnScreen = false;
    let errands = 0;

    /** Resolves once the state holds a reading that is no older than this call. */
    function refresh() {
        const thisRead = networks
            .read()
            .catch(() => ({ local: [], tunnel: false }))
            .then(({ local, tunnel, denied = false }) => {
                if (thisRead !== latestRead) return latestRead;
                const current = selectNetwork(store.getState()).local;
                const next = onePerSubnet(local);
                const changed = JSON.stringify(next) !== JSON.stringify(current) && { local: next };
                store.dispatch(networkChanged({ known: true, tunnel, denied, ...changed }));
            });
        latestRead = thisRead;
        return thisRead;
    }

    function learn(network, standing) {
        const subnet = subnetOf(network);
        const known = store.getState().memory.subnets[subnet];
        if (known !== 'home' && known !== standing) store.dispatch(subnetLearnt({ subnet, standing }));
    }

    function learnFromAnswer(machine, answeringAddress) {
        const { network, memory } = store.getState();
        const isFirst = Object.keys(memory.subnets).length === 0;
        const holder = network.local.find((local) => networkHolds(local, answeringAddress));
        if (holder) learn(holder, isFirst || machine.host === answeringAddress ? 'home' : 'seen');
        // An answer that may have come through a tunnel says nothing about the network under it.
        else if (!network.tunnel) network.local.forEach((local) => learn(local, isFirst ? 'home' : 'seen'));
    }

    async function noteWatchers() {
        // The network may have changed unannounced while nobody was watching.
        if (isOnScreen || errands > 0) await refresh();
        store.dispatch(networkChanged({ foreground: isOnScreen || errands > 0 }));
    }

    function setForeground(isForeground) {
        isOnScreen = isForeground;
        return noteWatchers();
    }

    /** Counts as being in the foreground for the length of `errand`, as when a watch asks for the list. */
    async function whileWatched(errand) {
        errands += 1;
        try {
            await noteWatchers();
            return await errand();
        } finally {
            errands -= 1;
            noteWatchers();
        }
    }

    function markHomeNetwork() {
        selectNetwork(store.getState()).local.forEach((network) => learn(network, 'home'));
    }

    events.on('stop', networks.onChange(refresh));

    return { refresh, learnFromAnswer, setForeground, whileWatched, commands: { markHomeNetwork } };
}
