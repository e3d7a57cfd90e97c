import { createKeychain } from '../../dev/standIns/keychain.js';
import { createFakeClock } from './clock.js';
import { createFakeLan } from './lan.js';
import { createFakeStorage } from './storage.js';

/** A whole platform in memory. `lan` scripts its network. */
export function createFakePlatform({ clock = createFakeClock(), lan = createFakeLan(clock), ...parts } = {}) {
    return {
        clock,
        lan,
        udp: lan.udp,
        tcp: lan.tcp,
        networks: lan.networks,
        storage: createFakeStorage(),
        keychain: createKeychain(),
        syncStore: null,
        random: {
            bytes: (count) => crypto.getRandomValues(new Uint8Array(count)),
            uuid: () => crypto.randomUUID(),
        },
        ...parts,
    };
}
