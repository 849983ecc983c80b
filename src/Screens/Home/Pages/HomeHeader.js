import { isLead } from '@tidyround/domain/people/roles';
import { capitalise } from '@tidyround/domain/translations/formats';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { useToday } from '../../../Context/Clock.js';
import { useEngine } from '../../../Context/Engine.js';
import { useTranslation } from '../../../Context/Language.js';
import { Avatar } from '../../../Controls/Avatar.js';
import { Icon } from '../../../Controls/Icon.js';
import { Column, Line } from '../../../Controls/Layout.js';
import { StatusButtons } from '../../../Controls/Screen/Header.js';
import { Text } from '../../../Controls/Text.js';
import { Touchable } from '../../../Controls/Touchable.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useIsNarrow } from '../../../Hooks/useIsNarrow.js';
import { useIsWide } from '../../../Hooks/useIsWide.js';
import { useMe } from '../../../Hooks/useRecords.js';
import { selectIsShared } from '../../../Redux/session.js';
import { makeStyles } from '../../../Themes/makeStyles.js';
import { RADIUS } from '../../../Themes/metrics.js';

/** On a shared device, pressing the name locks it for the next user. */
export const HomeHeader = () => {
  const styles = useStyles();
  const { t } = useTranslation();
  const { lock } = useEngine();
  const { top } = useSafeAreaInsets();
  const me = useMe();
  const { displayName } = me;
  const format = useFormat();
  const isWide = useIsWide();
  const isShared = useSelector(selectIsShared);
  // A lead's search button leaves a small phone no room for both name and avatar.
  const hidesAvatar = useIsNarrow() && isLead(me);
  const day = capitalise(format.date(useToday(), 'weekday'));

  const Identity = isShared ? Touchable : View;
  return (
    <Line
      gap={isWide ? 4 : 0}
      style={[
        styles.header,
        { paddingTop: top + (isWide ? 7 : 12) },
        isWide && styles.wide,
      ]}
    >
      <Identity style={styles.identity} {...(isShared && { onPress: lock })}>
        {!hidesAvatar && (
          <Avatar
            name={displayName}
            size={44}
            tone="onHeader"
            style={styles.avatar}
          />
        )}
        <Column fill>
          <Line gap={2}>
            <Text
              role="heading"
              aria-level={1}
              variant="heading"
              tone="onHeader"
              numberOfLines={1}
            >
              {displayName}
            </Text>
            {isShared && (
              <View
                accessible
                role="img"
                aria-label={t('sharedPhone.switchPerson')}
              >
                <Icon name="chevron-down" size={20} tone="onHeader" />
              </View>
            )}
          </Line>
          <Text variant="secondary" tone="onHeader">
            {day}
          </Text>
        </Column>
      </Identity>
      <StatusButtons />
    </Line>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  header: {
    paddingStart: 16,
    paddingEnd: 6,
    paddingBottom: 14,
    borderBottomStartRadius: RADIUS.hero,
    borderBottomEndRadius: RADIUS.hero,
    backgroundColor: colors.header,
  },
  // Matches Header's height, so that StatusButtons keep their position between screens.
  wide: {
    paddingStart: 24,
    paddingEnd: 16,
    paddingBottom: 7,
    borderBottomStartRadius: 0,
    borderBottomEndRadius: 0,
  },
  identity: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  avatar: { borderWidth: 2, borderColor: colors.onHeader },
}));
