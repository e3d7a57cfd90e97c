import { View } from 'react-native';
import { stateColors, tint } from '../constants/theme.js';

/** It only ever stands beside the state's name, so it says nothing to a screen reader. */
export default function StatusDot({ state, size = 9 }) {
    const color = stateColors[state];
    const isLit = state === 'online' || state === 'waking';
    return (
        <View
            aria-hidden
            style={[
                { width: size, height: size, borderRadius: size, borderWidth: size / 6, borderColor: color },
                state !== 'unknown' && { backgroundColor: color },
                isLit && { boxShadow: `0 0 ${size}px ${tint(color, 0.8)}` },
            ]}
        />
    );
}
