import { getApplicationIconAsync, openApplication } from 'expo-intent-launcher';

// Android shows only those that app.config.js names too.
const APPS = [
    { appId: 'com.limelight', name: 'Moonlight' },
    { appId: 'com.valvesoftware.steamlink', name: 'Steam Link' },
];

// The library's only question about another app. It fails when the app isn't installed.
const ifInstalled = (app) =>
    getApplicationIconAsync(app.appId).then(
        () => [app],
        () => [],
    );

export const streamingApps = {
    installed: async () => (await Promise.all(APPS.map(ifInstalled))).flat(),
    open: async (appId) => openApplication(appId),
};
