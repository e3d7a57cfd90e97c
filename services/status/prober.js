import { AUTO_PROBE_PORTS, PORTS } from '../../constants/machine.js';
import { FAST_PACE_MS } from '../../constants/timing.js';
import { sleep, throwIfCancelled, withDeadline } from '../../utils/waiting.js';
import { sshTarget } from './sshPace.js';

// How long the remembered port has the round to itself before the others join it.
const HEAD_START_MS = 200;

let attemptCount = 0;

const anyTrue = (attempts) =>
    Promise.any(attempts.map(async (attempt) => (await attempt) || Promise.reject())).catch(() => false);

/**
 * Knocks on one machine's ports and keeps what each last did in the `latest` map. Once `signal` aborts,
 * late results are dropped. `onResult` hears of every result as it comes.
 */
export function createProber(
    { net, limiter, sshPace, clock },
    { machine, timeoutMs, knownPort, latest, signal, onResult },
) {
    const statusPorts = machine.probeMode === 'manual' ? [machine.probePort] : AUTO_PROBE_PORTS;
    const streamPorts = machine.streamCheck ? [machine.streamPort] : [];
    const queued = new Set();

    const isSsh = (port) => port === PORTS.ssh || port === machine.sshPort;
    const targetOf = (port) => sshTarget(machine.host, port);
    const did = (outcome) => (port) => latest.get(port)?.outcome === outcome;
    const plainPorts = statusPorts.filter((port) => !isSsh(port));

    function sshWaitMs(port) {
        const unfiltered = [...latest.keys()].some((other) => !isSsh(other) && did('refused')(other));
        return isSsh(port) ? sshPace.waitMs(targetOf(port), { unfiltered }) : 0;
    }

    const skipSshWait = () => statusPorts.filter(isSsh).forEach((port) => sshPace.allowJump(targetOf(port)));

    function record(port, order, result) {
        // Attempts overlap, and an older one's silence says nothing against a newer one's answer.
        if (!signal.aborted && order > (latest.get(port)?.order ?? 0)) {
            latest.set(port, { order, outcome: result.outcome });
            onResult({ ...result, port, isAnswer: result.outcome === 'open' && statusPorts.includes(port) });
        }
        return result.outcome === 'open';
    }

    async function attempt(port, lane) {
        const noteStart = () => isSsh(port) && sshPace.started(targetOf(port));
        queued.add(port);
        noteStart();
        const place = await net.locate(machine.host);
        return limiter[lane](async () => {
            queued.delete(port);
            if (signal.aborted) return false;
            noteStart();
            const order = ++attemptCount;
            const result = place.outcome ? place : await net.tcpProbe(place.address, port, timeoutMs());
            if (isSsh(port)) sshPace.ended(targetOf(port), result);
            return record(port, order, result);
        });
    }

    async function attemptInTurn(port, lane, isFirstLook) {
        for (let wait = sshWaitMs(port); wait > 0; wait = sshWaitMs(port)) {
            const fresh = sshPace.freshAnswer(targetOf(port));
            if (fresh && isFirstLook) return record(port, ++attemptCount, fresh);
            // Another port's refusal shortens the wait, unless this one has answered.
            await sleep(clock, fresh ? wait : Math.min(wait, FAST_PACE_MS), signal);
            if (plainPorts.some(did('open'))) return false;
        }
        return attempt(port, lane);
    }

    /** Whether the machine answers on any port. `lane` is the state that it is thought to be in. */
    async function round(lane) {
        const isFirstLook = latest.size === 0;
        const lead = isFirstLook
            ? statusPorts.find((port) => port === knownPort)
            : plainPorts.find(did('open'));
        const attempts = new Map();
        const start = (ports, portLane = lane) =>
            anyTrue(
                ports.map((port) => {
                    if (!attempts.has(port)) attempts.set(port, attemptInTurn(port, portLane, isFirstLook));
                    return attempts.get(port);
                }),
            );

        const leadAnswers = lead && start([lead], 'online');
        // Ports that come before the remembered one go along, so that a better one is noticed.
        const extras = [...streamPorts, ...plainPorts.slice(0, Math.max(plainPorts.indexOf(lead), 0))];
        start(
            extras.filter((port) => !queued.has(port)),
            lead ? 'unknown' : lane,
        );

        const hasHeadStart = lead && !isFirstLook;
        let answered = hasHeadStart && (await withDeadline(leadAnswers, { clock, ms: HEAD_START_MS }));
        if (hasHeadStart && !answered) {
            if (did('open')(lead)) latest.get(lead).outcome = 'silent';
            // A login just before, as in a shutdown, would otherwise hold the verdict up for ten seconds.
            skipSshWait();
        }
        answered ||= await start(statusPorts);
        throwIfCancelled(signal);
        return answered;
    }

    /** One step of the fast pace. It waits for nothing, since a lost SYN is resent only after a second. */
    function volley(ports) {
        for (const port of new Set(ports)) {
            if (!queued.has(port) && sshWaitMs(port) <= 0) attempt(port, 'waking');
        }
    }

    return {
        round,
        volleyForBoot: () => volley([...statusPorts, ...streamPorts]),
        volleyForStream: () => volley(streamPorts),
        skipSshWait,
        detectedPort: () => statusPorts.find(did('open')) ?? null,
        servingPort: () => plainPorts.find(did('open')) ?? statusPorts.find(did('open')),
        isStreaming: () => streamPorts.some(did('open')),
        symptom: () => ['refused', 'unresolved'].find((outcome) => statusPorts.some(did(outcome))) ?? null,
    };
}
