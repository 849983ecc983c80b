import { markRead } from '@tidyround/domain/notifications/notifications';
import { useStore } from 'react-redux';
import { useRun } from '../../Hooks/useCommands.js';
import { useOpen } from '../../Navigation/useOpen.js';
import { selectMe, selectRecords } from '../../Redux/selectors.js';
import { getNotificationRoute } from './getNotificationRoute.js';

export const useOpenNotification = () => {
  const run = useRun();
  const open = useOpen();
  const store = useStore();
  return notification => {
    if (!notification.read) run(markRead, { id: notification.id, read: true });
    const state = store.getState();
    const context = { records: selectRecords(state), user: selectMe(state) };
    open(...getNotificationRoute(notification, context));
  };
};
