import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../constants/theme.js';
import AppText from './AppText.jsx';

export default function CodeBlock({ caption, text }) {
    return (
        <View style={styles.block}>
            <AppText variant="label" tone="secondary">
                {caption}
            </AppText>
            <AppText variant="mono" selectable>
                {text}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    block: {
        alignSelf: 'stretch',
        gap: 5,
        padding: 12,
        borderRadius: radii.chip,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.background,
    },
});
