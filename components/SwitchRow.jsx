import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../constants/theme.js';
import Row from './Row.jsx';

/** The whole row is the switch, which makes it an easy target. */
export default function SwitchRow({ value, onChange, ...row }) {
    return (
        <Row {...row} role="switch" aria-checked={value} onPress={() => onChange(!value)}>
            <View style={[styles.track, value && styles.trackOn]}>
                <View style={[styles.thumb, value && styles.thumbOn]} />
            </View>
        </Row>
    );
}

const styles = StyleSheet.create({
    track: {
        width: 48,
        padding: 3,
        borderRadius: radii.pill,
        borderWidth: 1,
        borderColor: colors.fieldBorder,
    },
    trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent, borderColor: colors.accent },
    thumb: { width: 20, height: 20, borderRadius: radii.pill, backgroundColor: colors.secondary },
    thumbOn: { backgroundColor: colors.onAccent },
});
