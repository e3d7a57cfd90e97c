import * as v from 'valibot';
import { Problem } from '../../utils/Problem.js';
import { machineRecord } from '../machines/schema.js';
import { settingsSchema } from '../settings/slice.js';

const FORMAT = 'rouse-store';
const VERSION = 1;

const envelope = v.pipe(
    v.string(),
    v.parseJson(),
    v.looseObject({ format: v.literal(FORMAT), version: v.pipe(v.number(), v.integer(), v.minValue(1)) }),
);

const sections = v.object({
    machines: v.pipe(
        v.array(machineRecord),
        v.transform((records) => Object.fromEntries(records.map((record) => [record.id, record]))),
    ),
    settings: v.optional(settingsSchema, {}),
    memory: v.optional(
        v.looseObject({
            machines: v.record(v.string(), v.looseObject({})),
            subnets: v.record(v.string(), v.string()),
        }),
    ),
    syncMeta: v.optional(v.looseObject({ pendingIds: v.array(v.string()) })),
});

export const STORED_SECTIONS = Object.keys(sections.entries);

export function encodeStore({ machines, settings, memory, syncMeta }) {
    const records = Object.values(machines);
    return JSON.stringify({
        format: FORMAT,
        version: VERSION,
        machines: records,
        settings,
        memory,
        syncMeta,
    });
}

/** The stored sections of the state, or null when the text is corrupt. */
export function decodeStore(text) {
    const outer = v.safeParse(envelope, text);
    if (!outer.success) return null;
    if (outer.output.version > VERSION) throw new Problem('storeTooNew');
    const inner = v.safeParse(sections, outer.output);
    return inner.success ? inner.output : null;
}
