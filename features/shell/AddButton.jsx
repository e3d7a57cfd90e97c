import { StyleSheet } from 'react-native';
import AccentFill from '../../components/AccentFill.jsx';
import Touchable from '../../components/Touchable.jsx';
import { PlusIcon } from '../../components/icons.js';
import { colors, radii, tint } from '../../constants/theme.js';
import { useGo } from '../../hooks/useGo.js';

export default function AddButton({ size, style }) {
    const go = useGo();
    return (
        <Touchable
            label="Add computer"
            onPress={() => go.open('/add')}
            style={[styles.button, { width: size, height: size }, style]}
        >
            <AccentFill radius={size / 2} />
            <PlusIcon size={size * 0.44} color={colors.onAccent} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
        boxShadow: `0 0 22px ${tint(colors.accent, 0.6)}`,
    },
});
