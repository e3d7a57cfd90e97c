import { Platform } from 'react-native';
import { commonPlatform } from './common.js';
import { isApple } from './deviceKind.js';

function findWatchLink() {
    if (!isApple) return require('./watch/wearRelay.js').createWatchLink();
    return Platform.isPad ? null : require('./watch/appleWatch.js').watchLink;
}

export const phonePlatform = {
    ...commonPlatform,
    syncStore: isApple ? require('./icloud.js').syncStore : null,
    watchLink: findWatchLink(),
    /** Sets the global `crypto` and `Buffer`. It loads OpenSSL, which a launch shouldn't wait for. */
    prepareCrypto: async () => require('react-native-quick-crypto').install(),
};
