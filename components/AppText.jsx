import { StyleSheet, Text } from 'react-native';
import { colors, type } from '../constants/theme.js';

/** `variant` names a text style and `tone` a colour, both from the theme. `level` makes it a heading. */
export default function AppText({ variant = 'body', tone = 'text', centered, level, style, ...props }) {
    const heading = level && { role: 'heading', 'aria-level': level };
    return (
        <Text
            {...heading}
            {...props}
            style={[
                styles.base,
                styles[variant],
                { color: colors[tone] },
                centered && styles.centered,
                style,
            ]}
        />
    );
}

const styles = StyleSheet.create({
    ...type,
    base: { flexShrink: 1, maxWidth: '100%' },
    centered: { textAlign: 'center' },
});
