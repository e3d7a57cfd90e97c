import { MAX_IMPORT_DEPTH } from '../../constants/transfer.js';
import { Problem } from '../../utils/Problem.js';
import { findMacs, isUsableMac } from '../../utils/mac.js';
import { addRow, isMacValue } from './rows.js';
import { fieldOf } from './synonyms.js';

const INHERITED_FIELDS = ['broadcastAddr', 'wolPort', 'netmask'];

// `ssh: {user}` means `sshUser`, and the items of `ips: [{ip}]` describe their parent.
const PART_OF_A_LABEL = /^(?:ssh|broadcast|wol|probe)$/i;
const LIST_OF_ADDRESSES = /^(?:ips|address|addr_info)$/i;
const MOST_PARTS = 20;
const LONGEST_VALUE = 500;

const isBranch = (value) => typeof value === 'object' && value !== null;
const isSeparatedMac = (text) => /[:.-]/.test(text) && isMacValue(text);

/** The rows in parsed JSON, YAML or XML: one for each object, at any depth, that has a MAC. */
export function readTree(tree) {
    const rows = [];
    // A YAML alias is the same object again, and a few of them nested would be millions of visits.
    const visited = new Set();
    const fields = new Map();
    const cachedFieldOf = (label) =>
        (fields.has(label) ? fields : fields.set(label, fieldOf(label))).get(label);

    function valuesOf(node) {
        const values = {};
        const strayMacs = [];
        function take(label, value) {
            const scalar = Array.isArray(value) ? value[0] : value;
            const field = cachedFieldOf(label);
            if (isBranch(scalar) || field === null) return;
            const text = String(scalar ?? '').slice(0, LONGEST_VALUE);
            if (field === 'sshPassword') values[field] = text;
            // In `{"Gaming PC": "A1:…"}` the key is the name.
            else if (field !== 'mac' && isSeparatedMac(text))
                strayMacs.push({ name: field === 'ip' ? undefined : label, mac: text });
            else if (field) values[field] ||= text.trim();
        }
        for (const [key, value] of Object.entries(node)) {
            take(key, value);
            const prefix = PART_OF_A_LABEL.test(key) ? `${key} ` : LIST_OF_ADDRESSES.test(key) ? '' : null;
            if (prefix === null) continue;
            for (const part of (Array.isArray(value) ? value.slice(0, MOST_PARTS) : [value]).filter(
                isBranch,
            )) {
                for (const inner of Object.keys(part).slice(0, MOST_PARTS)) take(prefix + inner, part[inner]);
                if (prefix === '') visited.add(part);
            }
        }
        return { values, strayMacs: strayMacs.filter(({ mac }) => isUsableMac(findMacs(mac)[0].mac)) };
    }

    function visit(node, key, inherited, depth, isComputer = false) {
        if (!isBranch(node) || visited.has(node)) return;
        if (depth > MAX_IMPORT_DEPTH) throw new Problem('importTooDeep');
        visited.add(node);
        if (Array.isArray(node)) {
            // Beside computers, an entry that lacks its MAC is one too, and the user is told about it.
            const isOfComputers = node
                .slice(0, MOST_PARTS)
                .some(
                    (item) =>
                        isBranch(item) &&
                        !visited.has(item) &&
                        Object.keys(item).some((label) => cachedFieldOf(label) === 'mac'),
                );
            return node.forEach((item) => visit(item, '', inherited, depth + 1, isOfComputers));
        }

        const { values, strayMacs } = valuesOf(node);
        const add = (own) =>
            addRow(rows, { place: `Entry ${rows.length + 1}`, values: { ...inherited, ...own } });
        if ('mac' in values || (isComputer && strayMacs.length === 0 && values.name)) add({ key, ...values });
        else if (isSeparatedMac(key)) add({ ...values, mac: key });
        else if (strayMacs.length === 1) add({ key: strayMacs[0].name, ...values, mac: strayMacs[0].mac });
        else strayMacs.forEach(add);

        const shared = INHERITED_FIELDS.filter((field) => values[field]).map((field) => [
            field,
            values[field],
        ]);
        const passedOn = { ...inherited, ...Object.fromEntries(shared) };
        for (const [childKey, child] of Object.entries(node)) visit(child, childKey, passedOn, depth + 1);
    }

    visit(tree, '', {}, 1);
    return rows;
}
