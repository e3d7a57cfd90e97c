import { Buffer } from 'buffer';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import isUtf8 from 'isutf8';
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
    // A byte order mark overrules the encoding that is named here.
    return legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252');
}

/** Without what copying adds: other line endings, a terminal's colours, a code fence and comments at the top. */
const unwrap = (text) =>
    text
        .replace(/\r\n?/g, '\n')
        .replace(/^\ufeff|\p{Cc}\[[\d;]*m/gu, '')
        .replace(/^```\w* *$/gm, '')
        .replace(/^(?:\s*\/\/.*){1,50}/, (comments) => comments.replace(/.+/g, ''));

/** Other tools repeat a MAC, as lease lists do, and the last row counts. In Rouse's own CSV each row is a machine. */
function fromRows(rows) {
    const candidates = new Map();
    for (const { place, values } of rows) {
        const candidate = { place, ...draftOf(values) };
        candidates.set((!values.probeMode && candidate.draft?.mac) || candidate, candidate);
    }
    return [...candidates.values()];
}

function fromOwnExport({ version, machines }) {
    if (version > EXPORT_VERSION) throw new Problem('importTooNew');
    if (machines.length > MAX_MACHINES) throw new Problem('importTooMany');
    return machines.map((machine, index) => ({
        place: `Entry ${index + 1}`,
        id: isMachineId(machine?.id) ? machine.id : undefined,
        name: typeof machine?.name === 'string' ? shorten(singleLine(machine.name), 60) : undefined,
        backedUpAt: Number.isSafeInteger(machine?.updatedAt) ? machine.updatedAt : 0,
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
    const isSettled = rows.length > 0 || (format && mustParse);
    return fromRows(isSettled ? rows : (parseTable(text) ?? readText(text)));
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
    const text = unwrap(textOf(source));
    if (text.includes('\0')) throw new Problem('importNotText');

    const ids = new Set();
    const entries = candidatesIn(text)
        .map(checked)
        .filter(({ id }) => !id || (!ids.has(id) && ids.add(id)));
    if (entries.length === 0) throw new Problem('importEmpty');
    if (entries.filter(({ fields }) => fields).length > MAX_MACHINES) throw new Problem('importTooMany');
    return entries;
}
