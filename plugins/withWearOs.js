import plugins from 'expo/config-plugins.js';
import { putElement } from './putElement.js';

const { BuildProperties, Styles } = plugins.AndroidConfig;

const WEAR_OS_3 = '30';

const withWatchManifest = (config) =>
    plugins.withAndroidManifest(config, (mod) => {
        const { manifest } = mod.modResults;
        putElement(manifest, 'uses-feature', 'android.hardware.type.watch');
        // The list comes from the phone.
        putElement(manifest.application[0], 'meta-data', 'com.google.android.wearable.standalone', {
            'android:value': 'false',
        });
        return mod;
    });

// A watch may have no Back button, and AppCompat's theme leaves this gesture off.
const withSwipeToDismiss = (config) =>
    plugins.withAndroidStyles(config, (mod) => {
        mod.modResults = Styles.assignStylesValue(mod.modResults, {
            add: true,
            parent: Styles.getAppThemeGroup(),
            name: 'android:windowSwipeToDismiss',
            value: 'true',
        });
        return mod;
    });

const withWatchMinimum = (config) =>
    plugins.withGradleProperties(config, (mod) => {
        mod.modResults = BuildProperties.updateAndroidBuildProperty(
            mod.modResults,
            'android.minSdkVersion',
            WEAR_OS_3,
        );
        return mod;
    });

/** Makes the Android project a Wear OS app. */
export default function withWearOs(config) {
    return plugins.withPlugins(config, [withWatchManifest, withSwipeToDismiss, withWatchMinimum]);
}
