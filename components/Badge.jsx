import { StyleSheet, View } from 'react-native';
import { colors, tint, type } from '../constants/theme.js';
import AppText from './AppText.jsx';

export default function Badge({ text, icon: Icon, tone = 'secondary', variant = 'small' }) {
    const { fontSize } = type[variant];
    const shape = {
        gap: fontSize * 0.4,
        paddingHorizontal: fontSize * 0.7,
        paddingVertical: fontSize * 0.15,
        borderRadius: fontSize,
    };
    return (
        <View style={[styles.badge, shape, { backgroundColor: tint(colors[tone], 0.12) }]}>
            {Icon && <Icon size={fontSize + 2} color={colors[tone]} style={styles.icon} />}
            <AppText variant={variant} tone={tone}>
                {text}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-start', maxWidth: '100%' },
    icon: { flexShrink: 0 },
});
