/**
 * What the phone and a watch say to each other. targets/watch/Protocol.swift spells the same keys.
 * No key is named `id`, which the iPhone's library overwrites, and no value is null, which a property list lacks.
 */

export const REQUEST_TYPES = { list: 'list', wake: 'wake' };

export const WAKE_OUTCOMES = { sent: 'sent', away: 'away', late: 'late', failed: 'failed' };

export const WATCH_TIMING = {
    /** A wake request older than this has been given up on by the user. */
    requestLifeMs: 8000,
    /** Longer than a request's life, so that nothing wakes after the watch has said that it couldn't. */
    replyDeadlineMs: 15000,
    statusLifeMs: 60000,
    listIntervalMs: 15000,
};

export const listRequest = () => ({ type: REQUEST_TYPES.list });

export const wakeRequest = ({ requestId, machineId, sentAt }) => ({
    type: REQUEST_TYPES.wake,
    requestId,
    machineId,
    sentAt,
});

export const wakeReply = (outcome) => ({ outcome });

/** All that a watch learns of a machine. One that needs a secret or a helper is woken by the phone. */
export const watchRow = ({ id, name, mac, broadcastAddr, wolPort, secureOn, helperId }, state) => ({
    machineId: id,
    name,
    mac,
    broadcastAddr,
    wolPort,
    needsPhone: Boolean(secureOn || helperId),
    state,
});

export const watchList = ({ machines, subnets, statusAt }) => ({ machines, subnets, statusAt });
