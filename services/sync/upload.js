import { storedBytesOf } from './keyValueStore.js';
import { compareVersions, isPurged } from './merge.js';

// iCloud's limits are 1,024 keys and 1 MB. The margin leaves room for what another device is writing.
const LIMITS = { keys: 1000, bytes: 1_000_000 };

const newestFirst = (a, b) => b.updatedAt - a.updatedAt || (a.id < b.id ? -1 : 1);

/**
 * What makes the store match the merged `local` records: ids to `remove`, records to `push`, and the ids that
 * must wait, for room (`unfitIds`) or because the store's own entry can't be read (`blockedIds`).
 */
export function planUpload(local, { records, unreadableIds }, limits = LIMITS) {
    const remote = new Map(records.map((record) => [record.id, record]));
    const unreadable = new Set(unreadableIds);
    const all = Object.values(local);
    const purged = all.filter(isPurged).sort(newestFirst);

    const roomForPurged = Math.max(limits.keys - unreadable.size - (all.length - purged.length), 0);
    const dropped = new Set(purged.slice(roomForPurged).map(({ id }) => id));
    const remove = [...dropped].filter((id) => remote.delete(id));

    const outgoing = all.filter(
        (record) =>
            !dropped.has(record.id) &&
            (!remote.has(record.id) || compareVersions(record, remote.get(record.id)) > 0),
    );
    const plan = { remove, push: [], unfitIds: [], blockedIds: [] };
    if (outgoing.length === 0) return plan;

    let keys = remote.size + unreadable.size;
    let bytes = [...remote.values()].reduce((sum, record) => sum + storedBytesOf(record), 0);
    for (const record of outgoing) {
        const stored = remote.get(record.id);
        const growth = storedBytesOf(record) - (stored ? storedBytesOf(stored) : 0);
        if (unreadable.has(record.id)) {
            plan.blockedIds.push(record.id);
        } else if ((!stored && keys >= limits.keys) || (growth > 0 && bytes + growth > limits.bytes)) {
            plan.unfitIds.push(record.id);
        } else {
            plan.push.push(record);
            keys += stored ? 0 : 1;
            bytes += growth;
        }
    }
    return plan;
}
