import assert from 'node:assert/strict';
import { test } from 'node:test';
import { START } from '../fakes/clock.js';
import { HOME, systemError } from '../fakes/lan.js';
import { startDevice } from '../support/device.js';
import { HOST, addAll, manyMachines } from '../support/machines.js';

const MAGIC = 'ff'.repeat(6) + 'a1b2c3d4e5f6'.repeat(16);
const routesOf = ({ packets }) => packets.map(({ from, to, port }) => `${from} > ${to}:${port}`);
const thrice = (...routes) => [...routes, ...routes, ...routes];

test('three 102-byte packets leave, 100 ms apart', async () => {
    const { add, wake, lan, status } = await startDevice();
    const id = await add();
    await wake(id);
    assert.deepEqual(
        lan.packets.map(({ at, bytes }) => [at - START, bytes.toString('hex')]),
        [
            [0, MAGIC],
            [100, MAGIC],
            [200, MAGIC],
        ],
    );
    assert.deepEqual([status(id).state, status(id).wakeSentAt], ['waking', START]);
});

test('the default address goes once to each local network, from its own address', async () => {
    const { add, wake, lan } = await startDevice();
    lan.setNetworks({
        local: [HOME, { ...HOME, address: '192.168.1.6' }, { address: '10.0.0.2', prefix: 24 }],
        tunnel: true,
    });
    await wake(await add());
    assert.deepEqual(
        routesOf(lan),
        thrice('192.168.1.5 > 255.255.255.255:9', '10.0.0.2 > 255.255.255.255:9'),
    );
});

test("where the system refuses that, the subnet's real broadcast address is used", async () => {
    const { add, wake, lan } = await startDevice();
    lan.setNetworks({ local: [{ address: '192.168.2.5', prefix: 23 }] });
    lan.sendFault = ({ to }) => to === '255.255.255.255' && systemError('ENETUNREACH');
    await wake(await add());
    assert.deepEqual(routesOf(lan), thrice('null > 192.168.3.255:9'));
});

test('any other address is used as given, and alone', async () => {
    const { add, wake, lan } = await startDevice();
    await wake(await add({ broadcastAddr: 'router.lan', wolPort: 7 }));
    assert.deepEqual(routesOf(lan), thrice('null > router.lan:7'));
});

test("a send that fails gives its cause and doesn't enter waking", async () => {
    const { add, wake, lan, status } = await startDevice();
    lan.sendFault = () => systemError('EPERM');
    const id = await add();
    const { problem } = await wake(id);
    assert.deepEqual([problem.code, problem.errno, status(id).state], ['sendFailed', 'EPERM', 'unknown']);
});

test('a wake waits for no disk write', async () => {
    const { add, wake, lan, storage, commands } = await startDevice();
    const id = await add();
    storage.write = () => new Promise(() => {});
    commands.saveMachine({ id, changes: { name: 'Stuck' } });
    assert.equal((await wake(id)).ok, true);
    assert.equal(lan.packets.length, 3);
});

for (const [situation, networks, code] of [
    ['on cellular', { local: [] }, 'noLocalNetwork'],
    [
        'on cellular with a VPN that the machine is not set to use',
        { local: [], tunnel: true },
        'noLocalNetwork',
    ],
    ['without the permission', { denied: true }, 'permissionDenied'],
]) {
    test(`${situation}, nothing is sent and the state stays unknown`, async () => {
        const { add, wake, lan, clock, status } = await startDevice();
        lan.setNetworks(networks);
        await clock.advance(0);
        const id = await add();
        assert.equal((await wake(id)).problem.code, code);
        await clock.advance(30_000);
        assert.deepEqual([lan.packets, lan.attempts, status(id).state], [[], [], 'unknown']);
    });
}

test('with its VPN switch on, a machine is woken at its own address and probed through the tunnel', async () => {
    const { add, wake, lan, clock, status } = await startDevice();
    lan.setNetworks({ local: [], tunnel: true });
    const id = await add({ viaVpn: true });
    await wake(id);
    lan.hosts[HOST] = { open: [3389] };
    await clock.advance(200);
    assert.deepEqual(routesOf(lan), thrice(`null > ${HOST}:9`));
    assert.equal(status(id).state, 'online');
});

test('a SecureOn password ends the packet, and lives only in the keychain', async () => {
    const { add, wake, lan, keychain, storage, commands } = await startDevice();
    const id = await add({ secureOn: true }, { secureOnPassword: 'c0-ff-ee-c0-ff-ee' });
    const lastPacket = async () => (await wake(id)).problem?.code ?? lan.packets.at(-1).bytes.toString('hex');
    assert.equal(await lastPacket(), `${MAGIC}c0ffeec0ffee`);
    assert.doesNotMatch(storage.text, /c0ffee/i);

    await commands.saveMachine({ id, secureOnPassword: '1.2.3.255' });
    await commands.saveMachine({ id, changes: { name: 'Renamed' } });
    assert.equal(await lastPacket(), `${MAGIC}010203ff`);
    assert.match(
        (await commands.saveMachine({ id, secureOnPassword: 'secret' })).problem.faults.secureOnPassword,
        /4 or 6 bytes/,
    );

    await commands.saveMachine({ id, changes: { secureOn: false } });
    assert.deepEqual([await lastPacket(), keychain.secrets], [MAGIC, {}]);
});

test('a SecureOn password that this device lacks is an error, not a useless packet', async () => {
    const device = await startDevice();
    await addAll(
        device,
        manyMachines(1, () => ({ secureOn: true })),
    );
    assert.equal((await device.wake(device.machines()[0].id)).problem.code, 'secureOnMissing');
    assert.deepEqual(device.lan.packets, []);
});

test('a machine with no address is woken, and is never said not to have woken', async () => {
    const { add, wake, lan, clock, status, line } = await startDevice();
    const id = await add({ host: '' });
    await wake(id);
    await clock.advance(200_000);
    assert.deepEqual(
        [lan.packets.length, lan.attempts, status(id).wakeFailure, line(id)],
        [3, [], null, 'unknown · add its address'],
    );
});
