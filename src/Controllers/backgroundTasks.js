import { showNotifications } from './Notifier/showNotifications.js';
import { scheduleReminders } from './Notifier/scheduleReminders.js';
import { prefetchPhotos } from './Photos/prefetchPhotos.js';
import { listenForPush } from './push.js';

/**
 * Work that runs beside sync while a user is signed in, in one tab only. Each
 * takes the user session. Closing it aborts its `signal` and removes the listeners
 * of its `store`.
 */
export const BACKGROUND_TASKS = [
  showNotifications,
  scheduleReminders,
  listenForPush,
  prefetchPhotos,
];
