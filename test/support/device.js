import assert from 'node:assert/strict';
import { createCore } from '../../services/core.js';
import { selectMachines } from '../../services/machines/slice.js';
import { selectMemory } from '../../services/memory/slice.js';
import { selectStatusLine } from '../../services/status/line.js';
import { selectStatus } from '../../services/status/slice.js';
import { createFakePlatform } from '../fakes/platform.js';
import { PC } from './machines.js';

export const SEEDED = { seed: 20270107 };

export function shorthandsFor({ store, commands }, now = Date.now) {
    const state = store.getState;
    return {
        state,
        machines: () => selectMachines(state()),
        names: () => selectMachines(state()).map(({ name }) => name),
        status: (id) => selectStatus(state(), id),
        line: (id) => selectStatusLine(state(), id, now()),
        memory: (id) => selectMemory(state(), id),
        async add(changes, secrets) {
            const result = await commands.saveMachine({ changes: { ...PC, ...changes }, ...secrets });
            assert.equal(result.problem ?? result.secretProblem, null);
            return result.id;
        },
    };
}

/** A core with its platform's parts and a few shorthands. Any part left out is a fake. */
export async function startDevice({ isOnScreen = true, ...parts } = {}) {
    const platform = createFakePlatform(parts);
    const core = createCore(platform);
    await core.loaded;
    await core.setForeground(isOnScreen);

    return {
        ...platform,
        ...core,
        ...shorthandsFor(core, platform.clock.now),
        async restart() {
            await core.stop();
            return startDevice({ ...platform, isOnScreen });
        },
        /** Wakes on a fake clock, which must move for the three packets to leave. */
        async wake(id) {
            const [result] = await Promise.all([core.commands.wake({ id }), platform.clock.advance(200)]);
            return result;
        },
    };
}
