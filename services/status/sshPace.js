import { FAST_PACE_MS } from '../../constants/timing.js';

const WHILE_SILENT_MS = 1000;
const AFTER_REPLY_MS = 10_000;
const FIREWALL_WINDOW_MS = 30_000;

export const sshTarget = (host, port) => `${host}:${port}`;

/**
 * Rations connections to SSH ports, by `sshTarget`. OpenSSH locks out an address that often connects
 * without logging in, and `ufw limit` rejects the sixth attempt in 30 s.
 */
export function createSshPace(clock) {
    const targets = new Map();
    const ageOf = (moment = -Infinity) => clock.uptime() - moment;
    const update = (target, changes) => targets.set(target, { ...targets.get(target), ...changes });

    /** `unfiltered` says that another port refuses, which shows that no firewall is there. */
    function waitMs(target, { unfiltered }) {
        const { triedAt, outcome, mayJump } = targets.get(target) ?? {};
        if (mayJump) return 0;
        if (outcome === 'open') return AFTER_REPLY_MS - ageOf(triedAt);
        // Half a step, so that a timer that fires a little early doesn't lose its turn.
        if (unfiltered) return FAST_PACE_MS / 2 - ageOf(triedAt);
        return (outcome === 'refused' ? AFTER_REPLY_MS : WHILE_SILENT_MS) - ageOf(triedAt);
    }

    /** Lets a refresh skip the wait, once in each window, which leaves room for a login. */
    function allowJump(target) {
        const mustWait = waitMs(target, { unfiltered: false }) > 0;
        if (mustWait && ageOf(targets.get(target).jumpedAt) >= FIREWALL_WINDOW_MS) {
            update(target, { mayJump: true, jumpedAt: clock.uptime() });
        }
    }

    /** The last answer, while it is as fresh as this pace can give. */
    function freshAnswer(target) {
        const { outcome, address, endedAt } = targets.get(target) ?? {};
        return outcome === 'open' && ageOf(endedAt) < AFTER_REPLY_MS ? { outcome, address } : null;
    }

    return {
        waitMs,
        allowJump,
        freshAnswer,
        started: (target) => update(target, { triedAt: clock.uptime(), mayJump: false }),
        ended: (target, result) => update(target, { ...result, endedAt: clock.uptime() }),
        forgetIdle() {
            for (const [target, { triedAt }] of targets) {
                if (ageOf(triedAt) > FIREWALL_WINDOW_MS) targets.delete(target);
            }
        },
    };
}
