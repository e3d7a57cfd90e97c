import PQueue from 'p-queue';
import { Problem, causeOf } from '../../utils/Problem.js';
import { encodeStore } from './format.js';

/** Writes one state at a time, always the latest, and never one that is on disk already. */
export function createWriteQueue(storage) {
    const queue = new PQueue({ concurrency: 1 });
    let latest = null;
    let waiting = null;
    let writtenText = null;

    async function writeLatest() {
        waiting = null;
        const text = encodeStore(latest);
        if (text === writtenText) return;
        try {
            await storage.write(text);
        } catch (error) {
            throw new Problem('saveFailed', causeOf(error));
        }
        writtenText = text;
        // The save has landed, so it neither waits for the spare copy nor fails with it.
        queue.add(() => text === writtenText && storage.writeBackup(text).catch(() => {}));
    }

    function write(state) {
        latest = state;
        waiting ??= queue.add(() => Promise.resolve().then(writeLatest));
        return waiting;
    }

    return {
        write,
        assumeWritten(state) {
            writtenText = encodeStore(state);
        },
        idle: () => queue.onIdle(),
    };
}
