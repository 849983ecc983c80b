const EVENT_NAME = 'app.notifee.notification-event';
const EVENT_TYPE_PRESS = 1;
const NOTIFICATION_TYPE_DISPLAYED = 1;
const EXACT_ALARM_TYPES = [2, 3, 4];

export const createNotificationModules = (
  phone,
  { emitEvent, runHeadlessTask },
) => {
  const { displayedNotifications, triggerNotifications, notificationChannels } =
    phone;

  const getNotificationSettings = async () => ({
    authorizationStatus: Number(phone.hasNotificationPermission),
    android: { alarm: Number(phone.hasExactAlarmPermission) },
    ios: {},
  });

  phone.pressNotification = notification => {
    displayedNotifications.delete(notification.id);
    if (!phone.isIos && !notification.android.pressAction) return;
    const event = { type: EVENT_TYPE_PRESS, detail: { notification } };
    if (phone.appState === 'active') emitEvent(EVENT_NAME, event);
    else if (phone.isIos) emitEvent(`${EVENT_NAME}-background`, event);
    else runHeadlessTask(EVENT_NAME, event);
    phone.setAppState('active');
  };

  return {
    NotifeeApiModule: {
      ANDROID_API_LEVEL: 36,
      getNotificationSettings,
      requestPermission: () => {
        phone.notificationRequestCount += 1;
        phone.hasNotificationPermission = phone.grantsNotificationRequest;
        return getNotificationSettings();
      },
      createChannels: async channels =>
        channels.forEach(({ id, name }) => notificationChannels.set(id, name)),

      displayNotification: async notification => {
        const { id, android } = notification;
        const hasChannel =
          phone.isIos || notificationChannels.has(android.channelId);
        if (!phone.hasNotificationPermission || !hasChannel) return;
        displayedNotifications.set(id, notification);
        phone.displayCount += 1;
      },
      cancelDisplayedNotification: async id =>
        displayedNotifications.delete(id),
      // As on Android, every call returns the same notification.
      getInitialNotification: async () =>
        phone.initialNotification && {
          notification: phone.initialNotification,
        },

      createTriggerNotification: async (notification, trigger) => {
        const isDropped = phone.isIos
          ? !phone.hasNotificationPermission
          : EXACT_ALARM_TYPES.includes(trigger.alarmManager?.type) &&
            !phone.hasExactAlarmPermission;
        if (!isDropped)
          triggerNotifications.set(notification.id, { notification, trigger });
      },
      getTriggerNotifications: async () => [...triggerNotifications.values()],
      cancelTriggerNotification: async id => triggerNotifications.delete(id),
      openAlarmPermissionSettings: async () => {
        phone.openedSettings = 'alarms';
      },

      cancelAllNotificationsWithIds: async (ids, type) => {
        const notifications =
          type === NOTIFICATION_TYPE_DISPLAYED
            ? displayedNotifications
            : triggerNotifications;
        ids.forEach(id => notifications.delete(id));
      },
      cancelAllNotifications: async () => {
        displayedNotifications.clear();
        triggerNotifications.clear();
      },
      setBadgeCount: async () => {},
    },
  };
};
