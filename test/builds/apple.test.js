import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import plist from '@expo/plist';
import { packagesLoadedBy } from './imports.js';
import { VARIANTS, matchesOf, prebuild, readSource, sourcesIn } from './project.js';
import { unparsedLines } from './syntax.js';

const ICLOUD = {
    'com.apple.developer.icloud-container-identifiers': ['iCloud.org.example.rouse'],
    'com.apple.developer.icloud-services': ['CloudKit'],
    'com.apple.developer.ubiquity-kvstore-identifier': '$(TeamIdentifierPrefix)org.example.rouse',
};
const ENTITLEMENTS = { ...ICLOUD, 'com.apple.developer.networking.multicast': true };

async function generate(env) {
    const project = await prebuild('ios', env);
    const readPlist = (name) => ({ ...plist.default.parse(project.read(`ios/Rouse/${name}`)) });
    const xcode = project.read('ios/Rouse.xcodeproj/project.pbxproj');
    return {
        ...project,
        xcode,
        info: readPlist('Info.plist'),
        entitlements: readPlist('Rouse.entitlements'),
        setting: (name) => [...new Set(matchesOf(xcode, new RegExp(`\\t${name} = "?(.+?)"?;`, 'g')))].sort(),
    };
}

const promptsOf = ({ info }) =>
    Object.keys(info)
        .filter((key) => key.endsWith('UsageDescription'))
        .sort();

const phone = await generate(VARIANTS.phone);
const tv = await generate(VARIANTS.tv);

describe('the iPhone project', () => {
    test('asks for the camera and the local network, and nothing else', () => {
        assert.deepEqual(promptsOf(phone), ['NSCameraUsageDescription', 'NSLocalNetworkUsageDescription']);
        assert.match(phone.info.NSLocalNetworkUsageDescription, /^Rouse/);
        assert.equal(phone.info.UIBackgroundModes, undefined);
        assert.deepEqual(phone.entitlements, ENTITLEMENTS);
    });

    test('leaves the multicast entitlement out when told to', async () => {
        assert.deepEqual((await generate({ ROUSE_NO_MULTICAST: '1' })).entitlements, ICLOUD);
    });

    test('is dark, opens rouse:// links, and runs on an iPad and so on a Mac', () => {
        assert.equal(phone.info.UIUserInterfaceStyle, 'Dark');
        assert.ok(phone.info.CFBundleURLTypes[0].CFBundleURLSchemes.includes('rouse'));
        assert.ok(phone.setting('TARGETED_DEVICE_FAMILY').includes('1,2'));
        assert.ok(!phone.setting('SUPPORTS_MAC_DESIGNED_FOR_IPHONE_IPAD').includes('NO'));
    });

    test('uses scenes, and starts React Native without waiting for one', async () => {
        assert.ok(phone.info.UIApplicationSceneManifest);
        const delegate = `${phone.folder}/ios/Rouse/AppDelegate.swift`;
        assert.match(readSource(delegate), /ExpoReactNativeFactoryProvider.*initializeReactHost/s);
        assert.deepEqual(await unparsedLines(delegate), []);
    });

    test('embeds the watch app, with the same team and version', () => {
        assert.match(phone.xcode, /RouseWatch\.app in Embed Watch Content/);
        assert.deepEqual(phone.setting('SDKROOT'), ['iphoneos', 'watchos']);
        assert.deepEqual(phone.setting('PRODUCT_BUNDLE_IDENTIFIER'), [
            'org.example.rouse',
            'org.example.rouse.watch',
        ]);
        assert.deepEqual(phone.setting('INFOPLIST_KEY_WKCompanionAppBundleIdentifier'), [
            'org.example.rouse',
        ]);
        assert.deepEqual(phone.setting('DEVELOPMENT_TEAM'), ['TEAM123456']);
        assert.deepEqual(phone.setting('MARKETING_VERSION'), [phone.info.CFBundleShortVersionString]);
        assert.notDeepEqual(sourcesIn(`${phone.folder}/targets/watch`, /AppIcon.*\.png$/), []);
    });

    test('links the local modules and the watch library', () => {
        for (const name of [
            'background-time',
            'icloud-key-values',
            'local-networks',
            'react-native-watch-connectivity',
        ])
            assert.ok(phone.linked.includes(name), name);
    });
});

describe('the Apple TV project', () => {
    test('is for tvOS alone, with its own art', () => {
        assert.deepEqual(tv.setting('TARGETED_DEVICE_FAMILY'), ['3']);
        assert.match(tv.read('ios/Podfile'), /^platform :tvos/m);
        assert.notDeepEqual(sourcesIn(`${tv.folder}/ios`, /brandassets.*\.png$/), []);
    });

    test("shares the phone's iCloud store, and asks for no camera", () => {
        assert.deepEqual(tv.entitlements, ENTITLEMENTS);
        assert.deepEqual(promptsOf(tv), ['NSLocalNetworkUsageDescription']);
    });

    test('links its sockets and iCloud, and no library without a tvOS build', () => {
        for (const name of [
            'icloud-key-values',
            'local-networks',
            'react-native-tcp-socket',
            'react-native-udp',
        ])
            assert.ok(tv.linked.includes(name), name);
        const lacksTvOs = (name) => !/tvos|min_supported_versions/.test(readSource(tv.podspecs[name]));
        assert.deepEqual(tv.linked.filter(lacksTvOs), []);
    });

    test("loads no library that it doesn't link", () => {
        const loaded = packagesLoadedBy(['index.js', 'services/core.js', 'native/tv.js', 'app/tv.jsx']);
        assert.ok(loaded.includes('react-native-udp'));
        assert.deepEqual(
            loaded.filter((name) => tv.excluded.includes(name)),
            [],
        );
    });
});
