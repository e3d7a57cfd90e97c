import { addRow } from './rows.js';
import { readLine, splitAtMacs } from './textLine.js';

const MOST_SPLITS = 4;

const labelOf = (line) => /\p{L}+(?: \p{L}+)?/u.exec(line.slice(0, 80))?.[0].toLowerCase();

/** The lines that say something, in blocks. A block is a line with those indented under it, or a run of level lines. */
function blocksOf(text) {
    const lines = text
        .split('\n')
        .map((line, index) => ({ line, number: index + 1 }))
        .filter(({ line }) => !/^\s*(?:#|\/\/|$)/.test(line));
    const gapAbove = (index) => lines[index].number - (lines[index - 1]?.number ?? -Infinity);
    // In double-spaced text, only a wider gap than the usual one parts two computers.
    const usualGap = lines.reduce((least, entry, index) => Math.min(least, gapAbove(index)), Infinity);
    const indentOf = (entry) => entry?.line.search(/\S/) ?? 0;

    const blocks = [[]];
    lines.forEach((entry, index) => {
        const isHeading =
            indentOf(lines[index + 1]) > indentOf(entry) &&
            (indentOf(entry) === 0 || entry.line.trimEnd().endsWith('{'));
        if (isHeading || (indentOf(entry) === 0 && gapAbove(index) > usualGap)) blocks.push([]);
        for (const said of splitAtMacs(entry.line).map(readLine)) {
            if (said.mac || said.ip || said.name)
                blocks.at(-1).push({ ...said, number: entry.number, label: labelOf(entry.line) });
        }
    });
    return blocks.filter((block) => block.length > 0);
}

/** Splits lines that describe several computers wherever their first line's label comes round again. */
function recordsOf(lines, splitsLeft = MOST_SPLITS) {
    const [opener] = lines;
    const hasSeveralMacs = lines.filter(({ mac }) => mac).length > 1;
    const parts = [];
    for (const line of lines) {
        if (line.label === opener.label) parts.push([]);
        parts.at(-1).push(line);
    }
    if (!hasSeveralMacs) return parts;
    if (splitsLeft === 0) return lines.map((line) => [line]);
    const rest = parts.length > 1 ? parts : [[opener], lines.slice(1)];
    return rest.flatMap((part) => recordsOf(part, splitsLeft - 1));
}

/** A word beside several MACs is a vendor, a state or an interface, in whatever language, and no name. */
function withoutRepeatedGuesses(blocks) {
    const guesses = blocks.flat().filter(({ isGuess, name }) => isGuess && name);
    const lastMacs = new Map(guesses.map(({ name, mac }) => [name, mac]));
    const repeated = new Set(
        guesses.filter(({ name, mac }) => lastMacs.get(name) !== mac).map(({ name }) => name),
    );
    return blocks.map((block) =>
        block.map((line) => (line.isGuess && repeated.has(line.name) ? { ...line, name: undefined } : line)),
    );
}

/** The rows in free text, such as a lease file or what `arp`, `ip`, `ipconfig` or `nmap` prints. One for each MAC. */
export function readText(text) {
    const rows = [];
    const byMac = new Map();
    function add({ mac, ip, name, number }) {
        if (!byMac.has(mac)) {
            byMac.set(mac, { mac });
            addRow(rows, { place: `Line ${number}`, values: byMac.get(mac) });
        }
        // A lease file's last entry is its current one.
        Object.assign(byMac.get(mac), ip && { ip }, name && { name });
    }

    // A name that stands alone, as ipconfig's Host Name does, belongs to the adapters after it.
    let headingName;
    for (const block of withoutRepeatedGuesses(blocksOf(text))) {
        const isWhole = ({ mac, ip, name }) => mac && (ip || name);
        // In a table, a line without a MAC is another host, and its address belongs to no other line.
        const records = block.some(isWhole) ? block.map((line) => [line]) : recordsOf(block);
        for (const record of records) {
            const pick = (field) => record.find((line) => line[field])?.[field];
            const macLine = record.find(({ mac }) => mac);
            if (macLine)
                add({
                    ...macLine,
                    ip: pick('ip'),
                    name: pick('name') ?? (isWhole(macLine) ? undefined : headingName),
                });
            else if (!pick('ip')) headingName = pick('name');
        }
    }
    return rows;
}
