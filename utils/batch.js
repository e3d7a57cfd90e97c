/** Gathers values by key, and hands them to `flush` together when `schedule` calls back. */
export function createBatch(schedule, flush) {
    let entries = null;

    function flushNow() {
        const gathered = entries;
        entries = null;
        if (gathered) flush(gathered);
    }

    function add(key, value) {
        if (!entries) schedule(flushNow);
        entries ??= {};
        entries[key] = value;
    }

    return { add, flushNow };
}
