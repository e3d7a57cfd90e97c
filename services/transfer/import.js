import { Buffer } from 'buffer';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import { MAX_MACHINES } from '../../constants/machine.js';
import { MAX_IMPORT_BYTES } from '../../constants/transfer.js';
import { Problem } from '../../utils/Problem.js';
import { shorten, singleLine } from '../../utils/text.js';
import { isMachineId, readFields } from '../machines/schema.js';
import { draftOf } from './draft.js';
import { EXPORT_FORMAT, EXPORT_VERSION } from './export.js';
import { parseTable } from './parseTable.js';
import { parseTree, treeFormatOf } from './parseTree.js';
import { readText } from './readText.js';
import { readTree } from './readTree.js';

function textOf({ text, base64 }) {
    if (Buffer.byteLength(text ?? base64, text === undefined ? 'base64' : 'utf8') > MAX_IMPORT_BYTES) {
        throw new Problem('importTooLarge');
    }
    if (text !== undefined) return text;
    const bytes = Buffer.from(base64, 'base64');
    try {
        return iconv.decode(bytes, chardet.detect(bytes));
    } catch {
        throw new Problem('importNotText');
    }
}

const fromRows = (rows) => rows.map(({ place, values }) => ({ place, ...draftOf(values) }));

function fromOwnExport({ version, machines }) {
    if (version > EXPORT_VERSION) throw new Problem('importTooNew');
    if (machines.length > MAX_MACHINES) throw new Problem('importTooMany');
    return machines.map((machine, index) => ({
        place: `Entry ${index + 1}`,
        id: isMachineId(machine?.id) ? machine.id : undefined,
        name: typeof machine?.name === 'string' ? shorten(singleLine(machine.name), 60) : undefined,
        draft: { ...machine },
    }));
}

function candidatesIn(text) {
    const format = treeFormatOf(text);
    // What `ifconfig` prints begins like YAML, so only a list in YAML's own shape must parse as it.
    const mustParse = format !== 'YAML' || /^ *- +[\w-]+: /m.test(text);
    let tree = null;
    try {
        tree = format && parseTree(text, format);
    } catch (problem) {
        if (mustParse || problem.code !== 'importMalformed') throw problem;
    }
    if (tree?.format === EXPORT_FORMAT && Array.isArray(tree.machines)) return fromOwnExport(tree);
    const rows = readTree(tree);
    return fromRows(rows.length > 0 ? rows : (parseTable(text) ?? readText(text)));
}

function checked({ draft, fault, ...entry }) {
    if (fault) return { ...entry, reason: fault };
    const { fields, faults } = readFields(draft);
    if (fields) return { ...entry, fields };
    const [[field, message]] = Object.entries(faults);
    const value = typeof draft[field] === 'string' ? ` “${shorten(singleLine(draft[field]), 60)}”` : '';
    return { place: entry.place, name: entry.name, reason: `${field}${value}: ${shorten(message, 120)}` };
}

/**
 * Reads a file (`{base64}`) or pasted text (`{text}`). Each entry has its `place` and `name`, and either the
 * `reason` why it is unusable or checked `fields`, with any `id` and `sshPassword`.
 */
export function readImport(source) {
    const text = textOf(source)
        .replace(/\r\n?/g, '\n')
        .replace(/^\ufeff/, '');
    if (text.includes('\0')) throw new Problem('importNotText');

    const seen = new Set();
    const entries = candidatesIn(text)
        .map(checked)
        .filter(({ id, fields }) => {
            const key = id ?? JSON.stringify(fields);
            return !fields || (!seen.has(key) && seen.add(key));
        });
    if (entries.length === 0) throw new Problem('importEmpty');
    if (seen.size > MAX_MACHINES) throw new Problem('importTooMany');
    return entries;
}
