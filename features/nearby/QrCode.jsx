import { useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';
import { colors } from '../../constants/theme.js';

const QUIET_ZONE = 4;

export default function QrCode({ text, size }) {
    const { side, path } = useMemo(() => {
        const code = encode(text, { ecc: 'M', border: QUIET_ZONE });
        const squares = code.data.flatMap((row, y) =>
            row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
        );
        return { side: code.size, path: squares.join('') };
    }, [text]);

    return (
        <View accessible role="img" aria-label="QR code of the sync link">
            <Svg width={size} height={size} viewBox={`0 0 ${side} ${side}`}>
                <Rect width={side} height={side} rx={2.5} fill={colors.onAccent} />
                <Path d={path} fill={colors.background} />
            </Svg>
        </View>
    );
}
