import { getClockState } from '../interventions/clock.js';
import { getVisitIntervention } from '../interventions/visitInterventions.js';
import { getSteps, findRunningIntervention } from '../interventions/steps.js';
import { sortBy } from '../text/sorting.js';
import { minutesBetween } from '../time/dates.js';
import { isUnavailable } from './attendance.js';
import { isClosedState } from './closedDays.js';
import { hasEnded, lastDayOf } from './visits.js';
import { needsAttention } from './visitState.js';

const ACTIVE_STATES = ['in_progress', 'paused'];

// A longer pause is not a break, and must not hide the next visit's Start button.
const MAX_BREAK_MINUTES = 8 * 60;

const getLastEventTime = ({ events }) => events.at(-1).at;

const findPausedIntervention = ({ records, actor, now }) => {
  const pausedTimes = records
    .where('work-times', { userId: actor.id })
    .filter(
      workTime =>
        getClockState(workTime) === 'paused' &&
        minutesBetween(getLastEventTime(workTime), now) < MAX_BREAK_MINUTES,
    );
  const latest = sortBy(pausedTimes, getLastEventTime).at(-1);
  return records.get('interventions', latest?.interventionId);
};

/** The intervention, planned or ad-hoc, on which the actor is working or taking a break. */
export const findActiveIntervention = context =>
  findRunningIntervention(context.records, context.actor.id) ??
  findPausedIntervention(context);

/** The first of the time-ordered `visits` that the actor can start. Ended visits rank last. */
export const findNextVisit = (visits, context) => {
  const { records, actor } = context;
  const startableVisits = visits.filter(
    visit =>
      visit.assignment.agentIds.includes(actor.id) &&
      visit.state !== 'cancelled' &&
      !isClosedState(visit.state) &&
      !isUnavailable(records, actor.id, visit.date) &&
      getSteps(getVisitIntervention(visit, context), context).includes('start'),
  );
  return (
    startableVisits.find(visit => !hasEnded(visit, context)) ??
    startableVisits[0]
  );
};

const isOngoing = (visit, context) =>
  ACTIVE_STATES.includes(visit.state) || !hasEnded(visit, context);

/** Keeps the `visits` dated today, and earlier ones that are active or have not ended. */
export const filterTodaysVisits = (visits, context) =>
  visits.filter(
    visit =>
      visit.date === context.today ||
      (visit.date < context.today && isOngoing(visit, context)),
  );

/** Whether `visit` is last night's shift, and is ongoing or needs attention. */
export const isCarriedOver = (visit, context) =>
  visit.date < context.today &&
  lastDayOf(visit) === context.today &&
  (isOngoing(visit, context) || needsAttention(visit));
