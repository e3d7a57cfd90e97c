import { createSlice } from '@reduxjs/toolkit';

/**
 * What came of each machine's last power command, as `{action, outcome}`. The outcome is 'waiting' for it to
 * go offline, 'offline', 'stillOnline', or 'unwatched' when it isn't being probed.
 */
export const powerSlice = createSlice({
    name: 'power',
    initialState: {},
    reducers: {
        powerNoted(state, { payload: { id, ...note } }) {
            state[id] = note;
        },
        powerCleared(state, { payload: id }) {
            delete state[id];
        },
    },
});

export const { powerNoted, powerCleared } = powerSlice.actions;

export const selectPower = (state, id) => state.power[id] ?? null;
