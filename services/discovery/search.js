import { PORTS } from '../../constants/machine.js';
import { hostAddressesOf, subnetOf } from '../../utils/ipv4.js';
import { isUsableMac } from '../../utils/mac.js';
import { sleep } from '../../utils/waiting.js';
import { readText } from '../transfer/readText.js';
import { describeHost } from './describeHost.js';
import { MDNS_GROUP, MDNS_PORT, nameQuery, readMdnsAnswer, serviceQueries } from './mdns.js';
import { NETBIOS_PORT, nodeStatusQuery, readNodeStatus } from './netbios.js';

const WIDEST_PREFIX = 22;
const NARROWED_PREFIX = 24;
const SWEEP_PORTS = [PORTS.fileSharing, PORTS.ssh, PORTS.remoteDesktop, PORTS.stream];
const KNOCK_TIMEOUT_MS = 400;
// mDNS responders may wait 120 ms before they answer.
const ANSWER_WAIT_MS = 150;
const PROGRESS_STEPS = 20;

const READERS = { [NETBIOS_PORT]: readNodeStatus, [MDNS_PORT]: readMdnsAnswer };

const ignore = () => {};

/** Sweeps one network and asks its hosts who they are. `onClues` hears what is learnt of each address. */
async function searchNetwork(
    { platform, net, limiter },
    { network, addresses },
    { signal, onClues, onKnock },
) {
    const { udp, clock, networks } = platform;
    // Each protocol has its own socket, since iOS closes one whose multicast it has refused.
    const open = () => udp.open({ address: network.address }).catch(() => null);
    const sockets = { [MDNS_PORT]: await open(), [NETBIOS_PORT]: await open() };
    const ask = (bytes, port, address) => sockets[port]?.send(bytes, port, address).catch(ignore);
    const asked = new Set();
    let lastAskedAt = clock.uptime();

    function note(address, clues) {
        if (!clues || !addresses.has(address) || signal.aborted) return;
        onClues(address, clues);
        if (asked.has(address)) return;
        asked.add(address);
        lastAskedAt = clock.uptime();
        ask(nodeStatusQuery(), NETBIOS_PORT, address);
        ask(nameQuery(address), MDNS_PORT, MDNS_GROUP);
    }

    async function knock(address, port) {
        if (signal.aborted) return;
        const { outcome } = await net.tcpProbe(address, port, KNOCK_TIMEOUT_MS);
        if (outcome !== 'silent') note(address, { openPort: outcome === 'open' && port });
        onKnock();
    }

    for (const [port, read] of Object.entries(READERS)) {
        sockets[port]?.onMessage((bytes, { address }) => {
            try {
                note(address, read(bytes, address));
            } catch {
                // Anything on the network may answer, with anything.
            }
        });
    }
    try {
        serviceQueries().forEach((query) => ask(query, MDNS_PORT, MDNS_GROUP));
        await Promise.all(
            SWEEP_PORTS.flatMap((port) =>
                [...addresses].map((address) => limiter.sweep(() => knock(address, port))),
            ),
        );
        const neighbours = (await networks.readNeighbours?.().catch(ignore)) ?? '';
        readText(neighbours).forEach(({ values }) => note(values.ip, { neighbourMac: values.mac }));
        await sleep(clock, Math.max(lastAskedAt + ANSWER_WAIT_MS - clock.uptime(), 0));
    } finally {
        Object.values(sockets).forEach((socket) => socket?.close());
    }
}

/** Finds the computers on these networks. `report` takes changes to the discovery state. */
export async function search(context, networks, { signal, report }) {
    const sweeps = networks.map((whole) => {
        const network = whole.prefix < WIDEST_PREFIX ? { ...whole, prefix: NARROWED_PREFIX } : whole;
        const addresses = new Set(hostAddressesOf(network).filter((address) => address !== network.address));
        return { network, addresses, isNarrowed: network !== whole };
    });
    report({
        narrowedTo: sweeps.filter(({ isNarrowed }) => isNarrowed).map(({ network }) => subnetOf(network)),
    });

    const cluesByAddress = new Map();
    const found = new Map();
    function onClues(address, { openPort, mac, ...others }) {
        const clues = cluesByAddress.get(address) ?? { openPorts: new Set() };
        if (openPort) clues.openPorts.add(openPort);
        if (mac && isUsableMac(mac)) clues.mac = mac;
        for (const [key, value] of Object.entries(others)) if (value) clues[key] = value;
        cluesByAddress.set(address, clues);

        const host = describeHost(address, clues);
        if (JSON.stringify(host) !== JSON.stringify(found.get(address)))
            report({ found: [...found.set(address, host).values()] });
    }

    const knockCount = sweeps.reduce((sum, { addresses }) => sum + addresses.size * SWEEP_PORTS.length, 0);
    let knocked = 0;
    function onKnock() {
        knocked += 1;
        if (knocked % Math.ceil(knockCount / PROGRESS_STEPS) === 0)
            report({ progress: knocked / knockCount });
    }

    await Promise.all(sweeps.map((sweep) => searchNetwork(context, sweep, { signal, onClues, onKnock })));
}
