import PQueue from 'p-queue';

/**
 * Shares the platform's sockets between all probes. A silent host holds its socket for a whole timeout, so
 * the lanes that expect silence nest inside smaller queues and always leave room for those that don't.
 */
export function createLimiter(socketLimit) {
    const queueOf = (share) => new PQueue({ concurrency: Math.ceil(socketLimit * share) });
    const all = queueOf(1);
    const maybeSilent = queueOf(0.875);
    const unhurried = queueOf(0.625);

    const patiently = (priority) => (probe) =>
        unhurried.add(() => maybeSilent.add(() => all.add(probe)), { priority });

    return {
        waking: (probe) => maybeSilent.add(() => all.add(probe, { priority: 2 }), { priority: 1 }),
        online: (probe) => all.add(probe, { priority: 1 }),
        unknown: patiently(2),
        sweep: patiently(1),
        offline: patiently(0),
    };
}
