import { BlurView } from 'expo-blur';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, tint } from '../../constants/theme.js';
import AddButton from './AddButton.jsx';
import NavItem from './NavItem.jsx';

export default function TabBar() {
    const { bottom } = useSafeAreaInsets();
    return (
        <View role="navigation" style={[styles.bar, { bottom: Math.max(bottom, 18) }]}>
            <View style={[StyleSheet.absoluteFill, styles.pill]}>
                <BlurView tint="dark" intensity={50} style={StyleSheet.absoluteFill} />
                <View style={[StyleSheet.absoluteFill, styles.glass]} />
            </View>
            <NavItem place="Computers" style={styles.item} />
            <AddButton size={66} style={styles.raised} />
            <NavItem place="Settings" style={styles.item} />
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {
        position: 'absolute',
        alignSelf: 'center',
        width: 284,
        height: 64,
        flexDirection: 'row',
        alignItems: 'center',
        paddingHorizontal: 8,
    },
    pill: {
        overflow: 'hidden',
        borderRadius: radii.pill,
        borderWidth: 1,
        borderColor: tint(colors.text, 0.16),
        boxShadow: `0 6px 28px 6px ${tint(colors.black, 0.7)}`,
    },
    glass: { backgroundColor: tint(colors.raised, 0.9) },
    item: { flex: 1, height: 54, borderRadius: radii.pill },
    raised: { top: -12 },
});
