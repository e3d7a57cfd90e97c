import Papa from 'papaparse';
import { Problem } from '../../utils/Problem.js';
import { isIpv4 } from '../../utils/ipv4.js';
import { findMacs } from '../../utils/mac.js';
import { unguardCell } from './formulaGuard.js';
import { addRow, isMacValue } from './rows.js';
import { fieldOf } from './synonyms.js';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_CHARACTERS = 32_768;
const NAME_FIELDS = ['name', 'label', 'hostname'];

const isComment = (cells) => /^# /.test(cells[0]);

/** Where the data starts and which field each column holds, or null when these cells are no table of computers. */
function layoutOf(lines) {
    const holdsMac = (cells) => !isComment(cells) && cells.some((cell) => findMacs(cell).length > 0);
    const firstData = lines.findIndex(holdsMac);
    const above = firstData < 0 ? lines : lines.slice(0, firstData);
    // A row with one cell is a title, whatever words it has.
    const scores = above.map((cells) =>
        cells.filter(Boolean).length > 1 ? cells.filter((cell) => fieldOf(cell)).length : 0,
    );
    const best = Math.max(0, ...scores);
    const headerAt = best > 0 ? scores.lastIndexOf(best) : -1;
    const columns = lines[headerAt]?.map(fieldOf) ?? [];

    const data = lines.filter(holdsMac);
    const splitCleanly = data.filter((cells) => cells.length > 1 && cells.some(isMacValue));
    const isNamed = columns.includes('mac') && best > 1;
    if (!isNamed && (data.length === 0 || splitCleanly.length < data.length)) return null;

    // A column with no header, or one in another language, goes by what it holds.
    function assign(field, fits) {
        const width = Math.max(0, ...data.map((cells) => cells.length));
        const index = Array.from({ length: width }).findIndex(
            (_, at) =>
                columns[at] === undefined &&
                data.filter((cells) => fits(cells[at] ?? '')).length * 2 >= data.length,
        );
        if (index >= 0) columns[index] = field;
    }
    const lacks = (...fields) => !fields.some((field) => columns.includes(field));
    if (lacks('mac')) assign('mac', isMacValue);
    if (lacks('ip')) assign('ip', isIpv4);
    // Under a header that isn't understood, any but the first column may as well be a password.
    if (headerAt >= 0) columns.forEach((field, at) => (columns[at] = at > 0 ? (field ?? null) : field));
    if (lacks(...NAME_FIELDS))
        assign('name', (cell) => /\p{L}/u.test(cell) && !/^(?:icmp|arp|tcp|up|down)$/i.test(cell));
    if (lacks(...NAME_FIELDS)) assign('name', (cell) => /^\d+$/.test(cell));
    return { columns, dataAt: headerAt >= 0 ? headerAt + 1 : firstData, score: best + splitCleanly.length };
}

function eachLine(text, delimiter, onLine) {
    let index = 0;
    Papa.parse(text, {
        delimiter,
        newline: '\n',
        step: ({ data, errors }) =>
            onLine(
                data.map((cell) => cell.trim()),
                index++,
                errors,
            ),
    });
}

/** A spreadsheet's rows, or null when the text isn't one. Titles above the header and empty rows are passed over. */
export function parseTable(text) {
    const sampleEnd = text.indexOf('\n', SAMPLE_CHARACTERS);
    const sample = text.slice(
        0,
        sampleEnd < 0 ? 2 * SAMPLE_CHARACTERS : Math.min(sampleEnd, 2 * SAMPLE_CHARACTERS),
    );
    const [layout] = DELIMITERS.flatMap((delimiter) => {
        const lines = [];
        eachLine(sample, delimiter, (cells) => lines.push(cells));
        const found = layoutOf(lines);
        return found ? { ...found, delimiter } : [];
    }).sort((a, b) => b.score - a.score);
    if (!layout) return null;

    const rows = [];
    eachLine(text, layout.delimiter, (cells, index, errors) => {
        const place = `Row ${index + 1}`;
        if (errors.some(({ code }) => code === 'MissingQuotes')) {
            throw new Problem('importMalformed', {
                format: 'CSV',
                cause: `${place} opens a quote that never closes`,
            });
        }
        if (index < layout.dataAt || isComment(cells) || !cells.some((cell) => /[^\s:=-]/.test(cell))) return;
        const values = {};
        layout.columns.forEach((field, at) => {
            if (field && cells[at]) values[field] ??= unguardCell(cells[at]);
        });
        // In an inventory, a column called only "Port" is more often the switch's.
        if (!/^[79]\b/.test(values.port)) delete values.port;
        const isHeaderAgain = fieldOf(values.mac ?? '') === 'mac' && findMacs(values.mac).length === 0;
        if (!isHeaderAgain) addRow(rows, { place, values });
    });
    return rows;
}
