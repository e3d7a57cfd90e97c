import plugins from 'expo/config-plugins.js';
import { putElement } from './putElement.js';

const FEATURES = ['android.hardware.wifi', 'android.hardware.camera', 'android.hardware.camera.autofocus'];

/** Google Play takes a permission to mean that its hardware is required, and would hide Rouse from a wired TV. */
export default function withOptionalHardware(config) {
    return plugins.withAndroidManifest(config, (mod) => {
        for (const feature of FEATURES)
            putElement(mod.modResults.manifest, 'uses-feature', feature, { 'android:required': 'false' });
        return mod;
    });
}
