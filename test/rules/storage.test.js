import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { createCore } from '../../services/core.js';
import { systemError } from '../fakes/lan.js';
import { createFakePlatform } from '../fakes/platform.js';
import { createFakeStorage } from '../fakes/storage.js';
import { SEEDED, startDevice } from '../support/device.js';
import { PC, addAll, manyMachines } from '../support/machines.js';

async function storageWithOneMachine() {
    const device = await startDevice();
    await device.add();
    await device.stop();
    return createFakeStorage(device.storage);
}

test('a save has landed by the time that it returns', async () => {
    const device = await startDevice();
    await device.add();
    await device.commands.changeSettings({ probeTimeoutMs: 300 });
    const afterCrash = await startDevice({ storage: createFakeStorage({ text: device.storage.text }) });
    assert.deepEqual(afterCrash.machines(), device.machines());
    assert.equal(afterCrash.state().settings.probeTimeoutMs, 300);
});

test('a failed write says so and leaves the list as it was', async () => {
    const { add, commands, storage, names, keychain } = await startDevice();
    const id = await add({}, { sshPassword: 'kept' });
    storage.faults.write = systemError('ENOSPC');
    const results = await Promise.all([
        commands.saveMachine({ changes: PC, sshPassword: 'orphan' }),
        commands.saveMachine({ id, changes: { name: 'Renamed' } }),
        commands.deleteMachine({ id }),
    ]);
    assert.deepEqual(
        results.map(({ problem }) => problem.errno),
        ['ENOSPC', 'ENOSPC', 'ENOSPC'],
    );
    assert.deepEqual([names(), keychain.secrets], [['Gaming PC'], { [`ssh.${id}`]: 'kept' }]);
});

test('after a failed read nothing is written, and Retry opens the list', async () => {
    const storage = await storageWithOneMachine();
    storage.faults.read = systemError('EIO');
    const { commands, names, clock } = await startDevice({ storage });
    assert.equal((await commands.saveMachine({ changes: PC })).problem.code, 'storeUnreadable');
    await clock.advance(60_000);
    assert.equal(storage.writeCount, 0);
    storage.faults = {};
    await commands.retryLoad();
    assert.deepEqual(names(), ['Gaming PC']);
});

test('a slow read is waited for', async () => {
    const platform = createFakePlatform({ storage: await storageWithOneMachine() });
    const { storage, clock } = platform;
    storage.read = () => new Promise((resolve) => clock.setTimeout(() => resolve(storage.text), 60_000));
    const saving = createCore(platform).commands.saveMachine({ changes: { ...PC, name: 'Second' } });
    await Promise.all([saving, clock.advance(60_000)]);
    assert.deepEqual(
        JSON.parse(storage.text).machines.map(({ name }) => name),
        ['Gaming PC', 'Second'],
    );
});

test('a store cut at any point is set aside, and the last good copy opens', async () => {
    const { text } = await storageWithOneMachine();
    await fc.assert(
        fc.asyncProperty(fc.nat(text.length - 1), async (length) => {
            const { names, state, storage } = await startDevice({
                storage: createFakeStorage({ text: text.slice(0, length), backup: text }),
            });
            assert.deepEqual([names(), storage.setAsideTexts], [['Gaming PC'], [text.slice(0, length)]]);
            assert.equal(state().storage.recovery.code, 'storeRestored');
        }),
        { ...SEEDED, numRuns: 25, examples: [[0]] },
    );
});

test('with no good copy the user is told, and a store that cannot be set aside is not overwritten', async () => {
    const lost = await startDevice({ storage: createFakeStorage({ text: '{"machines":' }) });
    assert.deepEqual(lost.state().storage.recovery, { code: 'storeLost', keptAt: ['aside-1'] });

    const storage = createFakeStorage({ text: 'damaged' });
    storage.faults.setAside = systemError('ENOSPC');
    const stuck = await startDevice({ storage });
    assert.equal((await stuck.commands.saveMachine({ changes: PC })).problem.code, 'storeCorruptStuck');
    assert.equal(storage.text, 'damaged');
});

test('a store from a newer version is refused and left alone', async () => {
    const text = '{"format":"rouse-store","version":2}';
    const { commands, storage, stop } = await startDevice({ storage: createFakeStorage({ text }) });
    assert.equal((await commands.saveMachine({ changes: PC })).problem.code, 'storeTooNew');
    await stop();
    assert.deepEqual([storage.text, storage.setAsideTexts], [text, []]);
});

test('the 501st machine is refused', async () => {
    const device = await startDevice();
    await addAll(device, manyMachines(500));
    assert.equal((await device.commands.saveMachine({ changes: PC })).problem.code, 'listFull');
    assert.equal(device.machines().length, 500);
});

test('settings stay within their ranges', async () => {
    const { commands, state } = await startDevice();
    assert.match((await commands.changeSettings({ probeIntervalSec: 4 })).problem.fault, /5 to 60/);
    assert.match((await commands.changeSettings({ probeTimeoutMs: 3001 })).problem.fault, /300 to 3000/);
    assert.deepEqual(state().settings, { probeIntervalSec: 10, probeTimeoutMs: 800, syncEnabled: true });
});

test('any series of moves gives the order that was asked for', async () => {
    const squeeze = Array(150).fill([4, 1]);
    await fc.assert(
        fc.asyncProperty(fc.array(fc.tuple(fc.nat(4), fc.nat(4))), async (moves) => {
            const device = await startDevice();
            await addAll(device, manyMachines(5));
            const order = device.machines().map(({ id }) => id);
            for (const [from, to] of moves) {
                const [id] = order.splice(from, 1);
                await device.commands.moveMachine({ id, beforeId: order[to] ?? null });
                order.splice(to, 0, id);
            }
            assert.deepEqual(
                device.machines().map(({ id }) => id),
                order,
            );
        }),
        { ...SEEDED, numRuns: 20, examples: [[squeeze]] },
    );
});

test('a keychain entry that could not be removed is removed at the next launch', async () => {
    const device = await startDevice();
    const id = await device.add({}, { sshPassword: 'secret' });
    const { remove } = device.keychain;
    device.keychain.remove = () => Promise.reject(new Error('Locked'));
    await device.commands.deleteMachine({ id });
    device.keychain.remove = remove;
    await (await device.restart()).clock.advance(0);
    assert.deepEqual(device.keychain.secrets, {});
});

test('a save that failed is not carried to the disk by the write that was waiting behind it', async () => {
    const { add, commands, storage, names } = await startDevice({ isOnScreen: false });
    const id = await add();
    const { write } = storage;
    let behind;
    storage.write = async () => {
        storage.write = write;
        behind = commands.changeSettings({ probeIntervalSec: 20 });
        await new Promise(setImmediate);
        throw systemError('EIO');
    };
    await commands.deleteMachine({ id });
    await behind;
    assert.deepEqual([names(), JSON.parse(storage.text).machines[0].deleted], [['Gaming PC'], false]);
});
