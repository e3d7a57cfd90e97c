import AsyncStorage from '@react-native-async-storage/async-storage';
import { File, Paths } from 'expo-file-system';
import { deviceKind, isApple } from './deviceKind.js';
import { explain } from './explain.js';

const STORE_KEY = 'rouse.store';
const BACKUP_NAME = 'store.last-good.json';

// tvOS lets an app write only to its cache.
const fileNamed = (name) => new File(isApple && deviceKind === 'tv' ? Paths.cache : Paths.document, name);

const failExplained = (error) => Promise.reject(explain(error));

/** Written under another name first, so that the file is never found half full. */
async function replaceFile(name, text) {
    const draft = fileNamed(`${name}.new`);
    const file = fileNamed(name);
    draft.create({ overwrite: true });
    draft.write(text);
    await draft.move(file, { overwrite: true });
    return file.uri;
}

// `getItem` gives null for an empty value too, which would pass a damaged store off as a first launch.
async function read() {
    const [[, text]] = await AsyncStorage.multiGet([STORE_KEY]);
    return text ?? null;
}

async function readBackup() {
    const file = fileNamed(BACKUP_NAME);
    return file.exists ? file.text() : null;
}

let asideCount = 0;

export const storage = {
    read: () => read().catch(failExplained),
    write: (text) => AsyncStorage.setItem(STORE_KEY, text).catch(failExplained),
    readBackup: () => readBackup().catch(failExplained),
    writeBackup: (text) => replaceFile(BACKUP_NAME, text).catch(failExplained),
    setAside: (text) =>
        replaceFile(`store.damaged-${Date.now()}-${++asideCount}.json`, text).catch(failExplained),
};
