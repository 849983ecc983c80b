import { CATEGORIES } from '@tidyround/domain/notifications/categories';
import { sortBy } from '@tidyround/domain/text/sorting';
import { addMinutes } from '@tidyround/domain/time/dates';
import { translatorFor } from '@tidyround/domain/translations/translator';
import isEqual from 'fast-deep-equal';
import { observeState } from '../../Redux/listeners.js';
import {
  selectLanguage,
  selectRecords,
  selectUnreadCount,
} from '../../Redux/selectors.js';
import { CACHE } from '../Storage/keyValueStorage.js';

// Notifications beyond either limit show only in the Notifications list.
const MAX_AGE_MINUTES = 7 * 24 * 60;
const MAX_SHOWN_COUNT = 20;

const selectNotifications = state =>
  state.records.isFilled && selectRecords(state).all('notifications');

const buildChannels = language =>
  CATEGORIES.map(id => ({
    id,
    name: translatorFor(language)(`phoneChannels.${id}`),
  }));

/** Shows each new notification on the device once, and withdraws it when it is read or gone. */
export const showNotifications = ({
  services,
  notifier,
  store,
  keyValueStorage,
  keyOf,
  now,
  signal,
}) => {
  const { reportError } = services;
  if (!notifier) return;
  const key = keyOf(CACHE, 'announced');
  // Whether each recent notification was unread when last seen, by id.
  let isUnreadById;

  const updateShownNotifications = notifications => {
    if (!notifications) return;
    const since = addMinutes(now(), -MAX_AGE_MINUTES);
    const recent = notifications.filter(({ createdAt }) => createdAt > since);
    const previous = isUnreadById;
    isUnreadById = Object.fromEntries(
      recent.map(({ id, read }) => [id, !read]),
    );
    if (isEqual(isUnreadById, previous)) return;
    keyValueStorage.set([[key, isUnreadById]]).catch(reportError);

    // The first sync after a sign-in brings the whole history, so none of it is shown.
    if (!previous) {
      notifier.askPermission();
      return;
    }
    const newNotifications = recent.filter(
      ({ id, read }) => !read && !(id in previous),
    );
    sortBy(newNotifications, ({ createdAt }) => createdAt)
      .slice(-MAX_SHOWN_COUNT)
      .forEach(notification => notifier.show(notification));
    Object.keys(previous)
      .filter(id => previous[id] && !isUnreadById[id])
      .forEach(id => notifier.withdraw(id));
  };

  const setChannelNames = language =>
    notifier.nameChannels(buildChannels(language));
  observeState(store, selectLanguage, setChannelNames);
  observeState(store, selectUnreadCount, notifier.setBadge);
  keyValueStorage.get(key).then(stored => {
    isUnreadById = stored;
    if (!signal.aborted)
      observeState(store, selectNotifications, updateShownNotifications);
  }, reportError);
};
