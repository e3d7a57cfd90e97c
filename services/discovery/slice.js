import { createSlice } from '@reduxjs/toolkit';
import { selectMachines } from '../machines/slice.js';

/** `phase` is 'idle', 'searching', 'done' or 'cancelled'. `narrowedTo` names the part swept of a large network. */
export const discoverySlice = createSlice({
    name: 'discovery',
    initialState: { phase: 'idle', progress: 0, narrowedTo: [], found: [] },
    reducers: { discoveryChanged: (state, { payload }) => Object.assign(state, payload) },
});

export const { discoveryChanged } = discoverySlice.actions;

export const selectDiscovery = (state) => state.discovery;

/** The id of the machine that a result already is. An address counts only where no MAC says otherwise. */
export const selectListedId = (state, found) =>
    selectMachines(state).find(({ mac, host }) => (found.mac ? mac === found.mac : host === found.host))?.id;
