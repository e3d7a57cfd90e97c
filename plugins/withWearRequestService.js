import plugins from 'expo/config-plugins.js';
import { putElement } from './putElement.js';

const SERVICE = 'app.rouse.wearrelay.WearRequestService';

const REQUESTS = {
    action: [{ $: { 'android:name': 'com.google.android.gms.wearable.REQUEST_RECEIVED' } }],
    data: [{ $: { 'android:scheme': 'wear', 'android:host': '*', 'android:path': '/rouse/request' } }],
};

/** Lets a Wear OS watch reach the phone's app while that is closed. */
export default function withWearRequestService(config) {
    return plugins.withAndroidManifest(config, (mod) => {
        const [application] = mod.modResults.manifest.application;
        putElement(
            application,
            'service',
            SERVICE,
            { 'android:exported': 'true' },
            { 'intent-filter': [REQUESTS] },
        );
        return mod;
    });
}
