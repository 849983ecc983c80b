import { MOST_REMINDERS } from '@tidyround/domain/notifications/reminders';
import { sortBy } from '@tidyround/domain/text/sorting';
import { translatorFor } from '@tidyround/domain/translations/translator';
import { selectMe } from '../../Redux/selectors.js';

// Their titles hold at most a time of day.
const CODES_WITH_PUBLIC_TITLE = ['reminder.visit', 'reminder.clock'];

/** Returns `message` as anyone who holds the device may read it. */
const redactMessage = (message, { id, displayName, locale }) => ({
  ...message,
  recipientId: id,
  title: displayName,
  body: CODES_WITH_PUBLIC_TITLE.includes(message.code)
    ? message.title
    : translatorFor(locale)('sharedPhone.notice'),
});

/**
 * Shares the platform's one notifier between user sessions. It merges their
 * reminders and badges, and redacts every message while `isShared()`.
 */
export const createDeviceNotifier = ({ notifier }, isShared) => {
  const entriesByUserId = new Map();
  const listEntries = () => [...entriesByUserId.values()];

  const listReminders = ({ reminders, getUser }) =>
    isShared()
      ? reminders.map(reminder => ({
          ...redactMessage(reminder, getUser()),
          // The members of a crew have the same visit.
          id: `${reminder.id} ${getUser().id}`,
        }))
      : reminders;

  const scheduleAll = () => {
    const reminders = listEntries().flatMap(listReminders);
    notifier.schedule(
      sortBy(reminders, ({ dueAt }) => dueAt).slice(0, MOST_REMINDERS),
    );
  };

  const updateBadge = () =>
    notifier.setBadge(
      listEntries().reduce((sum, { unreadCount }) => sum + unreadCount, 0),
    );

  return {
    /** Returns the notifier for the user of `store`, if the platform has one. */
    addUser: store => {
      if (!notifier) return undefined;
      const getUser = () => selectMe(store.getState());
      const entry = { getUser, reminders: [], unreadCount: 0 };
      entriesByUserId.set(getUser().id, entry);
      return {
        ...notifier,
        show: message =>
          notifier.show(
            isShared() ? redactMessage(message, getUser()) : message,
          ),
        schedule: reminders => {
          entry.reminders = reminders;
          scheduleAll();
        },
        setBadge: unreadCount => {
          entry.unreadCount = unreadCount;
          updateBadge();
        },
      };
    },

    removeUser: userId => {
      if (!entriesByUserId.delete(userId)) return;
      scheduleAll();
      updateBadge();
    },

    /** Withdraws every message and words the reminders again, after `isShared()` has changed. */
    reset: () => {
      if (!notifier) return;
      notifier.clear();
      scheduleAll();
      updateBadge();
    },
  };
};
