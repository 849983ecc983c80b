import { StyleSheet, View } from 'react-native';
import { useIsNarrow } from '../Hooks/useIsNarrow.js';
import { TARGET } from '../Themes/metrics.js';
import { Icon, IconCircle } from './Icon.js';
import { Column, Line } from './Layout.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/**
 * An `icon` (or any `leading` element), a title over a subtitle, and an `aside`.
 * `onPress` adds a chevron. `action` is a button that stands beside the row.
 * A `status` chip takes the chevron's place, or goes under the text on a small phone.
 */
export const Row = ({
  icon,
  tone,
  leading,
  title,
  subtitle,
  subtitleTone,
  aside,
  status,
  action,
  onPress,
}) => {
  const Frame = onPress ? Touchable : View;
  const isNarrow = useIsNarrow();
  const isBeside = Boolean(status) && !isNarrow;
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
          {status && !isBeside && <Line style={styles.under}>{status}</Line>}
        </Column>
        {aside}
        {isBeside && status}
        {onPress && !action && !isBeside && (
          <Icon name="chevron-right" tone="muted" />
        )}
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
  under: { paddingTop: 4 },
});
