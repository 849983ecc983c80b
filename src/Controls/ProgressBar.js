import { useTheme } from '@rneui/themed';
import { View } from 'react-native';
import { chartColor } from '../Themes/colors.js';

/** `value` runs from 0 to 1. The figure beside it speaks for it. */
export const ProgressBar = ({ value, tone = 'brand' }) => {
  const { colors } = useTheme().theme;
  const bar = { height: 8, borderRadius: 4 };
  const width = `${Math.min(Math.max(value, 0), 1) * 100}%`;
  return (
    <View aria-hidden style={[bar, { backgroundColor: colors.border }]}>
      <View
        style={[bar, { width, backgroundColor: chartColor(colors, tone) }]}
      />
    </View>
  );
};
