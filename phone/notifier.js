import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import { Mutex } from 'async-mutex';
import { Platform } from 'react-native';
import { lightColors } from '../src/Themes/colors.js';
import { reportError } from './crashReports.js';
import { onForeground } from './foreground.js';
import { forgetTap, onTap } from './notificationTaps.js';

// One after another, so that nothing can show after the sign-out that clears it.
const mutex = new Mutex();
const inTurn =
  work =>
  (...args) =>
    mutex.runExclusive(() => work(...args)).catch(reportError);

// Android reads a notification's text as HTML.
const asText = text =>
  Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
    : text;

const toNotifee = message => ({
  id: message.id,
  title: asText(message.title),
  body: asText(message.body),
  data: { message: JSON.stringify(message) },
  android: {
    channelId: message.category,
    smallIcon: 'ic_notification',
    color: lightColors.brand,
    pressAction: { id: 'default' },
    onlyAlertOnce: true,
    showTimestamp: true,
    ...(message.body && {
      style: { type: AndroidStyle.BIGTEXT, text: asText(message.body) },
    }),
  },
  ios: { sound: 'default', threadId: message.category },
});

const isAllowed = ({ authorizationStatus }) =>
  authorizationStatus >= AuthorizationStatus.AUTHORIZED;

// Android drops an exact alarm without the permission. Both types fire during Doze.
const getAlarmType = settings =>
  settings.android.alarm === AndroidNotificationSetting.ENABLED
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;

const getMissingPermission = settings => {
  if (!isAllowed(settings)) return 'notifications';
  return settings.android.alarm === AndroidNotificationSetting.DISABLED
    ? 'alarms'
    : null;
};

let reminders;
let scheduledAlarmType;

const syncTriggers = inTurn(async () => {
  const settings = await notifee.getNotificationSettings();
  if (!reminders || !isAllowed(settings)) return;
  const expected = new Map(
    reminders.map(reminder => [JSON.stringify(reminder), reminder]),
  );

  const upcomingIds = new Set(
    reminders
      .filter(({ timestamp }) => timestamp > Date.now())
      .map(({ id }) => id),
  );

  // Creating a trigger replaces the one with its id. Cancelling first would race with it.
  const scheduledKeys = new Set();
  for (const { notification } of await notifee.getTriggerNotifications()) {
    const key = notification.data?.message;
    if (expected.has(key)) scheduledKeys.add(key);
    else if (!upcomingIds.has(notification.id))
      await notifee.cancelTriggerNotification(notification.id);
  }

  // A force-stop or a revoked permission cancels alarms that Notifee still lists,
  // so each process creates every trigger once, and again if the alarm type changes.
  const alarmType = getAlarmType(settings);
  if (alarmType !== scheduledAlarmType) scheduledKeys.clear();

  for (const [key, reminder] of expected) {
    if (scheduledKeys.has(key) || reminder.timestamp <= Date.now()) continue;
    await notifee.createTriggerNotification(toNotifee(reminder), {
      type: TriggerType.TIMESTAMP,
      timestamp: reminder.timestamp,
      alarmManager: { type: alarmType },
    });
  }
  scheduledAlarmType = alarmType;
});

// The user may have changed a permission in the system settings.
onForeground(syncTriggers);

/** A message is `{ id, category, title, body }` and more: a tap hands it back whole. */
export const notifier = {
  onTap,
  settled: () => mutex.runExclusive(() => {}),

  nameChannels: inTurn(channels =>
    notifee.createChannels(
      channels.map(each => ({ ...each, importance: AndroidImportance.HIGH })),
    ),
  ),

  // Out of turn: the question may stay open for as long as the user likes.
  askPermission: () =>
    notifee.requestPermission().then(syncTriggers, reportError),

  /** Calls `listener` with 'notifications', 'alarms' or null, now and on each return to the app. */
  observeMissingPermission: listener => {
    const readPermission = () =>
      notifee
        .getNotificationSettings()
        .then(getMissingPermission)
        .then(listener, reportError);
    readPermission();
    return onForeground(readPermission);
  },

  openAlarmSettings: () =>
    notifee.openAlarmPermissionSettings().catch(reportError),

  show: inTurn(async message => {
    if (isAllowed(await notifee.getNotificationSettings()))
      await notifee.displayNotification(toNotifee(message));
  }),

  withdraw: inTurn(id => notifee.cancelDisplayedNotification(id)),

  setBadge: inTurn(count => notifee.setBadgeCount(count)),

  /** Replaces the messages that wait for their `timestamp`. */
  schedule: messages => {
    reminders = messages;
    return syncTriggers();
  },

  restoreReminders: syncTriggers,

  clear: () => {
    reminders = undefined;
    forgetTap();
    notifier.setBadge(0);
    return inTurn(() => notifee.cancelAllNotifications())();
  },
};
