import plugins from 'expo/config-plugins.js';
import { putElement } from './putElement.js';

/** Android hides from Rouse any app that its manifest doesn't name. */
export default function withStreamingAppQueries(config, { appIds }) {
    return plugins.withAndroidManifest(config, (mod) => {
        const [queries] = (mod.modResults.manifest.queries ??= [{}]);
        appIds.forEach((appId) => putElement(queries, 'package', appId));
        return mod;
    });
}
