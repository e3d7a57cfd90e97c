import { StyleSheet } from 'react-native';
import { colors, radii, tint } from '../constants/theme.js';
import Touchable from './Touchable.jsx';

export default function IconButton({ icon: Icon, isBare, ...props }) {
    return (
        <Touchable {...props} style={[styles.button, !isBare && styles.filled]}>
            <Icon size={20} color={isBare ? colors.secondary : colors.text} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
    filled: { backgroundColor: tint(colors.text, 0.09) },
});
