import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
    useAnimatedStyle,
    useReducedMotion,
    useSharedValue,
    withSpring,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, layout, radii, tint } from '../constants/theme.js';
import { useIsWide } from '../hooks/useIsWide.js';
import AppText from './AppText.jsx';

const CLOSING_DRAG = 80;
const RISE = {
    animationName: { from: { transform: [{ translateY: 48 }] }, to: { transform: [{ translateY: 0 }] } },
    animationDuration: 180,
    animationTimingFunction: 'ease-out',
};

/** A dialog, shown for as long as it is rendered. Escape, Back, the backdrop and a pull on the handle close it. */
export default function Sheet({ title, onClose, children }) {
    const isWide = useIsWide();
    const isStill = useReducedMotion();
    const insets = useSafeAreaInsets();
    const pulled = useSharedValue(0);
    const following = useAnimatedStyle(() => ({ transform: [{ translateY: pulled.get() }] }));
    const pull = Gesture.Pan()
        .runOnJS(true)
        .onUpdate(({ translationY }) => pulled.set(Math.max(translationY, 0)))
        .onEnd(({ translationY }) => (translationY > CLOSING_DRAG ? onClose() : pulled.set(withSpring(0))));

    return (
        <Modal
            transparent
            statusBarTranslucent
            aria-label={title}
            onRequestClose={onClose}
            supportedOrientations={['portrait', 'landscape']}
        >
            <GestureHandlerRootView style={styles.backdrop}>
                <KeyboardAvoidingView
                    behavior="padding"
                    style={[
                        styles.place,
                        isWide && styles.centered,
                        { paddingTop: insets.top + layout.gutter },
                    ]}
                >
                    <Animated.View
                        style={[styles.sheet, isWide && styles.floating, !isStill && RISE, following]}
                    >
                        {!isWide && (
                            <GestureDetector gesture={pull}>
                                <View style={styles.grip}>
                                    <View style={styles.handle} />
                                </View>
                            </GestureDetector>
                        )}
                        <ScrollView
                            keyboardShouldPersistTaps="handled"
                            contentContainerStyle={[
                                styles.content,
                                !isWide && { paddingTop: 0, paddingBottom: insets.bottom + 24 },
                            ]}
                        >
                            <AppText variant="heading" level={1}>
                                {title}
                            </AppText>
                            {children}
                        </ScrollView>
                    </Animated.View>
                    <Pressable
                        aria-hidden
                        tabIndex={-1}
                        onPress={onClose}
                        style={[StyleSheet.absoluteFill, styles.behind]}
                    />
                </KeyboardAvoidingView>
            </GestureHandlerRootView>
        </Modal>
    );
}

const styles = StyleSheet.create({
    backdrop: { flex: 1, isolation: 'isolate', backgroundColor: tint(colors.black, 0.62) },
    behind: { zIndex: -1 },
    place: { flex: 1, justifyContent: 'flex-end' },
    centered: { justifyContent: 'center', alignItems: 'center' },
    sheet: {
        flexShrink: 1,
        borderTopLeftRadius: radii.sheet,
        borderTopRightRadius: radii.sheet,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.card,
    },
    floating: { width: 480, marginBottom: layout.gutter, borderRadius: radii.sheet },
    grip: { alignItems: 'center', paddingVertical: 14 },
    handle: { width: 38, height: 4, borderRadius: 2, backgroundColor: colors.fieldBorder },
    content: { gap: 14, padding: 24 },
});
