import { readFile } from 'node:fs/promises';
import os from 'node:os';

const POLL_MS = 2000;

const TUNNEL =
    /^(?:u?tun|tap|wg|ppp|ipsec|zt|feth|ham\d)|vpn|tailscale|wireguard|zerotier|nordlynx|hamachi|mullvad/i;
const NOT_HOME_WIRING =
    /^(?:docker|br-[0-9a-f]{12}|veth[0-9a-f]{6}|virbr|lx[cd]br|incusbr|cni|podman|flannel|vmnet|vboxnet|bridge1\d\d|ww)|\((?:WSL|Default Switch|Docker|nat\))|VirtualBox|VMware|Bluetooth|Cellular/i;
// Windows calls VirtualBox's host-only adapter "Ethernet 2".
const VIRTUALBOX_MAC = /^0a:00:27/i;

/** Sorts what `os.networkInterfaces()` gives into local networks and tunnels. */
export function classifyInterfaces(interfaces) {
    const picture = { local: [], tunnel: false };
    for (const [name, entries] of Object.entries(interfaces)) {
        for (const { family, internal, address, cidr, mac } of entries) {
            if (
                family !== 'IPv4' ||
                internal ||
                !cidr ||
                NOT_HOME_WIRING.test(name) ||
                VIRTUALBOX_MAC.test(mac)
            )
                continue;
            const prefix = Number(cidr.split('/')[1]);
            if (TUNNEL.test(name) || mac === '00:00:00:00:00:00' || prefix > 30) picture.tunnel = true;
            else picture.local.push({ name, address, prefix });
        }
    }
    return picture;
}

/** Node announces no network changes, so the interfaces are compared every two seconds. */
function onChange(listener) {
    const describe = () => JSON.stringify(classifyInterfaces(os.networkInterfaces()));
    let last;
    const timer = setInterval(() => {
        const previous = last;
        last = describe();
        if (last !== previous) listener();
    }, POLL_MS);
    return () => clearInterval(timer);
}

async function readNeighbours() {
    if (process.platform === 'linux') {
        // Flags of 0x0 mark an address that no longer answers.
        return (await readFile('/proc/net/arp', 'utf8')).replace(/^\S+ +\S+ +0x0 .*/gm, '');
    }
    const [{ execFile }, { promisify }] = await Promise.all([
        import('node:child_process'),
        import('node:util'),
    ]);
    const { stdout } = await promisify(execFile)('arp', [process.platform === 'win32' ? '-a' : '-an'], {
        timeout: 3000,
        windowsHide: true,
    });
    return stdout;
}

export const networks = {
    read: async () => classifyInterfaces(os.networkInterfaces()),
    onChange,
    readNeighbours,
};
