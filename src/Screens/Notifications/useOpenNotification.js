import { markRead } from '@tidyround/domain/notifications/notifications';
import { useRun } from '../../Hooks/useCommands.js';
import { RECORD_SCREENS } from '../../Navigation/recordScreens.js';
import { useOpen } from '../../Navigation/useOpen.js';
import { CATEGORY_LISTS } from './categoryLists.js';

/** `[screen, params]`: the record, or its list when the notice sums up several. */
const getNotificationRoute = notification => {
  const { category, code, params, targetType, targetId } = notification;
  if (targetType === 'hours') return ['HoursReview'];
  const detail = RECORD_SCREENS[targetType]?.detail;
  if (!detail || code === `${category}.several`)
    return [CATEGORY_LISTS[category]];
  const day = targetType === 'assignments' && params.date;
  return [detail, { id: targetId, ...(day && { date: day }) }];
};

export const useOpenNotification = () => {
  const run = useRun();
  const open = useOpen();
  return notification => {
    if (!notification.read) run(markRead, { id: notification.id, read: true });
    open(...getNotificationRoute(notification));
  };
};
