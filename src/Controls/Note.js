import { useTheme } from '@rneui/themed';
import { RADIUS, TARGET } from '../Themes/metrics.js';
import { Icon } from './Icon.js';
import { Column, Line } from './Layout.js';
import { Text } from './Text.js';

const ICONS = {
  brand: 'information-outline',
  good: 'check-circle-outline',
  warning: 'alert-outline',
  bad: 'alert-circle-outline',
};

/** A tinted sentence, with an optional button beside it. */
export const Note = ({
  tone = 'brand',
  icon = ICONS[tone],
  action,
  children,
}) => {
  const { colors } = useTheme().theme;
  const style = {
    minHeight: TARGET,
    paddingStart: 12,
    paddingEnd: action ? 0 : 12,
    borderRadius: RADIUS.field,
    backgroundColor: colors[`${tone}Tint`],
  };
  return (
    <Line role={tone === 'bad' ? 'alert' : undefined} style={style}>
      <Icon name={icon} size={20} tone={tone} />
      <Column fill style={{ paddingVertical: 10 }}>
        <Text variant="secondary" tone={tone}>
          {children}
        </Text>
      </Column>
      {action}
    </Line>
  );
};
