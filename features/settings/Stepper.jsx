import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.jsx';
import IconButton from '../../components/IconButton.jsx';
import { MinusIcon, PlusIcon } from '../../components/icons.js';

export default function Stepper({ title, unit, value, range: { min, max, step }, onChange }) {
    function stepBy(direction) {
        const next = Math.min(Math.max(value + direction * step, min), max);
        onChange(next);
        AccessibilityInfo.announceForAccessibility(`${next} ${unit}`);
    }
    return (
        <View role="group" aria-label={title} style={styles.row}>
            <View>
                <AppText variant="strong">{title}</AppText>
                <AppText variant="small" tone="secondary">
                    {min}–{max} {unit}
                </AppText>
            </View>
            <View style={styles.controls}>
                <IconButton
                    icon={MinusIcon}
                    label={`Decrease ${title.toLowerCase()}`}
                    onPress={() => stepBy(-1)}
                />
                <AppText variant="strong" role="status" centered style={styles.value}>
                    {value} {unit}
                </AppText>
                <IconButton
                    icon={PlusIcon}
                    label={`Increase ${title.toLowerCase()}`}
                    onPress={() => stepBy(1)}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: 8,
        paddingHorizontal: 16,
        paddingVertical: 12,
    },
    controls: { flexDirection: 'row', alignItems: 'center' },
    value: { minWidth: 76, paddingHorizontal: 4 },
});
