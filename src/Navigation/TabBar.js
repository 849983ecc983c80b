import { DrawerActions } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../Context/Language.js';
import { Icon } from '../Controls/Icon.js';
import { memoizePressable } from '../Controls/memoizePressable.js';
import { Text } from '../Controls/Text.js';
import { Touchable } from '../Controls/Touchable.js';
import { useIsWide } from '../Hooks/useIsWide.js';
import { useMe } from '../Hooks/useRecords.js';
import { makeStyles } from '../Themes/makeStyles.js';
import { TARGET } from '../Themes/metrics.js';
import { TABS, openTo } from './menu.js';

const Tab = memoizePressable(function Tab({ name, icon, isCurrent, onPress }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const tone = isCurrent ? 'brand' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-selected={isCurrent}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon name={icon} size={24} tone={tone} />
      <Text
        tone={tone}
        numberOfLines={1}
        allowFontScaling={false}
        style={styles.label}
      >
        {t(`menu.${name}`)}
      </Text>
    </Touchable>
  );
});

export const TabBar = memo(function TabBar({ currentName, navigation }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const me = useMe();
  if (useIsWide()) return null;

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: bottom }]}>
      {openTo(me, TABS).map(({ name, icon }) => (
        <Tab
          key={name}
          name={name}
          icon={icon}
          isCurrent={name === currentName}
          onPress={() => navigation.navigate(name)}
        />
      ))}
      <Tab
        name="More"
        icon="menu"
        isCurrent={false}
        onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
      />
    </View>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  // Each tab grows from its label's width, so that six fit on the smallest phone.
  tab: {
    flexGrow: 1,
    minWidth: TARGET,
    minHeight: 60,
    gap: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
}));
