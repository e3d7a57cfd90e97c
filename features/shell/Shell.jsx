import { usePathname } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import ToastProvider from '../../components/ToastProvider.jsx';
import { colors } from '../../constants/theme.js';
import { useIsWide } from '../../hooks/useIsWide.js';
import IconRail from './IconRail.jsx';
import StatusAnnouncer from './StatusAnnouncer.jsx';
import TabBar from './TabBar.jsx';

/** The open screen with the tab bar over it, or from 768 wide with the rail and the `list` beside it. */
export default function Shell({ list, children }) {
    const isWide = useIsWide();
    const hasTabBar = ['/', '/settings'].includes(usePathname()) && !isWide;
    return (
        <ToastProvider isOverTabBar={hasTabBar}>
            <SafeAreaView edges={['left', 'right']} style={styles.shell}>
                <View style={styles.panes}>
                    {isWide && <IconRail />}
                    {isWide && (
                        <View role="region" aria-label="Machine List" style={styles.list}>
                            {list}
                        </View>
                    )}
                    <View role="main" style={styles.shell}>
                        {children}
                    </View>
                </View>
                {hasTabBar && <TabBar />}
                <StatusAnnouncer />
            </SafeAreaView>
        </ToastProvider>
    );
}

const styles = StyleSheet.create({
    shell: { flex: 1 },
    panes: { flex: 1, flexDirection: 'row' },
    list: {
        width: '36%',
        minWidth: 336,
        maxWidth: 440,
        borderColor: colors.border,
        borderLeftWidth: 1,
        borderRightWidth: 1,
    },
});
