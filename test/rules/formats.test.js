import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createICloudAccount } from '../../dev/standIns/icloud.js';
import { createPairing } from '../../dev/standIns/pairing.js';
import { createWatchCore } from '../../services/watch/core.js';
import { readSyncLink } from '../../utils/links.js';
import { createFakePlatform } from '../fakes/platform.js';
import { createFakeStorage } from '../fakes/storage.js';
import { startDevice } from '../support/device.js';
import { fixture } from '../support/fixtures.js';

// These fixtures are what users have stored. They never change: a new version gets a new file beside them.

const stored = JSON.parse(fixture('formats/store-1.json'));
const LIST = stored.machines.filter(({ deleted }) => !deleted);

const without =
    (...fields) =>
    (machine) =>
        Object.fromEntries(Object.entries(machine).filter(([field]) => !fields.includes(field)));

test('store version 1 opens whole', async () => {
    const { machines, state } = await startDevice({
        storage: createFakeStorage({ text: fixture('formats/store-1.json') }),
        isOnScreen: false,
    });
    const { settings, memory, syncMeta, storage } = state();
    assert.deepEqual(
        [machines(), settings, memory, syncMeta, storage.recovery],
        [LIST, stored.settings, stored.memory, stored.syncMeta, null],
    );
    assert.deepEqual(
        machines().map(({ name }) => name),
        ['Server', 'Büro PC'],
    );
});

test('iCloud records of version 1 open', async () => {
    const { machines, commands } = await startDevice({
        syncStore: createICloudAccount({}, JSON.parse(fixture('formats/icloud-1.json'))).join(),
    });
    await commands.syncNow();
    assert.deepEqual(machines(), LIST);
});

for (const [file, lacks] of [
    ['export-1.json', []],
    ['export-1.csv', ['id', 'helperId', 'customCommands']],
]) {
    test(`${file} opens`, async () => {
        const { machines, commands } = await startDevice();
        await commands.importMachines({ source: { text: fixture(`formats/${file}`) }, withCommands: true });
        const comparable = without('createdAt', 'updatedAt', 'sortIndex', ...lacks);
        assert.deepEqual(machines().map(comparable), LIST.map(comparable));
    });
}

test('a nearby offer of version 1 opens', async () => {
    const secret = Buffer.from('00112233445566778899aabbccddeeff', 'hex');
    const { machines, commands, lan, clock } = await startDevice({
        random: { bytes: (count) => Buffer.alloc(count, secret) },
    });
    const [{ address, port }] = readSyncLink((await commands.showSyncCode()).link).places;
    await lan.tcp
        .connect({ host: address, port })
        .write(Buffer.from(fixture('formats/nearby-1.base64'), 'base64'));
    await clock.advance(0);
    assert.deepEqual(machines(), LIST);
});

test("a watch's copy of the list opens", async () => {
    const watch = createWatchCore(
        createFakePlatform({
            storage: createFakeStorage({ text: fixture('formats/watch-list.json') }),
            ...createPairing(),
        }),
    );
    await watch.loaded;
    assert.deepEqual(
        watch.store.getState().watch.machines.map(({ mac }) => mac),
        LIST.map(({ mac }) => mac),
    );
});
