import { StyleSheet } from 'react-native';
import { TARGET } from '../Themes/metrics.js';
import { Icon } from './Icon.js';
import { Column } from './Layout.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const ICONS = {
  checkbox: ['checkbox-blank-outline', 'checkbox-marked'],
  radio: ['radiobox-blank', 'radiobox-marked'],
};

export const CheckRow = ({
  title,
  subtitle,
  isChecked,
  role = 'checkbox',
  ...props
}) => (
  <Touchable role={role} aria-checked={isChecked} style={styles.row} {...props}>
    <Icon name={ICONS[role][Number(isChecked)]} size={28} tone="brand" />
    <Column fill>
      <Text>{title}</Text>
      {Boolean(subtitle) && <Text variant="secondary">{subtitle}</Text>}
    </Column>
  </Touchable>
);

const styles = StyleSheet.create({
  row: {
    minHeight: TARGET,
    paddingVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
});
