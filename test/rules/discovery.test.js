import assert from 'node:assert/strict';
import { test } from 'node:test';
import dnsPacket from 'dns-packet';
import { readMdnsAnswer } from '../../services/discovery/mdns.js';
import { nodeStatusQuery, readNodeStatus } from '../../services/discovery/netbios.js';
import { startDevice } from '../support/device.js';
import { HOST } from '../support/machines.js';

async function find(prepare) {
    const device = await startDevice();
    prepare(device);
    await device.clock.advance(0);
    let isDone = false;
    device.commands.findComputers().then(() => (isDone = true));
    while (!isDone) await device.clock.advance(500);
    return { ...device, ...device.state().discovery };
}

test('each host gets a likely type, whether it streams, and its MAC from the neighbour table', async () => {
    const { found, lan, phase } = await find((device) => {
        Object.assign(device.lan.hosts, {
            [HOST]: { open: [47989] },
            '192.168.1.30': { open: [22, 445] },
            '192.168.1.40': { open: [22] },
        });
        device.networks.readNeighbours = async () =>
            `${HOST} 0x1 0x2 a1:b2:c3:d4:e5:f6 * eth0\n172.17.0.2 0x1 0x2 02:42:ac:11:00:02 * docker0`;
    });
    assert.deepEqual(found.map(({ host, kind, streams, mac }) => [host, kind, streams, mac]).sort(), [
        [HOST, 'PC', true, 'A1B2C3D4E5F6'],
        ['192.168.1.30', 'NAS', false, null],
        ['192.168.1.40', 'Server', false, null],
    ]);
    assert.deepEqual([phase, lan.openCount], ['done', 0]);
});

test("a network larger than a /22 is swept only around the device's own address", async () => {
    const { narrowedTo, lan } = await find((device) =>
        device.lan.setNetworks({ local: [{ address: '10.4.5.6', prefix: 16 }] }),
    );
    assert.deepEqual(
        [narrowedTo, lan.attempts.filter(({ host }) => !host.startsWith('10.4.5.'))],
        [['10.4.5.0/24'], []],
    );
});

test('Cancel stops the sweep', async () => {
    const { phase, lan } = await find(({ store, state, commands }) =>
        store.subscribe(() => state().discovery.progress > 0 && commands.cancelFind()),
    );
    assert.deepEqual([phase, lan.attempts.length < 200, lan.openCount], ['cancelled', true, 0]);
});

test('a NetBIOS node status gives the computer and not its workgroup, and the MAC', () => {
    const entry = (name, flags) => Buffer.concat([Buffer.from(name.padEnd(15)), Buffer.from([0, flags, 0])]);
    const reply = Buffer.concat([
        nodeStatusQuery(),
        Buffer.alloc(6),
        Buffer.from([2]),
        entry('WORKGROUP', 0x84),
        entry('DESKTOP-7', 0x04),
        Buffer.from('a1b2c3d4e5f6', 'hex'),
    ]);
    assert.deepEqual(readNodeStatus(reply), { netbiosName: 'DESKTOP-7', mac: 'A1B2C3D4E5F6' });
});

test("Synology's mDNS text gives its MAC, unless it lists several", () => {
    const answer = (macs) =>
        dnsPacket.encode({
            type: 'response',
            answers: [
                { type: 'PTR', name: '_http._tcp.local', data: 'Vault._http._tcp.local' },
                {
                    type: 'TXT',
                    name: 'Vault._http._tcp.local',
                    data: ['vendor=Synology', `mac_address=${macs}`],
                },
                { type: 'A', name: 'Vault.local', data: HOST },
            ],
        });
    const { mdnsName, mac, isNas } = readMdnsAnswer(answer('00:11:32:01:02:03'), HOST);
    assert.deepEqual([mdnsName, mac, isNas], ['Vault', '001132010203', true]);
    assert.equal(readMdnsAnswer(answer('00:11:32:01:02:03|00:11:32:01:02:04'), HOST).mac, undefined);
});
