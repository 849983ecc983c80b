import { isLead } from '../people/roles.js';
import { newestFirst } from '../text/sorting.js';
import { clockState } from './clock.js';
import { isStartTime } from './flags.js';
import { isClosed } from './interventions.js';
import { workTimeOf } from './workTimes.js';

/** The status that each step asks for. */
export const STEP_STATUSES = {
  start: 'in_progress',
  pause: 'paused',
  resume: 'in_progress',
  complete: 'done',
  finish: 'done',
};

const TOGGLES = { running: 'pause', in_progress: 'pause', paused: 'resume' };

const mayStart = ({ plannedStart, plannedEnd }, { now, timeZone }) =>
  !plannedStart ||
  isStartTime({ startsAt: plannedStart, endsAt: plannedEnd }, now, timeZone);

/** The steps to offer this person now. The server accepts more, from late phones. */
export const stepsFor = (intervention, context) => {
  const { records, actor } = context;
  const clock = clockState(workTimeOf(records, intervention, actor.id).events);
  if (TOGGLES[clock]) {
    return [TOGGLES[clock], isClosed(intervention) ? 'finish' : 'complete'];
  }

  const isOnCrew = intervention.agentIds.includes(actor.id);
  if (isClosed(intervention) || clock === 'stopped') return [];
  if (!isOnCrew && !isLead(actor)) return [];
  if (intervention.status === 'planned') {
    return mayStart(intervention, context) ? ['start'] : [];
  }
  if (!isOnCrew) return [TOGGLES[intervention.status], 'complete'];
  return [mayStart(intervention, context) ? 'start' : 'complete'];
};

/** The intervention on which this person's clock is running, if there is one. */
export const runningInterventionOf = (records, userId) => {
  const running = records
    .where('work-times', { userId })
    .filter(({ events }) => clockState(events) === 'running');
  const [latest] = newestFirst(running, 'updatedAt');
  return records.get('interventions', latest?.interventionId);
};
