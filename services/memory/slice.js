import { createSelector, createSlice, lruMemoize, original } from '@reduxjs/toolkit';
import { selectMachines } from '../machines/slice.js';

export const WAKES_KEPT = 12;
const NOTHING = Object.freeze({});
const NO_WAKES = Object.freeze([]);

/** What this device has learnt about each machine and network. It is stored, and never synced. */
export const memorySlice = createSlice({
    name: 'memory',
    initialState: { machines: {}, subnets: {} },
    reducers: {
        /** The payload holds the facts by machine id. */
        remembered(state, { payload }) {
            const machines = { ...original(state).machines };
            for (const [id, facts] of Object.entries(payload)) machines[id] = { ...machines[id], ...facts };
            return { ...original(state), machines };
        },
        forgotten(state, { payload: id }) {
            delete state.machines[id];
        },
        wakeTimed(state, { payload: { id, ...timing } }) {
            state.machines[id] ??= {};
            const wakes = state.machines[id].wakes ?? [];
            const known = wakes.find(({ at }) => at === timing.at);
            if (known) Object.assign(known, timing);
            else state.machines[id].wakes = [...wakes, timing].slice(-WAKES_KEPT);
        },
        subnetLearnt(state, { payload: { subnet, standing } }) {
            state.subnets[subnet] = standing;
        },
    },
});

export const { remembered, forgotten, wakeTimed, subnetLearnt } = memorySlice.actions;

export const selectMemory = (state, id) => state.memory.machines[id] ?? NOTHING;

/** The recent wakes, oldest first, as `{at, onlineMs, streamMs?}`. */
export const selectWakes = (state, id) => selectMemory(state, id).wakes ?? NO_WAKES;

/** The median time that a wake took to reach 'onlineMs' or 'streamMs', or null before the first. */
export function selectUsualWakeMs(state, id, milestone = 'onlineMs') {
    const times = selectWakes(state, id)
        .flatMap((wake) => wake[milestone] ?? [])
        .sort((a, b) => a - b);
    if (times.length === 0) return null;
    const middle = (times.length - 1) / 2;
    return (times[Math.floor(middle)] + times[Math.ceil(middle)]) / 2;
}

/** The machines that have been woken from this device, the latest first. */
export const selectRecentlyWoken = createSelector(
    [selectMachines, (state) => state.memory.machines],
    (machines, memory) =>
        machines
            .filter(({ id }) => memory[id]?.lastWake)
            .sort((a, b) => memory[b.id].lastWake.at - memory[a.id].lastWake.at),
    { argsMemoize: lruMemoize },
);
