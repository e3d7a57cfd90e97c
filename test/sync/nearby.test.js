import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { MAX_MESSAGE_BYTES, createFrameReader, headerFor } from '../../services/nearby/frames.js';
import { Problem } from '../../utils/Problem.js';
import { readSyncLink } from '../../utils/links.js';
import { systemError } from '../fakes/lan.js';
import { SEEDED, startDevice } from '../support/device.js';
import { addAll, manyMachines } from '../support/machines.js';

async function meeting() {
    const host = await startDevice();
    const guest = await startDevice({ clock: host.clock, lan: host.lan });
    await host.add({ name: 'From host', host: '' });
    await guest.add({ name: 'From guest', host: '' }, { sshPassword: 'secret' });
    const { link } = await host.commands.showSyncCode();
    const join = async (text = link) => {
        const result = await guest.commands.syncWithNearby({ link: text });
        await host.clock.advance(0);
        return result.summary ?? result.problem.code;
    };
    return { host, guest, link, join, ...host };
}

test('one exchange goes both ways, carries no password, and closes the port', async () => {
    const { host, guest, join, lan } = await meeting();
    assert.deepEqual(await join(), { added: ['From host'], changed: [], removed: [] });
    assert.deepEqual(host.state().nearby.outcome, {
        summary: { added: ['From guest'], changed: [], removed: [] },
        isConfirmed: true,
    });
    assert.deepEqual(
        [host.machines(), host.keychain.secrets, lan.listenerCount()],
        [guest.machines(), {}, 0],
    );
    assert.equal(await join(), 'nearbyExpired');
});

for (const [when, end] of Object.entries({
    'after five minutes': ({ clock }) => clock.advance(300_000),
    'when it leaves the screen': ({ commands }) => commands.hideSyncCode(),
    'when the app does': ({ setForeground }) => setForeground(false),
})) {
    test(`a code expires ${when}`, async () => {
        const { host, join } = await meeting();
        await end(host);
        assert.deepEqual([await join(), host.state().nearby.outcome], ['nearbyExpired', { isExpired: true }]);
    });
}

test('a link that is damaged, newer or for another network is refused before anything is sent', async () => {
    const { link, join, lan } = await meeting();
    assert.equal(await join(link.slice(0, -1)), 'nearbyBadLink');
    assert.equal(await join(link.replace('v=1', 'v=2')), 'nearbyNewerFormat');
    assert.equal(await join(link.replace('192.168.1.5', '203.0.113.9')), 'nearbyOtherNetwork');
    assert.deepEqual(lan.attempts, []);
});

test('a firewall is named as the cause', async () => {
    const { link, join, clock } = await meeting();
    const [code] = await Promise.all([
        join(link.replace('192.168.1.5', '192.168.1.99')),
        clock.advance(5000),
    ]);
    assert.equal(code, 'nearbyBlocked');
});

test("silent and wrong callers don't spoil the code", async () => {
    const { link, join, lan } = await meeting();
    const [{ address, port }] = readSyncLink(link).places;
    const callers = Array.from({ length: 30 }, () => lan.tcp.connect({ host: address, port }));
    await callers.at(-1).write(Buffer.from('GET / HTTP/1.1\r\n\r\n'));
    assert.equal(await join(link.replace(/key=.*/, `key=${'0'.repeat(32)}`)), 'nearbyGarbled');
    assert.deepEqual((await join()).added, ['From host']);
});

test('a side that cannot take the whole list takes none, and the other is told', async () => {
    const full = await meeting();
    await addAll(full.guest, manyMachines(499));
    assert.deepEqual([await full.join(), full.host.names()], ['nearbyRefused', ['From host']]);

    const broken = await meeting();
    broken.host.storage.faults.write = systemError('ENOSPC');
    assert.deepEqual(
        [await broken.join(), broken.host.names(), broken.guest.names()],
        ['nearbyRefused', ['From host'], ['From guest']],
    );
});

test('the reader gives the same messages however the stream is cut up', () => {
    fc.assert(
        fc.property(
            fc.array(fc.uint8Array()),
            fc.infiniteStream(fc.integer({ min: 1, max: 30 })),
            (bodies, sizes) => {
                let rest = Buffer.concat(bodies.flatMap((body) => [headerFor(body.length), body]));
                const read = createFrameReader();
                const received = [];
                while (rest.length > 0) {
                    const size = sizes.next().value;
                    received.push(...read(rest.subarray(0, size)));
                    rest = rest.subarray(size);
                }
                assert.deepEqual(received, bodies);
            },
        ),
        SEEDED,
    );
});

test('the reader meets any bytes with messages or a named problem', () => {
    fc.assert(
        fc.property(fc.nat(9), fc.uint8Array({ maxLength: 60 }), (kept, noise) => {
            try {
                const bodies = createFrameReader()(Buffer.concat([headerFor(4).subarray(0, kept), noise]));
                assert.ok(Buffer.concat(bodies).length <= noise.length);
            } catch (error) {
                assert.ok(error instanceof Problem, error);
            }
        }),
        { ...SEEDED, numRuns: 1000 },
    );
});

test('a message over 2 MB, or in a newer format, is refused on its header alone', () => {
    assert.throws(() => createFrameReader()(headerFor(MAX_MESSAGE_BYTES + 1)), { code: 'nearbyTooLarge' });
    assert.throws(() => createFrameReader()(headerFor(1).fill(2, 4, 5)), { code: 'nearbyNewerFormat' });
});
