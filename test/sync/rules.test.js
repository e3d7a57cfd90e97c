import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { merge } from '../../services/sync/merge.js';
import { selectSyncStatus } from '../../services/sync/slice.js';
import { planUpload } from '../../services/sync/upload.js';
import { SEEDED } from '../support/device.js';
import { addAll, manyMachines } from '../support/machines.js';
import { DAY_MS, devicesOnICloud } from './devices.js';

/** A phone and a tablet that share one machine. */
async function sharing(tabletSkewMs = 0) {
    const { cloud, clock, devices } = await devicesOnICloud(0, tabletSkewMs);
    const [phone, tablet] = devices;
    const id = await phone.add({}, { sshPassword: 'secret' });
    await cloud.settle();
    const rename = (device, name) =>
        device.commands.saveMachine({ id, changes: { name } }).then(device.commands.syncNow);
    return { cloud, clock, phone, tablet, id, rename, key: `machine.${id}` };
}

test('1: 500 machines fit, each under its own key, and one edit pushes one key', async () => {
    const { cloud, phone, tablet, key, rename } = await sharing();
    await addAll(
        phone,
        manyMachines(499, (number) => ({
            name: '書'.repeat(40),
            group: '斎'.repeat(40),
            host: `computer-${number}.home.example`,
            sshUser: 'administrator',
        })),
    );
    await cloud.settle();
    assert.equal(tablet.machines().length, 500);
    assert.ok(Buffer.byteLength(Object.entries(cloud.server).join()) < 1_000_000);
    assert.ok(Object.keys(cloud.server).every((each) => each.length <= 64));

    phone.replica.pushedKeys.length = 0;
    await rename(phone, 'Renamed');
    await cloud.settle();
    assert.deepEqual([phone.replica.pushedKeys, tablet.replica.pushedKeys], [[key], []]);
});

test('2: absence never deletes, and a late write that overwrote a newer one is put right', async () => {
    const { cloud, phone, tablet, key, rename } = await sharing();
    delete cloud.server[key];
    await cloud.settle();
    assert.deepEqual([tablet.names(), Object.keys(cloud.server)], [['Gaming PC'], [key]]);

    await rename(phone, 'Older');
    await rename(phone, 'Newer');
    cloud.upload(1);
    await cloud.settle();
    assert.deepEqual(tablet.names(), ['Newer']);
});

test("3: a slow clock doesn't lose an edit", async () => {
    const { cloud, phone, tablet, rename } = await sharing(-DAY_MS);
    await rename(tablet, 'Edited yesterday');
    await cloud.settle();
    assert.deepEqual(phone.names(), ['Edited yesterday']);
});

test('4: on a tie the tombstone wins, and then the greater content', async () => {
    const { cloud, phone, tablet, id, rename } = await sharing();
    await Promise.all([rename(phone, 'Zebra'), rename(tablet, 'Aardvark')]);
    await cloud.settle();
    assert.deepEqual([phone.names(), tablet.names()], [['Zebra'], ['Zebra']]);
    await Promise.all([
        phone.commands.deleteMachine({ id }),
        tablet.commands.saveMachine({ id, changes: { broadcastAddr: 'z' } }),
    ]);
    await cloud.settle();
    assert.deepEqual([phone.names(), tablet.names()], [[], []]);
});

test('5: the purge erases the contents, and a device that was away still cannot bring the machine back', async () => {
    const { cloud, clock, phone, tablet, id, key } = await sharing();
    tablet.replica.signedIn = false;
    await phone.commands.deleteMachine({ id });
    const storedFields = () =>
        cloud.settle().then(() => Object.keys(JSON.parse(cloud.server[key]).machine).sort());
    await clock.advance(29 * DAY_MS);
    assert.ok((await storedFields()).includes('mac'));
    await clock.advance(2 * DAY_MS);
    assert.deepEqual(await storedFields(), ['deleted', 'id', 'updatedAt']);
    tablet.replica.signedIn = true;
    await cloud.settle();
    assert.deepEqual([phone.names(), tablet.names()], [[], []]);
});

test('5: near the key limit the oldest purged tombstones go first', () => {
    const purged = [1, 2, 3].map((updatedAt) => ({ id: `old-${updatedAt}`, deleted: true, updatedAt }));
    const live = { id: 'live', deleted: false, updatedAt: 4 };
    const local = Object.fromEntries([...purged, live].map((record) => [record.id, record]));
    const limits = { keys: 3, bytes: Infinity };
    const first = planUpload(local, { records: purged, unreadableIds: [] }, limits);
    assert.deepEqual([first.remove, first.push], [['old-1'], [live]]);
    assert.deepEqual(
        planUpload(local, { records: [...purged.slice(1), live], unreadableIds: [] }, limits).push,
        [],
    );
});

test("6: a tombstone that arrives removes the keychain entry and all that is remembered, and absence doesn't", async () => {
    const { cloud, phone, tablet, id, key, clock } = await sharing();
    delete cloud.server[key];
    await cloud.settle();
    assert.deepEqual([phone.keychain.secrets, tablet.keychain.secrets], [{ [`ssh.${id}`]: 'secret' }, {}]);
    await tablet.commands.deleteMachine({ id });
    await cloud.settle();
    await clock.advance(0);
    assert.deepEqual([phone.keychain.secrets, phone.memory(id)], [{}, {}]);
});

for (const [how, change] of Object.entries({
    'is announced': (device) => {
        device.replica.token = null;
        device.replica.notify('account');
    },
    'happened while the app was closed': (device) => (device.replica.token = 'stranger'),
})) {
    test(`7: when an account change ${how}, nothing is uploaded until the user agrees`, async () => {
        const { phone, key } = await sharing();
        Object.assign(phone.replica, { values: {}, pushedKeys: [] });
        change(phone);
        const { commands, state, replica } = await phone.restart();
        await commands.syncNow();
        assert.deepEqual([selectSyncStatus(state()), replica.pushedKeys], ['accountChanged', []]);
        await commands.acceptSyncAccount();
        assert.deepEqual([selectSyncStatus(state()), replica.pushedKeys], ['working', [key]]);
    });
}

test('8: a bad record is skipped and left in place, and unknown fields are kept', async () => {
    const { cloud, phone, key, rename } = await sharing();
    const entry = JSON.parse(cloud.server[key]);
    const otherId = crypto.randomUUID();
    const bad = {
        'machine.broken': '{',
        [`machine.${otherId}`]: JSON.stringify({
            ...entry,
            machine: { ...entry.machine, id: otherId, mac: 'nope' },
        }),
    };
    Object.assign(cloud.server, bad, {
        [key]: JSON.stringify({
            ...entry,
            machine: { ...entry.machine, colour: 'teal', updatedAt: entry.machine.updatedAt + 1 },
        }),
    });
    await cloud.settle();
    await rename(phone, 'Renamed');
    await cloud.settle();
    const { [key]: own, ...others } = cloud.server;
    assert.deepEqual([phone.names(), JSON.parse(own).machine.colour, others], [['Renamed'], 'teal', bad]);
});

test('refused changes stay pending across a restart, and go at the next launch', async () => {
    const { cloud, phone, tablet, id, rename } = await sharing();
    phone.replica.isRefusing = true;
    await rename(phone, 'Renamed');
    assert.deepEqual(
        [selectSyncStatus(phone.state()), JSON.parse(phone.storage.text).syncMeta.pendingIds],
        ['failing', [id]],
    );
    phone.replica.isRefusing = false;
    const restarted = await phone.restart();
    await restarted.clock.advance(0);
    assert.equal(cloud.inFlight.length, 1);
    await cloud.settle();
    assert.deepEqual([tablet.names(), restarted.state().syncMeta.pendingIds], [['Renamed'], []]);
});

test('a full store says so and loses nothing', async () => {
    const { phone, id } = await sharing();
    phone.replica.values = {};
    await phone.replica.notify('quota');
    assert.deepEqual(
        [selectSyncStatus(phone.state()), phone.state().syncMeta.pendingIds, phone.names()],
        ['full', [id], ['Gaming PC']],
    );
});

test('a hung store delays neither Save nor Wake', async () => {
    const { phone, id } = await sharing();
    phone.syncStore.pull = () => new Promise(() => {});
    await phone.add();
    await phone.add();
    assert.equal((await phone.wake(id)).ok, true);
});

test('signed out or turned off, nothing leaves the device', async () => {
    const { cloud, phone, tablet, rename } = await sharing();
    phone.replica.signedIn = false;
    await tablet.commands.changeSettings({ syncEnabled: false });
    await Promise.all([rename(phone, 'Here'), rename(tablet, 'There')]);
    assert.deepEqual(
        [cloud.inFlight, ...[phone, tablet].map(({ state }) => selectSyncStatus(state()))],
        [[], 'signedOut', 'off'],
    );
});

test('a pull that changes nothing writes nothing and leaves the list as it was', async () => {
    const { cloud, clock, tablet } = await sharing();
    await clock.advance(5000);
    const [{ machines, syncMeta }, writeCount] = [tablet.state(), tablet.storage.writeCount];
    await cloud.settle();
    await clock.advance(5000);
    assert.ok(tablet.state().machines === machines && tablet.state().syncMeta === syncMeta);
    assert.equal(tablet.storage.writeCount, writeCount);
});

test('the merge gives the same list in any order, and merging again changes nothing', () => {
    const version = fc.record(
        {
            id: fc.constantFrom('a', 'b'),
            updatedAt: fc.nat(2),
            deleted: fc.boolean(),
            name: fc.constantFrom('x', 'y'),
        },
        { noNullPrototype: true, requiredKeys: ['id', 'updatedAt', 'deleted'] },
    );
    const take = (local, incoming) => ({
        ...local,
        ...Object.fromEntries(merge(local, incoming, 0).map((record) => [record.id, record])),
    });
    fc.assert(
        fc.property(fc.array(version), fc.array(version), (first, second) => {
            const merged = take(take({}, first), second);
            assert.deepEqual(merged, take(take({}, second), first));
            assert.deepEqual(merge(merged, [...first, ...second], 0), []);
        }),
        { ...SEEDED, numRuns: 500 },
    );
});

test("7: while the account can't be told, nothing is uploaded", async () => {
    const { phone } = await sharing();
    Object.assign(phone.replica, { values: {}, pushedKeys: [], token: null });
    await phone.commands.syncNow();
    assert.deepEqual([selectSyncStatus(phone.state()), phone.replica.pushedKeys], ['failing', []]);
});

test('an old backup that is imported on a new device undoes no edit or delete', async () => {
    const { cloud, clock, devices } = await devicesOnICloud(0, 0);
    const [phone, tablet] = devices;
    const [edited, deleted] = [await phone.add(), await phone.add()];
    const { file } = await phone.commands.exportMachines({ format: 'json' });
    await phone.commands.saveMachine({ id: edited, changes: { name: 'Edited' } });
    await phone.commands.deleteMachine({ id: deleted });
    await clock.advance(DAY_MS);
    assert.equal((await tablet.commands.importMachines({ source: file })).addedCount, 2);
    await cloud.settle();
    assert.deepEqual([phone.names(), tablet.names()], [['Edited'], ['Edited']]);
});

test('a move between two machines that were added at once rewrites only the one that moved', async () => {
    const { cloud, phone, tablet, id, key } = await sharing();
    await Promise.all([phone.add(), tablet.add()]);
    await cloud.settle();
    phone.replica.pushedKeys.length = 0;
    await phone.commands.moveMachine({ id, beforeId: phone.machines()[2].id });
    await cloud.settle();
    assert.deepEqual([tablet.machines()[1].id, phone.replica.pushedKeys], [id, [key]]);
});
