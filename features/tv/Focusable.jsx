import { useEffect, useRef, useState } from 'react';
import { Platform, Pressable, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { colors, tint } from '../../constants/theme.js';

/** A control for a remote. `isFirst` gives it the focus when it appears. */
export default function Focusable({ label, isFirst, onFocus, style, ...props }) {
    const control = useRef(null);
    const [isFocused, setIsFocused] = useState(false);
    const isStill = useReducedMotion();

    useEffect(() => {
        if (isFirst && Platform.OS === 'web') control.current.focus({ preventScroll: true });
    }, [isFirst]);

    return (
        <Pressable
            ref={control}
            role="button"
            aria-label={label}
            dataSet={{ remote: true }}
            hasTVPreferredFocus={isFirst}
            // Android TV drops the click that a screen reader makes.
            accessibilityActions={[{ name: 'activate' }]}
            onAccessibilityAction={props.onPress}
            onFocus={() => {
                setIsFocused(true);
                onFocus?.();
            }}
            onBlur={() => setIsFocused(false)}
            {...props}
            style={[
                styles.control,
                style,
                isFocused && styles.focused,
                isFocused && !isStill && styles.lifted,
            ]}
        />
    );
}

const styles = StyleSheet.create({
    control: { borderWidth: 5, borderColor: colors.border, backgroundColor: colors.card },
    focused: {
        borderColor: colors.text,
        backgroundColor: colors.raised,
        boxShadow: `0 0 32px ${tint(colors.accent, 0.9)}`,
    },
    lifted: { transform: [{ scale: 1.05 }] },
});
