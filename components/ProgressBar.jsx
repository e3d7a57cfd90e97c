import { StyleSheet, View } from 'react-native';
import { colors, radii, tint } from '../constants/theme.js';

export default function ProgressBar({ label, fraction, tone = 'accentText', height = 5 }) {
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={Math.round(fraction * 100)}
            style={[styles.track, { height, backgroundColor: tint(colors[tone], 0.16) }]}
        >
            <View style={[styles.fill, { width: `${fraction * 100}%`, backgroundColor: colors[tone] }]} />
        </View>
    );
}

const styles = StyleSheet.create({
    track: { alignSelf: 'stretch', borderRadius: radii.pill, overflow: 'hidden' },
    fill: { height: '100%', borderRadius: radii.pill },
});
