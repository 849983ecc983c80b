import { useEffect } from 'react';
import { useEngine } from '../Context/Engine.js';
import { useTranslation } from '../Context/Language.js';
import { toast } from '../Controls/Toasts.js';
import { useStableCallbacks } from '../Hooks/useStableCallbacks.js';
import { selectMe, selectRecords } from '../Redux/selectors.js';
import { useOpenNotification } from '../Screens/Notifications/useOpenNotification.js';

/** Opens the record behind a notification or a reminder that was tapped on the device. */
export const useNotificationTaps = () => {
  const { services, store } = useEngine();
  const { t } = useTranslation();
  const openNotification = useOpenNotification();

  const openMessage = message => {
    const state = store.getState();
    // Only the messages of a shared device have a `recipientId`.
    if (message.recipientId && message.recipientId !== selectMe(state).id) {
      toast(t('sharedPhone.forSomeoneElse'), 'warning');
      return;
    }
    // A reminder is no record, so there is nothing to mark as read.
    const read =
      selectRecords(state).get('notifications', message.id)?.read ?? true;
    openNotification({ ...message, read });
  };

  const { onTap } = useStableCallbacks({ onTap: openMessage });

  useEffect(() => services.notifier?.onTap(onTap), [services, onTap]);
};
