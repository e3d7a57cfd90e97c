import { createSlice } from '@reduxjs/toolkit';

/** How the code on show ended: null while it is good, then `{summary, isConfirmed}`, `{problem}` or `{isExpired}`. */
export const nearbySlice = createSlice({
    name: 'nearby',
    initialState: { outcome: null },
    reducers: { codeOutcomeNoted: (state, { payload }) => ({ outcome: payload }) },
});

export const { codeOutcomeNoted } = nearbySlice.actions;

export const selectCodeOutcome = (state) => state.nearby.outcome;
