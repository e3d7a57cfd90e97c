import { createSlice } from '@reduxjs/toolkit';

/** What this device can do, so that screens offer only that. */
export const deviceSlice = createSlice({
    name: 'device',
    initialState: { hasKeychain: true, hasSshAgent: false, commandLine: null },
    reducers: { deviceDescribed: (state, { payload }) => Object.assign(state, payload) },
});

export const { deviceDescribed } = deviceSlice.actions;

export const selectDevice = (state) => state.device;
