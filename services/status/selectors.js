import { selectMemory } from '../memory/slice.js';
import { selectNetworkBlock, selectUsesTunnel, selectWhereabouts } from '../network/slice.js';

/** What about the machine itself rules probing out: 'noHost', 'probingOff' or null. */
export const whyNeverProbed = (machine) =>
    !machine.host ? 'noHost' : !machine.probeEnabled ? 'probingOff' : null;

/** Why this machine isn't being probed, or null when it is. */
export function selectWhyUnprobed(state, machine) {
    if (whyNeverProbed(machine)) return whyNeverProbed(machine);
    if (selectMemory(state, machine.id).sleptAt) return 'asleep';
    return state.network.foreground ? selectNetworkBlock(state, machine) : 'background';
}

export const selectIsAwayFrom = (state, machine) =>
    selectWhereabouts(state) === 'away' && !selectUsesTunnel(state, machine);

/**
 * How far the last wake has come. 'waiting' and 'awaitingStream' go on. 'online' and 'streaming' are its
 * good ends, and 'sent' is the only one for a machine that isn't probed. The rest are a
 * status's `wakeFailure`, and 'offline' for a machine that went off again.
 */
export function wakeStageOf(machine, status) {
    if (whyNeverProbed(machine)) return 'sent';
    if (status.streamReady) return 'streaming';
    if (status.wakeFailure) return status.wakeFailure;
    if (status.state !== 'online') return status.state === 'offline' ? 'offline' : 'waiting';
    return machine.streamCheck ? 'awaitingStream' : 'online';
}

const FIRST_GUESS_MS = 45_000;
const FRACTION_AT_USUAL = 0.9;

/** Runs evenly to nine tenths at the usual time, and then creeps, since only an answer completes a wake. */
export function wakeFraction(elapsedMs, usualMs) {
    const share = Math.max(elapsedMs, 0) / Math.max(usualMs ?? FIRST_GUESS_MS, 1000);
    return share <= 1 ? share * FRACTION_AT_USUAL : 1 - (1 - FRACTION_AT_USUAL) / share;
}
