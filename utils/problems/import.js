import { MAX_MACHINES } from '../../constants/machine.js';
import { MAX_IMPORT_BYTES, MAX_IMPORT_DEPTH } from '../../constants/transfer.js';

export const importWords = {
    importTooLarge: ['That file is too large', `Rouse reads up to ${MAX_IMPORT_BYTES / 2 ** 20} MB.`],
    importTooDeep: ['That file is nested too deeply', `Rouse reads up to ${MAX_IMPORT_DEPTH} levels.`],
    importTooMany: ['That file has too many computers', `Rouse keeps up to ${MAX_MACHINES}.`],
    importTooNew: ['That export is from a newer Rouse', 'Update Rouse to import it.'],
    importEntities: [
        'That XML defines its own entities',
        "Rouse doesn't expand them. Remove the DOCTYPE and try again.",
    ],
    importNotText: ["That isn't a text file", 'From a spreadsheet, save it as CSV first.'],
    importMalformed: ({ format, cause }) => [`That ${format} is damaged`, `${cause}.`],
    importEmpty: ['No computers found', 'Each one needs a MAC address, such as A1:B2:C3:D4:E5:F6.'],
    fileUnreadable: ({ cause }) => ["Couldn't read that file", `The system said: ${cause}`],
    exportFailed: ({ cause }) => ["Couldn't export", `The system said: ${cause}`],
};
