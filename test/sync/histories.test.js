import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { SEEDED } from '../support/device.js';
import { DAY_MS, devicesOnICloud } from './devices.js';

const HISTORY_COUNT = Number(process.env.HISTORIES ?? 200);
const PASSWORD = 'never-in-the-cloud';
const TV = 2;

const STEPS = {
    add: ({ device, number }) => device.add({ name: `Added ${number}` }, { sshPassword: PASSWORD }),
    edit: ({ device, id, number }) =>
        id && device.commands.saveMachine({ id, changes: { name: `Edit ${number}` } }),
    remove: ({ device, id }) => id && device.commands.deleteMachine({ id }),
    upload: ({ cloud, number }) => cloud.upload(number),
    download: ({ cloud, device }) => cloud.download(device.replica),
    settle: ({ cloud }) => cloud.settle(),
    toggleSignIn: ({ device }) => (device.replica.signedIn = !device.replica.signedIn),
    toggleRefusal: ({ device }) => (device.replica.isRefusing = !device.replica.isRefusing),
    wait: ({ clock, number }) => clock.advance(number * 4 * DAY_MS),
    restart: async ({ devices, index }) => (devices[index] = await devices[index].restart()),
    async wipeTv({ devices }) {
        await devices[TV].stop();
        Object.assign(devices[TV].storage, { text: null, backup: null });
        devices[TV].replica.values = {};
        devices[TV] = await devices[TV].restart();
    },
};
const EDITS = ['add', 'edit', 'remove'];

const anyStep = fc.tuple(
    fc.constantFrom(...Object.keys(STEPS), 'edit', 'upload', 'download'),
    fc.nat(2),
    fc.nat(20),
);
const anySkew = fc.constantFrom(0, 0, 1, -60_000, 2 * DAY_MS, -45 * DAY_MS);

async function play(skews, steps) {
    const { cloud, clock, devices } = await devicesOnICloud(...skews);
    const greatest = {};
    const recordsOf = (index) => devices[index].state().machines;

    for (const [name, chosen, number] of [['add', 0, 0], ...steps]) {
        // A TV has no editor.
        const index = EDITS.includes(name) ? chosen % TV : chosen;
        const before = devices.map((device, each) =>
            name === 'wipeTv' && each === TV ? {} : recordsOf(each),
        );
        const machines = devices[index].machines();
        await STEPS[name]({
            cloud,
            clock,
            devices,
            index,
            number,
            device: devices[index],
            id: machines[number % machines.length]?.id,
        });
        // Every other step lets the engine finish, so that the rest race with it.
        if (number % 2 === 0) await devices[index].commands.syncNow();

        before.forEach((records, each) => {
            for (const old of Object.values(records)) {
                const { updatedAt, deleted } = recordsOf(each)[old.id];
                assert.ok(
                    old.deleted && !deleted ? updatedAt > old.updatedAt : updatedAt >= old.updatedAt,
                    'an older version came back',
                );
            }
        });
        for (const { id, updatedAt } of Object.values(recordsOf(index)))
            greatest[id] = Math.max(greatest[id] ?? 0, updatedAt);
    }

    devices.forEach(({ replica }) => Object.assign(replica, { signedIn: true, isRefusing: false }));
    await cloud.settle();
    for (const [index, { state }] of devices.entries()) {
        assert.deepEqual(devices[index].machines(), devices[0].machines());
        assert.deepEqual(
            Object.fromEntries(Object.values(recordsOf(index)).map(({ id, updatedAt }) => [id, updatedAt])),
            greatest,
        );
        assert.deepEqual(state().syncMeta.pendingIds, []);
    }
    assert.ok(!JSON.stringify(cloud.server).includes(PASSWORD));
    await Promise.all(devices.map((device) => device.stop()));
    await clock.advance(0);
}

test(`three devices agree after each of ${HISTORY_COUNT} histories`, () =>
    fc.assert(
        fc.asyncProperty(
            fc.tuple(anySkew, anySkew, anySkew),
            fc.array(anyStep, { maxLength: 40, size: 'max' }),
            play,
        ),
        { ...SEEDED, numRuns: HISTORY_COUNT },
    ));
