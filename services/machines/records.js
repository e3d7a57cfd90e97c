import { MAX_MACHINES } from '../../constants/machine.js';
import { Problem } from '../../utils/Problem.js';
import { listOf } from './slice.js';

// Room between neighbours lets a move rewrite one record, so it can't undo edits to the others elsewhere.
const SORT_GAP = 1024;

/** Always later than the version that it replaces, so that a slow clock can't lose the edit. */
export const revise = (record, changes, now) => ({
    ...record,
    ...changes,
    updatedAt: Math.max(now, record.updatedAt + 1),
});

// Differs from machine to machine, so that two devices never give two of them the same place.
const fractionOf = (id) => 0.25 + parseInt(id.slice(0, 4), 16) / 0x20000;

/**
 * Records for machines that join the end of the list. Each addition is its `id` and checked fields.
 * One from a backup has `backedUpAt`, and stays older than that version, so that it undoes nothing elsewhere.
 */
export function append(records, additions, now) {
    const list = listOf(records);
    if (additions.length > 0 && list.length + additions.length > MAX_MACHINES) throw new Problem('listFull');
    const lastIndex = Math.floor(list.at(-1)?.sortIndex ?? 0);
    return additions.map(({ backedUpAt, ...addition }, position) => {
        const sortIndex = lastIndex + (position + 1) * SORT_GAP + fractionOf(addition.id);
        const record = { ...addition, sortIndex, createdAt: now, deleted: false };
        const tombstone = records[addition.id];
        if (tombstone) return revise({ updatedAt: tombstone.updatedAt }, record, now);
        return {
            ...record,
            updatedAt: backedUpAt === undefined ? now : Math.max(Math.min(backedUpAt - 1, now), 0),
        };
    });
}

/** The records that change when `machine` moves to just before `beforeId`, or to the end for null. */
export function move(records, machine, beforeId, now) {
    const others = listOf(records).filter(({ id }) => id !== machine.id);
    const found = others.findIndex(({ id }) => id === beforeId);
    const position = found < 0 ? others.length : found;
    const above = others[position - 1]?.sortIndex ?? (others[0]?.sortIndex ?? 0) - SORT_GAP;
    const below = others[position]?.sortIndex ?? above + SORT_GAP;
    const sortIndex = above + (below - above) * fractionOf(machine.id);
    if (above < sortIndex && sortIndex < below) return [revise(machine, { sortIndex }, now)];

    // Dozens of moves into one gap have used up a number's precision.
    others.splice(position, 0, machine);
    return others.map((record, index) => revise(record, { sortIndex: (index + 1) * SORT_GAP }, now));
}
