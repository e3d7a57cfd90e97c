import { createHash } from 'node:crypto';
import { existsSync, readFileSync, readdirSync, statSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { PROJECT_ROOT, startExpo } from './expo.js';

const BUNDLES = path.join(PROJECT_ROOT, 'dist', 'desktop');

// Metro's own choice leaves one of two cores idle.
const MOST_WORKERS = 6;

const SOURCES = [
    ...[
        'app',
        'assets',
        'components',
        'constants',
        'desktop',
        'features',
        'hooks',
        'public',
        'services',
        'utils',
    ],
    ...['AppRouter.jsx', 'app.config.js', 'index.web.js', 'package-lock.json'],
];

function filesUnder(entry) {
    if (!statSync(entry).isDirectory()) return [entry];
    return readdirSync(entry)
        .sort()
        .flatMap((name) => filesUnder(path.join(entry, name)));
}

function sourceDigest() {
    const hash = createHash('sha256');
    for (const file of SOURCES.flatMap((source) => filesUnder(path.join(PROJECT_ROOT, source)))) {
        hash.update(path.relative(PROJECT_ROOT, file)).update(readFileSync(file));
    }
    return hash.digest('hex').slice(0, 16);
}

/** The folder that holds the screens' web bundle, which is built only when the source has changed. */
export async function ensureBundle(onBuild = () => {}) {
    const digest = sourceDigest();
    const folder = path.join(BUNDLES, digest);
    if (existsSync(folder)) return folder;

    onBuild();
    // Renamed when whole, so that an interrupted build is never served.
    const draft = `${folder}-${process.pid}`;
    await startExpo([
        'export',
        '--platform',
        'web',
        '--output-dir',
        draft,
        '--max-workers',
        Math.min(os.availableParallelism(), MOST_WORKERS),
    ]).finished;
    await (existsSync(folder) ? rm(draft, { recursive: true }) : rename(draft, folder));
    const outdated = readdirSync(BUNDLES).filter((name) => !name.startsWith(digest));
    await Promise.all(outdated.map((name) => rm(path.join(BUNDLES, name), { recursive: true, force: true })));
    return folder;
}
