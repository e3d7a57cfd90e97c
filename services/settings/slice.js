import { createSlice } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { SETTING_RANGES } from '../../constants/timing.js';

function wholeNumber({ min, max, initial }) {
    const fault = `Enter a whole number from ${min} to ${max}.`;
    const inRange = (number) => Number.isInteger(number) && number >= min && number <= max;
    return v.optional(v.custom(inRange, fault), initial);
}

export const settingsSchema = v.looseObject({
    probeIntervalSec: wholeNumber(SETTING_RANGES.probeIntervalSec),
    probeTimeoutMs: wholeNumber(SETTING_RANGES.probeTimeoutMs),
    syncEnabled: v.optional(v.boolean(), true),
});

export const settingsSlice = createSlice({
    name: 'settings',
    initialState: v.getDefaults(settingsSchema),
    reducers: { settingsPut: (state, { payload }) => payload },
});

export const { settingsPut } = settingsSlice.actions;

export const selectSettings = (state) => state.settings;
