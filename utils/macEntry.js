import { MAC_DIGITS, findMacs, formatMac, hexDigitsOf, isUsableMac, plainForms } from './mac.js';

/** The MAC, or the start of one, in text that arrived whole. Gives `{digits}` or `{fault}`. */
export function readPastedMac(pasted) {
    const text = plainForms(pasted);
    const macs = [...new Set(findMacs(text).map(({ mac }) => mac))];
    // `ip link` prints the broadcast address beside the adapter's own.
    const candidates = macs.some(isUsableMac) ? macs.filter(isUsableMac) : macs;

    if (candidates.length === 1) return { digits: candidates[0] };
    if (candidates.length > 1) return { fault: 'That text holds more than one MAC address. Use just one.' };
    if (/\b\d{1,3}(?:\.\d{1,3}){3}\b|[0-9a-f]{4}::/i.test(text)) {
        return { fault: 'That is an IP address. A MAC address looks like A1:B2:C3:D4:E5:F6.' };
    }
    if (/[^0-9a-f\s:.-]/i.test(text)) return { fault: 'There is no MAC address in that text.' };

    const digits = hexDigitsOf(text);
    return digits.length > MAC_DIGITS || text.match(/[0-9a-f]+/gi)?.length > 6
        ? { fault: 'That is too long for a MAC address, which has six groups of two digits.' }
        : { digits };
}

function insertedLength(previous, next) {
    const shared = Math.min(previous.length, next.length);
    let head = 0;
    while (head < shared && previous[head] === next[head]) head += 1;
    let tail = 0;
    while (head + tail < shared && previous.at(-1 - tail) === next.at(-1 - tail)) tail += 1;
    return next.length - head - tail;
}

/**
 * What the MAC field shows, and where its caret goes, after the user turned `previous` into `next`.
 * A paste that holds no single MAC leaves the field as it was and gives a `fault`.
 */
export function editMac(previous, next, caret = next.length) {
    if (insertedLength(previous, next) > 1) {
        const { digits, fault } = readPastedMac(next);
        const text = fault ? previous : formatMac(digits);
        return { text, caret: text.length, fault };
    }
    const show = (typed) => formatMac(hexDigitsOf(typed).slice(0, MAC_DIGITS));
    return { text: show(next), caret: show(next.slice(0, caret)).length };
}
