import { isAbsent } from '../requests/absences.js';
import { minutesBetween } from '../time/dates.js';
import { visitTimes } from './visits.js';

export const NO_START_MINUTES = 15;

/** The states that a lead must do something about, the most urgent first. */
export const ATTENTION_STATES = ['no_start', 'to_cover', 'missed'];

export const isStarted = (records, visit) =>
  Boolean(records.get('interventions', visit.id));

export const isUnavailable = (records, userId, date) =>
  records.get('users', userId)?.active === false ||
  isAbsent(records, userId, date);

/** planned, in_progress, paused, done, cancelled, no_start, missed or to_cover. */
export const visitState = (visit, { records, now, timeZone }) => {
  const { cancelled, createdAt, agentIds } = visit.assignment;
  const intervention = records.get('interventions', visit.id);
  if (intervention) return intervention.status;
  if (cancelled) return 'cancelled';

  const { startsAt, endsAt } = visitTimes(visit, timeZone);
  if (endsAt <= now) return endsAt <= createdAt ? 'planned' : 'missed';
  if (agentIds.some(userId => isUnavailable(records, userId, visit.date))) {
    return 'to_cover';
  }
  const isLate =
    startsAt < now && minutesBetween(startsAt, now) >= NO_START_MINUTES;
  return isLate ? 'no_start' : 'planned';
};
