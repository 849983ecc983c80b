import { DrawerActions, useNavigation } from '@react-navigation/native';
import { capitalise } from '@tidyround/domain/translations/formats';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMinute, useToday } from '../../../Context/Clock.js';
import { useTranslation } from '../../../Context/Language.js';
import { Avatar } from '../../../Controls/Avatar.js';
import { IconButton } from '../../../Controls/Button.js';
import { Column, Line } from '../../../Controls/Layout.js';
import { StatusButtons } from '../../../Controls/Screen/Header.js';
import { Text, joinLabels } from '../../../Controls/Text.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useIsWide } from '../../../Hooks/useIsWide.js';
import { useMe } from '../../../Hooks/useRecords.js';
import { makeStyles } from '../../../Themes/makeStyles.js';
import { RADIUS } from '../../../Themes/metrics.js';

const greetingAt = time => {
  if (time < '12:00') return 'home.goodMorning';
  return time < '18:00' ? 'home.goodAfternoon' : 'home.goodEvening';
};

export const Greeting = () => {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const { displayName, role } = useMe();
  const format = useFormat();
  const isWide = useIsWide();
  const day = capitalise(format.date(useToday(), 'weekday'));
  const greeting = t(greetingAt(format.time(useMinute())));

  return (
    <View
      style={[styles.block, { paddingTop: top + 14 }, isWide && styles.wide]}
    >
      {!isWide && (
        <Line gap={2}>
          <IconButton
            icon="menu"
            tone="mark"
            label={t('home.openMenu')}
            onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
            style={styles.menu}
          />
          <Text variant="heading" tone="onHeader" style={styles.name}>
            Tidyround
          </Text>
          <StatusButtons />
        </Line>
      )}
      <Line gap={4}>
        <Avatar
          name={displayName}
          size={56}
          tone="onHeader"
          style={styles.avatar}
        />
        <Column fill>
          <Text tone="onHeader">{greeting}</Text>
          <Text role="heading" aria-level={1} variant="heading" tone="onHeader">
            {displayName}
          </Text>
          <Text variant="secondary" tone="onHeader">
            {joinLabels(t(`roles.${role}`), day)}
          </Text>
        </Column>
        {isWide && <StatusButtons />}
      </Line>
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  block: {
    gap: 12,
    paddingStart: 16,
    paddingEnd: 8,
    paddingBottom: 18,
    borderBottomStartRadius: RADIUS.hero,
    borderBottomEndRadius: RADIUS.hero,
    backgroundColor: colors.header,
  },
  wide: {
    paddingStart: 24,
    paddingEnd: 16,
    borderBottomStartRadius: 0,
    borderBottomEndRadius: 0,
  },
  menu: { borderRadius: RADIUS.field, backgroundColor: colors.onHeader },
  name: { flex: 1, marginStart: 10, fontSize: 20 },
  avatar: { marginEnd: 10, borderWidth: 2, borderColor: colors.onHeader },
}));
