import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../constants/theme.js';
import AppText from './AppText.jsx';
import Card from './Card.jsx';

/** A card under a small label. Its children are rows with lines between them, unless it `isPadded`. */
export default function Section({ title, note, isPadded, children }) {
    const divided = () =>
        Children.toArray(children).map((row, index) => (
            <View key={row.key} style={index > 0 && styles.divided}>
                {row}
            </View>
        ));
    return (
        <View style={styles.section}>
            {title && (
                <AppText variant="label" tone="secondary" level={2} style={styles.inset}>
                    {title}
                </AppText>
            )}
            <Card isPadded={isPadded}>{isPadded ? children : divided()}</Card>
            {note && (
                <AppText variant="small" tone="secondary" style={styles.inset}>
                    {note}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    section: { gap: 9 },
    inset: { paddingHorizontal: 6 },
    divided: { borderTopWidth: 1, borderTopColor: colors.border },
});
