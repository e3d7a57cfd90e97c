import '@expo/metro-runtime';
import AppRouter from '../AppRouter.jsx';
import mountApp from '../components/mountApp.jsx';
import { connectPage, takeParameter } from '../desktop/pageCore.js';
import WatchList from '../features/watch/WatchList.jsx';

if (location.pathname === '/watch') {
    mountApp(connectPage({ watch: true }), WatchList);
} else {
    // An address that names a device also says which account it has, if only by naming none.
    if (new URLSearchParams(location.search).has('device')) sessionStorage.clear();
    const [device, icloud] = ['device', 'icloud'].map((name) => takeParameter(name, sessionStorage));
    mountApp(connectPage({ device, icloud }), AppRouter);
}
