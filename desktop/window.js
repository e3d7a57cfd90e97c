import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { pathToFileURL } from 'node:url';
import { getChromePath } from 'chrome-launcher';
import open from 'open';

const BROWSER_START_MS = 15_000;

/** Chrome or Chromium, from CHROME_PATH or the usual places, or null. */
export function findChromium() {
    try {
        return process.env.CHROME_PATH || getChromePath();
    } catch {
        return null;
    }
}

/**
 * Shows the address in an app window of Chromium's, or else in the default browser. Every local user can read
 * a command line, so the browser gets a private file that leads to the address, and not the secret itself.
 */
export async function openWindow(address, { dataFolder, fullScreen }) {
    // A browser from a snap can't read hidden folders, where data folders are.
    const visibleFolder =
        existsSync(path.join(os.homedir(), 'snap')) && mkdtempSync(path.join(os.homedir(), 'rouse-'));
    const file = path.join(visibleFolder || dataFolder, 'open.html');
    const page = `<!doctype html><title>Rouse</title><meta name="color-scheme" content="dark"><meta http-equiv="refresh" content="0;url=${address}">`;
    writeFileSync(file, page, { mode: 0o600 });

    const chromium = findChromium();
    if (chromium) {
        // Chromium won't start as root with its sandbox on.
        const flags = [fullScreen && '--start-fullscreen', process.getuid?.() === 0 && '--no-sandbox'].filter(
            Boolean,
        );
        const child = spawn(chromium, [`--app=${pathToFileURL(file)}`, ...flags], {
            detached: true,
            stdio: 'ignore',
        });
        child.unref();
        await once(child, 'spawn');
    } else {
        await open(file);
    }

    if (!visibleFolder) return;
    const tidy = () => rmSync(visibleFolder, { recursive: true, force: true });
    process.once('exit', tidy);
    await sleep(BROWSER_START_MS).then(tidy);
}
