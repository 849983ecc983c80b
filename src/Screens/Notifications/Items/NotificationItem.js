import { useTheme } from '@rneui/themed';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../../Context/Language.js';
import { Card } from '../../../Controls/Card.js';
import { IconCircle } from '../../../Controls/Icon.js';
import { Column, Line } from '../../../Controls/Layout.js';
import { Text } from '../../../Controls/Text.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { categoryIcon } from '../categoryLists.js';

export const CategoryIcon = ({ category, read }) => (
  <IconCircle icon={categoryIcon(category)} tone={read ? 'muted' : 'brand'} />
);

export const Headline = ({ title, read }) => (
  <Text variant="label" style={read && styles.read}>
    {title}
  </Text>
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

export const NotificationItem = ({ notification, onPress }) => {
  const format = useFormat();
  return (
    <Card onPress={onPress}>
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
};

const styles = StyleSheet.create({
  top: { alignItems: 'flex-start' },
  read: { fontWeight: '500' },
  aside: { alignItems: 'flex-end', paddingTop: 2 },
  dot: { width: 10, height: 10, borderRadius: 5 },
});
