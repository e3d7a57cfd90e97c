import { isIpv4 } from './ipv4.js';

const LABEL = /^\w(?:[\w-]{0,61}\w)?$/;
// Resolvers read a name that ends in a number as an address in some other notation.
const NUMBER = /^(?:\d+|0x[0-9a-f]*)$/i;

export const tidyHost = (text) => text.normalize('NFKC').trim();

/** Why this is neither an IPv4 address nor a hostname, in words for the user, or null when it is one. */
export function hostFault(host) {
    if (isIpv4(host)) return null;
    if (host.length > 253) return 'A hostname has at most 253 characters.';

    const [, bare] = /^(?:[a-z]+:\/\/)?(?:[^@/\s]+@)?([\w.-]+)(?::\d+)?(?:\/.*)?$/i.exec(host) ?? [];
    if (bare && bare !== host) return `Enter only the address or name: ${bare}`;
    if (/^\d+(?:\.\d+){3}$/.test(host)) {
        return /(?:^|\.)0\d/.test(host)
            ? 'A leading zero makes this address ambiguous. Write 20, not 020.'
            : 'Each part of an IPv4 address is a number from 0 to 255.';
    }
    if (/^[[\]0-9a-f]*:[0-9a-f]*:/i.test(host))
        return 'Enter an IPv4 address or a hostname. Neither has colons.';

    const labels = host.replace(/\.$/, '').split('.');
    return labels.every((label) => LABEL.test(label)) && !NUMBER.test(labels.at(-1))
        ? null
        : 'Enter an IPv4 address such as 192.168.1.20, or a name such as nas.local.';
}
