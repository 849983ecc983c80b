import { useTheme } from '@rneui/themed';
import { Bar } from 'react-native-progress';
import { chartColor } from '../Themes/colors.js';

/** `value` runs from 0 to 1. The figure beside it speaks for it. */
export const ProgressBar = ({ value, tone = 'brand' }) => {
  const { colors } = useTheme().theme;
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
    />
  );
};
