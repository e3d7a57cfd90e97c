import assert from 'node:assert/strict';
import { test } from 'node:test';
import { desktopPlatform } from '../../desktop/platform/index.js';
import { startDevice } from '../support/device.js';
import { until } from '../support/until.js';
import { buildLan } from './network/index.js';

const SAMBA = `mkdir -p /run/samba /var/lib/samba/private /var/log/samba /var/cache/samba
printf '[global]\\nnetbios name = VAULT\\n' > /etc/samba/smb.conf; exec </dev/null >/dev/null 2>&1; nmbd -D; smbd -D`;
const AVAHI = `printf '[server]\\nenable-dbus=no\\nuse-ipv6=no\\n[publish]\\npublish-workstation=yes\\n' > /etc/avahi/avahi-daemon.conf
avahi-daemon --daemonize --no-chroot --no-rlimits`;

test('hosts that run real Samba and Avahi are found, with and without the neighbour table', async (t) => {
    const { app } = await buildLan(t, [
        { number: 30, isOn: true, ssh: {}, setup: SAMBA },
        { number: 40, name: 'atelier', isOn: true, ports: { 47989: 0 }, setup: AVAHI },
        { number: 50 },
    ]);
    const phone = await startDevice({
        ...desktopPlatform,
        networks: { ...desktopPlatform.networks, readNeighbours: undefined },
    });
    t.after(phone.stop);

    async function find({ commands, state }) {
        await commands.findComputers();
        return state()
            .discovery.found.map(
                ({ host, name, kind, streams, mac }) => `${host} ${name} ${kind} ${streams} ${mac}`,
            )
            .sort();
    }
    // Both take some seconds to claim their names.
    await until(async () => /VAULT NAS.*atelier.*28/.test(await find(phone)), 60_000);

    assert.deepEqual(await find(app), [
        '192.168.77.30 VAULT NAS false 02000000001E',
        '192.168.77.40 atelier PC true 020000000028',
    ]);
    assert.deepEqual(await find(phone), [
        '192.168.77.30 VAULT NAS false null',
        '192.168.77.40 atelier PC true 020000000028',
    ]);
});
