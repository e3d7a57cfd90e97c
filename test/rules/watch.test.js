import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createPairing } from '../../dev/standIns/pairing.js';
import { createWatchCore } from '../../services/watch/core.js';
import { wakeRequest } from '../../services/watch/protocol.js';
import { createFakePlatform } from '../fakes/platform.js';
import { startDevice } from '../support/device.js';
import { HOST } from '../support/machines.js';

/** A phone in a pocket, with one online machine, and its watch. */
async function pair() {
    const pairing = createPairing();
    const phone = await startDevice({ watchLink: pairing.watchLink, isOnScreen: false });
    phone.lan.hosts[HOST] = { open: [3389] };
    const platform = createFakePlatform({ clock: phone.clock, phoneLink: pairing.phoneLink });
    const watch = createWatchCore(platform);
    const id = await phone.add({ sshUser: 'owner' }, { sshPassword: 'secret' });
    await phone.clock.advance(1000);
    return {
        pairing,
        phone,
        platform,
        watch,
        id,
        clock: phone.clock,
        shown: () => watch.store.getState().watch,
    };
}

test('the phone keeps the list current, with no SSH details in it', async () => {
    const { phone, id, clock, shown, pairing } = await pair();
    assert.deepEqual(Object.keys(pairing.lastList.machines[0]), [
        'machineId',
        'name',
        'mac',
        'broadcastAddr',
        'wolPort',
        'needsPhone',
        'state',
    ]);
    await phone.commands.saveMachine({ id, changes: { name: 'Renamed' } });
    await clock.advance(1000);
    assert.equal(shown().machines[0].name, 'Renamed');
});

test('asking for the list runs one probe round, and its status goes stale', async () => {
    const { phone, watch, clock, shown } = await pair();
    watch.setForeground(true);
    await clock.advance(1000);
    watch.setForeground(false);
    assert.deepEqual([shown().machines[0].state, shown().isStatusFresh], ['online', true]);
    await clock.advance(60_000);
    assert.deepEqual([shown().isStatusFresh, phone.lan.attempts.length], [false, 4]);
});

test('a late or repeated request wakes nothing', async () => {
    const { phone, pairing, id, clock } = await pair();
    const ask = async (requestId, sentAt) => {
        const [reply] = await Promise.all([
            pairing.phoneLink.request(wakeRequest({ requestId, machineId: id, sentAt })),
            clock.advance(300),
        ]);
        return [reply.outcome, phone.lan.packets.length];
    };
    const sentAt = clock.now();
    assert.deepEqual(await ask('late', sentAt - 9000), ['late', 0]);
    assert.deepEqual(await ask('once', sentAt), ['sent', 3]);
    assert.deepEqual(await ask('once', sentAt), ['sent', 3]);
});

test("on someone else's Wi-Fi the watch relays, and a phone that never answers is given up on", async () => {
    const { phone, watch, platform, pairing, id, clock, shown } = await pair();
    watch.setForeground(true);
    await clock.advance(1000);
    platform.lan.setNetworks({ local: [{ address: '10.9.8.7', prefix: 24 }] });
    await Promise.all([watch.commands.wake({ id }), clock.advance(300)]);
    assert.deepEqual([platform.lan.packets.length, phone.lan.packets.length], [0, 3]);

    pairing.phoneLink.request = () => new Promise(() => {});
    await Promise.all([watch.commands.wake({ id }), clock.advance(15_000)]);
    assert.equal(shown().notes[id], 'unreachable');
});

test('the watch keeps its list without the phone', async () => {
    const { watch, platform, pairing } = await pair();
    watch.stop();
    pairing.isInRange = false;
    const restarted = createWatchCore(platform);
    await restarted.loaded;
    assert.equal(restarted.store.getState().watch.machines[0].name, 'Gaming PC');
});
