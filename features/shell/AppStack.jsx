import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';
import { colors } from '../../constants/theme.js';
import { useIsWide } from '../../hooks/useIsWide.js';

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.background } };

export default function AppStack() {
    const isStill = useReducedMotion();
    const isWide = useIsWide();
    return (
        <ThemeProvider value={THEME}>
            <Stack
                screenOptions={{ headerShown: false, animation: isStill || isWide ? 'none' : 'default' }}
            />
        </ThemeProvider>
    );
}
