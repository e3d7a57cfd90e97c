import assert from 'node:assert/strict';
import dgram from 'node:dgram';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

export const LOOPBACK = '127.0.0.1';

/** The first truthy value that `look` gives. */
export async function eventually(look) {
    for (const deadline = Date.now() + 10_000; Date.now() < deadline; await sleep(5)) {
        const value = look();
        if (value) return value;
    }
    assert.fail(`Never became true: ${look}`);
}

/** Saves a machine whose wake port is a listener on loopback, and gives its `id` and the `packets` that arrive. */
export async function addMachine(t, core, name = 'Gaming PC') {
    const packets = [];
    const listener = dgram.createSocket('udp4', (packet) => packets.push(packet.toString('hex')));
    await once(listener.bind(0, LOOPBACK), 'listening');
    t.after(() => listener.close());
    const saved = await core.commands.saveMachine({
        changes: { name, mac: 'A1B2C3D4E5F6', wolPort: listener.address().port },
    });
    assert.equal(saved.problem, undefined);
    return { id: saved.id, packets };
}

export async function assertWoken({ packets }) {
    await eventually(() => packets.length >= 3);
    assert.deepEqual(packets, Array(3).fill('ff'.repeat(6) + 'a1b2c3d4e5f6'.repeat(16)));
}
