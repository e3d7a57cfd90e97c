import { ExpoRoot } from 'expo-router';

const routes = require.context('./app');

export default function AppRouter() {
    return <ExpoRoot context={routes} />;
}
