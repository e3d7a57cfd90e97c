import assert from 'node:assert/strict';
import { test } from 'node:test';
import { selectMachines } from '../../services/machines/slice.js';
import { selectStorage } from '../../services/storage/slice.js';
import { createDevice } from './device/index.js';
import { addMachine } from './support.js';

for (const kind of ['iPhone', 'Apple TV']) {
    test(`on an ${kind}, an emptied store is set aside and the last good copy opens`, async (t) => {
        const { core, values, files } = await createDevice(kind).launch(t);
        await addMachine(t, core);
        await core.stop();
        values.forEach((text, key) => values.set(key, ''));

        const state = (await createDevice(kind, { values, files }).launch(t)).core.store.getState();

        const { code, keptAt } = selectStorage(state).recovery;
        assert.equal(code, 'storeRestored');
        assert.equal(files.get(keptAt[0]), '');
        assert.equal(selectMachines(state)[0].name, 'Gaming PC');
    });
}

test('a failing disk is an error, never an empty store', async () => {
    const device = createDevice('Android phone');
    const { storage } = device.platform();
    await storage.writeBackup('copy');
    device.diskFault = 'database or disk is full (code 13 SQLITE_FULL)';
    for (const call of [storage.read, storage.readBackup, () => storage.write('list')])
        await assert.rejects(call, { code: 'ENOSPC' });
});

test('a password stays on this device, readable only while it is unlocked', async () => {
    const device = createDevice('iPhone');
    await device.platform().keychain.set('ssh.nas', 'secret');
    assert.equal(device.secrets.get('ssh.nas').keychainAccessible, 'whenUnlockedThisDeviceOnly');
});
