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

// Android drops an exact alarm that the user has not allowed. The other kind may be late.
const triggerAt = (timestamp, settings) => ({
  type: TriggerType.TIMESTAMP,
  timestamp,
  ...(settings.android.alarm === AndroidNotificationSetting.ENABLED && {
    alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
  }),
});

let reminders;

const setTriggers = inTurn(async () => {
  const settings = await notifee.getNotificationSettings();
  if (!reminders || !isAllowed(settings)) return;
  const missing = new Map(reminders.map(each => [JSON.stringify(each), each]));
  for (const { notification } of await notifee.getTriggerNotifications()) {
    if (!missing.delete(notification.data?.message))
      await notifee.cancelTriggerNotification(notification.id);
  }
  for (const reminder of missing.values()) {
    if (reminder.timestamp <= Date.now()) continue;
    await notifee.createTriggerNotification(
      toNotifee(reminder),
      triggerAt(reminder.timestamp, settings),
    );
  }
});

// The user may have allowed notifications in the system's settings meanwhile.
onForeground(setTriggers);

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
    notifee.requestPermission().then(setTriggers, reportError),

  show: inTurn(async message => {
    if (isAllowed(await notifee.getNotificationSettings()))
      await notifee.displayNotification(toNotifee(message));
  }),

  withdraw: inTurn(id => notifee.cancelDisplayedNotification(id)),

  setBadge: inTurn(count => notifee.setBadgeCount(count)),

  /** Replaces the messages that wait for their `timestamp`. */
  schedule: messages => {
    reminders = messages;
    return setTriggers();
  },

  clear: () => {
    reminders = undefined;
    forgetTap();
    notifier.setBadge(0);
    return inTurn(() => notifee.cancelAllNotifications())();
  },
};
