import {
  findAnnouncementRead,
  isCurrent,
  isRecipient,
} from '@tidyround/domain/announcements/recipients';
import { newestFirst } from '@tidyround/domain/text/sorting';

/** The site's name, or else the team's, or else "Everyone". */
export const selectAddressee = (records, { siteId, teamId }, t) =>
  (records.get('sites', siteId) ?? records.get('teams', teamId))?.name ??
  t('announcements.everyone');

export const selectIsUnread = (records, announcement, { userId, today }) =>
  isCurrent(announcement, today) &&
  !findAnnouncementRead(records, announcement.id, userId) &&
  isRecipient(records, announcement, userId);

/** The user's unread announcements. With a `siteId`, those of other sites give way to all of its own. */
export const selectShownAnnouncements = (records, context) => {
  const { siteId, today } = context;
  return newestFirst(
    records
      .all('announcements')
      .filter(announcement =>
        siteId && announcement.siteId
          ? announcement.siteId === siteId && isCurrent(announcement, today)
          : selectIsUnread(records, announcement, context),
      ),
  );
};
