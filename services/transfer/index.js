import { MAX_MACHINES } from '../../constants/machine.js';
import { Problem } from '../../utils/Problem.js';
import { append } from '../machines/records.js';
import { listOf, selectMachines, selectRecords } from '../machines/slice.js';

/** Each entry with its `verdict` against these records: 'new', 'known' or 'unusable'. */
function judge(entries, records) {
    const list = listOf(records);
    const importedIds = new Set(entries.map(({ id }) => id));
    // A backup may hold two machines with one MAC, and the one that is still here must not hide the other.
    const macs = new Set(list.filter(({ id }) => !importedIds.has(id)).map(({ mac }) => mac));
    const isKnown = ({ id, fields }) => records[id]?.deleted === false || macs.has(fields.mac);

    const judged = entries.map((entry) => ({
        ...entry,
        verdict: !entry.fields ? 'unusable' : isKnown(entry) ? 'known' : 'new',
    }));
    const newCount = judged.filter(({ verdict }) => verdict === 'new').length;
    if (newCount > 0 && list.length + newCount > MAX_MACHINES) throw new Problem('listFull');
    return judged;
}

export function createTransferCommands({ platform: { clock, random }, store, ledger, secrets }) {
    const read = async (source) => (await import('./import.js')).readImport(source);

    /** What importing `source` would do. It saves nothing, and no password comes back. */
    async function previewImport({ source }) {
        const judged = judge(await read(source), selectRecords(store.getState()));
        return {
            entries: judged.map(({ sshPassword, ...entry }) => ({
                ...entry,
                hasPassword: Boolean(sshPassword),
            })),
        };
    }

    /** Only Rouse's own export holds commands, and they come back only `withCommands`, once the user has read them. */
    async function importMachines({ source, withCommands = false }) {
        const entries = await read(source);
        let added;
        await ledger.commit((records) => {
            added = judge(entries, records)
                .filter(({ verdict }) => verdict === 'new')
                .map((entry) => ({ ...entry, id: entry.id ?? random.uuid() }));
            const additions = added.map(({ id, fields, backedUpAt }) => ({
                id,
                backedUpAt,
                ...fields,
                ...(!withCommands && { customCommands: {} }),
            }));
            return append(records, additions, clock.now());
        }, 'import');

        const problems = await Promise.all(
            added
                .filter(({ sshPassword }) => sshPassword)
                .map(({ id, sshPassword }) => secrets.update(id, { ssh: sshPassword })),
        );
        return { addedCount: added.length, secretProblem: problems.find(Boolean) ?? null };
    }

    async function exportMachines({ format }) {
        const { writeExport } = await import('./export.js');
        return { file: writeExport(selectMachines(store.getState()), format) };
    }

    return { previewImport, importMachines, exportMachines };
}
