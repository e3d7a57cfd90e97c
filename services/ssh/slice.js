import { createSlice } from '@reduxjs/toolkit';

/** The step that each machine's SSH job has reached. */
export const sshSlice = createSlice({
    name: 'ssh',
    initialState: {},
    reducers: {
        sshStepped(state, { payload: { id, step } }) {
            if (step) state[id] = step;
            else delete state[id];
        },
    },
});

export const { sshStepped } = sshSlice.actions;

/** What a machine that the editor hasn't saved yet goes by. */
export const UNSAVED_ID = 'unsaved';

export const selectSshStep = (state, id) => state.ssh[id] ?? null;
