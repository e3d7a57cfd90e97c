import { createSlice } from '@reduxjs/toolkit';

/** A watch's whole state. A row's note is 'sending', 'sent', 'unreachable' or 'failed'. */
export const watchSlice = createSlice({
    name: 'watch',
    initialState: {
        isLoaded: false,
        machines: [],
        subnets: [],
        statusAt: 0,
        isStatusFresh: false,
        notes: {},
    },
    reducers: {
        watchChanged: (state, { payload }) => Object.assign(state, payload),
        rowNoted(state, { payload: { machineId, note } }) {
            if (note) state.notes[machineId] = note;
            else delete state.notes[machineId];
        },
    },
});

export const { watchChanged, rowNoted } = watchSlice.actions;

export const selectWatch = (state) => state.watch;
