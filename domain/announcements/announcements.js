import { z } from 'zod';
import { findNotificationIds } from '../notifications/targets.js';
import { isLead, isManager } from '../people/roles.js';
import { EVERYONE } from '../records/audience.js';
import { date, requiredText, uuid, withDefaults } from '../records/fields.js';
import { refuseFields } from '../records/refusal.js';
import { addDays } from '../time/dates.js';
import { dateAt } from '../time/zone.js';
import { findRecipientIds, isCurrent, isForEveryone } from './recipients.js';

export const ANNOUNCEMENT_LENGTH = 1000;

const MAX_DAY_COUNT = 366;

const findActive = records => records.where('announcements', { active: true });

const findActiveAtSite = ({ siteId }, records) =>
  findActive(records).filter(announcement => announcement.siteId === siteId);

/** Its audience follows the plan and the teams while it is `active`. */
export const announcements = {
  name: 'announcements',
  audience: (announcement, records) =>
    isForEveryone(announcement)
      ? EVERYONE
      : findRecipientIds(records, announcement),
  leadAudience: ({ authorId }) => [authorId],
  audienceDependencies: {
    assignments: findActiveAtSite,
    interventions: (intervention, records) =>
      intervention.adHoc ? findActiveAtSite(intervention, records) : [],
    users: ({ teamId }, records) =>
      findActive(records).filter(({ teamIds }) => teamIds?.includes(teamId)),
  },
  getRetentionDate: ({ until }) => until,
  isHighVolume: true,
  datedBy: { first: 'firstDay', last: 'until' },
  filters: ['siteId', 'teamId', 'authorId'],
};

/** The teams to which an announcement by `author` is limited, or null for no limit. */
export const getAddressedTeamIds = (records, author, teamId) => {
  if (teamId) return [teamId];
  if (isManager(author)) return null;
  const teams = records.where('teams', { supervisorId: author.id });
  return teams.map(({ id }) => id).sort();
};

const canAnnounce = ({ records, actor, input: { siteId, teamId } }) => {
  if (isManager(actor)) return true;
  if (!isLead(actor)) return false;
  return teamId
    ? records.get('teams', teamId)?.supervisorId === actor.id
    : Boolean(siteId);
};

const getUntilProblem = (until, firstDay) => {
  if (until < firstDay) return 'day_is_past';
  return until > addDays(firstDay, MAX_DAY_COUNT) && 'period_too_long';
};

export const createAnnouncement = {
  name: 'createAnnouncement',
  method: 'POST',
  entity: 'announcements',
  schema: withDefaults(
    {
      id: uuid,
      text: requiredText(ANNOUNCEMENT_LENGTH),
      until: date,
      siteId: uuid.nullable(),
      teamId: uuid.nullable(),
      photoId: uuid.nullable(),
    },
    { siteId: null, teamId: null, photoId: null },
  ),
  allows: canAnnounce,
  apply: ({ records, actor, input, time, timeZone, today }) => {
    const { id, siteId, teamId, until } = input;
    const firstDay = dateAt(time, timeZone);
    refuseFields({
      siteId: siteId && !records.get('sites', siteId) && 'unknown',
      teamId: teamId && !records.get('teams', teamId) && 'unknown',
      until: getUntilProblem(until, firstDay),
    });
    const announcement = {
      ...input,
      authorId: actor.id,
      teamIds: getAddressedTeamIds(records, actor, teamId),
      firstDay,
      active: true,
    };
    const notice = {
      findRecipientIds: latest => findRecipientIds(latest, announcement),
      holds: latest => isCurrent(latest.get('announcements', id), today),
      code: 'assignment.announced',
      params: { userId: actor.id },
      target: ['announcements', id],
    };
    return { save: { announcements: [announcement] }, notices: [notice] };
  },
};

export const endAnnouncement = {
  name: 'endAnnouncement',
  method: 'PATCH',
  entity: 'announcements',
  schema: z.object({ active: z.literal(false) }),
  skipsConflictCheck: true,
  allows: ({ actor, record }) =>
    isManager(actor) || (isLead(actor) && record.authorId === actor.id),
  apply: ({ records, record, today }) => {
    if (!isCurrent(record, today)) return {};
    return {
      save: { announcements: [{ ...record, active: false, until: today }] },
      remove: {
        notifications: findNotificationIds(records, 'announcements', record.id),
      },
    };
  },
};
