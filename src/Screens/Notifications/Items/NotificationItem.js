import { makeStyles } from '@rneui/themed';
import { wordNotification } from '@tidyround/domain/notifications/wording';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../Controls/Card.js';
import { IconCircle } from '../../../Controls/Icon.js';
import { Column, Line } from '../../../Controls/Layout.js';
import { Text } from '../../../Controls/Text.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useRecords } from '../../../Hooks/useRecords.js';
import { categoryIcon } from '../categoryLists.js';

export const NotificationItem = ({ notification, onPress }) => {
  const styles = useStyles();
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const { category, read, createdAt } = notification;
  const { title, body } = wordNotification(notification, {
    records: useRecords(),
    locale: i18n.language,
    timeZone: format.timeZone,
  });

  return (
    <Card onPress={onPress}>
      <Line gap={12} style={styles.top}>
        <IconCircle
          icon={categoryIcon(category)}
          tone={read ? 'muted' : 'brand'}
        />
        <Column fill gap={2}>
          <Text variant="title" style={read && styles.read}>
            {title}
          </Text>
          <Text variant="secondary">{body}</Text>
        </Column>
        <Column gap={8} style={styles.aside}>
          <Text variant="secondary">{format.time(createdAt)}</Text>
          {!read && (
            <View
              role="img"
              aria-label={t('notifications.isUnread')}
              style={styles.dot}
            />
          )}
        </Column>
      </Line>
    </Card>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  top: { alignItems: 'flex-start' },
  read: { fontWeight: '500' },
  aside: { alignItems: 'flex-end', paddingTop: 2 },
  dot: {
    width: 10,
    height: 10,
    borderRadius: 5,
    backgroundColor: colors.brand,
  },
}));
