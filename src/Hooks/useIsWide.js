import { useWindowDimensions } from 'react-native';
import { WIDE } from '../Themes/metrics.js';

export const useIsWide = () => useWindowDimensions().width >= WIDE;
