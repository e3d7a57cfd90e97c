import { readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

const PRIVATE_AND_FLUSHED = { mode: 0o600, flush: true };

/** Null only when the file doesn't exist. Any other failure is thrown, so that it can't pass for an empty list. */
export const readIfThere = (file) =>
    readFile(file, 'utf8').catch((error) => (error.code === 'ENOENT' ? null : Promise.reject(error)));

/** The file is whole at every moment: the old text until the rename, the new one after. */
export async function replaceFile(file, text) {
    const draft = `${file}.new`;
    try {
        await writeFile(draft, text, PRIVATE_AND_FLUSHED);
        await rename(draft, file);
    } catch (error) {
        await rm(draft, { force: true }).catch(() => {});
        throw error;
    }
}

export function createFileStorage(folder) {
    const store = path.join(folder, 'store.json');
    const backup = path.join(folder, 'store.last-good.json');
    let asideCount = 0;

    async function setAside(text) {
        asideCount += 1;
        const file = path.join(folder, `store.damaged-${Date.now()}-${asideCount}.json`);
        await replaceFile(file, text);
        return file;
    }

    return {
        read: () => readIfThere(store),
        write: (text) => replaceFile(store, text),
        readBackup: () => readIfThere(backup),
        writeBackup: (text) => replaceFile(backup, text),
        setAside,
    };
}
