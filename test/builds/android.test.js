import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import plugins from 'expo/config-plugins.js';
import { packagesLoadedBy } from './imports.js';
import { VARIANTS, matchesOf, prebuild, readSource, sourcesIn } from './project.js';
import { unparsedLines } from './syntax.js';

// The system grants all of these without asking.
const NETWORK = ['ACCESS_NETWORK_STATE', 'ACCESS_WIFI_STATE', 'CHANGE_NETWORK_STATE', 'INTERNET'];
const RELAY_SERVICE = 'app.rouse.wearrelay.WearRequestService';

const namesOf = (elements = []) => elements.map(({ $ }) => $['android:name']);
const isRemoved = ({ $ }) => $['tools:node'] === 'remove';

async function generate(env) {
    const project = await prebuild('android', env);
    const { manifest } = await plugins.XML.parseXMLAsync(
        project.read('android/app/src/main/AndroidManifest.xml'),
    );
    return { ...project, manifest, application: manifest.application[0] };
}

/** The app's own and its libraries', less those that it removes. Libraries that come from Maven aren't seen. */
function permissionsOf({ manifest, linked }) {
    const ofLibraries = linked
        .map(
            (name) => `${sourcesIn('modules', new RegExp(`^${name}$`))[0] ?? `node_modules/${name}`}/android`,
        )
        .flatMap((folder) => sourcesIn(folder, /^src.main.AndroidManifest\.xml$/))
        .flatMap((file) => matchesOf(readSource(file), /<uses-permission\s+android:name="(.+?)"/g));
    const removed = namesOf(manifest['uses-permission'].filter(isRemoved));
    const kept = [...namesOf(manifest['uses-permission']), ...ofLibraries].filter(
        (name) => !removed.includes(name),
    );
    return new Set(kept.map((name) => name.replace('android.permission.', '')));
}

const requiredFeaturesOf = ({ manifest }) =>
    namesOf(manifest['uses-feature'].filter(({ $ }) => $['android:required'] !== 'false'));

function assertLoadsOnlyWhatItLinks({ excluded, linked }, entryPoints) {
    for (const name of ['expo-camera', 'react-native-quick-crypto']) assert.ok(!linked.includes(name), name);
    assert.deepEqual(
        packagesLoadedBy(['index.js', ...entryPoints]).filter((name) => excluded.includes(name)),
        [],
    );
}

const phone = await generate(VARIANTS.phone);
const tv = await generate(VARIANTS.tv);
const wear = await generate(VARIANTS.wear);

test('all three share an id, have version codes of their own, and keep their data out of backups', () => {
    const gradle = [phone, tv, wear].map(({ read }) => read('android/app/build.gradle')).join();
    assert.deepEqual(matchesOf(gradle, /applicationId '(.+)'/g), Array(3).fill('org.example.rouse'));
    assert.equal(new Set(matchesOf(gradle, /versionCode (\d+)/g)).size, 3);
    for (const { application } of [phone, tv, wear])
        assert.equal(application.$['android:allowBackup'], 'false');
});

test('the target API is one that is granted the local network without asking', () => {
    const [target] = matchesOf(
        readSource('node_modules/react-native/gradle/libs.versions.toml'),
        /targetSdk = "(\d+)"/g,
    );
    assert.doesNotMatch(phone.read('android/gradle.properties'), /targetSdkVersion/);
    assert.ok(Number(target) < 37, 'From API 37, Rouse must declare ACCESS_LOCAL_NETWORK and ask for it.');
});

describe('the phone project', () => {
    test('has no permission that it can do without, and requires no hardware', () => {
        assert.deepEqual(permissionsOf(phone), new Set([...NETWORK, 'CAMERA', 'VIBRATE', 'WAKE_LOCK']));
        assert.deepEqual(requiredFeaturesOf(phone), []);
    });

    test("listens for the watch, and removes the QR scanner's uploader", () => {
        const { service } = phone.application;
        assert.deepEqual(namesOf(service.filter((each) => !isRemoved(each))), [RELAY_SERVICE]);
        assert.match(namesOf(service.filter(isRemoved))[0], /TransportBackendDiscovery$/);
        assert.ok(phone.linked.includes('wear-relay') && phone.linked.includes('local-networks'));
        assert.ok(!phone.linked.includes('react-native-watch-connectivity'));
    });

    test('opens rouse:// links, and drops an old one before anything reads it', async () => {
        const filters = phone.application.activity[0]['intent-filter'];
        assert.ok(filters.flatMap(({ data = [] }) => data).some(({ $ }) => $['android:scheme'] === 'rouse'));
        const [activity] = sourcesIn(`${phone.folder}/android`, /MainActivity\.kt$/);
        assert.match(readSource(activity), /LAUNCHED_FROM_HISTORY.*intent\.data = null.*super\.onCreate\(/s);
        assert.deepEqual(await unparsedLines(activity), []);
    });
});

describe('the Android TV project', () => {
    test('shows on the TV home screen, and needs neither touch nor Wi-Fi', () => {
        const [launcher] = tv.application.activity[0]['intent-filter'];
        assert.ok(namesOf(launcher.category).includes('android.intent.category.LEANBACK_LAUNCHER'));
        assert.equal(tv.application.$['android:banner'], '@drawable/tv_banner');
        assert.deepEqual(requiredFeaturesOf(tv), ['android.software.leanback']);
        for (const feature of ['android.hardware.touchscreen', 'android.hardware.wifi'])
            assert.ok(namesOf(tv.manifest['uses-feature']).includes(feature), feature);
    });

    test('has only the network, and sees the streaming apps that it offers', () => {
        assert.deepEqual(permissionsOf(tv), new Set(NETWORK));
        const offered = matchesOf(readSource('native/streamingApps.js'), /appId: '(.+?)'/g);
        assert.deepEqual(namesOf(tv.manifest.queries[0].package), offered);
    });

    test("loads no library that it doesn't link", () => {
        assertLoadsOnlyWhatItLinks(tv, ['services/core.js', 'native/tv.js', 'app/tv.jsx']);
    });
});

describe('the Wear OS project', () => {
    test('is a watch app that needs its phone, and closes with a swipe', () => {
        assert.deepEqual(requiredFeaturesOf(wear), ['android.hardware.type.watch']);
        const standalone = wear.application['meta-data'].find(({ $ }) =>
            $['android:name'].endsWith('.standalone'),
        );
        assert.equal(standalone.$['android:value'], 'false');
        assert.match(wear.read('android/app/src/main/res/values/styles.xml'), /windowSwipeToDismiss">true/);
        assert.match(wear.read('android/gradle.properties'), /^android\.minSdkVersion=30$/m);
    });

    test("hands the crown's turns to the list", async () => {
        const [activity] = sourcesIn(`${wear.folder}/android`, /MainActivity\.kt$/);
        assert.match(readSource(activity), /import android\.widget\.ScrollView.*fun onGenericMotionEvent/s);
        assert.deepEqual(await unparsedLines(activity), []);
    });

    test("links the relay without the phone's service", () => {
        assert.deepEqual(permissionsOf(wear), new Set([...NETWORK, 'VIBRATE', 'WAKE_LOCK']));
        assert.ok(wear.linked.includes('wear-relay'));
        assert.deepEqual(namesOf(wear.application.service), []);
    });

    test("loads no library that it doesn't link", () => {
        assertLoadsOnlyWhatItLinks(wear, [
            'services/watch/core.js',
            'native/wear.js',
            'features/watch/WatchList.jsx',
        ]);
    });
});
