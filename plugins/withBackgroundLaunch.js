import plugins from 'expo/config-plugins.js';
import { insertAfter } from './insertAfter.js';

const START_HOST = `
#if !DEBUG
    factory.rootViewFactory.initializeReactHost(
      launchOptions: launchOptions,
      bundleConfiguration: factory.bundleConfiguration,
      devMenuConfiguration: factory.devMenuConfiguration ?? .default())
#endif
`;

/**
 * Under the scene life cycle React Native starts with the first window, and a launch by the watch has none.
 * A development build is left alone, since its launcher must first ask which bundle to load.
 */
export default function withBackgroundLaunch(config) {
    return plugins.withAppDelegate(config, (mod) => {
        mod.modResults.contents = insertAfter(
            mod.modResults.contents,
            'reactNativeFactory = factory\n',
            START_HOST,
        );
        return mod;
    });
}
