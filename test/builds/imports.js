import { buildSync } from 'esbuild';
import { PROJECT_ROOT } from '../../desktop/expo.js';

/** The packages that evaluating these files evaluates. A `require` or an `import()` waits until it is called. */
export function packagesLoadedBy(entryPoints) {
    const { inputs } = buildSync({
        entryPoints,
        absWorkingDir: PROJECT_ROOT,
        bundle: true,
        packages: 'external',
        loader: { '.png': 'empty' },
        metafile: true,
        write: false,
        outdir: 'unused',
        logLevel: 'error',
    }).metafile;

    const files = new Set(entryPoints);
    const packages = new Set();
    for (const file of files) {
        for (const { path, kind, external } of inputs[file].imports) {
            if (kind !== 'import-statement') continue;
            if (external) packages.add(/^(?:@[^/]+\/)?[^/]+/.exec(path)[0]);
            else files.add(path);
        }
    }
    return [...packages];
}
