import * as v from 'valibot';
import {
    KINDS,
    MACHINE_DEFAULTS,
    MAX_COMMAND_LENGTH,
    MAX_NAME_LENGTH,
    OS_NAMES,
    OS_OF_KIND,
} from '../../constants/machine.js';
import { hostFault, tidyHost } from '../../utils/host.js';
import { MAC_DIGITS, hexDigitsOf, isUsableMac } from '../../utils/mac.js';
import { characterCount, singleLine } from '../../utils/text.js';

const PORT_FAULT = 'Enter a port from 1 to 65535.';

const machineId = v.pipe(v.string(), v.uuid());

export const isMachineId = (candidate) => v.is(machineId, candidate);

const line = (limit) =>
    v.pipe(
        v.string(),
        v.transform(singleLine),
        v.check((text) => characterCount(text) <= limit, `Use at most ${limit} characters.`),
    );

const port = v.pipe(
    v.union([v.string(), v.number()], PORT_FAULT),
    v.transform((typed) => (/^\d+$/.test(tidyHost(`${typed}`)) ? Number(tidyHost(`${typed}`)) : 0)),
    v.check((number) => number >= 1 && number <= 65535, PORT_FAULT),
);

const hostOrEmpty = v.pipe(
    v.string(),
    v.transform(tidyHost),
    v.check(
        (host) => host === '' || !hostFault(host),
        ({ input }) => hostFault(input),
    ),
);

const nullWhenBlank = (schema) =>
    v.pipe(
        v.unknown(),
        v.transform((value) => (typeof value === 'string' && value.trim() === '' ? null : value)),
        v.nullable(schema),
    );

const FIELDS = {
    name: v.pipe(line(MAX_NAME_LENGTH), v.nonEmpty('Enter a name.')),
    kind: v.picklist(KINDS),
    mac: v.pipe(
        v.string(),
        v.transform(hexDigitsOf),
        v.length(MAC_DIGITS, 'A MAC address has 12 hex digits, such as A1:B2:C3:D4:E5:F6.'),
        v.check(isUsableMac, 'All zeros and all Fs are not the address of an adapter.'),
    ),
    host: hostOrEmpty,
    broadcastAddr: v.pipe(
        hostOrEmpty,
        v.transform((address) => address || MACHINE_DEFAULTS.broadcastAddr),
    ),
    wolPort: port,
    probeEnabled: v.boolean(),
    probeMode: v.picklist(['auto', 'manual']),
    probePort: nullWhenBlank(port),
    streamCheck: v.boolean(),
    streamPort: port,
    sshUser: nullWhenBlank(line(104)),
    sshPort: port,
    os: v.picklist(Object.keys(OS_NAMES)),
    customCommands: v.pipe(
        v.record(v.string(), line(MAX_COMMAND_LENGTH)),
        v.transform((commands) => Object.fromEntries(Object.entries(commands).filter(([, text]) => text))),
    ),
    group: line(MAX_NAME_LENGTH),
    viaVpn: v.boolean(),
    helperId: nullWhenBlank(machineId),
    secureOn: v.boolean(),
};

const fieldsWithDefaults = Object.fromEntries(
    Object.entries(FIELDS).map(([field, schema]) => [field, v.optional(schema, MACHINE_DEFAULTS[field])]),
);

const manualNeedsPort = v.forward(
    v.partialCheck(
        [['probeMode'], ['probePort']],
        ({ probeMode, probePort }) => probeMode === 'auto' || probePort !== null,
        PORT_FAULT,
    ),
    ['probePort'],
);

const editable = v.pipe(v.object(fieldsWithDefaults), manualNeedsPort);

const timestamp = v.pipe(v.number(), v.safeInteger(), v.minValue(0), v.maxValue(8e15));
const identity = { id: machineId, updatedAt: timestamp };

/** A machine or its tombstone, as stored and synced. Fields from later versions pass through. */
export const machineRecord = v.union([
    v.looseObject({ ...identity, deleted: v.literal(true) }),
    v.pipe(
        v.looseObject({
            ...identity,
            ...fieldsWithDefaults,
            sortIndex: v.pipe(v.number(), v.finite()),
            createdAt: timestamp,
            deleted: v.literal(false),
        }),
        manualNeedsPort,
    ),
]);

/** The record in its checked form, or null when it isn't a valid one. */
export function readRecord(candidate) {
    const result = v.safeParse(machineRecord, candidate);
    return result.success ? result.output : null;
}

/** Checks what a user typed or imported. Gives the tidy `fields`, or `faults` by field name. */
export function readFields(draft) {
    const result = v.safeParse(editable, {
        ...draft,
        os: draft.os ?? OS_OF_KIND[KINDS.find((kind) => kind === draft.kind)],
    });
    if (result.success) return { fields: result.output };
    const messages = Object.entries(v.flatten(result.issues).nested);
    return { faults: Object.fromEntries(messages.map(([field, [first]]) => [field, first])) };
}
