import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, layout, tint } from '../constants/theme.js';
import { ToastContext } from '../hooks/useToast.js';
import { describeProblem } from '../utils/describeProblem.js';
import Banner from './Banner.jsx';

const CONFIRMATION_MS = 2500;

/** A confirmation goes by itself. A problem stays until it has been read. */
export default function ToastProvider({ isOverTabBar, children }) {
    const [toast, setToast] = useState(null);
    const bottom = useSafeAreaInsets().bottom + (isOverTabBar ? layout.tabBarRoom - 8 : layout.gutter);
    const toaster = useMemo(
        () => ({
            say: (title) => setToast({ title, tone: 'online' }),
            complain: (problem) =>
                problem &&
                setToast({
                    ...describeProblem(problem),
                    tone: 'failed',
                    actions: [{ title: 'Dismiss', onPress: () => setToast(null) }],
                }),
        }),
        [],
    );

    useEffect(() => {
        if (toast?.tone !== 'online') return;
        const timer = setTimeout(() => setToast(null), CONFIRMATION_MS);
        return () => clearTimeout(timer);
    }, [toast]);

    return (
        <ToastContext value={toaster}>
            {children}
            {toast && (
                <View style={[styles.place, { bottom }]}>
                    <View style={[styles.toast, !toast.actions && styles.passive]}>
                        <Banner {...toast} />
                    </View>
                </View>
            )}
        </ToastContext>
    );
}

const styles = StyleSheet.create({
    place: {
        position: 'absolute',
        left: layout.gutter,
        right: layout.gutter,
        alignItems: 'center',
        pointerEvents: 'box-none',
    },
    toast: {
        width: '100%',
        maxWidth: 440,
        borderRadius: 16,
        backgroundColor: colors.card,
        boxShadow: `0 8px 24px ${tint(colors.black, 0.6)}`,
    },
    passive: { pointerEvents: 'none' },
});
