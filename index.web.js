import '@expo/metro-runtime';
import AppRouter from './AppRouter.jsx';
import mountApp from './components/mountApp.jsx';
import { connectPage, takeParameter } from './desktop/pageCore.js';

mountApp(connectPage({ secret: takeParameter('secret', localStorage) }), AppRouter);
