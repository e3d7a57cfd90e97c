import { useState } from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
    useAnimatedStyle,
    useSharedValue,
    withSequence,
    withSpring,
    withTiming,
} from 'react-native-reanimated';
import { colors, radii, tint } from '../constants/theme.js';
import AccentFill from './AccentFill.jsx';
import AppText from './AppText.jsx';
import { tapHaptic } from './haptics.js';
import { ChevronsRightIcon } from './icons.js';

const THUMB = 50;
const INSET = 5;
const NUDGE = 28;

/** A finger must slide it, so that a stray touch does nothing. A browser's click, a key or a screen reader confirms at once. */
export default function SlideToConfirm({ title, onConfirm }) {
    const [travel, setTravel] = useState(0);
    const position = useSharedValue(0);
    const wasDragged = useSharedValue(false);
    const following = useAnimatedStyle(() => ({ transform: [{ translateX: position.get() }] }));

    const slide = Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-8, 8])
        .onBegin(() => wasDragged.set(false))
        .onStart(() => wasDragged.set(true))
        .onUpdate(({ translationX }) => position.set(Math.min(Math.max(translationX, 0), travel)))
        .onEnd(({ translationX }, isReleased) => {
            position.set(withSpring(0));
            if (!isReleased || translationX < travel * 0.8) return;
            tapHaptic();
            onConfirm();
        });

    function press({ nativeEvent }) {
        const isFinger =
            Platform.OS === 'web' ? nativeEvent.pointerType === 'touch' : Boolean(nativeEvent.changedTouches);
        // A browser also reports the end of a drag as a click.
        if (wasDragged.get() && nativeEvent.pointerType) return;
        if (isFinger) position.set(withSequence(withTiming(NUDGE), withSpring(0)));
        else onConfirm();
    }

    return (
        <GestureDetector gesture={slide} touchAction="pan-y">
            <View onLayout={({ nativeEvent }) => setTravel(nativeEvent.layout.width - THUMB - 2 * INSET)}>
                <Pressable
                    role="button"
                    aria-label={title}
                    accessibilityActions={[{ name: 'activate' }]}
                    onAccessibilityAction={onConfirm}
                    onAccessibilityTap={onConfirm}
                    onPress={press}
                    style={styles.track}
                >
                    <AppText variant="strong" centered>
                        {title}
                    </AppText>
                    <Animated.View style={[styles.thumb, following]}>
                        <AccentFill radius={THUMB / 2} />
                        <ChevronsRightIcon size={24} color={colors.onAccent} />
                    </Animated.View>
                </Pressable>
            </View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    track: {
        minHeight: THUMB + 2 * INSET,
        justifyContent: 'center',
        paddingHorizontal: THUMB + 2 * INSET,
        borderRadius: radii.sheet,
        backgroundColor: tint(colors.accent, 0.22),
    },
    thumb: {
        position: 'absolute',
        left: INSET,
        width: THUMB,
        height: THUMB,
        alignItems: 'center',
        justifyContent: 'center',
    },
});
