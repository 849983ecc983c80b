import { useNavigation } from '@react-navigation/native';
import { isLead } from '@tidyround/domain/people/roles';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { useTranslation } from '../../Context/Language.js';
import { useIsWide } from '../../Hooks/useIsWide.js';
import { useMe } from '../../Hooks/useRecords.js';
import { selectUnreadCount } from '../../Redux/selectors.js';
import { makeStyles } from '../../Themes/makeStyles.js';
import { TARGET } from '../../Themes/metrics.js';
import { IconButton } from '../Button.js';
import { Line } from '../Layout.js';
import { SearchButton } from '../Search/SearchButton.js';
import { useSyncTrouble } from '../Sync/SyncBanner.js';
import { Text, joinLabels } from '../Text.js';

/** A lead's search, the cloud and the bell. */
export const StatusButtons = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unread = useSelector(selectUnreadCount);
  const trouble = useSyncTrouble();
  const me = useMe();
  return (
    <>
      {isLead(me) && <SearchButton />}
      <IconButton
        icon={trouble?.icon ?? 'cloud-check-outline'}
        tone="onHeader"
        label={t('menu.Sync')}
        onPress={() => navigation.navigate('Sync')}
      />
      <IconButton
        icon="bell-outline"
        tone="onHeader"
        count={unread}
        label={joinLabels(
          t('menu.Notifications'),
          unread > 0 && t('common.unread', { count: unread }),
        )}
        onPress={() => navigation.navigate('Notifications')}
      />
    </>
  );
};

/** `leading` and `action` hold an IconButton's props. `band` continues the header below. */
export const Header = ({ title, leading, action, band, hidesStatus }) => {
  const styles = useStyles();
  const isWide = useIsWide();
  const { top } = useSafeAreaInsets();
  const slot = button =>
    button ? (
      <IconButton tone="onHeader" {...button} />
    ) : (
      !isWide && <View style={styles.gap} />
    );

  return (
    <View style={[styles.header, { paddingTop: top }]}>
      <Line gap={4} style={[styles.bar, isWide && styles.wideBar]}>
        {slot(leading)}
        <Text
          role="heading"
          aria-level={1}
          variant="heading"
          tone="onHeader"
          center={!isWide}
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </Text>
        {slot(action)}
        {isWide && !hidesStatus && <StatusButtons />}
      </Line>
      {band}
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  header: { backgroundColor: colors.header },
  bar: { minHeight: 58, paddingHorizontal: 6 },
  wideBar: { paddingHorizontal: 16 },
  gap: { width: TARGET },
  title: { flex: 1, paddingHorizontal: 8, fontWeight: '700' },
}));
