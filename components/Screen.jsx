import { useNavigation } from 'expo-router';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, layout } from '../constants/theme.js';
import { useGo } from '../hooks/useGo.js';
import { useIsWide } from '../hooks/useIsWide.js';
import AppText from './AppText.jsx';
import IconButton from './IconButton.jsx';
import TopGlow from './TopGlow.jsx';
import { ChevronLeftIcon } from './icons.js';

/** A bar with Back, the title and one `action`, over scrolling content. A tab's screen has a large title and no Back. */
export default function Screen({ title, action, isTab, children }) {
    const insets = useSafeAreaInsets();
    const isWide = useIsWide();
    const go = useGo();
    const isNested = useNavigation().canGoBack();
    const paddingBottom = insets.bottom + (isTab && !isWide ? layout.tabBarRoom : 32);

    return (
        <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
            <TopGlow />
            <View style={[styles.column, styles.bar]}>
                {!isTab && (isNested || !isWide) && (
                    <IconButton icon={ChevronLeftIcon} label="Back" onPress={go.back} />
                )}
                <View style={styles.title}>
                    {title && (
                        <AppText variant={isTab ? 'title' : 'heading'} level={1} maxFontSizeMultiplier={1.3}>
                            {title}
                        </AppText>
                    )}
                </View>
                {action}
            </View>
            <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[styles.column, styles.content, { paddingBottom }]}
            >
                {children}
            </ScrollView>
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    column: {
        width: '100%',
        maxWidth: layout.readableWidth,
        alignSelf: 'center',
        paddingHorizontal: layout.gutter,
    },
    bar: {
        minHeight: 76,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        paddingTop: 20,
        paddingBottom: 12,
    },
    title: { flex: 1 },
    content: { flexGrow: 1, gap: 20, paddingTop: 6 },
});
