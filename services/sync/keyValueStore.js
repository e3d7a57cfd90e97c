import * as v from 'valibot';
import { machineRecord } from '../machines/schema.js';

const KEY_PREFIX = 'machine.';
const VERSION = 1;

const entry = v.pipe(
    v.string(),
    v.parseJson(),
    v.object({ version: v.literal(VERSION), machine: machineRecord }),
);

const keyOf = (id) => KEY_PREFIX + id;
const valueOf = (machine) => JSON.stringify({ version: VERSION, machine });

export const storedBytesOf = (record) => new TextEncoder().encode(keyOf(record.id) + valueOf(record)).length;

/**
 * A `SyncStore` over a store of strings such as iCloud's: one key for each machine.
 * `onChange` gives a reason: 'server', 'initial', 'quota' or 'account'.
 */
export function syncStoreOver(keyValues) {
    /** Each entry is judged alone. One that is damaged, or from a later format, is named and left in place. */
    async function pull() {
        const records = [];
        const unreadableIds = [];
        for (const [key, value] of Object.entries(await keyValues.getAll())) {
            if (!key.startsWith(KEY_PREFIX)) continue;
            const { success, output } = v.safeParse(entry, value);
            if (success && keyOf(output.machine.id) === key) records.push(output.machine);
            else unreadableIds.push(key.slice(KEY_PREFIX.length));
        }
        return { records, unreadableIds };
    }

    return {
        /** `{signedIn, token}`, where the token tells accounts apart and is null when that can't be done. */
        account: () => keyValues.account(),
        pull,
        push: (machines) =>
            keyValues.setMany(
                Object.fromEntries(machines.map((machine) => [keyOf(machine.id), valueOf(machine)])),
            ),
        remove: (ids) => keyValues.removeMany(ids.map(keyOf)),
        onChange: (listener) => keyValues.onChange(listener),
    };
}
