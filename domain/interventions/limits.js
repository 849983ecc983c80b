import { isLead } from '../people/roles.js';
import { getRemovalTime } from '../planning/history.js';
import { findVisit } from '../planning/visits.js';
import { refuseFields } from '../records/refusal.js';
import { countDaysBetween, minutesBetween } from '../time/dates.js';
import { dateAt } from '../time/zone.js';
import { isStartTime } from './flags.js';

const FORMER_CREW_DAYS = 7;
const MAX_EARLY_MIN = 24 * 60;

/**
 * Whether the actor was taken off this work recently enough that an offline
 * device may still show it: a visit must fall within 7 days of the removal.
 */
export const wasRecentlyOnCrew = (intervention, context) => {
  const { records, actor, timeZone } = context;
  const { adHoc, formerAgentIds, assignmentId, date } = intervention;
  if (adHoc) return formerAgentIds.includes(actor.id);

  const visit = findVisit(records, assignmentId, date);
  const removedAt = visit && getRemovalTime(visit, actor.id);
  return (
    Boolean(removedAt) &&
    countDaysBetween(dateAt(removedAt, timeZone), date) <= FORMER_CREW_DAYS
  );
};

/** Whether `instant` is more than 24 hours before the planned start. */
export const isTooEarly = ({ plannedStart }, instant) =>
  Boolean(plannedStart) &&
  minutesBetween(instant, plannedStart) > MAX_EARLY_MIN;

/** Refuses a first tap that is too early. Later taps are kept: the device's clock went back. */
export const refuseEarlyTap = (intervention, workTime, time) =>
  refuseFields({
    date:
      workTime.events.length === 0 &&
      isTooEarly(intervention, time) &&
      'too_early',
  });

/** Refuses an agent's cancellation as a first tap unless Start was offered: it would hide a missed visit. */
export const refuseUntimelyCancel = (plan, workTime, context) => {
  const { actor, time, timeZone } = context;
  if (isLead(actor) || workTime.events.length > 0) return;
  const slot = { startsAt: plan.plannedStart, endsAt: plan.plannedEnd };
  refuseFields({ date: !isStartTime(slot, time, timeZone) && 'not_startable' });
};
