import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { remindersFor } from '@tidyround/domain/notifications/reminders';
import { wordNotification } from '@tidyround/domain/notifications/wording';
import isEqual from 'fast-deep-equal';
import { selectLanguage, selectRecords } from '../../Redux/selectors.js';
import { watch } from '../../Redux/watch.js';

/** Keeps the device's own reminders in step with the records, so that they ring with no signal. */
export const remind = ({ services, store, account, now, signal }) => {
  const { notifier } = services;
  if (!notifier) return;
  const { user, timeZone } = account;

  const selectMessages = createSelector(
    selectRecords,
    selectLanguage,
    state => state.device.clockOffset,
    // Time alone changes them too, so each sync is a reason to look again.
    state => state.sync.lastSyncedAt,
    (records, locale, clockOffset) =>
      remindersFor({ records, userId: user.id, now: now(), timeZone }).map(
        reminder => ({
          ...reminder,
          ...wordNotification(reminder, { records, locale, timeZone }),
          // The device rings by its own clock, however wrong.
          timestamp: Date.parse(reminder.dueAt) - clockOffset,
        }),
      ),
    { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: isEqual } },
  );

  watch(store, selectMessages, notifier.schedule, signal);
};
