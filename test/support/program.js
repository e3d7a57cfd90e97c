import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { WebSocket } from 'ws';
import { PROJECT_ROOT } from '../../desktop/expo.js';
import { createRemoteCore } from '../../desktop/remoteCore.js';
import { shorthandsFor } from './device.js';
import { until } from './until.js';

const scratch = mkdtempSync(path.join(os.tmpdir(), 'rouse-test-'));
process.on('exit', () => rmSync(scratch, { recursive: true, force: true }));

export const scratchFolder = () => mkdtempSync(path.join(scratch, 'folder-'));

/** Starts Node on one of the project's scripts. `ended` gives its status and all that it printed. */
export function startProgram(args, env, prefix = []) {
    const [program, ...rest] = [...prefix, process.execPath, ...args];
    const child = spawn(program, rest, {
        cwd: PROJECT_ROOT,
        env: { ...process.env, BROWSER: 'none', ...env },
    });
    const printed = { stdout: '', stderr: '' };
    for (const name of Object.keys(printed))
        child[name].setEncoding('utf8').on('data', (text) => (printed[name] += text));
    const ended = once(child, 'close').then(([status]) => ({ status, ...printed }));

    const printedAddress = () =>
        until(() => {
            const address = /(http:\S+)\n/.exec(printed.stdout)?.[1];
            if (!address && child.exitCode) throw new Error(`It ended early: ${printed.stderr}`);
            return address;
        }, 300_000);

    function stop(signal) {
        child.kill(signal);
        return ended;
    }

    return { child, printed, printedAddress, ended, stop };
}

export const runCli = (folder, ...args) =>
    startProgram(['desktop/cli.js', ...args], { ROUSE_DATA_DIR: folder }).ended;

/**
 * What `npm start` runs, with a connection to its core like a window's.
 * A `place` runs it in another network namespace, through that place's `prefix` and `createConnection`.
 */
export async function startDesktop({ folder = scratchFolder(), env, place } = {}) {
    const program = startProgram(['desktop/start.js'], { ROUSE_DATA_DIR: folder, ...env }, place?.prefix);
    const address = new URL(await program.printedAddress());
    const options = { origin: address.origin, createConnection: place?.createConnection };
    const core = createRemoteCore(new WebSocket(`ws://${address.host}/core${address.search}`, options));
    await core.loaded;
    return { ...core, ...shorthandsFor(core), ...program, folder, address };
}
