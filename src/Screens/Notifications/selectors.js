import { formatNotification } from '@tidyround/domain/notifications/wording';
import { newestFirst } from '@tidyround/domain/text/sorting';

export const selectNotifications = (records, category) =>
  newestFirst(
    category
      ? records.where('notifications', { category })
      : records.all('notifications'),
  );

/**
 * The notification with its `title` and `body` in `locale`. The stored ones are
 * in the language that the user had when it was sent.
 */
export const selectLocalizedNotification = (
  records,
  id,
  { locale, timeZone },
) => {
  const notification = records.get('notifications', id);
  return (
    notification && {
      ...notification,
      ...formatNotification(notification, { records, locale, timeZone }),
    }
  );
};
