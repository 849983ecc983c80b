import { remindersFor } from '@tidyround/domain/notifications/reminders';
import { formatNotification } from '@tidyround/domain/notifications/wording';
import isEqual from 'fast-deep-equal';
import { createRecordSelector } from '../../Redux/createRecordSelector.js';
import { observeState } from '../../Redux/listeners.js';
import { selectLanguage, selectRecords } from '../../Redux/selectors.js';

const getStartOfHour = instant => `${instant.slice(0, 13)}:00:00.000Z`;

const buildReminders = (records, options) => {
  const { userId, now, locale, timeZone, clockOffset } = options;
  return remindersFor({ records, userId, now, timeZone }).map(reminder => ({
    ...reminder,
    ...formatNotification(reminder, { records, locale, timeZone }),
    // The system fires it by the device's own clock, however wrong.
    timestamp: Date.parse(reminder.dueAt) - clockOffset,
  }));
};

/**
 * Schedules the user's reminders on the device, so that they fire offline. They
 * are computed again only when an entity that they read changes, and at most
 * once an hour for the passing of time.
 */
export const scheduleReminders = userSession => {
  const { notifier, store, device, account } = userSession;
  if (!notifier) return;

  const getReminders = createRecordSelector(buildReminders);
  const selectReminders = state =>
    getReminders(selectRecords(state), {
      userId: account.user.id,
      now: getStartOfHour(device.now()),
      locale: selectLanguage(state),
      timeZone: account.timeZone,
      clockOffset: device.getSettings().clockOffset,
    });

  let scheduled;
  const schedule = reminders => {
    if (isEqual(reminders, scheduled)) return;
    scheduled = reminders;
    notifier.schedule(reminders);
  };
  observeState(store, selectReminders, schedule);
};
