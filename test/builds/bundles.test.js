import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startExpo } from '../../desktop/expo.js';
import { VARIANTS, readSource, sourcesIn, temporaryFolder } from './project.js';

// Hermes' compiler has no build for Linux on Arm.
const CAN_COMPILE = process.platform !== 'linux' || process.arch === 'x64';

const BUILDS = [
    { variant: 'phone', platforms: ['ios', 'android'], root: 'AppRouter.jsx', compile: CAN_COMPILE },
    { variant: 'tv', platforms: ['ios', 'android'], root: 'app/tv.jsx' },
    { variant: 'wear', platforms: ['android'], root: 'features/watch/WatchList.jsx' },
];

const NOT_FOR_DEVICES = /^\/(dev|test|bench|desktop|node_modules\/(ssh2|ws|@napi-rs))\//;

for (const { variant, platforms, root, compile } of BUILDS) {
    for (const platform of platforms) {
        test(`the ${variant} bundle for ${platform} holds the real platform and no stand-in`, async () => {
            const folder = temporaryFolder();
            const flags = ['--platform', platform, '--output-dir', folder, '--source-maps'];
            await startExpo(['export', ...flags, ...(compile ? [] : ['--no-bytecode'])], {
                env: VARIANTS[variant],
            }).finished;

            const { sources, sourcesContent } = JSON.parse(readSource(sourcesIn(folder, /\.map$/)[0]));
            for (const file of ['index.js', `native/${variant}.js`, root])
                assert.ok(sources.includes(`/${file}`), file);
            assert.deepEqual(
                sources.filter((file) => NOT_FOR_DEVICES.test(file)),
                [],
            );

            const importsNetInfo = (file, index) =>
                /from ['"]@react-native-community\/netinfo/.test(sourcesContent[index]);
            assert.deepEqual(sources.filter(importsNetInfo), ['/native/netInfo.js']);
        });
    }
}
