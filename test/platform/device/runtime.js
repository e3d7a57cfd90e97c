import { linkedModules } from './linked.js';

/** The little of `react-native` and `expo` through which a library reaches its native half. */
export function createRuntime(device) {
    const listen = (name, listener) => {
        device.events.on(name, listener);
        return { remove: () => device.events.off(name, listener) };
    };
    const modules = linkedModules(device);
    for (const [name, module] of Object.entries(modules))
        module.addListener = (event, listener) => listen(`${name}.${event}`, listener);

    const Platform = {
        OS: device.os,
        isTV: device.isTV,
        isPad: device.isPad,
        constants: { uiMode: device.uiMode },
        select: (choices) => choices[device.os] ?? choices.native ?? choices.default,
    };
    const reactNative = {
        Platform,
        NativeModules: modules,
        TurboModuleRegistry: { get: (name) => modules[name] },
        DeviceEventEmitter: { addListener: listen },
        NativeEventEmitter: class {
            addListener = listen;
        },
        AppRegistry: { registerHeadlessTask: (name, provide) => device.headlessTasks.set(name, provide) },
        AppState: {
            currentState: device.appState,
            addEventListener: (event, listener) => listen(`AppState.${event}`, listener),
        },
    };
    const expo = {
        Platform,
        requireOptionalNativeModule: (name) => modules[name] ?? null,
        requireNativeModule(name) {
            if (!modules[name]) throw new Error(`Cannot find native module '${name}'`);
            return modules[name];
        },
    };
    return { modules, packages: { 'react-native': reactNative, expo, 'expo-modules-core': expo } };
}
