import { isAbsent } from '../requests/absences.js';
import { minutesBetween } from '../time/dates.js';
import { visitTimes, wasScheduledOn } from './visits.js';

export const NO_START_MINUTES = 15;

/** The states that a lead must do something about, the most urgent first. */
export const ATTENTION_STATES = ['no_start', 'to_cover', 'missed'];

export const isStarted = (records, visit) =>
  Boolean(records.get('interventions', visit.id));

export const isUnavailable = (records, userId, date) =>
  records.get('users', userId)?.active === false ||
  isAbsent(records, userId, date);

/** Whether `visit` had already ended when it was first scheduled. */
export const isBackdated = (visit, { records, timeZone }) => {
  const { id, seriesId, createdAt } = visit.assignment;
  const { endsAt } = visitTimes(visit, timeZone);
  if (createdAt < endsAt) return false;
  if (id === seriesId) return true;
  // A series edit moves existing visits to a part with a later `createdAt`.
  return !records
    .where('assignments', { seriesId })
    .some(part => part.createdAt < endsAt && wasScheduledOn(part, visit.date));
};

/** Returns planned, in_progress, paused, done, cancelled, no_start, missed or to_cover. */
export const getVisitState = (visit, { records, now, timeZone }) => {
  const { cancelled, agentIds } = visit.assignment;
  const intervention = records.get('interventions', visit.id);
  if (intervention) return intervention.status;
  if (cancelled) return 'cancelled';

  const { startsAt, endsAt } = visitTimes(visit, timeZone);
  if (endsAt <= now) {
    return isBackdated(visit, { records, timeZone }) ? 'planned' : 'missed';
  }
  if (agentIds.some(userId => isUnavailable(records, userId, visit.date))) {
    return 'to_cover';
  }
  const isLate =
    startsAt < now && minutesBetween(startsAt, now) >= NO_START_MINUTES;
  return isLate ? 'no_start' : 'planned';
};
