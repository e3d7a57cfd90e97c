import { formatMac } from '../../utils/mac.js';

const PROFILE = '5f1c0a52-7d0e-4c56-9a35-0b6f3f1d2e11';

const POWER_ACTIONS = [
    ['restart', /shutdown (?:-r|\/r)/],
    ['off', /shutdown (?:-h|\/s|\/h)|poweroff|suspend|hibernate|sleepnow/i],
];

function linuxSurvey({ machine: { mac, host, sshUser }, wakeLasts = true }) {
    const eth0 = {
        ifname: 'eth0',
        flags: ['UP', 'LOWER_UP'],
        link_type: 'ether',
        address: formatMac(mac),
        addr_info: [{ family: 'inet', local: host, prefixlen: 24 }],
    };
    return {
        addresses: JSON.stringify([eth0]),
        profiles: `${PROFILE} eth0 ${wakeLasts ? 'magic' : ''}`,
        ethtool: '/usr/sbin/ethtool',
        powerProgram: '/usr/sbin/shutdown',
        connection: `192.0.2.2 50000 ${host} 22`,
        uid: sshUser === 'root' ? '0' : '1000',
    };
}

function windowsSurvey({ machine: { mac, host }, fastStartup = false }) {
    const ethernet = {
        name: 'Ethernet',
        index: 7,
        mac,
        hardware: true,
        type: 6,
        link: 1,
        magic: 'Enabled',
        addresses: [{ address: host, prefix: 24 }],
    };
    return {
        adapters: [ethernet],
        connection: `192.0.2.2 50000 ${host} 22`,
        hiberboot: Number(fastStartup),
        privileges: 'SeRemoteShutdownPrivilege',
    };
}

/** What a practice computer says to a command, as `{stdout, status, power}`. It runs nothing. */
export function answerTo(command, setup) {
    const asked = [...command.matchAll(/@@rouse (\w+)/g)];
    if (asked.length > 0)
        return {
            stdout: asked.map(([mark, name]) => `\n${mark}\n${linuxSurvey(setup)[name] ?? ''}`).join(''),
        };

    const script = Buffer.from(/-EncodedCommand (\S+)/.exec(command)?.[1] ?? '', 'base64').toString(
        'utf16le',
    );
    const key = /ssh-ed25519 (\S+)/.exec(command + script)?.[1];
    if (key) setup.authorizedKeys.push(key);
    else if (script) return { stdout: JSON.stringify(windowsSurvey(setup)) };
    else if (command.includes('nmcli connection modify')) setup.wakeLasts = true;
    else if (command.includes('HiberbootEnabled')) setup.fastStartup = false;
    else if (command.includes('ethtool'))
        return { stdout: 'Settings for eth0:\n\tSupports Wake-on: pumbg\n\tWake-on: g\n' };
    else if (!command.startsWith('sudo -S -l ')) {
        const [power] = POWER_ACTIONS.find(([, pattern]) => pattern.test(command)) ?? [];
        return power
            ? { power }
            : { stderr: 'A practice computer runs nothing: command not found\n', status: 127 };
    }
    return {};
}
