import { StyleSheet, View } from 'react-native';
import { colors, tint } from '../constants/theme.js';

export default function IconTile({ icon: Icon, color = colors.accentText, size = 38 }) {
    return (
        <View
            aria-hidden
            style={[
                styles.tile,
                { width: size, height: size, borderRadius: size * 0.31, backgroundColor: tint(color, 0.13) },
            ]}
        >
            <Icon size={size / 2} color={color} strokeWidth={size > 60 ? 1.6 : 2} />
        </View>
    );
}

const styles = StyleSheet.create({
    tile: { alignItems: 'center', justifyContent: 'center' },
});
