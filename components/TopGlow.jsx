import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { colors } from '../constants/theme.js';

export default function TopGlow({ color = colors.accent, height = 380 }) {
    const id = `glow${useId().replace(/\W/g, '')}`;
    return (
        <View aria-hidden style={[styles.glow, { height }]}>
            <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
                <Defs>
                    <RadialGradient id={id} cx="50" cy="0" r="90" gradientUnits="userSpaceOnUse">
                        <Stop offset="0" stopColor={color} stopOpacity="0.42" />
                        <Stop offset="0.45" stopColor={color} stopOpacity="0.14" />
                        <Stop offset="1" stopColor={color} stopOpacity="0" />
                    </RadialGradient>
                </Defs>
                <Rect width="100" height="100" fill={`url(#${id})`} />
            </Svg>
        </View>
    );
}

const styles = StyleSheet.create({
    glow: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
