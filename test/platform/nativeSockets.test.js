import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createNet } from '../../services/net/index.js';
import { createDevice } from './device/index.js';
import { LOOPBACK, addMachine, assertWoken } from './support.js';

for (const [kind, deniedCode] of [
    ['iPhone', 'EHOSTUNREACH'],
    ['Android phone', 'EPERM'],
]) {
    describe(`sockets on an ${kind}`, { timeout: 60_000 }, () => {
        test('Wake broadcasts three magic packets', async (t) => {
            const { core } = await createDevice(kind).launch(t);
            const machine = await addMachine(t, core);
            assert.deepEqual(await core.commands.wake({ id: machine.id }), { ok: true });
            await assertWoken(machine);
        });

        test('a send that the system refuses names its cause, and shows that the permission is gone', async (t) => {
            const device = await createDevice(kind).launch(t);
            const { id, packets } = await addMachine(t, device.core);
            device.isDenied = true;

            const { problem } = await device.core.commands.wake({ id });
            assert.deepEqual([problem.code, problem.errno], ['sendFailed', deniedCode]);
            assert.equal((await device.core.commands.wake({ id })).problem.code, 'permissionDenied');
            assert.deepEqual(packets, []);
        });

        test('binding to an address that the device has lost fails with its code', async () => {
            const { udp } = createDevice(kind).platform();
            await assert.rejects(udp.open({ address: '203.0.113.1' }), { code: 'EADDRNOTAVAIL' });
        });

        test("a name that doesn't resolve is told from silence", async () => {
            const net = createNet(createDevice(kind).platform(), () => []);
            assert.deepEqual(await net.tcpProbe('nas', 22, 800), { outcome: 'unresolved' });
            await assert.rejects(net.sendUdp('nas', 9, Uint8Array.of(1)), { code: 'ENOTFOUND' });
        });

        test('giving up just as the connection opens touches no socket that is gone', async (t) => {
            const device = createDevice(kind);
            const { tcp } = device.platform();
            const server = await tcp.listen({ address: LOOPBACK }, (stream) => stream.destroy());
            t.after(server.close);

            const attempt = tcp.connect({ host: LOOPBACK, port: server.port, timeoutMs: 300 });
            device.onNativeConnect = attempt.destroy;

            await assert.doesNotReject(attempt.opened);
            await assert.rejects(attempt.write(Uint8Array.of(1)), /closed/);
        });
    });
}
