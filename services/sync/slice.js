import { createSlice, original } from '@reduxjs/toolkit';
import { recordsPut, recordsRestored } from '../machines/slice.js';

/** What sync must remember across restarts. */
export const syncMetaSlice = createSlice({
    name: 'syncMeta',
    initialState: { lastSyncAt: null, pendingIds: [], accountToken: null, accountChanged: false },
    reducers: { syncMetaChanged: (state, { payload }) => Object.assign(state, payload) },
    extraReducers: (builder) =>
        builder
            // In the same action as the edit, so that both are stored or neither is.
            .addCase(recordsPut, (state, { payload: { records, origin } }) => {
                if (origin === 'icloud') return;
                state.pendingIds = [
                    ...new Set([...original(state).pendingIds, ...records.map(({ id }) => id)]),
                ];
            })
            .addCase(recordsRestored, (state, { payload: records }) => {
                state.pendingIds = original(state).pendingIds.filter((id) => records[id]);
            }),
});

/** `condition` is 'unsupported', 'starting', 'signedOut', 'working', 'full' or 'failing'. */
export const syncSlice = createSlice({
    name: 'sync',
    initialState: { condition: 'unsupported', checkedAt: null, unreadableCount: 0 },
    reducers: { syncChanged: (state, { payload }) => Object.assign(state, payload) },
});

export const { syncMetaChanged } = syncMetaSlice.actions;
export const { syncChanged } = syncSlice.actions;

/** A `condition`, or 'off' or 'accountChanged'. */
export function selectSyncStatus({ sync, syncMeta, settings }) {
    if (sync.condition === 'unsupported') return 'unsupported';
    if (!settings.syncEnabled) return 'off';
    return syncMeta.accountChanged && sync.condition !== 'signedOut' ? 'accountChanged' : sync.condition;
}

export const selectLastSyncAt = (state) => state.sync.checkedAt ?? state.syncMeta.lastSyncAt;
export const selectWaitingCount = (state) => state.syncMeta.pendingIds.length;
export const selectUnreadableCount = (state) => state.sync.unreadableCount;
