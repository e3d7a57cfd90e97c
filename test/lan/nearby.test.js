import assert from 'node:assert/strict';
import { once } from 'node:events';
import net from 'node:net';
import { test } from 'node:test';
import { readSyncLink, syncLink } from '../../utils/links.js';
import { addAll, manyMachines } from '../support/machines.js';
import { until } from '../support/until.js';
import { buildLan, capture } from './network/index.js';

/** The same link, by way of a relay that hands each side's first chunk to `meddle`. A shortened chunk ends the link. */
async function relayed(t, link, meddle) {
    const {
        places: [place],
        secret,
    } = readSyncLink(link);
    const relay = net.createServer((guest) => {
        const host = net.connect(place.port, place.address);
        for (const [from, to, side] of [
            [guest, host, 'guest'],
            [host, guest, 'host'],
        ]) {
            from.on('error', () => to.destroy()).on('end', () => to.end());
            from.once('data', (chunk) => {
                const passed = meddle[side]?.(chunk) ?? chunk;
                if (passed.length < chunk.length) return to.end(passed, () => from.destroy());
                to.write(passed);
                from.pipe(to);
            });
        }
    });
    t.after(() => relay.close());
    await once(relay.listen(0, '192.168.77.2'), 'listening');
    return syncLink({ places: [relay.address()], secret });
}

test('two desktops sync', async (t) => {
    const { app: guest, host: place, startApp } = await buildLan(t, [{ number: 3, isOn: true }]);
    const host = await startApp({ place });
    const newCode = async () => (await host.commands.showSyncCode()).link;
    const join = async (link) => (await guest.commands.syncWithNearby({ link })).problem?.code;
    const counts = () => [host, guest].map((app) => app.machines().length);
    await addAll(guest, manyMachines(2));
    await host.add();

    const flip = (chunk) => chunk.fill(chunk[100] ^ 1, 100, 101);
    const cuts = [0, 5, 9, 40, -1].map((end) => (chunk) => chunk.subarray(0, end));

    await t.test('a wrong secret, or a changed or cut offer, changes neither list', async () => {
        const link = await newCode();
        assert.equal(await join(link.replace(/key=.*/, `key=${'7'.repeat(32)}`)), 'nearbyGarbled');
        for (const meddle of [flip, ...cuts])
            assert.match(await join(await relayed(t, link, { guest: meddle })), /nearbyRefused|nearbyCut/);
        assert.deepEqual([counts(), host.state().nearby.outcome], [[1, 2], null]);
    });

    await t.test('an offer that is replayed against a new code changes nothing', async () => {
        let offer;
        await join(await relayed(t, await newCode(), { guest: (chunk) => (offer = chunk).subarray(0, 0) }));
        const [{ address, port }] = readSyncLink(await newCode()).places;
        await once(net.connect(port, address).end(offer).resume(), 'close');
        assert.deepEqual([counts(), host.state().nearby.outcome], [[1, 2], null]);
    });

    await t.test('a changed or cut reply leaves each list whole, and both sides say so', async () => {
        for (const meddle of [flip, ...cuts]) {
            assert.match(
                await join(await relayed(t, await newCode(), { host: meddle })),
                /nearbyGarbled|nearbyCut/,
            );
            assert.deepEqual(
                [(await until(() => host.state().nearby.outcome)).isConfirmed, counts()],
                [false, [3, 2]],
            );
        }
    });

    await t.test('a capture of a whole exchange shows no name and no MAC', async () => {
        const endCapture = await capture(t, '-A');
        assert.equal(await join(await newCode()), undefined);
        await until(() => host.state().nearby.outcome?.isConfirmed);
        const traffic = await endCapture();
        assert.match(traffic, /RSYN/);
        assert.doesNotMatch(traffic, /Machine|Gaming|A1B2C3|0200000000/i);
        assert.deepEqual(guest.machines(), host.machines());
    });
});
