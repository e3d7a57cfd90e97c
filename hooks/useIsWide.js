import { useWindowDimensions } from 'react-native';
import { layout } from '../constants/theme.js';

export const useIsWide = () => useWindowDimensions().width >= layout.wideFrom;
