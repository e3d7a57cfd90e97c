import assert from 'node:assert/strict';
import dgram from 'node:dgram';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { describe, test } from 'node:test';
import { createFileStorage } from '../../desktop/platform/fileStorage.js';
import { desktopPlatform } from '../../desktop/platform/index.js';
import { isIpv4 } from '../../utils/ipv4.js';
import { createFakePlatform } from '../fakes/platform.js';
import { createDevice } from './device/index.js';
import { LOOPBACK, eventually } from './support.js';

const PLATFORMS = {
    iPhone: () => createDevice('iPhone').platform(),
    Android: () => createDevice('Android phone').platform(),
    desktop(t) {
        const folder = mkdtempSync(path.join(os.tmpdir(), 'rouse-contract-'));
        t.after(() => rmSync(folder, { recursive: true }));
        return { ...desktopPlatform, storage: createFileStorage(folder) };
    },
    fake: () => createFakePlatform(),
};

const EVERY_BYTE = Uint8Array.from({ length: 256 }, (_, index) => index);

/** The port of a peer that sends every datagram back. */
async function realEcho(t) {
    const peer = dgram.createSocket('udp4', (bytes, { port }) => peer.send(bytes, port, LOOPBACK));
    await once(peer.bind(0, LOOPBACK), 'listening');
    t.after(() => peer.close());
    return peer.address().port;
}

async function fakeEcho(lan) {
    const peer = await lan.udp.open({ address: LOOPBACK });
    peer.onMessage((bytes, { port }) => peer.send(bytes, port, LOOPBACK));
    await peer.send([], 9, LOOPBACK);
    return lan.packets[0].fromPort;
}

function collect(stream) {
    const received = [];
    stream.onData((bytes) => received.push(...bytes));
    return received;
}

async function connectedPair(t, { tcp }) {
    let far;
    const server = await tcp.listen({ address: LOOPBACK }, (stream) => (far = stream));
    const near = tcp.connect({ host: LOOPBACK, port: server.port, timeoutMs: 800 });
    t.after(() => [server.close(), near.destroy(), far?.destroy()]);
    await near.opened;
    return { near, far: await eventually(() => far), server };
}

for (const [name, create] of Object.entries(PLATFORMS)) {
    describe(`the ${name} platform`, { timeout: 60_000 }, () => {
        test('udp carries a datagram whole, and its answer back', async (t) => {
            const platform = create(t);
            const peer = await (platform.lan ? fakeEcho(platform.lan) : realEcho(t));
            const socket = await platform.udp.open({ address: LOOPBACK });
            t.after(() => socket.close());
            const answered = new Promise((resolve) => socket.onMessage((...answer) => resolve(answer)));

            await socket.send(EVERY_BYTE.subarray(1), peer, LOOPBACK);

            const [bytes, sender] = await answered;
            assert.deepEqual([...bytes], [...EVERY_BYTE.subarray(1)]);
            assert.deepEqual([sender.address, sender.port], [LOOPBACK, peer]);
        });

        test('tcp carries bytes both ways, in order', async (t) => {
            const { near, far } = await connectedPair(t, create(t));
            const [atNear, atFar] = [collect(near), collect(far)];

            await Promise.all([
                near.write(EVERY_BYTE.subarray(0, 100)),
                near.write(EVERY_BYTE.subarray(100)),
            ]);
            await far.write(Uint8Array.of(7));

            await eventually(() => atFar.length === 256 && atNear.length === 1);
            assert.deepEqual([atFar, atNear], [[...EVERY_BYTE], [7]]);
            assert.equal(near.remoteAddress(), LOOPBACK);
        });

        test('tcp tells of a close by the other end, and then refuses to write', async (t) => {
            const { near, far } = await connectedPair(t, create(t));
            collect(near);
            far.destroy();
            await near.closed;
            await assert.rejects(near.write(EVERY_BYTE), /closed/);
            await assert.rejects(far.write(EVERY_BYTE), /closed/);
        });

        test('a closed port gives ECONNREFUSED, and closing it twice is harmless', async (t) => {
            const platform = create(t);
            const { server } = await connectedPair(t, platform);
            server.close();
            server.close();
            const attempt = platform.tcp.connect({ host: LOOPBACK, port: server.port, timeoutMs: 800 });
            await assert.rejects(attempt.opened, { code: 'ECONNREFUSED' });
            attempt.destroy();
        });

        test('storage is null only until it is written, and its two copies are separate', async (t) => {
            const { storage } = create(t);
            const both = () => Promise.all([storage.read(), storage.readBackup()]);
            assert.deepEqual(await both(), [null, null]);

            await storage.write('');
            assert.deepEqual(await both(), ['', null]);

            await storage.writeBackup('a longer, older copy');
            await storage.writeBackup('書斎');
            await storage.write('Büro 🖥');
            assert.deepEqual(await both(), ['Büro 🖥', '書斎']);
        });

        test('storage sets each damaged text aside in a place of its own', async (t) => {
            const { storage } = create(t);
            const places = await Promise.all([storage.setAside('{'), storage.setAside('')]);
            places.forEach((place) => assert.match(place, /\w/));
            assert.notEqual(places[0], places[1]);
            assert.equal(await storage.readBackup(), null);
        });

        test('the keychain keeps a secret until it is removed, or says that it is missing', async (t) => {
            const { keychain, random } = create(t);
            const key = `ssh.${random.uuid()}`;
            if (!(await keychain.isAvailable())) return assert.rejects(keychain.set(key, 'secret'));

            assert.equal(await keychain.get(key), null);
            await keychain.set(key, 'old');
            await keychain.set(key, 'pässword');
            assert.equal(await keychain.get(key), 'pässword');
            await keychain.remove(key);
            await keychain.remove(key);
            assert.equal(await keychain.get(key), null);
        });

        test('networks gives IPv4 subnets and whether there is a tunnel', async (t) => {
            const { networks } = create(t);
            const stop = networks.onChange(() => {});
            const { local, tunnel } = await networks.read();
            stop();
            assert.equal(typeof tunnel, 'boolean');
            for (const network of local) {
                assert.deepEqual(Object.keys(network), ['name', 'address', 'prefix']);
                assert.ok(isIpv4(network.address) && network.prefix <= 30);
            }
        });

        test('random gives fresh bytes and UUIDs', (t) => {
            const { random } = create(t);
            assert.equal(random.bytes(32).length, 32);
            assert.notDeepEqual(random.bytes(32), random.bytes(32));
            assert.match(random.uuid(), /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);
        });
    });
}
