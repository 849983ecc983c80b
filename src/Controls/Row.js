import { StyleSheet, View } from 'react-native';
import { TARGET } from '../Themes/metrics.js';
import { Icon, IconCircle } from './Icon.js';
import { Column, Line } from './Layout.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/**
 * An `icon` (or any `leading` element), a title over a subtitle, and an `aside`.
 * `onPress` adds a chevron. `action` is a button that stands beside the row.
 */
export const Row = ({
  icon,
  tone,
  leading,
  title,
  subtitle,
  subtitleTone,
  aside,
  action,
  onPress,
}) => {
  const Frame = onPress ? Touchable : View;
  return (
    <Line>
      <Frame style={styles.row} {...(onPress && { onPress })}>
        {icon ? <IconCircle icon={icon} tone={tone} /> : leading}
        <Column fill>
          <Text variant="title">{title}</Text>
          {Boolean(subtitle) && (
            <Text variant="secondary" tone={subtitleTone}>
              {subtitle}
            </Text>
          )}
        </Column>
        {aside}
        {onPress && !action && <Icon name="chevron-right" tone="muted" />}
      </Frame>
      {action}
    </Line>
  );
};

const styles = StyleSheet.create({
  row: {
    flex: 1,
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
});
