import { useTheme } from '@rneui/themed';
import { Bar } from 'react-native-progress';
import { useDirection } from '../Context/Direction.js';
import { chartColor } from '../Themes/colors.js';

const MIRRORED = { transform: 'scaleX(-1)' };

/** `value` runs from 0 to 1. The figure beside it speaks for it. */
export const ProgressBar = ({ value, tone = 'brand' }) => {
  const { colors } = useTheme().theme;
  const isRtl = useDirection() === 'rtl';
  // Bar takes its direction from I18nManager, so it always fills from the left.
  return (
    <Bar
      aria-hidden
      animated={false}
      progress={value || 0}
      width={null}
      height={8}
      borderWidth={0}
      color={chartColor(colors, tone)}
      unfilledColor={colors.border}
      style={isRtl && MIRRORED}
    />
  );
};
