import { useTheme } from '@rneui/themed';
import { StyleSheet, Switch, View } from 'react-native';
import { TARGET } from '../Themes/metrics.js';
import { IconCircle } from './Icon.js';
import { Column } from './Layout.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const SwitchIndicator = ({ value }) => {
  const { colors } = useTheme().theme;
  return (
    <View aria-hidden inert style={styles.indicator}>
      <Switch
        value={Boolean(value)}
        trackColor={{ false: colors.switchTrack, true: colors.brand }}
        thumbColor={colors.onHeader}
        // react-native-web's name for the thumb colour when `value` is true.
        activeThumbColor={colors.onHeader}
      />
    </View>
  );
};

/** The whole row is the switch, because a bare one is too small for gloves. */
export const SwitchRow = ({ icon, title, subtitle, value, onChange }) => (
  <Touchable
    role="switch"
    aria-checked={value}
    onPress={() => onChange(!value)}
    style={styles.row}
  >
    {icon && <IconCircle icon={icon} size={28} />}
    <Column fill>
      <Text variant={icon ? 'label' : 'body'}>{title}</Text>
      {Boolean(subtitle) && <Text variant="secondary">{subtitle}</Text>}
    </Column>
    <SwitchIndicator value={value} />
  </Touchable>
);

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
  row: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
});
