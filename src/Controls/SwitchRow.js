import { StyleSheet } from 'react-native';
import { TARGET } from '../Themes/metrics.js';
import { Icon, IconCircle } from './Icon.js';
import { Column } from './Layout.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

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
    <Icon
      name={value ? 'toggle-switch' : 'toggle-switch-off-outline'}
      size={44}
      tone={value ? 'brand' : 'muted'}
    />
  </Touchable>
);

const styles = StyleSheet.create({
  row: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
});
