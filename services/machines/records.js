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

/** Records for machines that join the end of the list. Each addition is its `id` and checked fields. */
export function append(records, additions, now) {
    const list = listOf(records);
    if (additions.length > 0 && list.length + additions.length > MAX_MACHINES) throw new Problem('listFull');
    const lastIndex = list.at(-1)?.sortIndex ?? 0;
    return additions.map((addition, position) =>
        revise(
            { createdAt: now, updatedAt: records[addition.id]?.updatedAt ?? 0 },
            { ...addition, sortIndex: lastIndex + (position + 1) * SORT_GAP, deleted: false },
            now,
        ),
    );
}

/** The records that change when `machine` moves to just before `beforeId`, or to the end for null. */
export function move(records, machine, beforeId, now) {
    const others = listOf(records).filter(({ id }) => id !== machine.id);
    const found = others.findIndex(({ id }) => id === beforeId);
    const position = found < 0 ? others.length : found;
    const above = others[position - 1]?.sortIndex ?? (others[0]?.sortIndex ?? 0) - 2 * SORT_GAP;
    const below = others[position]?.sortIndex ?? above + 2 * SORT_GAP;
    if (below - above > 1) return [revise(machine, { sortIndex: Math.floor((above + below) / 2) }, now)];

    others.splice(position, 0, machine);
    return others.flatMap((record, index) => {
        const sortIndex = (index + 1) * SORT_GAP;
        return record.sortIndex === sortIndex ? [] : revise(record, { sortIndex }, now);
    });
}
