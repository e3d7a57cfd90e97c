import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.jsx';
import { radii } from '../../constants/theme.js';
import Focusable from './Focusable.jsx';

/** A row of `{title, onPress}`, with the focus on the first. Falsy entries are left out. */
export default function TvButtons({ buttons, takesFocus = true }) {
    return (
        <View style={styles.row}>
            {buttons.filter(Boolean).map(({ title, onPress }, index) => (
                <Focusable
                    key={title}
                    label={title}
                    isFirst={takesFocus && index === 0}
                    onPress={() => onPress()}
                    style={styles.button}
                >
                    <AppText variant="tvBody">{title}</AppText>
                </Focusable>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: 32 },
    button: { paddingHorizontal: 48, paddingVertical: 18, borderRadius: radii.pill },
});
