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

// Anything older, and any more at once, waits in the Notifications list.
const NEWS_MINUTES = 7 * 24 * 60;
const MOST_AT_ONCE = 20;

const selectNotifications = state =>
  state.records.isFilled && selectRecords(state).all('notifications');

const channelsIn = language =>
  CATEGORIES.map(id => ({
    id,
    name: translatorFor(language)(`phoneChannels.${id}`),
  }));

/** Shows each new notification on the device once, and takes it back when it is read or gone. */
export const announce = ({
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
  let seen;

  const compare = notifications => {
    if (!notifications) return;
    const since = addMinutes(now(), -NEWS_MINUTES);
    const recent = notifications.filter(({ createdAt }) => createdAt > since);
    const before = seen;
    seen = Object.fromEntries(recent.map(({ id, read }) => [id, !read]));
    if (isEqual(seen, before)) return;
    keyValueStorage.set([[key, seen]]).catch(reportError);

    // Just signed in: the user has their work before them, and none of it is news.
    if (!before) {
      notifier.askPermission();
      return;
    }
    const news = recent.filter(({ id, read }) => !read && !(id in before));
    sortBy(news, ({ createdAt }) => createdAt)
      .slice(-MOST_AT_ONCE)
      .forEach(notification => notifier.show(notification));
    Object.keys(before)
      .filter(id => before[id] && !seen[id])
      .forEach(id => notifier.withdraw(id));
  };

  const nameChannels = language => notifier.nameChannels(channelsIn(language));
  observeState(store, selectLanguage, nameChannels);
  observeState(store, selectUnreadCount, notifier.setBadge);
  keyValueStorage.get(key).then(stored => {
    seen = stored;
    if (!signal.aborted) observeState(store, selectNotifications, compare);
  }, reportError);
};
