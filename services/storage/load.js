import { Problem, causeOf } from '../../utils/Problem.js';
import { decodeStore } from './format.js';

const failAs = (code) => (error) => Promise.reject(new Problem(code, causeOf(error)));

/**
 * Reads the store, or the last good copy when it is missing or corrupt. Corrupt text is set aside first.
 * `recovery` is what the user must be told. It throws when writing could destroy something.
 */
export async function loadStore(storage) {
    const text = await storage.read().catch(failAs('storeUnreadable'));
    const sections = decodeStore(text);
    if (sections) return { sections, recovery: null };

    const backupText = await storage.readBackup().catch(failAs('storeUnreadable'));
    const backup = decodeStore(backupText);
    const keptAt = [];
    for (const corrupt of [text, backup ? null : backupText]) {
        if (corrupt !== null) keptAt.push(await storage.setAside(corrupt).catch(failAs('storeCorruptStuck')));
    }

    if (backup) return { sections: backup, recovery: { code: 'storeRestored', keptAt } };
    return { sections: {}, recovery: keptAt.length > 0 ? { code: 'storeLost', keptAt } : null };
}
