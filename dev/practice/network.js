import dgram from 'node:dgram';
import { once } from 'node:events';
import { tcp, udp } from '../../desktop/platform/sockets.js';
import { networkHolds } from '../../utils/ipv4.js';
import { formatMac } from '../../utils/mac.js';
import { createPracticeComputer } from './computer.js';
import { PRACTICE_NETWORK } from './roster.js';

const LOOPBACK = '127.0.0.1';

const isPractice = (address) => networkHolds(PRACTICE_NETWORK, address ?? '');

const attemptThat = (opened) => ({ opened, destroy() {} });
const silence = () => attemptThat(new Promise(() => {}));
const refusal = () =>
    attemptThat(Promise.reject(Object.assign(new Error('Refused'), { code: 'ECONNREFUSED' })));

/** The practice computers, and the wire that they share: a real UDP socket on loopback. */
export async function startPracticeNetwork(roster) {
    const computers = await Promise.all(roster.map(createPracticeComputer));
    const wire = dgram.createSocket('udp4');
    const packets = [];
    wire.on('message', (packet) => {
        packets.push({ at: Date.now(), packet });
        computers.forEach((computer) => computer.hear(packet));
    });
    await once(wire.bind(0, LOOPBACK), 'listening');

    function connect({ host, port }) {
        const computer = computers.find(({ setup }) => setup.machine.host === host);
        const realPort = host === PRACTICE_NETWORK.address ? port : computer?.realPortOf(port);
        if (realPort)
            return { ...tcp.connect({ host: LOOPBACK, port: realPort }), remoteAddress: () => host };
        return computer?.isOn() ? refusal() : silence();
    }

    /** `outside` with the practice network added. Everything that isn't for that network goes on to `outside`. */
    function mapOnto(outside) {
        async function open({ address }) {
            const inner = await udp.open({ address: LOOPBACK });
            const outer = isPractice(address)
                ? null
                : await outside.udp.open({ address }).catch((error) => {
                      inner.close();
                      throw error;
                  });
            const staysInside = (bytes, to) =>
                !outer || isPractice(to) || computers.some((each) => each.isWokenBy(Buffer.from(bytes)));
            return {
                send: (bytes, port, to) =>
                    staysInside(bytes, to)
                        ? inner.send(bytes, wire.address().port, LOOPBACK)
                        : outer.send(bytes, port, to),
                onMessage: (listener) => outer?.onMessage(listener),
                close: () => [inner, outer].forEach((socket) => socket?.close()),
            };
        }

        async function read() {
            const picture = await outside.networks.read();
            return { ...picture, local: [PRACTICE_NETWORK, ...picture.local] };
        }

        async function readNeighbours() {
            const up = computers.filter((computer) => computer.isOn()).map(({ setup }) => setup.machine);
            return [
                ...up.map(({ host, mac }) => `${host} ${formatMac(mac)}`),
                await outside.networks.readNeighbours(),
            ].join('\n');
        }

        return {
            udp: { open },
            tcp: {
                ...tcp,
                resolve: outside.tcp.resolve,
                connect: (target) =>
                    isPractice(target.host) ? connect(target) : outside.tcp.connect(target),
                listen: (place, onStream) =>
                    isPractice(place.address)
                        ? tcp.listen({ address: LOOPBACK }, onStream)
                        : outside.tcp.listen(place, onStream),
            },
            networks: { ...outside.networks, read, readNeighbours },
        };
    }

    function stop() {
        wire.close();
        computers.forEach((computer) => computer.powerOff());
    }

    return { computers, packets, mapOnto, stop };
}
