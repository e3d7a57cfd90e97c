import { access, constants, mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import envPaths from 'env-paths';
import { readIfThere, replaceFile } from './platform/fileStorage.js';
import { tcp } from './platform/sockets.js';

export const dataFolder = () =>
    path.resolve(process.env.ROUSE_DATA_DIR || envPaths('rouse', { suffix: '' }).data);

const holderFile = (folder) => path.join(folder, 'holder.json');

/** The running Rouse that holds this folder, as `{pid, port, secret}`, or null. One that was killed doesn't count. */
export async function findHolder(folder) {
    let stream;
    try {
        const holder = JSON.parse(await readIfThere(holderFile(folder)));
        // Signal 0 only asks whether the process exists and is this user's.
        process.kill(holder.pid, 0);
        stream = tcp.connect({ host: '127.0.0.1', port: holder.port });
        await stream.opened;
        return holder.pid === process.pid ? null : holder;
    } catch {
        return null;
    } finally {
        stream?.destroy();
    }
}

/** Runs `work` with the folder's holder, or null, while no other process can become it. */
export async function whileHolderIsFixed(folder, work) {
    await mkdir(folder, { recursive: true, mode: 0o700 });
    await access(folder, constants.W_OK);
    const { lock } = await import('proper-lockfile');
    const release = await lock(holderFile(folder), {
        realpath: false,
        stale: 2000,
        retries: { retries: 60, factor: 1, minTimeout: 75 },
    });
    try {
        return await work(await findHolder(folder));
    } finally {
        await release();
    }
}

/** Gives the folder's `holder`, or else makes this process the holder and says whether it `wasLeftLocked`. */
export const claimFolder = (folder, { port, secret }) =>
    whileHolderIsFixed(folder, async (holder) => {
        if (holder) return { holder };
        const wasLeftLocked = (await readIfThere(holderFile(folder))) !== null;
        await replaceFile(holderFile(folder), JSON.stringify({ pid: process.pid, port, secret }));
        return { wasLeftLocked };
    });

export const releaseFolder = (folder) => rm(holderFile(folder), { force: true });
