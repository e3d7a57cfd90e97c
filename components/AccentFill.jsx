import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { accentGradient } from '../constants/theme.js';

/** The main action's gradient, behind whatever else its parent holds. */
export default function AccentFill({ radius }) {
    return (
        <LinearGradient
            colors={accentGradient}
            start={[0, 0]}
            end={[1, 1]}
            style={[StyleSheet.absoluteFill, styles.behind, { borderRadius: radius }]}
        />
    );
}

const styles = StyleSheet.create({
    behind: { zIndex: -1 },
});
