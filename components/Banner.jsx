import { StyleSheet, View } from 'react-native';
import { colors, tint } from '../constants/theme.js';
import Announce from './Announce.jsx';
import AppText from './AppText.jsx';
import Button from './Button.jsx';
import { CircleCheckIcon, Gamepad2Icon, InfoIcon, TriangleAlertIcon } from './icons.js';

const ICONS = {
    accentText: InfoIcon,
    online: CircleCheckIcon,
    waking: TriangleAlertIcon,
    failed: TriangleAlertIcon,
    streaming: Gamepad2Icon,
};

/** `actions` are `{title, onPress}`. */
export default function Banner({
    tone = 'accentText',
    icon: Icon = ICONS[tone],
    title,
    advice,
    actions = [],
    children,
}) {
    return (
        <View
            role={tone === 'failed' ? 'alert' : 'status'}
            style={[
                styles.banner,
                { backgroundColor: tint(colors[tone], 0.09), borderColor: tint(colors[tone], 0.32) },
            ]}
        >
            <Announce text={title} />
            <Icon size={20} color={colors[tone]} style={styles.icon} />
            <View style={styles.words}>
                <AppText variant="strong">{title}</AppText>
                {Boolean(advice) && (
                    <AppText variant="small" tone="secondary">
                        {advice}
                    </AppText>
                )}
                {children}
                {actions.length > 0 && (
                    <View style={styles.actions}>
                        {actions.map((action) => (
                            <Button key={action.title} isSmall {...action} />
                        ))}
                    </View>
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    banner: {
        alignSelf: 'stretch',
        flexDirection: 'row',
        gap: 11,
        padding: 14,
        borderRadius: 16,
        borderWidth: 1,
    },
    icon: { flexShrink: 0, marginTop: 1 },
    words: { flex: 1, gap: 4 },
    actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 6 },
});
