import { useToday } from '../../Context/Clock.js';
import { useAll, useMe, useRecordSelector } from '../../Hooks/useRecords.js';
import { AnnouncementCard } from './AnnouncementCard.js';
import { selectShownAnnouncements } from './selectors.js';

const ShownAnnouncements = ({ siteId }) =>
  useRecordSelector(selectShownAnnouncements, {
    siteId,
    userId: useMe().id,
    today: useToday(),
  }).map(announcement => (
    <AnnouncementCard
      key={announcement.id}
      announcement={announcement}
      isWidget={!siteId}
    />
  ));

/** The announcements for Home, or for work at `siteId`. With none, no other module is loaded. */
export const AnnouncementCards = ({ siteId }) =>
  useAll('announcements').length > 0 && <ShownAnnouncements siteId={siteId} />;
