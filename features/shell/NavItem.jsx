import { usePathname } from 'expo-router';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.jsx';
import Touchable from '../../components/Touchable.jsx';
import { LayoutListIcon, SettingsIcon } from '../../components/icons.js';
import { colors, fonts } from '../../constants/theme.js';
import { useGo } from '../../hooks/useGo.js';

/** `place` is 'Computers' or 'Settings'. */
export default function NavItem({ place, style, currentStyle }) {
    const go = useGo();
    const isSettings = place === 'Settings';
    const isCurrent = ['/settings', '/sync'].includes(usePathname()) === isSettings;
    const Icon = isSettings ? SettingsIcon : LayoutListIcon;
    return (
        <Touchable
            label={place}
            accessibilityState={{ selected: isCurrent }}
            aria-current={isCurrent ? 'page' : undefined}
            onPress={() => (isSettings ? go.open('/settings') : go.toList())}
            style={[styles.item, style, isCurrent && currentStyle]}
        >
            <Icon size={22} color={isCurrent ? colors.accentText : colors.secondary} />
            <AppText tone={isCurrent ? 'text' : 'secondary'} maxFontSizeMultiplier={1.2} style={styles.title}>
                {place}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    item: { alignItems: 'center', justifyContent: 'center', gap: 3, borderRadius: 16 },
    title: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 14 },
});
