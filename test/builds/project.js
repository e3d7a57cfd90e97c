import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, readdirSync, realpathSync, rmSync, symlinkSync } from 'node:fs';
import { createRequire } from 'node:module';
import os from 'node:os';
import path from 'node:path';
import { PROJECT_ROOT, startExpo } from '../../desktop/expo.js';

export const VARIANTS = { phone: {}, tv: { EXPO_TV: '1' }, wear: { ROUSE_WEAR: '1' } };

const PREBUILD_INPUTS = [
    'app.config.js',
    'assets',
    'constants',
    'modules',
    'package.json',
    'plugins',
    'targets',
];

export const readSource = (file) => readFileSync(path.resolve(PROJECT_ROOT, file), 'utf8');

export const sourcesIn = (folder, pattern) =>
    readdirSync(path.resolve(PROJECT_ROOT, folder), { recursive: true })
        .filter((name) => pattern.test(name))
        .map((name) => path.join(folder, name));

/** The first group of each match. */
export const matchesOf = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);

export function temporaryFolder() {
    const folder = realpathSync(mkdtempSync(path.join(os.tmpdir(), 'rouse-build-')));
    process.once('exit', () => rmSync(folder, { recursive: true }));
    return folder;
}

/** Generates a native project in a copy, so that the working tree stays as it is. */
export async function prebuild(platform, env) {
    const folder = temporaryFolder();
    for (const input of PREBUILD_INPUTS)
        cpSync(path.join(PROJECT_ROOT, input), path.join(folder, input), { recursive: true });
    symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(folder, 'node_modules'), 'junction');
    await startExpo(['prebuild', '--no-install', '--platform', platform], {
        cwd: folder,
        env: { ROUSE_BUNDLE_ID: 'org.example.rouse', ROUSE_APPLE_TEAM: 'TEAM123456', ...env },
    }).finished;

    const read = (file) => readSource(path.resolve(folder, file));
    return { folder, read, ...linkedLibraries(platform, folder, read) };
}

/** Asks autolinking what CocoaPods or Gradle would, with the exclusions that the generated project passes. */
function linkedLibraries(platform, cwd, read) {
    const script = read(platform === 'ios' ? 'ios/Podfile' : 'android/settings.gradle');
    const program = createRequire(import.meta.url).resolve('expo/bin/autolinking');
    function ask(command, system, excluded) {
        const flags = ['--json', '--platform', system, ...excluded.flatMap((name) => ['--exclude', name])];
        return JSON.parse(execFileSync(process.execPath, [program, command, ...flags], { cwd }));
    }

    const excluded = matchesOf(/exclude(?::| =) \[.*?\]/.exec(script)?.[0] ?? '', /'(.+?)'/g);
    const { modules } = ask('resolve', platform === 'ios' ? 'apple' : platform, excluded);
    const { dependencies } = ask('react-native-config', platform, matchesOf(script, /'--exclude', '(.+?)'/g));

    const podspecOf = ({ podspecDir, podName }) => path.join(podspecDir, `${podName}.podspec`);
    const podspecs = Object.fromEntries([
        ...modules.map(({ packageName, pods }) => [packageName, pods && podspecOf(pods[0])]),
        ...Object.values(dependencies).map(({ name, platforms }) => [name, platforms.ios?.podspecPath]),
    ]);
    return { excluded, linked: Object.keys(podspecs), podspecs };
}
