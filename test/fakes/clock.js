import { createClock } from '@sinonjs/fake-timers';

export const START = new Date(2027, 0, 7, 14, 0, 0).getTime();

/** A clock that moves only when told to. `skew` moves the date and not the timers, as setting the time does. */
export function createFakeClock(timers = createClock(START, Infinity), skewMs = 0) {
    return {
        now: () => timers.now + skewMs,
        uptime: () => timers.now - START,
        setTimeout: timers.setTimeout,
        clearTimeout: timers.clearTimeout,
        advance: (ms) => timers.tickAsync(ms),
        skew: (ms) => (skewMs += ms),
        timerCount: () => timers.countTimers(),
        /** Another device's clock, which runs with this one. */
        fork: (otherSkewMs) => createFakeClock(timers, otherSkewMs),
    };
}
