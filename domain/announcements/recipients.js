// Home imports this module, so it must build no schema.
import { isClosed } from '../interventions/interventions.js';
import { reaches } from '../people/roles.js';
import { getAssignedIds, lastsUntil } from '../planning/siteCrew.js';
import { isRepeating } from '../planning/visits.js';
import { audienceOf } from '../records/audience.js';

export const isForEveryone = ({ siteId, teamIds }) => !siteId && !teamIds;

export const isCurrent = ({ active, until }, today) => active && until >= today;

const findSiteRecipientIds = (records, announcement) => {
  const { siteId, teamIds, firstDay, until } = announcement;
  const filterByTeam = userIds =>
    teamIds
      ? userIds.filter(id => teamIds.includes(records.get('users', id)?.teamId))
      : userIds;
  // Whoever replaces a team member on a visit may come from another team.
  const getAddressedCrew = assignment =>
    !isRepeating(assignment) &&
    filterByTeam(assignment.formerAgentIds).length > 0
      ? assignment.agentIds
      : filterByTeam(assignment.agentIds);

  const plannedIds = records
    .where('assignments', { siteId, cancelled: false })
    .filter(each => each.date <= until && lastsUntil(each, firstDay))
    .flatMap(getAddressedCrew);
  const adHocIds = records
    .where('interventions', { siteId, adHoc: true }, [
      'agentIds',
      'createdBy',
      'status',
      'updatedAt',
    ])
    .filter(work => !isClosed(work) || work.updatedAt >= firstDay)
    .flatMap(getAssignedIds);
  return [...plannedIds, ...filterByTeam(adHocIds)];
};

const findMemberIds = (records, { teamIds }) =>
  (
    teamIds?.flatMap(teamId => records.where('users', { teamId })) ??
    records.all('users')
  ).map(({ id }) => id);

/**
 * The users whom `announcement` addresses, without its author. With a `siteId` they have
 * work there between its `firstDay` and `until`. With `teamIds` they are in those teams.
 */
export const findRecipientIds = (records, announcement) =>
  audienceOf(
    announcement.siteId
      ? findSiteRecipientIds(records, announcement)
      : findMemberIds(records, announcement),
  ).filter(id => id !== announcement.authorId);

export const isRecipient = (records, announcement, userId) =>
  isForEveryone(announcement)
    ? userId !== announcement.authorId
    : findRecipientIds(records, announcement).includes(userId);

export const getAnnouncementReadId = (announcementId, userId) =>
  `${announcementId}_${userId}`;

export const findAnnouncementRead = (records, announcementId, userId) =>
  records.get(
    'announcement-reads',
    getAnnouncementReadId(announcementId, userId),
  );

/**
 * Returns the `reads` of `announcement` and its `unreadUsers`: active recipients who joined
 * before it ended. A `viewer` other than its author gets only the people whom they lead.
 */
export const getReadStatus = (records, announcement, viewer) => {
  const { id, authorId, until } = announcement;
  const isVisible = userId =>
    viewer.id === authorId || reaches(records, viewer, userId);
  const reads = records
    .where('announcement-reads', { announcementId: id })
    .filter(({ userId }) => isVisible(userId));
  const unreadUsers = findRecipientIds(records, announcement)
    .filter(isVisible)
    .filter(userId => !findAnnouncementRead(records, id, userId))
    .map(userId => records.get('users', userId))
    .filter(user => user?.active && user.role)
    .filter(({ createdAt = until }) => createdAt.slice(0, 10) <= until);
  return { reads, unreadUsers };
};
