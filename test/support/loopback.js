import { startPracticeNetwork } from '../../dev/practice/network.js';
import { systemClock } from '../../utils/systemClock.js';

const unreachable = () =>
    Promise.reject(Object.assign(new Error('Nothing leaves loopback in a test.'), { code: 'ENETUNREACH' }));

const NOWHERE = {
    udp: { open: async () => ({ send: unreachable, onMessage() {}, close() {} }) },
    tcp: { connect: () => ({ opened: unreachable(), destroy() {} }), listen: unreachable },
    networks: { read: async () => ({ local: [], tunnel: false }), readNeighbours: async () => '' },
};

export const PASSWORD = `s3cret $'"\\ é`;

/** A practice computer's description. Without `bootMs` it never wakes by itself. */
export const computer = (machine, more) => ({
    machine: {
        name: 'Server',
        kind: 'Server',
        mac: 'A1B2C3D4E5F6',
        host: '192.0.2.40',
        sshUser: 'owner',
        ...machine,
    },
    password: PASSWORD,
    ports: { 22: 0, 3389: 0 },
    ...more,
});

/** The real clock, which `jump` moves ahead, so that a test needn't wait out three minutes. */
function createJumpingClock() {
    let aheadMs = 0;
    return {
        ...systemClock,
        now: () => Date.now() + aheadMs,
        uptime: () => performance.now() + aheadMs,
        jump: (ms) => (aheadMs += ms),
    };
}

/** Practice computers on real loopback sockets. Each `platformParts()` is one more device's way onto them. */
export async function startLoopbackHome(roster) {
    const practice = await startPracticeNetwork(roster);

    function platformParts() {
        const { udp, tcp, networks } = practice.mapOnto(NOWHERE);
        let overrides = {};
        let notify = () => {};
        const read = async () => ({ ...(await networks.read()), ...overrides });
        function onChange(listener) {
            notify = listener;
            return () => {};
        }
        function override(picture) {
            overrides = picture;
            return notify();
        }
        return {
            udp,
            tcp,
            clock: createJumpingClock(),
            networks: { ...networks, read, onChange, override, withWifi: (work) => work() },
        };
    }

    return { ...practice, platformParts };
}
