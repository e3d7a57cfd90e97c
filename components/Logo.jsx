import Svg, { Path } from 'react-native-svg';
import { LOGO } from '../constants/logo.js';
import { colors } from '../constants/theme.js';

export default function Logo({ size }) {
    return (
        <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100" fill="none" strokeLinecap="round">
            <Path d={LOGO.symbol} stroke={colors.text} strokeWidth={LOGO.strokeWidth} />
            <Path d={LOGO.rays} stroke={colors.waking} strokeWidth={LOGO.rayWidth} />
        </Svg>
    );
}
