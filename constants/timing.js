export const WAKE_TIMEOUT_MS = 180_000;
export const POWER_OFF_TIMEOUT_MS = 60_000;

/** The gap between overlapping probes of a machine that someone is waiting for. */
export const FAST_PACE_MS = 100;

export const SETTING_RANGES = {
    probeIntervalSec: { min: 5, max: 60, initial: 10, step: 5 },
    probeTimeoutMs: { min: 300, max: 3000, initial: 800, step: 100 },
};
