import { makeStyles } from '@rneui/themed';
import { Icon } from '../../Controls/Icon.js';
import { Line } from '../../Controls/Layout.js';
import { Text } from '../../Controls/Text.js';
import { Touchable } from '../../Controls/Touchable.js';
import { RADIUS, TARGET } from '../../Themes/metrics.js';

/** `action` is a button that stands beside the item. */
export const SidebarItem = ({
  icon,
  title,
  badge,
  action,
  isCurrent,
  onPress,
}) => {
  const styles = useStyles();
  const tone = isCurrent ? 'brand' : 'text';
  return (
    <Line gap={0}>
      <Touchable
        label={title}
        aria-current={isCurrent ? 'page' : undefined}
        onPress={onPress}
        style={[
          styles.item,
          action && styles.besideAction,
          isCurrent && styles.current,
        ]}
      >
        <Icon name={icon} tone={tone} />
        <Text tone={tone} style={[styles.title, isCurrent && styles.bold]}>
          {title}
        </Text>
        {badge}
      </Touchable>
      {action}
    </Line>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  item: {
    flex: 1,
    minHeight: TARGET,
    paddingHorizontal: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    borderRadius: RADIUS.field,
  },
  besideAction: { minHeight: 48, paddingEnd: 0 },
  current: { backgroundColor: colors.brandTint },
  title: { flex: 1, fontWeight: '500' },
  bold: { fontWeight: '700' },
}));
