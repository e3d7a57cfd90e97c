import plugins from 'expo/config-plugins.js';
import { insertAfter } from './insertAfter.js';
import { putElement } from './putElement.js';

const { BuildProperties, Styles } = plugins.AndroidConfig;

const WEAR_OS_3 = '30';

const CROWN_IMPORTS = `import android.view.MotionEvent
import android.view.View
import android.view.ViewGroup
import android.widget.ScrollView
`;

const FORWARD_CROWN = `  override fun onGenericMotionEvent(event: MotionEvent): Boolean =
    scrollWithin(window.decorView, event) || super.onGenericMotionEvent(event)

  private fun scrollWithin(view: View, event: MotionEvent): Boolean = when (view) {
    is ScrollView -> view.onGenericMotionEvent(event)
    is ViewGroup -> (0 until view.childCount).any { scrollWithin(view.getChildAt(it), event) }
    else -> false
  }

`;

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

// The crown's turns go to the focused view, or else to the activity, and nothing gives the list the focus.
const withCrownScrolling = (config) =>
    plugins.withMainActivity(config, (mod) => {
        mod.modResults.contents = [
            ['import android.os.Bundle\n', CROWN_IMPORTS],
            ['class MainActivity : ReactActivity() {\n', FORWARD_CROWN],
        ].reduce((code, edit) => insertAfter(code, ...edit), mod.modResults.contents);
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
    return plugins.withPlugins(config, [
        withWatchManifest,
        withSwipeToDismiss,
        withCrownScrolling,
        withWatchMinimum,
    ]);
}
