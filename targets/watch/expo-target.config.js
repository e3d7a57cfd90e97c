import { colors as theme } from '../../constants/theme.js';

// Named exports, because the plugin reads this module with `require` and doesn't look for a default.
export const type = 'watch';
export const name = 'RouseWatch';
export const displayName = 'Rouse';
export const bundleIdentifier = '.watch';
export const deploymentTarget = '10.0';
export const icon = '../../assets/icon.png';
export const frameworks = ['Network', 'WatchConnectivity'];
export const colors = {
    $accent: theme.accentText,
    ground: theme.background,
    glow: theme.accent,
    card: theme.raised,
    text: theme.text,
    quiet: theme.secondary,
    online: theme.online,
    waking: theme.waking,
    failed: theme.failed,
};
