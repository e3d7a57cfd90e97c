import { createRequire } from 'node:module';
import { waitForState } from '../../utils/observe.js';
import { dataFolder, findHolder, whileHolderIsFixed } from '../dataFolder.js';
import { createFileStorage } from '../platform/fileStorage.js';
import { Failure, sentenceFor } from './Failure.js';

/**
 * Storage for a process that doesn't hold the folder, so that a long --wait never keeps the app from starting.
 * It writes only when nobody else has started or written since it read.
 */
function borrowedStorage(folder) {
    const files = createFileStorage(folder);
    let lastSeen;
    const whileUnchanged = (write) => (text) =>
        whileHolderIsFixed(folder, async (holder) => {
            if (holder || (await files.read()) !== lastSeen)
                throw new Error('Another Rouse changed the list meanwhile. Run this again.');
            return write(text);
        });

    return {
        read: async () => (lastSeen = await files.read()),
        write: whileUnchanged((text) => files.write(text).then(() => (lastSeen = text))),
        readBackup: files.readBackup,
        writeBackup: whileUnchanged(files.writeBackup),
        setAside: whileUnchanged(files.setAside),
    };
}

async function connectTo({ port, secret }) {
    // `import` takes three times as long over this package's CommonJS files.
    const WebSocket = createRequire(import.meta.url)('ws');
    const { createRemoteCore } = await import('../remoteCore.js');
    const host = `127.0.0.1:${port}`;
    return createRemoteCore(
        new WebSocket(`ws://${host}/core?secret=${secret}`, { origin: `http://${host}` }),
    );
}

async function startOwn(folder) {
    const [{ createCore }, { desktopPlatform }] = await Promise.all([
        import('../../services/core.js'),
        import('../platform/index.js'),
    ]);
    return createCore({ ...desktopPlatform, storage: borrowedStorage(folder) });
}

/** Runs `work` on the core of the app if that is running, and else on one of this process's own. */
export async function withCore(work) {
    const folder = dataFolder();
    const holder = await findHolder(folder);
    const core = await (holder ? connectTo(holder) : startOwn(folder));
    try {
        await core.loaded;
        const { loadProblem, recovery } = core.store.getState().storage;
        if (recovery) console.error(await sentenceFor(recovery));
        const loss = waitForState(core.store, (state) => state.storage.loadProblem).reached;
        const problem = loadProblem ?? (await Promise.race([loss, work(core).then(() => null)]));
        if (problem)
            throw new Failure(
                await sentenceFor(problem.code.startsWith('core') ? { code: 'appNotAnswering' } : problem),
            );
    } finally {
        await core.stop();
    }
}
