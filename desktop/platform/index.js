import { fileURLToPath } from 'node:url';
import { systemClock } from '../../utils/systemClock.js';
import { keychain } from './keychain.js';
import { networks } from './networks.js';
import { tcp, udp } from './sockets.js';
import { sshAgent } from './sshAgent.js';

/** All of the desktop's platform but `storage`, which depends on who holds the data folder. */
export const desktopPlatform = {
    udp,
    tcp,
    networks,
    keychain,
    sshAgent,
    syncStore: null,
    clock: systemClock,
    random: {
        bytes: (count) => crypto.getRandomValues(new Uint8Array(count)),
        uuid: () => crypto.randomUUID(),
    },
    commandLine: {
        script: fileURLToPath(new URL('../cli.js', import.meta.url)),
        isWindows: process.platform === 'win32',
    },
};
