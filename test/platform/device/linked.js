import { asyncStorage, fileSystem, secureStore } from './disk.js';
import { backgroundTime, icloudKeyValues, localNetworks, wearRelay } from './localModules.js';
import { tcpSockets, udpSockets } from './sockets.js';

function asPropertyList(message) {
    JSON.stringify(message, (key, value) => {
        if (value === null) throw new Error(`A property list can't hold the null at "${key}".`);
        return value;
    });
    return structuredClone(message);
}

const watchConnectivity = (device) => ({
    replyToMessageWithId: (id, reply) => device.replies.set(id, asPropertyList(reply)),
    updateApplicationContext: (context) => (device.watchContext = asPropertyList(context)),
});

function intentLauncher(device) {
    function installed(appId) {
        if (!device.installedApps.includes(appId)) throw new Error(`Package not found: ${appId}`);
        return appId;
    }
    return {
        getApplicationIcon: async (appId) => installed(appId) && '',
        openApplication: (appId) => void (device.openedApp = installed(appId)),
    };
}

/** The native modules that this kind of device has, by name. Code that asks for any other fails, as it would there. */
export function linkedModules(device) {
    const isApple = device.os === 'ios';
    const isPhone = !device.isTV && device.uiMode !== 'watch';
    return {
        UdpSockets: udpSockets(device),
        TcpSockets: tcpSockets(device),
        RNCAsyncStorage: asyncStorage(device),
        RNCNetInfo: { configure() {}, getCurrentState: async () => ({ type: 'wifi', isConnected: true }) },
        FileSystem: fileSystem(device),
        ExpoSecureStore: secureStore(device),
        ExpoCrypto: {
            getRandomValues: (bytes) => crypto.getRandomValues(bytes),
            randomUUID: () => crypto.randomUUID(),
        },
        ExpoCryptoAES: { EncryptionKey: class {}, SealedData: class {} },
        ExpoLinking: { clearInitialURL: () => (device.launchLink = null) },
        LocalNetworks: localNetworks(device),
        ...(isApple
            ? { ICloudKeyValues: icloudKeyValues(device) }
            : { ExpoIntentLauncher: intentLauncher(device) }),
        ...(isPhone && {
            ExpoQuickActions: { setItems: async (items) => void device.quickActions.push(items) },
        }),
        ...(isPhone &&
            isApple && { RNWatch: watchConnectivity(device), BackgroundTime: backgroundTime(device) }),
        ...(!device.isTV && !isApple && { WearRelay: wearRelay(device) }),
    };
}
