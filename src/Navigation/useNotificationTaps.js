import { useEffect, useRef } from 'react';
import { useEngine } from '../Context/Engine.js';
import { selectRecords } from '../Redux/selectors.js';
import { useOpenNotification } from '../Screens/Notifications/useOpenNotification.js';

/** Opens the record behind a notification or a reminder that was tapped on the device. */
export const useNotificationTaps = () => {
  const { services, store } = useEngine();
  const open = useRef(null);
  open.current = useOpenNotification();

  useEffect(
    () =>
      services.notifier?.onTap(message => {
        const records = selectRecords(store.getState());
        // A reminder is no record, so there is nothing to mark as read.
        const read = records.get('notifications', message.id)?.read ?? true;
        open.current({ ...message, read });
      }),
    [services, store],
  );
};
