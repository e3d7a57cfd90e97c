import { KINDS, MAX_NAME_LENGTH } from '../../constants/machine.js';
import { hostFault } from '../../utils/host.js';
import { broadcastOf, findAddresses, isIpv4, prefixOfMask } from '../../utils/ipv4.js';
import { readPastedMac } from '../../utils/macEntry.js';
import { shorten, singleLine } from '../../utils/text.js';

const NO_VALUE = /^[[(]?(?:[-–?*~]*|n\/?a|none|null|unknown|dhcp|auto|0\.0\.0\.0)[\])]?$/i;
const IPV6 = /^[0-9a-f]*:[0-9a-f]*:[0-9a-f:%\w]*$/i;
const OS_WORDS = {
    windows: /^win/i,
    macos: /^(?:mac|os ?x|darwin)/i,
    linux: /linux|ubuntu|debian|fedora|bsd/i,
};

const present = (text) => (text === undefined || NO_VALUE.test(text) ? undefined : text);
const fitted = (text) => text && shorten(singleLine(text), MAX_NAME_LENGTH).trim();
// Spreadsheets may write 9 as 9.0 and 47989 as 47,989, and some tools write 0 for "the default".
const portOf = (text) =>
    present(text)
        ?.replace(/[.,]0{1,2}$/, '')
        .replace(/^(\d\d?)[.,'\s](?!000)(\d{3})$/, '$1$2')
        .replace(/^0$/, '') || undefined;
const flagOf = (text) =>
    present(text) ? /^(?:true|yes|y|on|1|x|wahr|ja|vrai|oui|verdadero|s[ií])$/i.test(text) : undefined;

/** Sorts an "ip" value into what it is: the computer's address, or where its packets should go. */
function readAddress(text = '', { netmask = '', broadcastAddr: statedBroadcast } = {}) {
    const [, address, prefixText, port] = /^(\d[\d.]*)(?:\/(\d\d?)|:(\d+))$/.exec(text) ?? [text, text];
    if (!address || IPV6.test(address)) return {};
    // As in "`10.0.0.2`", or an IPv6 address in the same cell.
    if (!isIpv4(address)) return { host: (hostFault(address) && findAddresses(address)[0]) || address };

    const prefix = prefixText ? Number(prefixText) : prefixOfMask(netmask);
    const broadcastAddr = prefix > 0 && prefix < 31 ? broadcastOf({ address, prefix }) : undefined;
    const isBroadcast = broadcastAddr
        ? broadcastAddr === address
        : address.endsWith('.255') && !statedBroadcast;
    if (isBroadcast) return { broadcastAddr: address, wolPort: port };
    return { host: address, broadcastAddr, wolPort: ['7', '9'].includes(port) ? port : undefined };
}

/** Turns a row's text into a draft for `readFields`, or gives the `fault` of its MAC. */
export function draftOf(values) {
    const { digits: mac, fault } = present(values.mac)
        ? readPastedMac(values.mac.slice(0, 200))
        : { fault: 'It has no MAC address.' };
    // Some tools keep the display name under "hostname", so it is an address only where it can be one.
    const isAddress =
        values.hostname &&
        (!hostFault(values.hostname) ||
            (values.name && present(values.hostname) && !values.hostname.includes(' ')));
    const hostname = isAddress ? values.hostname : undefined;
    const address = readAddress(present(values.ip) ?? hostname, values);
    const host = address.host ?? readAddress(hostname).host ?? readAddress(values.sshHost).host;
    const name =
        fitted(values.name || values.label || present(values.hostname) || values.key || host) ||
        (mac && `Computer ${mac.slice(-4)}`);
    if (fault) return { name, fault };

    const probePort = portOf(values.probePort);
    const draft = {
        name,
        mac,
        host,
        broadcastAddr: present(values.broadcastAddr) ?? address.broadcastAddr,
        wolPort: address.wolPort ?? portOf(values.wolPort) ?? portOf(values.port),
        probePort,
        probeMode: values.probeMode?.toLowerCase() ?? (probePort && 'manual'),
        sshUser: values.sshUser,
        sshPort: portOf(values.sshPort),
        streamPort: portOf(values.streamPort),
        group: fitted(values.group),
        kind: KINDS.find((kind) => kind.toLowerCase() === values.kind?.toLowerCase()),
        os: Object.keys(OS_WORDS).find((os) => OS_WORDS[os].test(values.os ?? '')),
        ...Object.fromEntries(
            ['probeEnabled', 'streamCheck', 'viaVpn', 'secureOn'].map((field) => [
                field,
                flagOf(values[field]),
            ]),
        ),
    };
    return { name, draft, sshPassword: values.sshPassword };
}
