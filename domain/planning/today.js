import { interventionOf } from '../interventions/startVisit.js';
import { stepsFor } from '../interventions/steps.js';
import { sortBy } from '../text/sorting.js';
import { isUnavailable } from './visitState.js';
import { visitTimes } from './visits.js';

const UNDER_WAY = ['in_progress', 'paused'];

// A running clock comes first, then a paused one, then what is still to start.
const URGENCY = { pause: 1, resume: 2, start: 3 };
const LATE_START = 4;

const hasEnded = (visit, { now, timeZone }) =>
  visitTimes(visit, timeZone).endsAt <= now;

const urgencyOf = (visit, context) => {
  const { records, actor } = context;
  if (!visit.assignment.agentIds.includes(actor.id)) return undefined;
  const [step] = stepsFor(interventionOf(visit, context), context);
  if (step !== 'start') return URGENCY[step];
  if (isUnavailable(records, actor.id, visit.date)) return undefined;
  return hasEnded(visit, context) ? LATE_START : URGENCY.start;
};

/**
 * From the visits of yesterday to tomorrow, with their states: today's `visits`
 * and last night's until they end, those of them that are `expected`, and the
 * `current` one for the actor to work on.
 */
export const todaysVisits = (nearby, context) => {
  const { today } = context;
  const goesOn = visit =>
    UNDER_WAY.includes(visit.state) || !hasEnded(visit, context);
  const visits = nearby.filter(
    visit => visit.date === today || (visit.date < today && goesOn(visit)),
  );
  const urgency = visit => urgencyOf(visit, context);
  const [current] = sortBy(
    nearby.filter(urgency),
    visit => urgency(visit) + visit.date + visit.assignment.start,
  );
  const expected = visits.filter(({ state }) => state !== 'cancelled');
  return { visits, expected, current };
};
