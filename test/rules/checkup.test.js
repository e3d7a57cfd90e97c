import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findingsOf, obstacleToWakingOf } from '../../services/checkup/findings.js';
import { applyFix, inspect } from '../../services/checkup/inspect.js';
import { readFields } from '../../services/machines/schema.js';
import { HOME } from '../fakes/lan.js';
import { fixture } from '../support/fixtures.js';
import { HOST, PC } from '../support/machines.js';

const OTHER_MAC = '020000000077';
const CONNECTION = `192.168.1.5 50000 ${HOST} 22`;

/** Judges a computer whose survey prints `sections`, and whose other commands give what `others` has for a word in them. */
async function check(changes, sections, others = {}, networks = [HOME]) {
    const machine = readFields({ ...PC, os: 'linux', ...changes }).fields;
    const survey = { connection: CONNECTION, uid: '1000', powerProgram: '/sbin/shutdown', ...sections };
    async function run(command) {
        const stdout = [...command.matchAll(/@@rouse (\w+)/g)]
            .map(([mark, name]) => `\n${mark}\n${survey[name] ?? ''}`)
            .join('');
        const [, answer] = Object.entries(others).find(([word]) => !stdout && command.includes(word)) ?? [];
        return { status: 0, stdout, stderr: '', ...answer };
    }
    const findings = findingsOf(
        machine,
        await inspect({ run, runWithPassword: run, hasPassword: true }, machine),
        networks,
    );
    const results = findings.map(({ check: name, result }) => `${name} ${result}`).join(', ');
    return {
        ...Object.fromEntries(findings.map((finding) => [finding.check, finding])),
        results,
        obstacle: obstacleToWakingOf(findings)?.check,
    };
}

const link = (ifname, address, more) => ({
    ifname,
    address,
    link_type: 'ether',
    flags: ['UP', 'LOWER_UP'],
    ...more,
});
const holdsHost = { addr_info: [{ family: 'inet', local: HOST, prefixlen: 24 }] };
const linux = (...links) => ({ addresses: JSON.stringify(links), ethtool: '/sbin/ethtool' });
const wired = linux(link('eth0', PC.mac, holdsHost));
const ethtool = (supported, current) => ({
    ethtool: { stdout: `Settings for eth0:\n\tSupports Wake-on: ${supported}\n\tWake-on: ${current}\n` },
});

test('a Linux computer that is set up passes everything', async () => {
    const { results } = await check({}, { ...wired, profiles: 'c0de eth0 magic' }, ethtool('pumbg', 'g'));
    assert.equal(
        results,
        'mac passed, supported passed, enabled passed, lasting passed, reach passed, shutdown passed',
    );
});

test('waking that is off has exact commands to mend it, in which a strange name stays text', async () => {
    const name = "e'$(id);";
    const { enabled, lasting, obstacle } = await check(
        {},
        { ...linux(link(name, PC.mac, holdsHost)), profiles: `c0de ${name}` },
        ethtool('pumbg', 'd'),
    );
    assert.equal(enabled.command, `sudo -S /sbin/ethtool -s 'e'\\''$(id);' wol g`);
    assert.equal(
        lasting.command,
        'sudo -S nmcli connection modify uuid c0de 802-3-ethernet.wake-on-lan magic',
    );
    assert.deepEqual([lasting.result, obstacle], ['failed', 'enabled']);
});

test('only a command that the last check offered is run as a fix', async () => {
    await assert.rejects(applyFix({}, 'rm -rf ~', { fixes: { enabled: 'ethtool -s eth0 wol g' } }), {
        code: 'fixOutdated',
    });
});

for (const [owner, sections] of Object.entries({
    'Wi-Fi': {
        ...linux(link('eth0', PC.mac), link('wlan0', OTHER_MAC, holdsHost)),
        wifi: '/sys/class/net/wlan0/wireless',
    },
    'a bridge': linux(
        link('eth1', '020000000001'),
        link('eth0', PC.mac, { master: 'br0' }),
        link('br0', OTHER_MAC, { ...holdsHost, linkinfo: { info_kind: 'bridge' } }),
    ),
    'another computer': wired,
})) {
    test(`a saved MAC that belongs to ${owner} is mended to the wired one`, async () => {
        const { mac } = await check({ mac: OTHER_MAC }, sections);
        assert.deepEqual(
            [mac.result, mac.text.includes(owner), mac.changes],
            ['failed', true, { mac: PC.mac }],
        );
    });
}

test("what can't be read is never passed", async () => {
    const busyBox = await check(
        {},
        { addresses: fixture('checkup/busybox-ip.txt'), devices: '/sys/class/net/eth0/device', uid: '0' },
    );
    assert.equal(
        busyBox.results,
        'mac passed, supported unknown, enabled unknown, lasting unknown, reach passed, shutdown passed',
    );
    assert.match(busyBox.enabled.text, /Install ethtool/);

    const bare = await check({}, {}, { ' -l ': { status: 1, stderr: 'sudo: Ein Passwort ist notwendig' } });
    assert.equal(
        bare.results,
        'mac unknown, supported unknown, enabled unknown, lasting unknown, reach unknown, shutdown unknown',
    );
});

test('an adapter without magic packets, another subnet and a refusing sudo each fail', async () => {
    assert.equal((await check({}, wired, ethtool('d', 'd'))).supported.result, 'failed');
    assert.equal((await check({}, wired, {}, [{ address: '10.0.0.2', prefix: 24 }])).reach.result, 'failed');
    assert.deepEqual((await check({ broadcastAddr: '192.168.0.255' }, wired)).reach.changes, {
        broadcastAddr: '255.255.255.255',
    });
    assert.match(
        (await check({}, wired, { ' -l ': { status: 1, stderr: '[sudo] password for owner: ' } })).shutdown
            .text,
        /sudoers/,
    );
});

test('a Mac is read from ifconfig and pmset, and wakes only from sleep', async () => {
    const sections = {
        interfaces: fixture('checkup/macos-ifconfig.txt'),
        power: 'Currently in use:\n sleep 10\n womp                 0',
    };
    const { results, mac, enabled } = await check({ os: 'macos', mac: OTHER_MAC }, sections);
    assert.equal(
        results,
        'mac failed, supported passed, enabled failed, lasting unknown, fromOff failed, reach passed, shutdown passed',
    );
    assert.deepEqual([/Wi-Fi \(en1\)/.test(mac.text), enabled.command], [true, 'sudo -S pmset -a womp 1']);
});

test('Windows is read the same in any language, and its adapter goes by number in a fix', async () => {
    const adapter = {
        name: 'イーサネット "; rm',
        index: 12,
        mac: 'A1-B2-C3-D4-E5-F6',
        hardware: true,
        type: 6,
        medium: 14,
        link: 1,
        addresses: [{ address: HOST, prefix: 24 }],
    };
    const windows = (magic, more) =>
        check(
            { os: 'windows' },
            {},
            {
                powershell: {
                    stdout: `\ufeff${JSON.stringify({ adapters: [{ ...adapter, magic }], connection: CONNECTION, privileges: '', ...more })}\r\n`,
                },
            },
        );

    const off = await windows('Disabled', {
        hiberboot: 1,
        privileges: '"SeRemoteShutdownPrivilege","Erzwingen des Herunterfahrens","Aktiviert"',
    });
    assert.equal(
        off.results,
        'mac passed, supported passed, enabled failed, lasting unknown, fromOff failed, reach passed, shutdown passed',
    );
    assert.match(
        off.enabled.command,
        /^powershell -NoProfile -Command "Get-NetAdapter -InterfaceIndex 12 \| [\w -]+"$/,
    );
    assert.equal(
        (await windows('', { hiberboot: null })).results,
        'mac passed, supported unknown, enabled unknown, lasting unknown, fromOff unknown, reach passed, shutdown unknown',
    );
    assert.equal((await windows('Enabled', { hiberboot: 1, hibernate: 0 })).obstacle, undefined);
});
