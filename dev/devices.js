import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createBridge } from '../desktop/bridge.js';
import { createFileStorage } from '../desktop/platform/fileStorage.js';
import { desktopPlatform } from '../desktop/platform/index.js';
import { createCore } from '../services/core.js';
import { createWatchCore } from '../services/watch/core.js';
import { ROSTER } from './practice/roster.js';
import { createICloudAccount } from './standIns/icloud.js';
import { createKeychain } from './standIns/keychain.js';
import { createPairing } from './standIns/pairing.js';

const DEFAULT = 'default';

const asFileName = (name) => encodeURIComponent(name.slice(0, 40) || DEFAULT).replace(/[.*]/g, '_');

/** An object that is read from a file, and the function that writes it back. */
function keptIn(file) {
    const values = existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : {};
    return [values, () => writeFileSync(file, JSON.stringify(values, null, 2), { mode: 0o600 })];
}

/** One core for each device that a page asks for, on the desktop's sockets with the practice network added. */
export async function createDevices(dataFolder, practice) {
    const shared = { ...desktopPlatform, ...practice.mapOnto(desktopPlatform), commandLine: null };
    const pairing = createPairing();
    const accounts = new Map();
    const devices = new Map();

    function folderFor(name) {
        const folder = path.join(dataFolder, name);
        mkdirSync(folder, { recursive: true, mode: 0o700 });
        return folder;
    }

    function accountFor(name) {
        const file = path.join(folderFor('icloud'), `${name}.json`);
        if (!accounts.has(name))
            accounts.set(
                name,
                createICloudAccount({ token: name, signedIn: name !== 'none' }, ...keptIn(file)),
            );
        return accounts.get(name);
    }

    function start(name, accountName) {
        const folder = folderFor(`device-${name}`);
        const core = createCore({
            ...shared,
            storage: createFileStorage(folder),
            keychain: createKeychain(...keptIn(path.join(folder, 'keychain.json'))),
            syncStore: accountFor(accountName).join(),
            watchLink: name === DEFAULT ? pairing.watchLink : null,
        });
        return { core, accountName, bridge: createBridge(core) };
    }

    /** Asking for a running device under another account is that device changing its account. */
    function deviceFor({ device = '', icloud = '' }) {
        const [name, accountName] = [device, icloud].map(asFileName);
        const next = Promise.resolve(devices.get(name)).then(async (running) => {
            if (running && (icloud === '' || running.accountName === accountName)) return running;
            running?.bridge.close();
            await running?.core.stop();
            return start(name, accountName);
        });
        devices.set(name, next);
        return next;
    }

    const isFirstRun = !existsSync(path.join(dataFolder, `device-${DEFAULT}`));
    const { core } = await deviceFor({});
    for (const { machine, password } of isFirstRun ? ROSTER : []) {
        await core.commands.saveMachine({ changes: machine, sshPassword: password });
    }

    const watchBridge = createBridge(
        createWatchCore({
            ...shared,
            networks: { ...shared.networks, withWifi: (work) => work() },
            storage: createFileStorage(folderFor('watch')),
            phoneLink: pairing.phoneLink,
        }),
    );

    return { bridgeFor: async (query) => (query.watch ? watchBridge : (await deviceFor(query)).bridge) };
}
