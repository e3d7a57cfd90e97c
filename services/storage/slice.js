import { createSlice } from '@reduxjs/toolkit';

export const storageSlice = createSlice({
    name: 'storage',
    initialState: { phase: 'loading', loadProblem: null, writeProblem: null, recovery: null },
    reducers: { storageChanged: (state, { payload }) => Object.assign(state, payload) },
});

export const { storageChanged } = storageSlice.actions;

export const selectStorage = (state) => state.storage;
