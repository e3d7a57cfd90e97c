import { EVERY_LOCAL_NETWORK } from '../../constants/machine.js';
import { describeProblem } from '../../utils/describeProblem.js';
import { broadcastOf, networkHolds, subnetOf } from '../../utils/ipv4.js';
import { formatMac } from '../../utils/mac.js';

const passed = (text) => ({ result: 'passed', text });
const failed = (text, fix) => ({ result: 'failed', text, ...fix });
const unknown = (text, fix) => ({ result: 'unknown', text, ...fix });

const OWNERS = {
    wifi: 'Wi-Fi',
    bridge: 'a bridge',
    virtual: 'a virtual adapter',
    wired: 'an adapter with no cable',
};

function mac(machine, { adapters, wired }) {
    if (wired?.mac === machine.mac) return passed(`It belongs to the wired adapter, ${wired.name}.`);
    const owner = adapters.find((adapter) => adapter.mac === machine.mac);
    if (!wired && !adapters.some(({ kind }) => kind === 'wifi' || kind === 'wired')) {
        return unknown('Rouse found no wired adapter to compare it with.');
    }
    const whose = owner
        ? `The saved MAC belongs to ${OWNERS[owner.kind]} (${owner.name}).`
        : "The saved MAC is on none of this computer's adapters: it is mistyped, or another computer's.";
    if (!wired) return failed(`${whose} Connect the computer by cable: few can wake over Wi-Fi.`);
    return failed(`${whose} The wired adapter, ${wired.name}, is ${formatMac(wired.mac)}.`, {
        label: 'Use the wired MAC',
        changes: { mac: wired.mac },
    });
}

function whyUnread({ missingTool, os, wired }) {
    if (missingTool) return `Install ${missingTool} on the computer, then check again.`;
    if (os === 'linux' && wired) return 'Reading this needs root, or sudo with the password.';
    return "The computer didn't say.";
}

function supported(machine, facts) {
    if (facts.magicSupported) return passed('The adapter can wake on a magic packet.');
    return facts.magicSupported === false
        ? failed(
              "The adapter or its driver can't wake on a magic packet. Turn Wake-on-LAN on in the firmware, or update the driver.",
          )
        : unknown(whyUnread(facts));
}

function enabled(machine, facts) {
    if (facts.magicEnabled) return passed('Waking on a magic packet is on.');
    if (facts.magicSupported === false) return failed("It can't be turned on until the adapter supports it.");
    return facts.magicEnabled === false
        ? failed('Waking on a magic packet is off.', { label: 'Turn it on', command: facts.fixes.enabled })
        : unknown(whyUnread(facts));
}

function lasting(machine, { os, magicLasts, magicEnabled, fixes }) {
    if (magicLasts) return passed('The setting is applied at every start.');
    if (os !== 'linux')
        return unknown(
            magicEnabled === false ? 'It will last once it is turned on.' : "The computer didn't say.",
        );
    const fix = fixes?.lasting && { label: 'Make it last', command: fixes.lasting };
    if (magicLasts === false) return failed('NetworkManager turns it off at every start.', fix);
    const byHand = fix
        ? ''
        : " Set WakeOnLan=magic in the adapter's systemd .link file, or use the system's own settings page.";
    return unknown(
        `Rouse found nothing that turns it on at every start, so the driver decides.${byHand}`,
        fix,
    );
}

function fromOff(machine, { os, fastStartup, fixes }) {
    if (os === 'macos') return failed('A Mac wakes only from sleep. Use Sleep, not Shut down.');
    if (fastStartup === false) return passed('Fast Startup is off.');
    return fastStartup
        ? failed('Fast Startup is on, which keeps most PCs from waking after a shutdown.', {
              label: 'Turn Fast Startup off',
              command: fixes.fromOff,
          })
        : unknown("The computer didn't say whether Fast Startup is on.");
}

function reach({ broadcastAddr, helperId }, { network }, localNetworks) {
    if (!network) return unknown("The computer didn't say which network it is on.");
    const subnet = subnetOf(network);
    if (helperId) return unknown(`Another computer sends the packets. It must be on ${subnet}.`);
    const isHere = localNetworks.some((local) => networkHolds(local, network.address));
    const isForSubnet = broadcastAddr === broadcastOf(network);
    if (isHere && (isForSubnet || broadcastAddr === EVERY_LOCAL_NETWORK))
        return passed(`This device is on ${subnet} too.`);

    const fix = isHere && {
        label: 'Use the default broadcast',
        changes: { broadcastAddr: EVERY_LOCAL_NETWORK },
    };
    if (broadcastAddr === EVERY_LOCAL_NETWORK) {
        return failed(
            `This device isn't on ${subnet}, and broadcasts don't cross routers. Join that network, or choose a computer there under "Wake through".`,
        );
    }
    if (isHere && broadcastAddr.endsWith('.255'))
        return failed(`${broadcastAddr} isn't the broadcast address of ${subnet}.`, fix);
    return unknown(
        `Packets go to ${broadcastAddr}. Whether they reach a computer that is off depends on the router.`,
        fix,
    );
}

function shutdown({ customCommands }, facts) {
    if (customCommands.shutdown) return unknown("Rouse can't try your own command without running it.");
    if (facts.shutdown === 'allowed') return passed('This login may shut the computer down.');
    if (facts.shutdown === 'needsPassword')
        return unknown('sudo wants a password, and this device has none saved.');
    if (facts.shutdown === 'unknown') return unknown("The computer didn't say.");
    const { title, advice } = describeProblem({ code: facts.shutdown });
    return failed(`${title}. ${advice}`);
}

const CHECKS = {
    mac: ['Saved MAC', mac],
    supported: ['Adapter supports waking', supported],
    enabled: ['Waking is turned on', enabled],
    lasting: ['Lasts through a restart', lasting],
    fromOff: ['Wakes after Shut down', fromOff],
    reach: ['Broadcast reaches it', reach],
    shutdown: ['Shut down is allowed', shutdown],
};

/**
 * Judges what a check saw against the machine's record as it is now. Each finding has a `check`, `title`,
 * `result` and `text`. One that can be mended has a `label`, with `changes` to the record or a `command`.
 */
export const findingsOf = (machine, facts, localNetworks) =>
    Object.entries(CHECKS)
        .filter(([check]) => check !== 'fromOff' || facts.os !== 'linux')
        .map(([check, [title, judge]]) => ({ check, title, ...judge(machine, facts, localNetworks) }));

/** The finding that says that the machine won't wake once it is off, or undefined. */
export const obstacleToWakingOf = (findings) =>
    findings.find(
        ({ check, result }) =>
            result === 'failed' && ['mac', 'supported', 'enabled', 'fromOff'].includes(check),
    );
