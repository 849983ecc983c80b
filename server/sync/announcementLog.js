import { concerns } from './announcements.js';

// Stamps follow the time in milliseconds.
const RETENTION_MS = 3 * 60_000;

/** Each organisation's recent announcements, which must be added in commit order. */
export const createAnnouncementLog = () => {
  const announcementsByOrg = new Map();
  const getAnnouncements = orgId => announcementsByOrg.get(orgId) ?? [];

  const addAnnouncement = announcement => {
    const announcements = getAnnouncements(announcement.orgId);
    announcements.push(announcement);
    while (announcements[0].stamp < announcement.stamp - RETENTION_MS) {
      announcements.shift();
    }
    announcementsByOrg.set(announcement.orgId, announcements);
  };

  /** Whether a logged commit after `stamp` concerns `caller`. */
  const hasChanges = (caller, stamp) =>
    getAnnouncements(caller.actor.orgId).some(
      announcement =>
        announcement.stamp > stamp && concerns(announcement, caller),
    );

  /** Whether the log has every commit after `stamp`, and none concerns `caller`. */
  const isUpToDate = (caller, stamp) => {
    const announcements = getAnnouncements(caller.actor.orgId);
    return (
      announcements.length > 0 &&
      announcements[0].stamp <= stamp &&
      announcements.at(-1).stamp >= caller.clock.stamp &&
      !hasChanges(caller, stamp)
    );
  };

  return {
    addAnnouncement,
    hasChanges,
    isUpToDate,
    clear: () => announcementsByOrg.clear(),
  };
};
