import { IBMPlexMono_400Regular } from '@expo-google-fonts/ibm-plex-mono/400Regular';
import { SpaceGrotesk_400Regular } from '@expo-google-fonts/space-grotesk/400Regular';
import { SpaceGrotesk_500Medium } from '@expo-google-fonts/space-grotesk/500Medium';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import { useFonts } from 'expo-font';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { colors } from '../constants/theme.js';
import { CommandsContext } from '../hooks/useCommands.js';
import CoreGate from './CoreGate.jsx';
import ErrorBoundary from './ErrorBoundary.jsx';

const FONTS = {
    SpaceGrotesk_400Regular,
    SpaceGrotesk_500Medium,
    SpaceGrotesk_700Bold,
    IBMPlexMono_400Regular,
};

/** What every form of Rouse has around its screens. */
export default function AppFrame({ core, children }) {
    const [hasFonts, fontError] = useFonts(FONTS);
    return (
        <GestureHandlerRootView style={styles.frame}>
            <StatusBar barStyle="light-content" />
            <SafeAreaProvider>
                <Provider store={core.store}>
                    <CommandsContext value={core.commands}>
                        <ErrorBoundary>
                            {(hasFonts || fontError) && <CoreGate>{children}</CoreGate>}
                        </ErrorBoundary>
                    </CommandsContext>
                </Provider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}

const styles = StyleSheet.create({
    frame: { flex: 1, backgroundColor: colors.background },
});
