import PQueue from 'p-queue';
import { Problem, causeOf } from '../../utils/Problem.js';
import { encodeStore } from './format.js';

/** Writes one state at a time, always the latest, and never one that is on disk already. */
export function createWriteQueue(storage, getState) {
    const queue = new PQueue({ concurrency: 1 });
    let waiting = null;
    let waitingUndos = [];
    let writtenText = null;

    async function writeLatest() {
        const undos = waitingUndos;
        waiting = null;
        waitingUndos = [];
        const text = encodeStore(getState());
        if (text === writtenText) return;
        try {
            await storage.write(text);
        } catch (error) {
            // Here, so that the next write can't carry what the user is told was not saved.
            undos.forEach((undo) => undo());
            throw new Problem('saveFailed', causeOf(error));
        }
        writtenText = text;
        // The save has landed, so it neither waits for the spare copy nor fails with it.
        queue.add(() => text === writtenText && storage.writeBackup(text).catch(() => {}));
    }

    function write(undo) {
        if (undo) waitingUndos.unshift(undo);
        waiting ??= queue.add(() => Promise.resolve().then(writeLatest));
        return waiting;
    }

    return {
        write,
        assumeWritten: () => (writtenText = encodeStore(getState())),
        idle: () => queue.onIdle(),
    };
}
