import { StyleSheet, View } from 'react-native';
import { colors, radii, tint } from '../constants/theme.js';
import AppText from './AppText.jsx';
import Touchable from './Touchable.jsx';

/** One of a few. `options` are `[value, title]` pairs. */
export default function Choice({ label, options, value, onChange }) {
    return (
        <View style={styles.field}>
            <AppText variant="small" tone="secondary">
                {label}
            </AppText>
            <View role="radiogroup" aria-label={label} style={styles.options}>
                {options.map(([option, title]) => (
                    <Touchable
                        key={option}
                        role="radio"
                        label={title}
                        aria-checked={option === value}
                        onPress={() => onChange(option)}
                        style={[styles.option, option === value && styles.chosen]}
                    >
                        <AppText tone={option === value ? 'text' : 'secondary'} centered>
                            {title}
                        </AppText>
                    </Touchable>
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: 6 },
    options: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
    option: {
        flexGrow: 1,
        maxWidth: '100%',
        justifyContent: 'center',
        paddingHorizontal: 8,
        borderRadius: radii.chip,
        borderWidth: 1.5,
        borderColor: colors.border,
        backgroundColor: colors.background,
    },
    chosen: { borderColor: colors.accentText, backgroundColor: tint(colors.accent, 0.3) },
});
