import { useTheme } from '@rneui/themed';
import { StyleSheet, View } from 'react-native';
import { memoizeStyle } from '../Themes/makeStyles.js';

const getGapStyle = memoizeStyle(gap => ({ gap }));

/** Children side by side. `spread` pushes the first and the last apart. */
export const Line = ({ gap = 8, spread, wrap, fill, style, ...props }) => (
  <View
    style={[
      styles.line,
      gap > 0 && getGapStyle(gap),
      spread && styles.spread,
      wrap && styles.wrap,
      fill && styles.lineFill,
      style,
    ]}
    {...props}
  />
);

export const Column = ({ gap = 0, fill, style, ...props }) => (
  <View
    style={[gap > 0 && getGapStyle(gap), fill && styles.columnFill, style]}
    {...props}
  />
);

export const Divider = () => {
  const { colors } = useTheme().theme;
  return <View style={{ height: 1, backgroundColor: colors.border }} />;
};

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
  lineFill: { flex: 1 },
  columnFill: { flex: 1, minWidth: 0 },
});
