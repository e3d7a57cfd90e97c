import { MAX_MACHINES } from '../../constants/machine.js';
import { Problem } from '../../utils/Problem.js';
import { findMacs } from '../../utils/mac.js';

/** Both readers give rows of `{place, values}`: where in the file, and its text by the fields of `synonyms.js`. */

// Leaves room for repeats and unusable rows, and still stops a huge file early.
const MOST_ROWS = MAX_MACHINES * 4;

export function addRow(rows, row) {
    if (rows.push(row) > MOST_ROWS) throw new Problem('importTooMany');
}

/** Whether this whole value is a MAC. */
export const isMacValue = (text) =>
    text.length < 20 && findMacs(text)[0]?.spelling.length === text.trim().length;
