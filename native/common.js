import { getRandomValues, randomUUID } from 'expo-crypto';
import { systemClock } from '../utils/systemClock.js';
import { keychain } from './keychain.js';
import { networks } from './networks.js';
import { tcp, udp } from './sockets.js';
import { storage } from './storage.js';

/** The part of the platform that a phone, a TV and a Wear OS watch have alike. */
export const commonPlatform = {
    udp,
    tcp,
    networks,
    storage,
    keychain,
    clock: systemClock,
    // Not `getRandomBytes`, which may fall back on Math.random in a development build.
    random: { bytes: (count) => getRandomValues(new Uint8Array(count)), uuid: randomUUID },
};
