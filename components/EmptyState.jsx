import { StyleSheet, View } from 'react-native';
import AppText from './AppText.jsx';
import IconTile from './IconTile.jsx';
import Logo from './Logo.jsx';

export default function EmptyState({ icon, title, advice, level = 2, children }) {
    return (
        <View style={styles.place}>
            {icon ? <IconTile icon={icon} size={72} /> : <Logo size={92} />}
            <AppText variant="heading" level={level} centered>
                {title}
            </AppText>
            <AppText tone="secondary" centered>
                {advice}
            </AppText>
            <View style={styles.actions}>{children}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    place: {
        flexGrow: 1,
        width: '100%',
        maxWidth: 360,
        alignSelf: 'center',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 10,
        paddingVertical: 32,
    },
    actions: { alignSelf: 'stretch', gap: 10, marginTop: 12 },
});
