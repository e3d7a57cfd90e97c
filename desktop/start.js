import { parseArgs } from 'node:util';
import { createCore } from '../services/core.js';
import { selectStorage } from '../services/storage/slice.js';
import { causeOf } from '../utils/Problem.js';
import { problemSentence } from '../utils/describeProblem.js';
import { pageAddress, startAppServer } from './appServer.js';
import { createBridge } from './bridge.js';
import { ensureBundle } from './bundle.js';
import { claimFolder, dataFolder, releaseFolder } from './dataFolder.js';
import { createFileStorage } from './platform/fileStorage.js';
import { desktopPlatform } from './platform/index.js';

const { tv } = parseArgs({ options: { tv: { type: 'boolean' } } }).values;
const folder = dataFolder();

async function show(holder, lead) {
    const address = pageAddress(holder, tv ? '/tv' : '/');
    console.log(`${lead} ${address}`);
    if (process.env.BROWSER === 'none') return;
    const { openWindow } = await import('./window.js');
    await openWindow(address, { dataFolder: folder, fullScreen: tv }).catch((error) =>
        console.error(`Couldn't open a window (${error.message}). Open the address above in a browser.`),
    );
}

function fail(message) {
    console.error(message);
    process.exit(1);
}

// The port is taken before the folder is claimed, since an open port is how others know that the holder lives.
let provide;
const parts = new Promise((resolve) => (provide = resolve));
const server = await startAppServer({
    bridge: parts.then(({ bridge }) => bridge),
    bundleFolder: parts.then(({ bundleFolder }) => bundleFolder),
});
const { holder, wasLeftLocked } = await claimFolder(folder, server).catch((error) =>
    fail(problemSentence({ code: 'dataFolderUnusable', folder, ...causeOf(error) })),
);

if (holder) {
    server.close();
    await show(holder, 'Rouse is already running at');
} else {
    if (wasLeftLocked)
        console.log("The last Rouse didn't quit cleanly, so this one has taken over its lock.");
    const core = createCore({ ...desktopPlatform, storage: createFileStorage(folder) });
    const bundleFolder = ensureBundle(() =>
        console.log('Building the screens. This takes about a minute, once for each version.'),
    ).catch((error) => fail(error.message));
    provide({ bridge: createBridge(core), bundleFolder });

    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
        process.on(signal, () =>
            core
                .stop()
                .then(() => releaseFolder(folder))
                .finally(() => process.exit(0)),
        );
    }

    await Promise.all([core.loaded, bundleFolder]);
    const { loadProblem, recovery } = selectStorage(core.store.getState());
    if (loadProblem || recovery) console.error(problemSentence(loadProblem ?? recovery));
    show(server, 'Rouse is running at');

    await core.commands.checkKeychain();
    if (!core.store.getState().device.hasKeychain) {
        console.log('No system keychain was found, so Rouse stores no password and asks each time.');
    }
    console.log('Press Ctrl+C to quit.');
}
