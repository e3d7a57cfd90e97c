import { EVERY_LOCAL_NETWORK } from '../../constants/machine.js';
import { Problem } from '../../utils/Problem.js';
import { broadcastOf, isIpv4 } from '../../utils/ipv4.js';
import { failWith, withDeadline } from '../../utils/waiting.js';

const PROBE_OUTCOMES = { ECONNREFUSED: 'refused', ENOTFOUND: 'unresolved', EAI_AGAIN: 'unresolved' };

/** Everything that Rouse does on the wire, built once over any platform's `udp` and `tcp`. */
export function createNet(platform, localNetworks) {
    const { udp, tcp, clock } = platform;

    async function sendFrom(from, to, port, bytes) {
        const socket = await udp.open({ address: from });
        try {
            await socket.send(bytes, port, to);
        } finally {
            socket.close();
        }
        return { from, to, port };
    }

    /** Gives the routes that the datagram took, as `{from, to, port}`. It throws when it took none. */
    async function sendUdp(address, port, bytes) {
        if (address !== EVERY_LOCAL_NETWORK) return [await sendFrom(null, address, port, bytes)];

        // From an unbound socket this address follows the default route, which may be a VPN.
        const results = await Promise.allSettled(
            localNetworks().map((network) =>
                sendFrom(network.address, address, port, bytes).catch(() =>
                    sendFrom(null, broadcastOf(network), port, bytes),
                ),
            ),
        );
        const routes = results.flatMap((result) => result.value ?? []);
        if (routes.length === 0) throw results[0]?.reason ?? new Problem('noLocalNetwork');
        return routes;
    }

    /** An open stream. The deadline is kept here because native sockets round theirs or ignore it. */
    async function connect(host, port, timeoutMs, signal) {
        const stream = tcp.connect({ host, port, timeoutMs });
        try {
            await withDeadline(stream.opened, {
                clock,
                ms: timeoutMs,
                signal,
                onTimeout: failWith('ETIMEDOUT'),
            });
        } catch (error) {
            stream.destroy();
            throw error;
        }
        return stream;
    }

    const failedProbe = (error) => ({ outcome: PROBE_OUTCOMES[error.code] ?? 'silent' });

    /** The `outcome` is 'open', with the `address` that answered, or 'refused', 'unresolved' or 'silent'. */
    async function tcpProbe(host, port, timeoutMs) {
        try {
            const stream = await connect(host, port, timeoutMs);
            const address = stream.remoteAddress() ?? host;
            stream.destroy();
            return { outcome: 'open', address };
        } catch (error) {
            return failedProbe(error);
        }
    }

    /** The `address` to probe, or a failed probe's `outcome`. Done first, a slow lookup can't pass for a silent host. */
    const locate = async (host) =>
        isIpv4(host) || !tcp.resolve
            ? { address: host }
            : tcp.resolve(host).then((address) => ({ address }), failedProbe);

    async function loadSsh() {
        // The SSH library picks its ciphers as it loads, so a device installs WebCrypto first.
        await platform.prepareCrypto?.();
        return import('../ssh/exec.js');
    }

    const sshExec = async (options) => (await loadSsh()).execOverSsh({ connect, clock }, options);

    return { sendUdp, tcpProbe, sshExec, locate, connect, loadSsh };
}
