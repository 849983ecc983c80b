import { responsibleLeadIds } from '../people/roles.js';
import { minutesBetween } from '../time/dates.js';
import {
  NO_START_MINUTES,
  isBackdated,
  isStarted,
  isUnavailable,
} from './visitState.js';
import { visitTimes } from './visits.js';

// After an outage, news of a visit that ended long ago helps nobody.
const STALE_MINUTES = 180;

/** Builds one notice per responsible lead if the start of `visit` is overdue. */
export const buildNoStartNotices = (visit, { records, now, timeZone }) => {
  const { id, siteId, start, agentIds, cancelled } = visit.assignment;
  const { startsAt, endsAt } = visitTimes(visit, timeZone);
  const isDue =
    minutesBetween(startsAt, now) >= NO_START_MINUTES &&
    minutesBetween(endsAt, now) < STALE_MINUTES &&
    !isBackdated(visit, { records, timeZone });
  if (!isDue || cancelled || isStarted(records, visit)) return [];

  const agentByLead = new Map(
    agentIds
      .filter(userId => !isUnavailable(records, userId, visit.date))
      .flatMap(userId =>
        responsibleLeadIds(records, userId).map(leadId => [leadId, userId]),
      )
      .reverse(),
  );
  return [...agentByLead].map(([leadId, userId]) => ({
    to: [leadId],
    code: 'assignment.noStart',
    params: { siteId, userId, date: visit.date, start },
    target: ['assignments', id],
  }));
};
