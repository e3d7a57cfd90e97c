import { findAddresses, isHostAddress } from '../../utils/ipv4.js';
import { findMacs, isUsableMac, plainForms } from '../../utils/mac.js';
import { foldText } from '../../utils/text.js';

const LONGEST_LINE = 1000;

const GROUP_MAC = /^(?:01005E|3333|0180C2)/;
const OTHER_MAC_LABEL = /(?:bssid|duid|client.?id|permaddr)\W*$/;
const OTHER_ADDRESS_LABEL =
    /(?:mask\w*|masque.*|mascara.*|gateway|passerelle.*|puerta de enlace.*|routers?|broadcast|bcast|brd|\bdns.*|dhcp.serv\w*|serv\w* dhcp|ip4\.route.*)\W*$/;
const NAME_LABEL =
    /^\W*(?:option |client.)?(?:(?:host|computer|device)?.?name|nom de l.h.te|nombre de host|nome (?:do )?host|ホスト名|主机名|имя компьютера)(?:[ .]*[:=]| +(?=["']))\s*(.+)/i;
const MAC_LABEL = /\bmac\b|ether|hw ?addr|hardware|lladdr|physi|fisic|物理|физич/;

const CLIENT_ID = /\b(?:[0-9a-f]{2}:){6,}[0-9a-f]{2}\b/gi;

const SETTING_LABEL =
    /(?:\badd )?\b(?:dhcp-host|(?:mac-)?address|hosts|comment|static_leases) ?=|\b(?:server|client-id)=\S*/gi;
const NOT_A_NAME = /^(?:mac|ip)(?:\W*ad+r\w*)?$|^[(\\]/i;

// What tools print around a name: states, flags and interfaces.
const NOISE =
    /(?:^|\s)(?:(?:dev|on) \S+|\[.*?\]|\S*::\S*|(?:\w+:){3,}\w+|\d{9,}|0|(?:eth|en[ops]?|wl[a-z]*|(?:vm|vir)?br|bond|vlan)\d\w*|br-lan|lladdr|ether|icmp|at|ifscope|permanent|reachable|stale|delay|probe|0x\w+|d[yi]n[aá]m\p{L}*|stati(?:c|sch|que)|estático|[动静]态|[動静]的|(?:динам|стат)ический|[*?-]|C|CM)(?=\s|$)/giu;

/** Twelve bare digits may be a byte count, or the end of a name such as br-3f2a9c1d4e5b. */
const isOtherNumber = (spelling, label) =>
    /^\w+$/.test(spelling) && (/\w-$/.test(label) || (/^[1-9]\d+$/.test(spelling) && !MAC_LABEL.test(label)));

const unquote = (text) => text.replace(/^["'\s]+|["';,\s]+$/g, '');

function nameBeside(line, spelling, addresses) {
    const rest = [spelling, ...addresses].reduce(
        (text, value) => text.replaceAll(value, '\t'),
        line.replace(CLIENT_ID, ''),
    );
    const cells = rest
        .replace(SETTING_LABEL, '\t')
        .split(/[\t,;|=]| {2,}| - /)
        .map((cell) => unquote(cell.replace(NOISE, '').replace(/^[\s:#]+|[\s:]+$/g, '')));
    return cells.find((cell) => /\p{L}/u.test(cell) && !NOT_A_NAME.test(cell));
}

/** What one line of free text says: its `mac`, `ip` and `name`, each where it has one. A name that no label announced `isGuess`. */
export function readLine(text) {
    const line = plainForms(text.slice(0, LONGEST_LINE));
    const labelOf = (value) =>
        foldText(line.slice(0, line.indexOf(value)))
            .replace(/[\s.]+/g, ' ')
            .slice(-60);

    const found = findMacs(line).filter(
        ({ spelling }) =>
            !OTHER_MAC_LABEL.test(labelOf(spelling)) && !isOtherNumber(spelling, labelOf(spelling)),
    );
    const { mac, spelling } = found.find((each) => isUsableMac(each.mac) && !GROUP_MAC.test(each.mac)) ?? {};
    // The address on a line such as "224.0.0.251 01-00-5e-00-00-fb" is no computer's either.
    if (found.length > 0 && !mac) return {};

    const addresses = findAddresses(line);
    const ip = addresses.find(
        (address) =>
            isHostAddress(address) &&
            !/^(?:127|169\.254)\./.test(address) &&
            !OTHER_ADDRESS_LABEL.test(labelOf(address)),
    );

    const named =
        /(?<![\w.-])([\w.-]+) \((?:\d+\.){3}\d+\)/.exec(line) ??
        /^\s*host (\S+) \{/.exec(line) ??
        (!mac && NAME_LABEL.exec(line));
    if (named) return { mac, ip, name: unquote(named[1]) };

    // On a line of its own, "Physical Address : …" has a label and not a name. So has anything indented with a colon.
    const isLabelled =
        mac &&
        !ip &&
        (/^\s.*:\s*$/.test(labelOf(spelling)) ||
            MAC_LABEL.test(labelOf(spelling).replace(/mac (?:mini|pro|studio)/, '')));
    return {
        mac,
        ip,
        name: mac && !isLabelled ? nameBeside(line, spelling, addresses) : undefined,
        isGuess: true,
    };
}

/** A line that lists several computers, as a router's settings may, as one line for each. */
export function splitAtMacs(line) {
    const spellings = findMacs(line)
        .filter(({ mac }) => isUsableMac(mac))
        .map(({ spelling }) => spelling);
    const isList =
        spellings.length > 1 && /\W/.test(spellings[0]) && !/permaddr|bssid|client.?id/i.test(line);
    if (!isList) return [line];

    const plain = plainForms(line);
    const leadsWithAddress = findAddresses(plain.slice(0, plain.indexOf(spellings[0]))).length > 0;
    let end = 0;
    const cuts = spellings.map((spelling) => {
        end = plain.indexOf(spelling, end) + spelling.length;
        return leadsWithAddress ? end : end - spelling.length;
    });
    return [0, ...cuts].map((start, index) => plain.slice(start, cuts[index]).trim());
}
