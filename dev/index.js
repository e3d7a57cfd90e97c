import '@expo/metro-runtime';
import AppRouter from '../AppRouter.jsx';
import mountApp from '../components/mountApp.jsx';
import { connectPage, takeParameter } from '../desktop/pageCore.js';
import WatchList from '../features/watch/WatchList.jsx';

if (location.pathname === '/watch') {
    mountApp(connectPage({ watch: true }), WatchList);
} else {
    // The account that this tab last named belongs to the device that it last named.
    if (new URLSearchParams(location.search).has('device')) sessionStorage.clear();
    const [device, icloud] = ['device', 'icloud'].map((name) => takeParameter(name, sessionStorage));
    mountApp(connectPage({ device, icloud }), AppRouter);
}
