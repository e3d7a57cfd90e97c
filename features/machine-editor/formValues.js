import {
    KINDS,
    MACHINE_DEFAULTS,
    MAX_NAME_LENGTH,
    OS_OF_KIND,
    POWER_ACTION_NAMES,
} from '../../constants/machine.js';
import { MAC_DIGITS, formatMac, hexDigitsOf } from '../../utils/mac.js';
import { shorten } from '../../utils/text.js';

const COPY_SUFFIX = ' copy';

/** A machine as the form holds it, where everything typed is text. */
export function formValuesOf(machine) {
    const asTyped = (value) => (typeof value === 'boolean' ? value : String(value ?? ''));
    return {
        ...Object.fromEntries(Object.keys(MACHINE_DEFAULTS).map((field) => [field, asTyped(machine[field])])),
        mac: formatMac(machine.mac),
        customCommands: {
            ...Object.fromEntries(Object.keys(POWER_ACTION_NAMES).map((action) => [action, ''])),
            ...machine.customCommands,
        },
        hasPickedOs: machine.os !== OS_OF_KIND[machine.kind],
        sshPassword: '',
        forgetsPassword: false,
        secureOnPassword: '',
    };
}

export const duplicateOf = (machine) => ({
    ...machine,
    name: shorten(machine.name, MAX_NAME_LENGTH - COPY_SUFFIX.length) + COPY_SUFFIX,
});

/** A new machine, with what "Find computers" passed in the route. Any link can set that, so only these fields count. */
export function newMachineFrom({ name = '', host = '', mac = '', kind: foundKind, streams }) {
    const kind = KINDS.includes(foundKind) ? foundKind : MACHINE_DEFAULTS.kind;
    return {
        ...MACHINE_DEFAULTS,
        name,
        host,
        kind,
        mac: hexDigitsOf(String(mac)).slice(0, MAC_DIGITS),
        os: OS_OF_KIND[kind],
        streamCheck: streams === 'true',
    };
}

/** The input for `saveMachine`. An edit carries only what the user changed, so it can't undo one that synced in. */
export function saveInputOf(id, values, initial) {
    const { sshPassword, forgetsPassword, secureOnPassword, hasPickedOs, ...fields } = values;
    // A field that is out of sight can't show its fault, so it keeps what it had.
    if (!fields.probeEnabled) fields.probeMode = initial.probeMode;
    if (!fields.probeEnabled || fields.probeMode === 'auto') fields.probePort = initial.probePort;
    if (!fields.probeEnabled || !fields.streamCheck) fields.streamPort = initial.streamPort;

    const differing = (next, previous) =>
        Object.fromEntries(Object.entries(next).filter(([key, value]) => !id || value !== previous[key]));
    return {
        id,
        changes: {
            ...differing(fields, initial),
            customCommands: differing(fields.customCommands, initial.customCommands),
        },
        sshPassword: sshPassword || (forgetsPassword ? '' : undefined),
        secureOnPassword,
    };
}
