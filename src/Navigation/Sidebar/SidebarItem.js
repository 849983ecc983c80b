import { Icon } from '../../Controls/Icon.js';
import { Line } from '../../Controls/Layout.js';
import { Text } from '../../Controls/Text.js';
import { Touchable } from '../../Controls/Touchable.js';
import { makeStyles } from '../../Themes/makeStyles.js';
import { RADIUS, TARGET } from '../../Themes/metrics.js';
import { MenuBadge } from '../MenuBadge.js';

/** `action` is a button that stands beside the item. */
export const SidebarItem = ({
  name,
  icon,
  title,
  action,
  minHeight = action ? 48 : TARGET,
  isCurrent,
  onPress,
}) => {
  const styles = useStyles();
  const tone = isCurrent ? 'brand' : 'text';
  return (
    <Line gap={0}>
      <Line fill>
        <Touchable
          aria-current={isCurrent ? 'page' : undefined}
          onPress={onPress}
          style={[styles.item, { minHeight }, isCurrent && styles.current]}
        >
          <Icon name={icon} tone={tone} />
          <Text tone={tone} style={[styles.title, isCurrent && styles.bold]}>
            {title}
          </Text>
        </Touchable>
        <MenuBadge name={name} style={{ end: action ? 0 : 12 }} />
      </Line>
      {action}
    </Line>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  item: {
    flex: 1,
    paddingStart: 12,
    paddingEnd: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    borderRadius: RADIUS.field,
  },
  current: { backgroundColor: colors.brandTint },
  title: { flex: 1, fontWeight: '500' },
  bold: { fontWeight: '700' },
}));
