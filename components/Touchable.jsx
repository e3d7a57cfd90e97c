import { useState } from 'react';
import { Animated, Platform, Pressable, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { layout } from '../constants/theme.js';
import { tapHaptic } from './haptics.js';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** Everything that can be pressed. `label` is what a screen reader says, and is required. */
export default function Touchable({ label, role = 'button', onPress, disabled, isLarge, style, ...props }) {
    if (!label) throw new Error('A control needs a label.');
    const [pressed] = useState(() => new Animated.Value(0));
    const isStill = useReducedMotion();
    const between = (outputRange) => pressed.interpolate({ inputRange: [0, 1], outputRange });
    const springTo = (toValue) =>
        Animated.spring(pressed, { toValue, speed: 40, useNativeDriver: Platform.OS !== 'web' }).start();

    function press() {
        onPress();
        tapHaptic();
    }

    // The browser's buttons take Space by themselves.
    function pressOnSpace(event) {
        if (event.key !== ' ' || disabled || role === 'button') return;
        event.preventDefault();
        press();
    }

    const feedback = {
        opacity: between([disabled ? 0.45 : 1, 0.8]),
        transform: [{ scale: between([1, isStill ? 1 : isLarge ? 0.985 : 0.94]) }],
    };
    return (
        <AnimatedPressable
            role={role}
            aria-label={label}
            disabled={Boolean(disabled)}
            onPress={press}
            onPressIn={() => springTo(1)}
            onPressOut={() => springTo(0)}
            {...(Platform.OS === 'web' && { onKeyDown: pressOnSpace })}
            {...props}
            style={[styles.target, feedback, style]}
        />
    );
}

const styles = StyleSheet.create({
    target: { minWidth: layout.target, minHeight: layout.target },
});
