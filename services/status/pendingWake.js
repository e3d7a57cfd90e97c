import { WAKE_TIMEOUT_MS } from '../../constants/timing.js';

// After this long unwatched, silence says nothing: the machine may have woken and been turned off again.
const STALE_AFTER_MS = 15 * 60_000;

/** A wake that has been sent and has not ended yet. `isRestart` is a boot that no packet asked for. */
export function createPendingWake(clock, { stateBefore, probeTimeoutMs, isRestart = false }) {
    const sentAt = clock.now();
    let startedAt = clock.uptime();
    let isWatchedThroughout = true;
    let hasAnswered = false;
    let wasDown = stateBefore === 'offline' || stateBefore === 'waking';

    const elapsedMs = () => Math.round(clock.uptime() - startedAt);

    // A machine that was up all along answers within one timeout.
    const sawBoot = () =>
        isWatchedThroughout && (wasDown || (stateBefore === 'unknown' && elapsedMs() > probeTimeoutMs));

    return {
        sentAt,
        elapsedMs,
        sawBoot,
        isWorthTiming: () => sawBoot() && !isRestart && stateBefore !== 'waking',
        hasTimeLeft: () => elapsedMs() < WAKE_TIMEOUT_MS,
        canBeJudged: () => !isRestart && elapsedMs() < STALE_AFTER_MS,
        hasAnswered: () => hasAnswered,
        noteAnswer() {
            hasAnswered = true;
        },
        noteDown() {
            wasDown = true;
        },
        noteGap() {
            isWatchedThroughout = false;
            // A sleeping phone's uptime stands still, so the date measures the gap.
            startedAt = clock.uptime() - Math.max(elapsedMs(), clock.now() - sentAt);
        },
    };
}
