import { fileURLToPath } from 'node:url';
import { compileFunction } from 'node:vm';
import { buildSync } from 'esbuild';
import mitt from 'mitt';
import { createRuntime } from './runtime.js';

export const WIFI = { name: 'wifi', kind: 'local', address: '127.0.0.1', prefix: 24, isDefault: true };

const KINDS = {
    iPhone: { os: 'ios', part: 'phone' },
    iPad: { os: 'ios', isPad: true, part: 'phone' },
    'Apple TV': { os: 'ios', isTV: true, part: 'tv' },
    'Android phone': { os: 'android', uiMode: 'normal', part: 'phone' },
    'Android TV': { os: 'android', isTV: true, uiMode: 'tv', part: 'tv' },
    'Wear OS': { os: 'android', uiMode: 'watch', part: 'wear' },
};

const ENTRY = `
    parts.app = () => require('./index.js');
    parts.phone = () => require('./native/phone.js').phonePlatform;
    parts.tv = () => require('./native/tv.js').tvPlatform;
    parts.wear = () => require('./native/wear.js').wearPlatform;
`;

const programs = {};

/** index.js and native/ with each library's own JavaScript, and without the screens. */
function compile(os) {
    const { outputFiles } = buildSync({
        stdin: { contents: ENTRY, resolveDir: fileURLToPath(new URL('../../..', import.meta.url)) },
        bundle: true,
        write: false,
        logLevel: 'error',
        mainFields: ['react-native', 'browser', 'main'],
        conditions: ['react-native'],
        resolveExtensions: [`.${os}`, '.native', ''].flatMap((suffix) => [`${suffix}.ts`, `${suffix}.js`]),
        external: [
            'react-native',
            'expo',
            'expo-modules-core',
            'react-native-quick-crypto',
            '@microsoft/*',
            '*.jsx',
        ],
        define: { __DEV__: 'false', 'globalThis.expo': 'expoGlobal' },
    });
    return compileFunction(outputFiles[0].text, ['parts', 'require', 'expoGlobal', 'module']);
}

/** A device whose native half is played by Node. Tests script it, and read what happened, through its fields. */
export function createDevice(kind, setup = {}) {
    const device = {
        ...KINDS[kind],
        appState: 'active',
        interfaces: [WIFI],
        isDenied: false,
        icloud: { status: 'signedIn', token: '_owner', values: {} },
        values: new Map(),
        files: new Map(),
        secrets: new Map(),
        replies: new Map(),
        headlessTasks: new Map(),
        backgroundTasks: new Set(),
        quickActions: [],
        installedApps: [],
        loaded: new Set(),
        events: mitt(),
        /** A native event reaches JavaScript a turn later. */
        emit: (name, body) => void setImmediate(device.events.emit, name, body),
        setAppState: (state) => device.events.emit('AppState.change', state),
        setInterfaces(interfaces) {
            device.interfaces = interfaces;
            device.emit('LocalNetworks.onChange', {});
        },
        ...setup,
    };

    const { modules, packages } = createRuntime(device);
    packages['react-native-quick-crypto'] = { install: () => (device.hasCrypto = true) };
    packages['./components/mountApp.jsx'] = (core, root) => Object.assign(device, { core, root });
    function load(name) {
        device.loaded.add(name);
        return packages[name] ?? { default: name };
    }

    const parts = {};
    programs[device.os] ??= compile(device.os);
    programs[device.os](parts, load, { modules }, {});

    return Object.assign(device, {
        platform: parts[device.part],
        /** Runs index.js, for as long as the test `t` lasts. */
        async launch(t) {
            parts.app();
            t.after(() => device.core.stop());
            await device.core.loaded;
            return device;
        },
    });
}
