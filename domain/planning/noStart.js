import { responsibleLeadIds } from '../people/roles.js';
import { minutesBetween } from '../time/dates.js';
import {
  NO_START_MINUTES,
  getAttendance,
  isUnavailable,
} from './attendance.js';
import { visitTimes } from './visits.js';

// After an outage, an alert for a visit that ended long ago is of no use.
const MAX_MINUTES_AFTER_END = 180;

/** Whether a missing start on `visit` would be reported at `now`. */
export const isInAlertWindow = (visit, { now, timeZone }) => {
  const { startsAt, endsAt } = visitTimes(visit, timeZone);
  return (
    minutesBetween(startsAt, now) >= NO_START_MINUTES &&
    minutesBetween(endsAt, now) < MAX_MINUTES_AFTER_END
  );
};

/** The available crew members whose start on `visit` is overdue. */
export const findMissingUserIds = (visit, context) =>
  getAttendance(visit, context)
    .filter(({ state }) => state === 'no_start' || state === 'missed')
    .map(({ userId }) => userId)
    .filter(userId => !isUnavailable(context.records, userId, visit.date));

/** Builds one notice per responsible lead, which names the first of their `userIds`. */
export const buildNoStartNotices = (records, visit, userIds) => {
  const { id, siteId, start } = visit.assignment;
  const userIdsByLead = new Map();
  for (const userId of userIds) {
    for (const leadId of responsibleLeadIds(records, userId)) {
      if (!userIdsByLead.has(leadId)) userIdsByLead.set(leadId, userId);
    }
  }
  return [...userIdsByLead].map(([leadId, userId]) => ({
    to: [leadId],
    code: 'assignment.noStart',
    params: { siteId, userId, date: visit.date, start },
    target: ['assignments', id],
  }));
};
