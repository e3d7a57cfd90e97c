import PQueue from 'p-queue';
import { Problem, causeOf, problemOf } from '../../utils/Problem.js';
import { failWith, withDeadline } from '../../utils/waiting.js';
import { deviceDescribed } from '../device/slice.js';
import { selectMachine, selectRecords } from '../machines/slice.js';
import { forgotten, remembered, selectMemory } from '../memory/slice.js';

// Long enough for the user to answer a prompt to unlock the keychain.
const KEYCHAIN_DEADLINE_MS = 60_000;

/** Each kind of secret, with the remembered fact that says that this device holds one. */
const SAVED_FACT = { ssh: 'hasSshPassword', secureOn: 'hasSecureOnPassword' };

const keyOf = (kind, id) => `${kind}.${id}`;

/** A machine's secrets live in the keychain alone. The state only says which ones are there. */
export function createSecrets({ platform: { keychain, clock }, store, events }) {
    const writes = new PQueue({ concurrency: 1 });
    const inTime = (promise, signal) =>
        withDeadline(promise, {
            clock,
            ms: KEYCHAIN_DEADLINE_MS,
            signal,
            onTimeout: failWith('keychainFailed'),
        });

    /** Null when there is none, or when the keychain can't be read. */
    const read = (kind, id, signal) => inTime(keychain.get(keyOf(kind, id)), signal).catch(() => null);

    async function write(kind, id, secret) {
        if (!selectMachine(store.getState(), id)) return;
        await inTime(secret ? keychain.set(keyOf(kind, id), secret) : keychain.remove(keyOf(kind, id)));
        const confirmed = kind === 'ssh' && { hostUnconfirmed: false };
        store.dispatch(remembered({ [id]: { [SAVED_FACT[kind]]: Boolean(secret), ...confirmed } }));
    }

    /** Stores secrets by kind, where '' removes and undefined keeps. Gives the problem, or null. */
    async function update(id, secretsByKind) {
        const changed = Object.entries(secretsByKind).filter(([, secret]) => secret !== undefined);
        try {
            await writes.addAll(changed.map((entry) => () => write(entry[0], id, entry[1])));
            return null;
        } catch (error) {
            return problemOf(new Problem('keychainFailed', causeOf(error)));
        }
    }

    /** Removes a deleted machine's secrets, and all that is remembered of it, its pinned key included. */
    async function erase(id) {
        const memory = selectMemory(store.getState(), id);
        const removals = Object.keys(SAVED_FACT).map((kind) => keychain.remove(keyOf(kind, id)));
        const isRemoved = await inTime(Promise.all(removals)).catch(() => false);
        // What stays remembered makes the next launch try again.
        if (isRemoved || !Object.values(SAVED_FACT).some((fact) => memory[fact]))
            store.dispatch(forgotten(id));
    }

    const eraseAll = (ids) => writes.addAll(ids.map((id) => () => erase(id)));

    events.on('committed', ({ changes }) =>
        eraseAll(
            changes
                .filter(({ before, after }) => after.deleted && !before?.deleted)
                .map(({ after }) => after.id),
        ),
    );

    events.on('loaded', () => {
        const state = store.getState();
        eraseAll(Object.keys(state.memory.machines).filter((id) => selectRecords(state)[id]?.deleted));
    });

    async function checkKeychain() {
        store.dispatch(deviceDescribed({ hasKeychain: await keychain.isAvailable() }));
    }

    return { read, update, settled: () => writes.onIdle(), commands: { checkKeychain } };
}
