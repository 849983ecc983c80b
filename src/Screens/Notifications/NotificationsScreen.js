import { CATEGORIES } from '@tidyround/domain/notifications/categories';
import { markRead } from '@tidyround/domain/notifications/notifications';
import { instantOf } from '@tidyround/domain/time/zone';
import { capitalise } from '@tidyround/domain/translations/formats';
import { useMemo } from 'react';
import { useUserSession } from '../../Context/Engine.js';
import { useTranslation } from '../../Context/Language.js';
import { Chip } from '../../Controls/Chips.js';
import { ListScreen } from '../../Controls/Lists/ListScreen.js';
import { useAttempt } from '../../Hooks/useFailure.js';
import { useFormat } from '../../Hooks/useFormat.js';
import { useIsWide } from '../../Hooks/useIsWide.js';
import { useAll, useRecordSelector, useWhere } from '../../Hooks/useRecords.js';
import { categoryTitle } from './categoryLists.js';
import {
  BodyCell,
  CategoryIcon,
  HeadlineCell,
  NotificationItem,
  UnreadDot,
} from './Items/NotificationItem.js';
import { selectNotifications } from './selectors.js';
import { useOpenNotification } from './useOpenNotification.js';

const ofCategory = (notifications, category) =>
  notifications.filter(each => !category || each.category === category);

// Working out a date is slow on a phone, so it is done once a day, not once a row.
const withDayHeadings = (notifications, format) => {
  let dayStart;
  return notifications.flatMap(notification => {
    if (notification.createdAt >= dayStart) return [notification];
    const date = format.dateOf(notification.createdAt);
    dayStart = instantOf(date, '00:00', format.timeZone);
    return [{ id: date, heading: format.day(date) }, notification];
  });
};

export const NotificationsScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { submitAll } = useUserSession();
  const attempt = useAttempt();
  const format = useFormat();
  const open = useOpenNotification();
  const isWide = useIsWide();
  const { category } = route.params ?? {};
  const notifications = useRecordSelector(selectNotifications, category);
  const hasNotifications = useAll('notifications').length > 0;
  const unread = useWhere('notifications', { read: false });

  const items = useMemo(
    () => (isWide ? notifications : withDayHeadings(notifications, format)),
    [notifications, isWide, format],
  );

  const columns = [
    { width: 56, render: item => <CategoryIcon {...item} /> },
    {
      title: t('fieldNames.title'),
      render: ({ id }) => <HeadlineCell id={id} />,
    },
    {
      title: t('fieldNames.description'),
      flex: 2,
      render: ({ id }) => <BodyCell id={id} />,
    },
    {
      title: t('fieldNames.date'),
      width: 190,
      render: item => capitalise(format.dayAndTime(item.createdAt)),
    },
    { width: 32, render: item => <UnreadDot {...item} /> },
  ];

  const marks = ofCategory(unread, category).map(({ id }) => [
    markRead,
    { id, read: true },
  ]);
  const markAll = {
    icon: 'check-all',
    label: t('notifications.markAllRead'),
    onPress: () =>
      attempt(() => submitAll(marks), t('notifications.markedRead')),
  };

  return (
    <ListScreen
      title={t('menu.Notifications')}
      frame={{ action: marks.length > 0 ? markAll : undefined }}
      chips={
        hasNotifications &&
        [undefined, ...CATEGORIES].map(each => (
          <Chip
            key={each ?? 'all'}
            title={each ? categoryTitle(t, each) : t('notifications.all')}
            count={ofCategory(unread, each).length}
            isSelected={each === category}
            onPress={() => navigation.setParams({ category: each })}
          />
        ))
      }
      items={items}
      renderCard={({ id }) => <NotificationItem id={id} />}
      columns={columns}
      onOpen={open}
      empty={{
        icon: 'bell-sleep-outline',
        message: t(category ? 'notifications.noneHere' : 'notifications.none'),
        hint: t('notifications.noneHint'),
      }}
    />
  );
};
