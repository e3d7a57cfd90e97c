import { MAX_IMPORT_DEPTH } from '../../constants/transfer.js';
import { Problem } from '../../utils/Problem.js';
import { addRow, isMacValue } from './rows.js';
import { fieldOf } from './synonyms.js';

const INHERITED_FIELDS = ['broadcastAddr', 'wolPort', 'netmask'];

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
            if (isBranch(scalar)) return;
            const field = cachedFieldOf(label);
            const text = String(scalar ?? '').trim();
            if (field) values[field] ||= text;
            else if (field === undefined && isSeparatedMac(text) && label in node)
                strayMacs.push({ name: label, mac: text });
        }
        for (const [key, value] of Object.entries(node)) {
            // `ssh: {user}` means `sshUser`.
            if (!isBranch(value) || Array.isArray(value)) take(key, value);
            else if (/^(?:ssh|broadcast|wol|probe)$/i.test(key)) {
                for (const inner of Object.keys(value).slice(0, 20)) take(`${key} ${inner}`, value[inner]);
            }
        }
        return { values, strayMacs };
    }

    function visit(node, key, inherited, depth) {
        if (!isBranch(node) || visited.has(node)) return;
        if (depth > MAX_IMPORT_DEPTH) throw new Problem('importTooDeep');
        visited.add(node);
        if (Array.isArray(node)) return node.forEach((item) => visit(item, '', inherited, depth + 1));

        const { values, strayMacs } = valuesOf(node);
        const add = (own) =>
            addRow(rows, { place: `Entry ${rows.length + 1}`, values: { ...inherited, ...own } });
        if ('mac' in values) add({ key, ...values });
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
