import notifee, { EventType } from '@notifee/react-native';
import { reportError } from './crashReports.js';

const heard = new Set();
let listener;
let waiting;

const deliver = () => {
  if (!listener || !waiting) return;
  const message = JSON.parse(waiting);
  waiting = undefined;
  listener(message);
};

// The tap that starts the app is told twice: as an event, and as what opened it.
const hear = tap => {
  const message = tap?.notification?.data?.message;
  if (!message || heard.has(message)) return;
  heard.add(message);
  waiting = message;
  deliver();
};

const hearEvent = async ({ type, detail }) => {
  if (type === EventType.PRESS) hear(detail);
};

notifee.onForegroundEvent(hearEvent);
notifee.onBackgroundEvent(hearEvent);

/** Hands over each tapped message, also one from before the screens were ready. */
export const onTap = open => {
  listener = open;
  deliver();
  notifee.getInitialNotification().then(hear, reportError);
  return () => {
    listener = undefined;
  };
};

export const forgetTap = () => {
  waiting = undefined;
};
