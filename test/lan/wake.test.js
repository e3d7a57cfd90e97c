import assert from 'node:assert/strict';
import { test } from 'node:test';
import { chromium } from '@playwright/test';
import { magicPacketHex } from '../../services/wake/magicPacket.js';
import { browserOptions } from '../support/browser.js';
import { PASSWORD } from '../support/loopback.js';
import { addAll, macNumber, manyMachines } from '../support/machines.js';
import { runCli } from '../support/program.js';
import { screenOf } from '../support/screen.js';
import { until } from '../support/until.js';
import { HOME_SEGMENT, buildLan, capture } from './network/index.js';

const threeFor = (mac, secureOn) => Array(3).fill(magicPacketHex(mac, secureOn).toLowerCase());

async function wakeAndSee(app, machine, secrets) {
    const id = await app.add(machine, secrets);
    await app.setForeground(true);
    assert.deepEqual(await app.commands.wake({ id }), { ok: true });
    await until(() => app.status(id).state === 'online', 40_000);
    return id;
}

test('a whole run from the screens sends nothing beyond the local network', async (t) => {
    const gaming = { number: 20, ports: { 3389: 0, 47989: 500 }, ssh: {} };
    const { app, host } = await buildLan(t, [gaming, { number: 1, isOn: true }], {
        setup: 'ip route add default via 192.168.77.1',
    });
    const browser = await chromium.launch(browserOptions);
    t.after(() => browser.close());
    const { page, button, dialogButton, radio, fill, text } = screenOf(await browser.newPage());
    // The test's browser resolves no names, so what the page asks for is listed here.
    const origins = new Set();
    page.on('request', (request) => origins.add(new URL(request.url()).origin));
    const endCapture = await capture(t);

    await page.goto(app.address.href);
    await button('Find computers').click();
    await button('Search again').waitFor();
    await button('Add').click();
    await radio('Server').click();
    await fill({
        Name: 'Gaming',
        'MAC address': host.machine.mac,
        Host: host.machine.host,
        'SSH user': 'owner',
        'SSH password': PASSWORD,
    });
    for (const title of ['Save', 'Wake', 'Turn on the streaming check']) await button(title).click();
    await text('Streaming ready').waitFor();
    await button('Shut down').click();
    await dialogButton('Shut down').click();
    await text('Gaming is offline').waitFor();

    const destinations = [...(await endCapture()).matchAll(/ IP [\d.]+ > (\d+\.\d+\.\d+\.\d+)/g)].map(
        ([, address]) => address.replace(/^192\.168\.77\.\d+$/, 'local'),
    );
    assert.deepEqual([...new Set(destinations)].filter((address) => address !== '224.0.0.22').sort(), [
        '224.0.0.251',
        '255.255.255.255',
        'local',
    ]);
    assert.deepEqual([[...origins], host.seen('packet')], [[app.address.origin], threeFor(host.machine.mac)]);
});

test('with a VPN on the default route, each of two local networks gets three packets and the tunnel none', async (t) => {
    const { app, hosts } = await buildLan(
        t,
        [
            { number: 20, legs: [['eth1', '10.1.3.20/23']], ports: { 445: 0 } },
            { number: 30 },
            { number: 1, legs: [['wg0', '10.8.0.1/24']], isOn: true },
        ],
        {
            segments: { ...HOME_SEGMENT, eth1: '10.1.2.2/23', wg0: '10.8.0.2/24' },
            setup: 'ip route add default via 10.8.0.1',
        },
    );
    await wakeAndSee(app, hosts[0].machine);
    assert.deepEqual(
        hosts.map((host) => host.seen('from')),
        [Array(3).fill('10.1.2.2'), Array(3).fill('192.168.77.2'), []],
    );
});

test('where 255.255.255.255 is refused, a /23 gets its real broadcast address', async (t) => {
    const refuse =
        "nft 'add table ip guard; add chain ip guard out { type filter hook output priority 0; }; add rule ip guard out oifname eth9 ip daddr 255.255.255.255 drop'";
    const { app, host } = await buildLan(
        t,
        [{ number: 20, legs: [['eth9', '10.1.2.20/23']], ports: { 3389: 0 } }],
        { segments: { eth9: '10.1.2.2/23' }, setup: refuse },
    );
    const id = await wakeAndSee(app, host.machine);
    assert.deepEqual(
        [app.memory(id).lastWake.routes[0].to, host.seen('packet')],
        ['10.1.3.255', threeFor(host.machine.mac)],
    );
});

test("a hostname that doesn't resolve holds up neither its wake nor another machine", async (t) => {
    const { app, host } = await buildLan(t, [{ number: 20, ports: { 3389: 0 } }]);
    const lost = await app.add({ host: 'nowhere.invalid' });
    await wakeAndSee(app, host.machine);
    await until(() => app.status(lost).symptom === 'unresolved');
    await app.commands.wake({ id: lost });
    await until(() => host.seen('packet').length === 6);
    assert.equal(app.status(lost).state, 'waking');
});

test('a host that rate-limits port 22 is woken, seen and logged in to without a lockout', async (t) => {
    const limit = `nft 'add table ip ufw; add set ip ufw banned { type ipv4_addr; flags dynamic, timeout; };
        add chain ip ufw in { type filter hook input priority 0; };
        add rule ip ufw in tcp dport 22 tcp flags syn limit rate over 6/minute burst 5 packets update @banned { ip saddr timeout 30s };
        add rule ip ufw in ip saddr @banned tcp dport 22 drop; add rule ip ufw in tcp dport != 22 drop'`;
    const { app, host } = await buildLan(t, [{ number: 40, bootMs: 5000, ssh: {}, setup: limit }]);
    const id = await wakeAndSee(app, host.machine, { sshPassword: PASSWORD });
    assert.equal((await app.commands.powerMachine({ id, action: 'shutdown' })).problem, undefined);
    assert.doesNotMatch(await host.run('nft list set ip ufw banned'), /192\.168/);
});

test('"Wake all" gives each of 50 MACs exactly three packets', async (t) => {
    const { app, host } = await buildLan(t, [{ number: 200, isOn: true }]);
    await addAll(
        app,
        manyMachines(50, () => ({ group: 'Lab' })),
    );
    assert.equal((await runCli(app.folder, 'wake', 'lab')).status, 0);
    await until(() => host.seen('packet').length >= 150);
    assert.deepEqual(
        host.seen('packet').sort(),
        app.machines().flatMap(({ mac }) => threeFor(mac)),
    );
});

test('the command line alone waits for streaming, and wakes a MAC that is not listed', async (t) => {
    const { app, host } = await buildLan(t, [{ number: 20, ports: { 3389: 0, 47989: 1500 } }]);
    await app.add({ ...host.machine, streamCheck: true });
    await app.stop();
    const { status, stdout } = await runCli(app.folder, 'wake', 'host20', '--wait', 'stream', '--json');
    assert.deepEqual(
        [status, JSON.parse(stdout)[0].streamReady, host.seen('opened')],
        [0, true, [3389, 47989]],
    );
    await runCli(app.folder, 'wake', '02-00-00-00-00-63');
    assert.deepEqual(host.seen('packet').slice(3), threeFor(macNumber(99)));
});

for (const [tool, without, secureOn] of [
    ['wakeonlan', ['python3']],
    ['perl', ['python3'], '010203040506'],
    ['python3', ['wakeonlan', 'perl']],
]) {
    test(`from a routed subnet, a helper with ${tool} wakes a host, which is then seen online`, async (t) => {
        const remote = (number) => ({
            number,
            legs: [['far', `10.5.0.${number}/24`]],
            setup: 'ip route add default via 10.5.0.1',
        });
        const router = {
            number: 1,
            isOn: true,
            legs: [
                ['eth0', '192.168.77.1/24'],
                ['far', '10.5.0.1/24'],
            ],
            setup: 'echo 1 > /proc/sys/net/ipv4/ip_forward',
        };
        const { app, hosts } = await buildLan(
            t,
            [
                { ...remote(20), ports: { 3389: 0 } },
                { ...remote(30), isOn: true, ssh: { shell: '/bin/tcsh' }, without },
                router,
            ],
            { segments: { ...HOME_SEGMENT, far: null }, setup: 'ip route add 10.5.0.0/24 via 192.168.77.1' },
        );
        const [target, helper] = hosts;
        const helperId = await app.add(helper.machine, { sshPassword: PASSWORD });
        await wakeAndSee(
            app,
            { ...target.machine, helperId, secureOn: Boolean(secureOn) },
            { secureOnPassword: secureOn },
        );
        assert.deepEqual(target.seen('packet'), threeFor(target.machine.mac, secureOn));
    });
}
