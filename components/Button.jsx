import { StyleSheet } from 'react-native';
import { colors, tint } from '../constants/theme.js';
import AccentFill from './AccentFill.jsx';
import AppText from './AppText.jsx';
import Touchable from './Touchable.jsx';

const TONES = { primary: 'onAccent', secondary: 'text', quiet: 'accentText', danger: 'failed' };
const RADIUS = 26;

/** `disabledBecause` disables it and tells a screen reader why. The caller shows the same words. */
export default function Button({
    title,
    label = title,
    icon: Icon,
    variant = 'secondary',
    isSmall,
    disabledBecause,
    style,
    ...props
}) {
    const tone = TONES[variant];
    return (
        <Touchable
            label={label}
            disabled={disabledBecause}
            accessibilityHint={disabledBecause || undefined}
            {...props}
            style={[styles.button, isSmall && styles.small, styles[variant], style]}
        >
            {variant === 'primary' && <AccentFill radius={RADIUS} />}
            {Icon && <Icon size={isSmall ? 16 : 19} color={colors[tone]} style={styles.icon} />}
            <AppText variant="strong" tone={tone} centered style={isSmall && styles.smallTitle}>
                {title}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        minHeight: 52,
        maxWidth: '100%',
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 8,
        paddingHorizontal: 18,
        paddingVertical: 8,
        borderRadius: RADIUS,
    },
    small: { minHeight: 44, gap: 6, paddingHorizontal: 14 },
    smallTitle: { fontSize: 14 },
    icon: { flexShrink: 0 },
    secondary: { backgroundColor: tint(colors.text, 0.09) },
    quiet: { backgroundColor: tint(colors.accent, 0.18) },
    danger: { backgroundColor: tint(colors.failed, 0.08) },
});
