import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../constants/theme.js';
import AppText from './AppText.jsx';
import IconTile from './IconTile.jsx';
import Touchable from './Touchable.jsx';
import { ChevronRightIcon } from './icons.js';

/** A row of a section. With `onPress` it is a control, and with `leadsOn` it shows that it opens a screen. */
export default function Row({ icon, iconColor, title, detail, leadsOn, children, ...control }) {
    const content = (
        <>
            {icon && <IconTile icon={icon} color={iconColor} />}
            <View style={styles.words}>
                <AppText variant="strong">{title}</AppText>
                {detail && (
                    <AppText variant="small" tone="secondary">
                        {detail}
                    </AppText>
                )}
            </View>
            {children}
            {leadsOn && <ChevronRightIcon size={18} color={colors.secondary} />}
        </>
    );
    return control.onPress ? (
        <Touchable
            label={title}
            accessibilityHint={detail || undefined}
            isLarge
            style={styles.row}
            {...control}
        >
            {content}
        </Touchable>
    ) : (
        <View style={styles.row}>{content}</View>
    );
}

const styles = StyleSheet.create({
    row: {
        minHeight: 56,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        paddingHorizontal: 16,
        paddingVertical: 12,
        borderRadius: radii.card,
    },
    words: { flex: 1, gap: 1 },
});
