import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { type } from '../constants/theme.js';
import AppText from './AppText.jsx';
import StatusDot from './StatusDot.jsx';

const TONES = { online: 'online', waking: 'waking' };

export default function StatusLine({ state, text, variant = 'small' }) {
    const { fontSize, lineHeight } = type[variant];
    const { fontScale } = useWindowDimensions();
    return (
        <View style={[styles.line, { gap: fontSize / 2 }]}>
            <View style={[styles.dot, { height: lineHeight * fontScale }]}>
                <StatusDot state={state} size={Math.round(fontSize * 0.62)} />
            </View>
            <AppText variant={variant} tone={TONES[state] ?? 'secondary'}>
                {text}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', maxWidth: '100%' },
    dot: { justifyContent: 'center' },
});
