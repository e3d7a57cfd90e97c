import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { MAX_IMPORT_BYTES } from '../../constants/transfer.js';
import { causeOf } from '../../utils/Problem.js';
import { formatMac } from '../../utils/mac.js';
import { countOf } from '../../utils/text.js';
import { Failure, sentenceFor, succeeded } from './Failure.js';

const VERDICTS = { new: 'new          ', known: 'already there' };

async function readSource(file) {
    try {
        // One byte past the limit is enough for the core to refuse a file of any size.
        const bytes = await buffer(createReadStream(file, { end: MAX_IMPORT_BYTES }));
        return { base64: bytes.toString('base64') };
    } catch (error) {
        throw new Failure(await sentenceFor({ code: 'fileUnreadable', ...causeOf(error) }));
    }
}

export async function run(core, file, { json, 'dry-run': isDryRun }) {
    const source = await readSource(file);
    const { entries } = await succeeded(core.commands.previewImport({ source }));
    const usable = entries.filter(({ fields }) => fields);

    for (const { place, name, reason, fields } of entries) {
        const hasCommands = fields && Object.keys(fields.customCommands).length > 0;
        const note = hasCommands
            ? 'Its own commands are left out. Import it in the app to read and restore them.'
            : reason;
        if (note) console.error(`${place}${name ? ` (${name})` : ''}: ${note}`);
    }
    if (usable.length === 0) throw new Failure('No row could be used.');

    const saved = isDryRun ? null : await succeeded(core.commands.importMachines({ source }));
    if (saved?.secretProblem) console.error(await sentenceFor(saved.secretProblem));

    if (json)
        return console.log(
            JSON.stringify(
                usable.map(({ fields: { customCommands, ...fields } }) => fields),
                null,
                2,
            ),
        );
    for (const { verdict, fields } of usable) {
        console.log(
            [VERDICTS[verdict], formatMac(fields.mac), fields.host.padEnd(15), fields.name].join('  '),
        );
    }
    const newCount = usable.filter(({ verdict }) => verdict === 'new').length;
    console.log(
        saved
            ? `Added ${countOf(saved.addedCount, 'computer')}.`
            : `Would add ${countOf(newCount, 'computer')}.`,
    );
}
