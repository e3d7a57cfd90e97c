import { MAX_MACHINES } from '../../constants/machine.js';

const FULL = 'The disk is full. Free some space, then try again.';
const FORBIDDEN =
    "Rouse isn't allowed to use its data folder. Check the folder's permissions, then try again.";

const DISK_CAUSES = {
    ENOSPC: FULL,
    EDQUOT: FULL,
    EROFS: 'The data folder is read-only. Make it writable, then try again.',
    EACCES: FORBIDDEN,
    EPERM: FORBIDDEN,
};

const diskCause = ({ errno, cause }) => DISK_CAUSES[errno] ?? (cause ? `The system said: ${cause}` : '');
const keptCopy = ({ keptAt }) =>
    keptAt.length > 0 ? ` The damaged data is kept at ${keptAt.join(' and ')}.` : '';

export const storageWords = {
    saveFailed: (details) => ["Couldn't save", diskCause(details)],
    dataFolderUnusable: (details) => [`Can't use ${details.folder}`, diskCause(details)],
    storeUnreadable: (details) => [
        "Couldn't open your list",
        `Nothing has been changed. ${diskCause(details)}`,
    ],
    storeCorruptStuck: (details) => [
        'Your list is damaged',
        `Rouse couldn't set the damaged data aside, so it has changed nothing. ${diskCause(details)}`,
    ],
    storeTooNew: ['Your list is from a newer Rouse', 'Update Rouse to open it. Nothing has been changed.'],
    storeRestored: (details) => [
        'Your list was restored',
        `The saved list was missing or damaged, so Rouse opened the last good copy.${keptCopy(details)}`,
    ],
    storeLost: (details) => [
        'Your list was damaged',
        `There was no good copy, so Rouse started a new list.${keptCopy(details)}`,
    ],
    listFull: ['The list is full', `Rouse keeps up to ${MAX_MACHINES} computers. Delete some to make room.`],
    machineGone: ['That computer is not in the list', 'It may have been deleted, here or on another device.'],
    invalidFields: ({ faults }) => ['Some fields need a change', Object.values(faults).join(' ')],
    invalidSetting: ({ fault }) => ["Couldn't change that setting", fault],
    keychainFailed: [
        "The password wasn't stored",
        "This device's keychain is locked or missing, and Rouse keeps passwords nowhere else. It will ask when it needs one.",
    ],
};
