import { ExpoRoot } from 'expo-router';
import { useState } from 'react';
import { Platform } from 'react-native';

const routes = require.context('./app');

export default function AppRouter() {
    // The router would otherwise take the address as it was at load, and put the launch's secret back in it.
    const [address] = useState(() => (Platform.OS === 'web' ? new URL(location.href) : undefined));
    return <ExpoRoot context={routes} location={address} />;
}
