// First, since it installs the URL and TextDecoder globals that Hermes lacks.
import 'expo';
import mountApp from './components/mountApp.jsx';
import { followAppState } from './native/appState.js';
import { deviceKind } from './native/deviceKind.js';

// Each kind of device evaluates only its own code, because it doesn't link the others' libraries.
// `import()` would be too late: the root must be registered before this file ends.
const STARTS = {
    phone() {
        const core = require('./services/core.js').createCore(require('./native/phone.js').phonePlatform);
        require('./native/quickActions.js').offerRecentlyWoken(core.store);
        require('./native/launchLink.js').forgetLinkOnLeaving();
        return { core, Root: require('./AppRouter.jsx').default };
    },
    tv: () => ({
        core: require('./services/core.js').createCore(require('./native/tv.js').tvPlatform),
        Root: require('./app/tv.jsx').default,
    }),
    wear: () => ({
        core: require('./services/watch/core.js').createWatchCore(require('./native/wear.js').wearPlatform),
        Root: require('./features/watch/WatchList.jsx').default,
    }),
};

const { core, Root } = STARTS[deviceKind]();
followAppState(core.setForeground);
mountApp(core, Root);
