export const MAC_DIGITS = 12;

// A whole run of hex groups with one separator, so that no MAC is seen inside an IPv6 address or a UUID.
const HEX_RUN = /\b[0-9a-f]+(?:([:.-])\1?[0-9a-f]+\b(?:\1{1,2}[0-9a-f]+\b)*|\b)/gi;

/** Full-width characters and typographic dashes as their plain forms. */
export const plainForms = (text) => text.normalize('NFKC').replace(/[\u2010-\u2015\u2212]/g, '-');

export const hexDigitsOf = (text) =>
    plainForms(text)
        .replace(/[^0-9a-f]/gi, '')
        .toUpperCase();

export const formatMac = (digits) => digits.match(/..?/g)?.join(':') ?? '';

export const isUsableMac = (digits) => /^[0-9A-F]{12}$/.test(digits) && !/^(?:0+|F+)$/.test(digits);

function digitsOfGroups(groups) {
    // macOS drops the leading zero of each pair.
    const pairs = groups.length === 6 ? groups.map((group) => group && group.padStart(2, '0')) : groups;
    const isEven = pairs.every((group) => group.length === MAC_DIGITS / pairs.length);
    return isEven && [1, 2, 3, 6].includes(pairs.length) ? pairs.join('').toUpperCase() : null;
}

/** Each MAC written in the text, in any usual notation, as 12 digits with the text that spelled it. */
export function findMacs(text) {
    const found = [];
    for (const [spelling, separator] of plainForms(text).matchAll(HEX_RUN)) {
        if (spelling.length < 11 || spelling.length > 17) continue;
        const mac = digitsOfGroups(separator ? spelling.split(separator) : [spelling]);
        if (mac) found.push({ mac, spelling });
    }
    // Twelve bare digits may be a serial number, so they count only when nothing else looks like a MAC.
    const separated = found.filter(({ spelling }) => /[:.-]/.test(spelling));
    return separated.some(({ mac }) => isUsableMac(mac)) ? separated : found;
}
