import * as v from 'valibot';
import { hexDigitsOf } from '../../utils/mac.js';
import { asRoot, askAsRoot, survey } from './posix.js';

const EACH_DEVICE = 'for d in /sys/class/net/*/device; do d=${d%/device}';

const SURVEY = {
    addresses: 'ip -d -j address || ip address',
    wifi: 'ls -d /sys/class/net/*/wireless /sys/class/net/*/phy80211',
    bridges: 'ls -d /sys/class/net/*/bridge /sys/class/net/*/bonding',
    devices: 'ls -d /sys/class/net/*/device',
    profiles:
        'for c in $(nmcli -t -f UUID,TYPE connection show --active | grep ":802-3-ethernet"); do c=${c%%:*}; ' +
        'echo $c $(nmcli -g GENERAL.DEVICES connection show $c) $(nmcli -g 802-3-ethernet.wake-on-lan connection show $c); done',
    linkFiles:
        `${EACH_DEVICE}; f=$(udevadm info -q property "$d" | sed -n "s/^ID_NET_LINK_FILE=//p"); ` +
        'if [ -n "$f" ] && grep -q "^WakeOnLan=.*magic" "$f"; then echo "$d/link"; fi; done',
    ethtool: 'command -v ethtool',
    powerProgram: 'command -v shutdown || command -v poweroff',
};

const ipJson = v.pipe(v.string(), v.parseJson(), v.array(v.looseObject({ ifname: v.string() })));
const KINDS = { bridge: 'bridge', bond: 'bridge', openvswitch: 'bridge', dsa: 'wired' };

/** BusyBox and older systems print no JSON. This gives their text the same shape. */
const linksInText = (text) =>
    text
        .split(/^\d+: /m)
        .slice(1)
        .map((block) => ({
            ifname: /^[^:@\s]*/.exec(block)[0],
            flags: /<(.*?)>/.exec(block)?.[1].split(','),
            master: /\bmaster (\S+)/.exec(block)?.[1],
            link_type: /\blink\/(\w+)/.exec(block)?.[1],
            address: /\blink\/ether (\S+)/.exec(block)?.[1],
            addr_info: [...block.matchAll(/\binet ([\d.]+)\/(\d+)/g)].map(([, local, prefix]) => ({
                family: 'inet',
                local,
                prefixlen: Number(prefix),
            })),
        }));

const lists = (paths, name) => paths.includes(`/net/${name}/`);

export function adaptersOf(printed) {
    const json = v.safeParse(ipJson, printed.addresses);
    return (json.success ? json.output : linksInText(printed.addresses)).map((link) => {
        const addresses = (link.addr_info ?? [])
            .filter(({ family }) => family === 'inet')
            .map(({ local, prefixlen }) => ({ address: local, prefix: prefixlen }));

        function kindOf() {
            const driver = link.linkinfo?.info_kind;
            if (link.link_type !== 'ether') return 'virtual';
            if (lists(printed.wifi, link.ifname)) return 'wifi';
            // A container's own end of a veth pair is the only wire that it has.
            if (driver === 'veth' && addresses.some(({ address }) => address === printed.loginAddress))
                return 'wired';
            if (json.success) return driver ? (KINDS[driver] ?? 'virtual') : 'wired';
            if (lists(printed.bridges, link.ifname)) return 'bridge';
            return lists(printed.devices, link.ifname) ? 'wired' : 'virtual';
        }

        // A powered-off adapter listens for its built-in address, not one that the system gave it.
        const mac = hexDigitsOf(link.permaddr ?? link.address ?? '');
        const isUp = link.flags?.includes('LOWER_UP') ?? false;
        return { name: link.ifname, mac, kind: kindOf(), isUp, addresses, master: link.master };
    });
}

/** Without root, ethtool leaves both lines out, so their absence means "no" only when it had root. */
export function readEthtool({ status, stdout, stderr }) {
    const modesAfter = (label) => new RegExp(`^\\s*${label}: *(\\w+)`, 'm').exec(stdout)?.[1].includes('g');
    const isComplete = status === 0 && /^Settings for/m.test(stdout) && !/not permitted/i.test(stderr);
    return {
        magicSupported: modesAfter('Supports Wake-on') ?? (isComplete ? false : null),
        magicEnabled: modesAfter('Wake-on') ?? null,
    };
}

export function readLasting({ profiles, linkFiles }, adapterName) {
    const lines = profiles.split('\n').map((line) => line.split(' '));
    const [profile, , ...modes] = lines.find(([, device]) => device === adapterName) ?? [];
    const isManaged = profile && !/default|ignore/.test(modes.join());
    if (isManaged) return { profile, magicLasts: /magic/.test(modes.join()) };
    return { profile, magicLasts: lists(linkFiles, adapterName) || null };
}

export async function readAdapters({ run }) {
    const printed = await survey(run, SURVEY);
    return { ...printed, adapters: adaptersOf(printed) };
}

export async function readSettings(login, seen, wired) {
    const { isRoot, ethtool } = seen;
    const { shutdown, result } = await askAsRoot(
        login,
        seen,
        wired && ethtool ? [ethtool, wired.name] : undefined,
    );
    if (!wired) return { shutdown };

    const modes = ethtool ? result && readEthtool(result) : { missingTool: 'ethtool' };
    const { profile, magicLasts } = readLasting(seen, wired.name);
    const fixes = {
        enabled: ethtool && asRoot(isRoot, ethtool, '-s', wired.name, 'wol', 'g'),
        lasting:
            profile &&
            asRoot(
                isRoot,
                'nmcli',
                'connection',
                'modify',
                'uuid',
                profile,
                '802-3-ethernet.wake-on-lan',
                'magic',
            ),
    };
    return { shutdown, ...modes, magicLasts, fixes };
}
