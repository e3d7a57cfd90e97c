import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

export const PROJECT_ROOT = fileURLToPath(new URL('..', import.meta.url));

// Expo otherwise reports usage, asks its servers for versions, and announces itself to the local network.
const KEEP_TO_ITSELF = {
    EXPO_NO_TELEMETRY: '1',
    EXPO_OFFLINE: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    EXPO_UNSTABLE_BONJOUR: '0',
};

/** Starts Expo's command line. `finished` rejects with all that it printed if it fails. */
export function startExpo(args, { env, cwd = PROJECT_ROOT } = {}) {
    const program = createRequire(import.meta.url).resolve('expo/bin/cli');
    const child = spawn(process.execPath, [program, ...args], {
        cwd,
        env: { ...process.env, ...KEEP_TO_ITSELF, ...env },
        stdio: ['ignore', 'pipe', 'pipe'],
    });
    let output = '';
    for (const stream of [child.stdout, child.stderr])
        stream.on('data', (text) => (output = (output + text).slice(-20_000)));
    const finished = once(child, 'close').then(([status]) => {
        if (status !== 0) throw new Error(`expo ${args[0]} failed:\n${output}`);
    });
    return { child, finished };
}
