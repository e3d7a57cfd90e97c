import stableStringify from 'fast-json-stable-stringify';

const TOMBSTONE_LIFE_MS = 30 * 24 * 60 * 60 * 1000;

/** A purged tombstone keeps only what stops a long-absent device from bringing the machine back. */
const purge = ({ id, updatedAt }) => ({ id, deleted: true, updatedAt });

export const isPurged = (record) => record.deleted && Object.keys(record).length === 3;

const rankOnTie = (record) => Number(record.deleted) + Number(isPurged(record));

/** Orders two versions of a record, the same way on every device. Positive when `a` wins, 0 when they are equal. */
export function compareVersions(a, b) {
    const order = a.updatedAt - b.updatedAt || rankOnTie(a) - rankOnTie(b);
    if (order !== 0 || a === b) return order;
    const [textA, textB] = [stableStringify(a), stableStringify(b)];
    return Number(textA > textB) - Number(textA < textB);
}

/** The records that `local` must take to hold the winning version of each. Absence never deletes. */
export function merge(local, incoming, now) {
    const winners = { ...local };
    for (const record of incoming) {
        if (!winners[record.id] || compareVersions(record, winners[record.id]) > 0)
            winners[record.id] = record;
    }
    const isDue = (record) =>
        record.deleted && !isPurged(record) && now - record.updatedAt > TOMBSTONE_LIFE_MS;
    return Object.values(winners)
        .map((record) => (isDue(record) ? purge(record) : record))
        .filter((record) => record !== local[record.id]);
}

/** The names of the machines that these changes added, changed and removed. */
export function summarize(changes) {
    const summary = { added: [], changed: [], removed: [] };
    for (const { before, after } of changes) {
        const wasListed = before?.deleted === false;
        if (!after.deleted) summary[wasListed ? 'changed' : 'added'].push(after.name);
        else if (wasListed) summary.removed.push(before.name);
    }
    return summary;
}
