import { isIpv4 } from '../../utils/ipv4.js';
import { findMacs, hexDigitsOf, plainForms } from '../../utils/mac.js';

export const PACKET_ROUNDS = 3;
export const ROUND_GAP_MS = 100;

/** Six 0xFF bytes, the MAC sixteen times, then the SecureOn password if there is one. All in hex. */
export const magicPacketHex = (mac, secureOn = '') => 'FF'.repeat(6) + mac.repeat(16) + secureOn;

export const magicPacket = (mac, secureOn) =>
    Uint8Array.from(magicPacketHex(mac, secureOn).match(/../g), (pair) => parseInt(pair, 16));

/** A typed SecureOn password as `{digits}` or `{fault}`. */
export function readSecureOn(typed) {
    const text = plainForms(typed).trim();
    // ether-wake and routers write a 4-byte password like an IPv4 address.
    if (isIpv4(text)) {
        return {
            digits: hexDigitsOf(text.replace(/\d+/g, (byte) => Number(byte).toString(16).padStart(2, '0'))),
        };
    }
    const digits = findMacs(text)[0]?.mac ?? hexDigitsOf(text);
    return !/[^0-9a-f\s:.-]/i.test(text) && [8, 12].includes(digits.length)
        ? { digits }
        : { fault: 'A SecureOn password is 4 or 6 bytes in hex, such as 01:02:03:04:05:06.' };
}
