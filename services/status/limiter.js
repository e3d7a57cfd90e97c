import PQueue from 'p-queue';
import { sleep } from '../../utils/waiting.js';

const STARTS_PER_TURN = 48;

/**
 * Shares the platform's sockets between all probes. A silent host holds its socket for a whole timeout, so
 * the lanes that expect silence nest inside smaller queues and always leave room for those that don't.
 */
export function createLimiter(socketLimit, clock) {
    const queueOf = (share) => new PQueue({ concurrency: Math.ceil(socketLimit * share) });
    const all = queueOf(1);
    const maybeSilent = queueOf(0.875);
    const unhurried = queueOf(0.625);

    let startCount = 0;
    let nextTurn = null;

    // Opening a thousand sockets in one go would hold up a Save or a Wake that comes meanwhile.
    async function takeTurn() {
        while (startCount >= STARTS_PER_TURN) await (nextTurn ??= sleep(clock, 0).then(startTurn));
        startCount += 1;
    }

    function startTurn() {
        startCount = 0;
        nextTurn = null;
    }

    const patiently = (priority) => (probe) =>
        unhurried.add(() => takeTurn().then(() => maybeSilent.add(() => all.add(probe))), { priority });

    return {
        waking: (probe) => maybeSilent.add(() => all.add(probe, { priority: 2 }), { priority: 1 }),
        online: (probe) => all.add(probe, { priority: 1 }),
        unknown: patiently(2),
        sweep: patiently(1),
        offline: patiently(0),
    };
}
