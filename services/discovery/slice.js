import { createSlice } from '@reduxjs/toolkit';

/** `phase` is 'idle', 'searching', 'done' or 'cancelled'. `narrowedTo` names the part swept of a large network. */
export const discoverySlice = createSlice({
    name: 'discovery',
    initialState: { phase: 'idle', progress: 0, narrowedTo: [], found: [] },
    reducers: { discoveryChanged: (state, { payload }) => Object.assign(state, payload) },
});

export const { discoveryChanged } = discoverySlice.actions;

export const selectDiscovery = (state) => state.discovery;
