import { hexDigitsOf } from '../../utils/mac.js';
import { asRoot, askAsRoot, survey } from './posix.js';

const SURVEY = {
    interfaces: 'ifconfig -v',
    power: 'pmset -g',
    abilities: 'pmset -g cap',
    powerProgram: 'command -v shutdown',
};

function kindOf(name, block) {
    if (name.startsWith('bridge') || name.startsWith('bond')) return 'bridge';
    if (!name.startsWith('en')) return 'virtual';
    // Unlike `networksetup`, this line is in English whatever the Mac's language.
    const type = /^\s*type: (.*)/m.exec(block)?.[1] ?? '';
    return /Wi-Fi/.test(type) ? 'wifi' : /Ethernet/.test(type) ? 'wired' : 'virtual';
}

export const adaptersOf = (interfaces) =>
    interfaces.split(/^(?=\w+: flags)/m).map((block) => {
        const name = /^\w*/.exec(block)[0];
        const addresses = [...block.matchAll(/\binet ([\d.]+) netmask 0x(\w{8})/g)].map(
            ([, address, mask]) => ({
                address,
                prefix: Math.clz32(~parseInt(mask, 16)),
            }),
        );
        const mac = hexDigitsOf(/\bether (\S+)/.exec(block)?.[1] ?? '');
        return { name, mac, kind: kindOf(name, block), isUp: /status: active/.test(block), addresses };
    });

export function readPowerSettings({ power, abilities }) {
    const womp = /^\s*womp\s+(\d)/m.exec(power)?.[1];
    const magicEnabled = womp ? womp === '1' : null;
    // On battery a Mac lists fewer abilities than it has on mains power.
    const isListComplete = /^Capabilities for AC Power/m.test(abilities);
    const magicSupported = Boolean(womp) || /^\s*womp$/m.test(abilities) || (isListComplete ? false : null);
    return { magicSupported, magicEnabled, magicLasts: magicEnabled || null };
}

export async function readAdapters({ run }) {
    const printed = await survey(run, SURVEY);
    return { ...printed, adapters: adaptersOf(printed.interfaces) };
}

export async function readSettings(login, seen) {
    const fixes = { enabled: asRoot(seen.isRoot, 'pmset', '-a', 'womp', 1) };
    const { shutdown } = await askAsRoot(login, seen);
    return { ...readPowerSettings(seen), shutdown, fixes };
}
