/** `now` is for dates. `uptime` is for durations, since the user or the network can move `now`. */
export const systemClock = {
    now: () => Date.now(),
    uptime: () => performance.now(),
    setTimeout: (callback, ms) => setTimeout(callback, ms),
    clearTimeout: (timer) => clearTimeout(timer),
};
