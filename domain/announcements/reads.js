import { z } from 'zod';
import { markTargetRead } from '../notifications/targets.js';
import { audienceOf, canRead } from '../records/audience.js';
import { uuid } from '../records/fields.js';
import { Refusal } from '../records/refusal.js';
import { announcements } from './announcements.js';
import { getAnnouncementReadId, isRecipient } from './recipients.js';

const getAnnouncement = ({ announcementId }, records) =>
  records.get('announcements', announcementId);

/** One user's "Understood". Its `createdAt` is the time of the tap. */
export const announcementReads = {
  name: 'announcement-reads',
  audience: ({ userId }) => [userId],
  leadAudience: (read, records) =>
    audienceOf(getAnnouncement(read, records)?.authorId),
  getRetentionDate: (read, records) =>
    getAnnouncement(read, records)?.until ?? read.createdAt.slice(0, 10),
  audienceDependencies: {
    announcements: ({ id, active }, records) =>
      active ? [] : records.where('announcement-reads', { announcementId: id }),
  },
  isHighVolume: true,
  filters: ['announcementId', 'userId'],
};

// An offline phone still shows the announcement after its user has left the team or the visit.
const wasRecipient = (records, { siteId, teamIds }, user) => {
  const wasInTeam =
    !teamIds ||
    [user, ...user.formerTeams].some(({ teamId }) => teamIds.includes(teamId));
  if (!siteId) return wasInTeam;
  return (
    wasInTeam &&
    records
      .where('assignments', { siteId }, ['agentIds', 'formerAgentIds'])
      .some(({ agentIds, formerAgentIds }) =>
        [...agentIds, ...formerAgentIds].includes(user.id),
      )
  );
};

const isAddressed = context => {
  const { records, actor, input } = context;
  const announcement = getAnnouncement(input, records);
  const user = records.get('users', actor.id);
  if (!announcement || !user) throw new Refusal('not_found');
  if (user.id === announcement.authorId) return false;
  if (isRecipient(records, announcement, user.id)) return true;
  if (wasRecipient(records, announcement, user)) return true;
  if (canRead(announcements, announcement, context)) return false;
  throw new Refusal('not_found');
};

export const acknowledgeAnnouncement = {
  name: 'acknowledgeAnnouncement',
  method: 'POST',
  entity: 'announcement-reads',
  schema: z.object({ announcementId: uuid }),
  allows: isAddressed,
  apply: ({ records, actor: { id: userId }, input: { announcementId } }) => {
    const id = getAnnouncementReadId(announcementId, userId);
    if (records.get('announcement-reads', id)) return { id };
    return {
      id,
      save: {
        'announcement-reads': [{ id, announcementId, userId }],
        notifications: markTargetRead(records, userId, [
          'announcements',
          announcementId,
        ]),
      },
    };
  },
};
