import { useTheme } from '@rneui/themed';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useTranslation } from '../../../Context/Language.js';
import { Card } from '../../../Controls/Card.js';
import { IconCircle } from '../../../Controls/Icon.js';
import { Column, Line } from '../../../Controls/Layout.js';
import { Text } from '../../../Controls/Text.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useRecordSelector } from '../../../Hooks/useRecords.js';
import { selectLanguage } from '../../../Redux/selectors.js';
import { categoryIcon } from '../categoryLists.js';
import { selectLocalizedNotification } from '../selectors.js';
import { useOpenNotification } from '../useOpenNotification.js';

export const CategoryIcon = ({ category, read }) => (
  <IconCircle icon={categoryIcon(category)} tone={read ? 'muted' : 'brand'} />
);

const useLocalizedNotification = id =>
  useRecordSelector(selectLocalizedNotification, id, {
    locale: useSelector(selectLanguage),
    timeZone: useFormat().timeZone,
  });

const Headline = ({ title, read }) => (
  <Text variant="label" style={read && styles.read}>
    {title}
  </Text>
);

export const HeadlineCell = ({ id }) => (
  <Headline {...useLocalizedNotification(id)} />
);

export const BodyCell = ({ id }) => (
  <Text numberOfLines={2}>{useLocalizedNotification(id)?.body}</Text>
);

export const UnreadDot = ({ read }) => {
  const { t } = useTranslation();
  const { colors } = useTheme().theme;
  if (read) return null;
  return (
    <View
      role="img"
      aria-label={t('notifications.isUnread')}
      style={[styles.dot, { backgroundColor: colors.brand }]}
    />
  );
};

export const NotificationItem = memo(function NotificationItem({ id }) {
  const format = useFormat();
  const openNotification = useOpenNotification();
  const notification = useLocalizedNotification(id);
  if (!notification) return null;
  return (
    <Card onPress={() => openNotification(notification)}>
      <Line gap={12} style={styles.top}>
        <CategoryIcon {...notification} />
        <Column fill gap={2}>
          <Headline {...notification} />
          <Text variant="secondary">{notification.body}</Text>
        </Column>
        <Column gap={8} style={styles.aside}>
          <Text variant="secondary">{format.time(notification.createdAt)}</Text>
          <UnreadDot {...notification} />
        </Column>
      </Line>
    </Card>
  );
});

const styles = StyleSheet.create({
  top: { alignItems: 'flex-start' },
  read: { fontWeight: '500' },
  aside: { alignItems: 'flex-end', paddingTop: 2 },
  dot: { width: 10, height: 10, borderRadius: 5 },
});
