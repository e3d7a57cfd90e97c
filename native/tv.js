import { Problem } from '../utils/Problem.js';
import { commonPlatform } from './common.js';
import { isApple } from './deviceKind.js';

export const tvPlatform = {
    ...commonPlatform,
    syncStore: isApple ? require('./icloud.js').syncStore : null,
    // tvOS opens another app only by a URL scheme, and no streaming app is known to publish one.
    streamingApps: isApple ? null : require('./streamingApps.js').streamingApps,
    async prepareCrypto() {
        throw new Problem('sshUnavailable');
    },
};
