import plugins from 'expo/config-plugins.js';
import { putElement } from './putElement.js';

const UPLOADER_REGISTRY = 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';

/**
 * On Android, expo-camera reads QR codes with ML Kit, which reports its use to Google and has no switch for that.
 * Its transport finds its uploader through this one manifest entry, and without it has nowhere to send.
 */
export default function withoutScannerTelemetry(config) {
    return plugins.withAndroidManifest(config, (mod) => {
        const [application] = mod.modResults.manifest.application;
        putElement(application, 'service', UPLOADER_REGISTRY, { 'tools:node': 'remove' });
        return mod;
    });
}
