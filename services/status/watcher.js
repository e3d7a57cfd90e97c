import { FAST_PACE_MS, POWER_OFF_TIMEOUT_MS } from '../../constants/timing.js';
import { ignoreCancelled, sleep } from '../../utils/waiting.js';
import { createPendingWake } from './pendingWake.js';
import { createProber } from './prober.js';
import { createSighting } from './sighting.js';
import { UNKNOWN_STATUS } from './slice.js';

const LEAVING_PACE_MS = 300;

const addressOf = ({ host, mac }) => `${host} ${mac}`;
const probingOf = (machine) =>
    machine &&
    [
        addressOf(machine),
        machine.probeMode,
        machine.probePort,
        machine.streamCheck,
        machine.streamPort,
    ].join();

/**
 * One machine's status. `surroundings` gives the settings and what is remembered, and `report` takes what is
 * found. Whatever makes running probes out of date restarts the loop, which drops their results.
 */
export function createWatcher(probing, { surroundings, report }) {
    const { clock } = probing;
    const portOutcomes = new Map();
    let status = UNKNOWN_STATUS;
    let machine = null;
    let sighting = null;
    let sightedAddress = null;
    let wake = null;
    let leavingUntil = 0;
    let run = null;
    let prober = null;
    let isFirstLookUnderWay = false;
    let waitingForVerdict = [];

    function update(changes) {
        if (Object.keys(changes).every((field) => status[field] === changes[field])) return;
        status = { ...status, ...changes };
        report.status(status);
    }

    function becomeUnknown() {
        update({ ...UNKNOWN_STATUS, wakeSentAt: status.wakeSentAt, wakeFailure: status.wakeFailure });
    }

    const dated = (state, at, witnessed) => ({
        state,
        ...sighting.note(state, at, { nextLookMs: surroundings.intervalMs(), witnessed }),
    });

    const isAwaitingAnswer = () => wake !== null && !wake.hasAnswered();

    function releaseWaiters() {
        isFirstLookUnderWay = false;
        waitingForVerdict.forEach((resolve) => resolve());
        waitingForVerdict = [];
    }

    function onAnswer(address) {
        wake?.noteAnswer();
        const hasBooted = status.state === 'waking' && wake.sawBoot();
        if (hasBooted && wake.isWorthTiming())
            report.wakeTime({ at: wake.sentAt, onlineMs: wake.elapsedMs() });
        const wakeFailure = status.wakeFailure === 'noStream' ? 'noStream' : null;
        update({
            ...dated('online', clock.now(), hasBooted),
            detectedPort: prober.detectedPort(),
            wakeFailure,
            symptom: null,
        });
        report.answer(machine, address, prober.servingPort());
        releaseWaiters();
    }

    function noteStreaming() {
        const streamReady = prober.isStreaming();
        if (wake && streamReady && wake.isWorthTiming()) {
            report.wakeTime({ at: wake.sentAt, streamMs: wake.elapsedMs() });
        }
        if ((streamReady || !machine.streamCheck) && !isAwaitingAnswer()) {
            wake = null;
            update({ wakeFailure: null });
        }
        update({ streamReady, awaitingStream: wake !== null && machine.streamCheck && !streamReady });
    }

    function onResult({ isAnswer, address }) {
        if (isAnswer) onAnswer(address);
        if (status.state === 'online') noteStreaming();
        if (status.state === 'waking') update({ symptom: prober.symptom() });
    }

    function onSilence(firstFailedAt) {
        // It did wake, and has gone off again.
        if (wake?.hasAnswered()) wake = null;
        if (wake?.hasTimeLeft()) return wake.noteDown();
        const isUnseen = surroundings.isAway(machine) && prober.symptom() !== 'refused';
        if (wake?.canBeJudged()) update({ wakeFailure: isUnseen ? 'unseen' : 'neverWoke' });
        wake = null;
        leavingUntil = 0;
        if (isUnseen) return becomeUnknown();

        const wakeFailure = status.wakeFailure === 'neverWoke' ? 'neverWoke' : null;
        const offline = { ...dated('offline', firstFailedAt), symptom: prober.symptom(), wakeFailure };
        update({ ...offline, streamReady: false, awaitingStream: false });
        report.silence();
    }

    async function check() {
        const lane = status.state;
        const isFirstLook = portOutcomes.size === 0;
        if (await prober.round(lane)) return true;
        const firstFailedAt = clock.now();
        const isFirstFailure = lane === 'online' || lane === 'unknown' || isFirstLook;
        if (isFirstFailure && (await prober.round(lane))) return true;
        // An attempt from the fast pace may have been answered meanwhile.
        if (status.state === lane) onSilence(firstFailedAt);
        releaseWaiters();
        return false;
    }

    async function followBoot(signal) {
        const wakeSentAt = status.wakeSentAt;
        update({ ...UNKNOWN_STATUS, state: 'waking', wakeSentAt, detectedPort: status.detectedPort });
        releaseWaiters();
        while (status.state === 'waking' && wake.hasTimeLeft()) {
            prober.volleyForBoot();
            await sleep(clock, FAST_PACE_MS, signal);
        }
    }

    async function followStream(signal) {
        while (wake) {
            if (status.awaitingStream && wake.hasTimeLeft()) prober.volleyForStream();
            else if (status.awaitingStream && portOutcomes.has(machine.streamPort)) {
                update({ awaitingStream: false, wakeFailure: wake.canBeJudged() ? 'noStream' : null });
                wake = null;
            }
            await sleep(clock, FAST_PACE_MS, signal);
        }
    }

    async function watch(signal) {
        let isUp = status.state === 'online';
        for (;;) {
            const isBooting = isAwaitingAnswer() && !isUp;
            if (isBooting) await followBoot(signal);
            isUp = (isBooting && status.state === 'online') || (await check());
            report.round();
            const isLeaving = clock.uptime() < leavingUntil;
            const pause = wake && !isUp ? 0 : isLeaving ? LEAVING_PACE_MS : surroundings.intervalMs();
            await sleep(clock, pause, signal);
        }
    }

    function restart({ isRefresh = false } = {}) {
        run?.abort();
        if (!machine) return releaseWaiters();
        run = new AbortController();
        const { signal } = run;
        const { timeoutMs, knownPort } = surroundings;
        prober = createProber(probing, {
            machine,
            timeoutMs,
            knownPort: knownPort(),
            latest: portOutcomes,
            signal,
            onResult,
        });
        if (isRefresh) prober.skipSshWait();
        watch(signal).catch(ignoreCancelled);
        followStream(signal).catch(ignoreCancelled);
    }

    /** Probes `next` from now on, or with null stops. */
    function aim(next) {
        const isSame = probingOf(next) === probingOf(machine);
        machine = next;
        if (isSame) return;

        portOutcomes.clear();
        isFirstLookUnderWay = true;
        wake?.noteGap();
        sighting?.lookAway();
        if (!next || addressOf(next) !== sightedAddress) becomeUnknown();
        if (next && addressOf(next) !== sightedAddress) {
            sighting = createSighting(clock);
            sightedAddress = addressOf(next);
            update({ wakeFailure: null });
        }
        restart();
    }

    function expectBoot({ isRestart } = {}) {
        wake = createPendingWake(clock, {
            stateBefore: status.state,
            probeTimeoutMs: surroundings.timeoutMs(),
            isRestart,
        });
        const awaitingStream = status.state === 'online' && machine.streamCheck && !status.streamReady;
        update({ wakeSentAt: wake.sentAt, wakeFailure: null, awaitingStream });
        restart();
    }

    function expectSilence() {
        wake = null;
        leavingUntil = clock.uptime() + POWER_OFF_TIMEOUT_MS;
        update({ awaitingStream: false, wakeFailure: null });
        if (status.state === 'waking') becomeUnknown();
        restart();
    }

    const refresh = () =>
        new Promise((resolve) => {
            waitingForVerdict.push(resolve);
            if (!isFirstLookUnderWay) restart({ isRefresh: true });
        });

    return { aim, expectBoot, expectSilence, refresh, restart: () => restart() };
}
