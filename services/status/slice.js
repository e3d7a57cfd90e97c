import { createSlice, original } from '@reduxjs/toolkit';

export const UNKNOWN_STATUS = Object.freeze({
    state: 'unknown',
    since: null,
    /** True when the state was found rather than seen to begin. */
    sinceOrEarlier: false,
    detectedPort: null,
    streamReady: false,
    wakeSentAt: null,
    /** True while an online machine is waited on for streaming. */
    awaitingStream: false,
    /** How the last wake ran out of time: 'neverWoke', 'noStream' or 'unseen', which is away from home. */
    wakeFailure: null,
    /** Why probes fail, where that says more than silence: 'refused' or 'unresolved'. */
    symptom: null,
});

function without(entries, ids) {
    const kept = { ...entries };
    for (const id of ids) delete kept[id];
    return kept;
}

// `lastProbeAt` stands apart, so that a round that changes nothing leaves every row's status as it was.
export const statusSlice = createSlice({
    name: 'status',
    initialState: { byId: {}, lastProbeAt: {} },
    reducers: {
        statusesPut: (state, { payload }) => ({
            ...original(state),
            byId: { ...original(state).byId, ...payload },
        }),
        probesNoted: (state, { payload }) => ({
            ...original(state),
            lastProbeAt: { ...original(state).lastProbeAt, ...payload },
        }),
        statusesRemoved(state, { payload: ids }) {
            const { byId, lastProbeAt } = original(state);
            return { byId: without(byId, ids), lastProbeAt: without(lastProbeAt, ids) };
        },
    },
});

export const { statusesPut, probesNoted, statusesRemoved } = statusSlice.actions;

export const selectStatus = (state, id) => state.status.byId[id] ?? UNKNOWN_STATUS;

export const selectLastProbeAt = (state, id) => state.status.lastProbeAt[id] ?? null;

export const selectOnlineCount = (state, machines) =>
    machines.filter(({ id }) => selectStatus(state, id).state === 'online').length;
