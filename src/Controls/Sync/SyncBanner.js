import { useNavigation } from '@react-navigation/native';
import { useTheme } from '@rneui/themed';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { useTranslation } from '../../Context/Language.js';
import { selectOutbox } from '../../Redux/selectors.js';
import { TARGET } from '../../Themes/metrics.js';
import { Icon } from '../Icon.js';
import { Column } from '../Layout.js';
import { Text, joinLabels } from '../Text.js';
import { Touchable } from '../Touchable.js';

/** `{ icon, tone, text }` for what keeps work from the server, or null when nothing does. */
export const useSyncTrouble = () => {
  const { t } = useTranslation();
  const isOffline = useSelector(({ sync }) => sync.isReachable === false);
  const isHeldUp = useSelector(({ sync }) => sync.isStuck) || isOffline;
  const rejectedCount = useSelector(state => selectOutbox(state).rejectedCount);
  const waiting = useSelector(state =>
    isHeldUp
      ? selectOutbox(state).waitingCount
      : selectOutbox(state).deferred.length,
  );

  const text = joinLabels(
    isOffline && t('sync.offline'),
    waiting > 0 && t('sync.waitingCount', { count: waiting }),
    rejectedCount > 0 && t('sync.notSentCount', { count: rejectedCount }),
  );
  if (rejectedCount > 0)
    return { icon: 'cloud-alert-outline', tone: 'bad', text };
  const icon = isOffline ? 'cloud-off-outline' : 'cloud-upload-outline';
  return text ? { icon, tone: 'warning', text } : null;
};

export const SyncBanner = memo(function SyncBanner({ style }) {
  const navigation = useNavigation();
  const { colors } = useTheme().theme;
  const trouble = useSyncTrouble();
  if (!trouble) return null;

  const { icon, tone, text } = trouble;
  return (
    <Touchable
      onPress={() => navigation.navigate('Sync')}
      style={[styles.banner, { backgroundColor: colors[`${tone}Tint`] }, style]}
    >
      <Icon name={icon} size={18} tone={tone} />
      <Column fill>
        <Text variant="caption" tone={tone}>
          {text}
        </Text>
      </Column>
      <Icon name="chevron-right" size={18} tone={tone} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  banner: {
    minHeight: TARGET,
    paddingHorizontal: 16,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
});
