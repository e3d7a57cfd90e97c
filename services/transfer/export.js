import Papa from 'papaparse';
import { MACHINE_DEFAULTS } from '../../constants/machine.js';
import { formatMac } from '../../utils/mac.js';
import { NEEDS_GUARD } from './formulaGuard.js';

export const EXPORT_FORMAT = 'rouse-export';
export const EXPORT_VERSION = 1;

const FIELDS = Object.keys(MACHINE_DEFAULTS);
const CSV_FIELDS = FIELDS.filter((field) => !['customCommands', 'helperId'].includes(field));

// Without it, Excel reads UTF-8 as the local code page.
const BYTE_ORDER_MARK = '\ufeff';

const exported = (machine) => ({
    id: machine.id,
    ...Object.fromEntries(FIELDS.map((field) => [field, machine[field]])),
    mac: formatMac(machine.mac),
    updatedAt: machine.updatedAt,
});

const WRITERS = {
    json: (machines) => ({
        mimeType: 'application/json',
        text: `${JSON.stringify({ format: EXPORT_FORMAT, version: EXPORT_VERSION, machines }, null, 2)}\n`,
    }),
    csv: (machines) => ({
        mimeType: 'text/csv',
        text: `${BYTE_ORDER_MARK}${Papa.unparse({ fields: CSV_FIELDS, data: machines }, { escapeFormulae: NEEDS_GUARD })}\r\n`,
    }),
};

/** The list as a file: `{fileName, mimeType, text}`. `format` is 'json' or 'csv'. */
export const writeExport = (machines, format) => ({
    fileName: `rouse-computers.${format}`,
    ...WRITERS[format](machines.map(exported)),
});
