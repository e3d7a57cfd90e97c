import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../constants/theme.js';

export default function Card({ isPadded, style, ...props }) {
    return <View {...props} style={[styles.card, isPadded && styles.padded, style]} />;
}

const styles = StyleSheet.create({
    card: {
        backgroundColor: colors.card,
        borderColor: colors.border,
        borderWidth: 1,
        borderRadius: radii.card,
    },
    padded: { padding: 16, gap: 16 },
});
