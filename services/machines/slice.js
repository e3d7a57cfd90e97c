import { createSelector, createSlice, lruMemoize, original } from '@reduxjs/toolkit';

/** Every record by id, tombstones included. */
export const machinesSlice = createSlice({
    name: 'machines',
    initialState: {},
    reducers: {
        recordsPut: (state, { payload }) => ({
            ...original(state),
            ...Object.fromEntries(payload.records.map((record) => [record.id, record])),
        }),
        recordsRestored: (state, { payload }) => payload,
    },
});

export const { recordsPut, recordsRestored } = machinesSlice.actions;

export const selectRecords = (state) => state.machines;

/** The machines among these records, in the user's order. */
export const listOf = (records) =>
    Object.values(records)
        .filter((record) => !record.deleted)
        .sort((a, b) => a.sortIndex - b.sortIndex || a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1));

export const selectMachines = createSelector([selectRecords], listOf, { argsMemoize: lruMemoize });

export const selectMachine = (state, id) =>
    state.machines[id]?.deleted === false ? state.machines[id] : null;
