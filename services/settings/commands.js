import * as v from 'valibot';
import { Problem } from '../../utils/Problem.js';
import { selectSettings, settingsPut, settingsSchema } from './slice.js';

export function createSettingsCommands({ store, persistence }) {
    async function changeSettings(changes) {
        const current = selectSettings(store.getState());
        const result = v.safeParse(settingsSchema, { ...current, ...changes });
        if (!result.success) throw new Problem('invalidSetting', { fault: result.issues[0].message });
        store.dispatch(settingsPut(result.output));
        await persistence.flush({ undo: () => store.dispatch(settingsPut(current)) });
    }

    return { changeSettings };
}
