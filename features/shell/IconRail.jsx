import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Logo from '../../components/Logo.jsx';
import { colors, layout, tint } from '../../constants/theme.js';
import AddButton from './AddButton.jsx';
import NavItem from './NavItem.jsx';

export default function IconRail() {
    const { top } = useSafeAreaInsets();
    return (
        <View role="navigation" style={[styles.rail, { paddingTop: top + 22 }]}>
            <Logo size={40} />
            <AddButton size={52} style={styles.add} />
            <NavItem place="Computers" style={styles.item} currentStyle={styles.current} />
            <NavItem place="Settings" style={styles.item} currentStyle={styles.current} />
        </View>
    );
}

const styles = StyleSheet.create({
    rail: { width: layout.railWidth, alignItems: 'center', gap: 8, backgroundColor: colors.card },
    add: { marginVertical: 14 },
    item: { width: 70, height: 62 },
    current: { backgroundColor: tint(colors.accent, 0.24) },
});
