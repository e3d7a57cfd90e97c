import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startDevice } from '../support/device.js';
import { HOST } from '../support/machines.js';

/** How often port 22 is tried in 30 s, starting two seconds after `act`. */
async function knocksIn30s(script, act = () => {}) {
    const device = await startDevice();
    device.lan.hosts[HOST] = script;
    await device.commands.changeSettings({ probeIntervalSec: 5 });
    await act(device, await device.add());
    await device.clock.advance(2000);
    device.lan.attempts.length = 0;
    await device.clock.advance(30_000);
    return device.lan.attempts.filter(({ port }) => port === 22).length;
}

const wake = (device, id) => device.wake(id);

test('port 22 is tried once a second while it is silent', async () => {
    assert.equal(await knocksIn30s({}, wake), 30);
});

test('port 22 is tried at the fast pace while another port refuses', async () => {
    assert.equal(await knocksIn30s({ others: 'refused' }, wake), 300);
});

test('port 22 is tried once in 10 s after it has answered, whatever the interval', async () => {
    assert.equal(await knocksIn30s({ open: [22], others: 'refused' }), 3);
});

test('port 22 is tried once in 10 s after it alone has refused', async () => {
    const wakeOnPort22 = async (device, id) => {
        await device.commands.saveMachine({ id, changes: { probeMode: 'manual', probePort: 22 } });
        await device.wake(id);
    };
    assert.equal(await knocksIn30s({ others: 'refused' }, wakeOnPort22), 3);
});

test('port 22 is left alone while another port serves', async () => {
    assert.equal(await knocksIn30s({ open: [22, 445] }), 0);
});

test("a recent connection to port 22 doesn't delay seeing another port's host go dark", async () => {
    const { add, lan, clock, commands, status } = await startDevice();
    await commands.changeSettings({ probeIntervalSec: 5 });
    lan.hosts[HOST] = { open: [22, 445] };
    const id = await add();
    await clock.advance(4900);
    lan.hosts[HOST] = {};
    await clock.advance(2 * 800 + 1000);
    assert.equal(status(id).state, 'offline');
});

test('refreshing and switching apps all the time stays under the firewall limit, and stays online', async () => {
    const { add, lan, clock, commands, setForeground, status } = await startDevice();
    lan.hosts[HOST] = { open: [22] };
    const id = await add();
    for (let second = 0; second < 29; second += 1) {
        await setForeground(false);
        await setForeground(true);
        commands.refresh();
        await clock.advance(1000);
        assert.equal(status(id).state, 'online');
    }
    assert.equal(lan.attempts.filter(({ port }) => port === 22).length, 4);
});
