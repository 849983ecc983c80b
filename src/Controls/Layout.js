import { useTheme } from '@rneui/themed';
import { View } from 'react-native';

/** Children side by side. `spread` pushes the first and the last apart. */
export const Line = ({ gap = 8, spread, wrap, fill, style, ...props }) => (
  <View
    style={[
      { flexDirection: 'row', alignItems: 'center', gap },
      spread && { justifyContent: 'space-between' },
      wrap && { flexWrap: 'wrap' },
      fill && { flex: 1 },
      style,
    ]}
    {...props}
  />
);

export const Column = ({ gap = 0, fill, style, ...props }) => (
  <View style={[{ gap }, fill && { flex: 1, minWidth: 0 }, style]} {...props} />
);

export const Divider = () => {
  const { colors } = useTheme().theme;
  return <View style={{ height: 1, backgroundColor: colors.border }} />;
};
