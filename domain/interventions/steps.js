import { isLead } from '../people/roles.js';
import { newestFirst } from '../text/sorting.js';
import { dateAt, timeAt } from '../time/zone.js';
import {
  findLeadInterruption,
  getClockState,
  hasWorked,
  isClockOpen,
} from './clock.js';
import { isStop } from './events.js';
import { isStartTime } from './flags.js';
import { isClosed, isUnstartedVisit, workTimesOf } from './interventions.js';
import { cancelVisit, startVisit } from './startVisit.js';
import { changeStatus } from './status.js';
import { getUserWorkTime } from './workTimes.js';

/** The status that each step asks for. */
export const STEP_STATUSES = {
  start: 'in_progress',
  pause: 'paused',
  resume: 'in_progress',
  complete: 'done',
  finish: 'done',
  stopClocks: 'done',
};

const isStartOffered = (intervention, { now, timeZone }) => {
  const { plannedStart: startsAt, plannedEnd: endsAt, date } = intervention;
  if (startsAt) return isStartTime({ startsAt, endsAt }, now, timeZone);
  return !isClosed(intervention) || date === dateAt(now, timeZone);
};

const getOwnClockSteps = (intervention, workTime) => {
  const closingStep = isClosed(intervention) ? 'finish' : 'complete';
  const state = getClockState(workTime);
  if (state === 'running') return ['pause', closingStep];
  if (state === 'paused') return ['resume', closingStep];
  return findLeadInterruption(workTime) ? ['finish'] : [];
};

const getUnstartedCrewSteps = (intervention, context) => {
  const wasClosedByLead = intervention.history.some(
    entry => entry.inPlan || (entry.movesClocks && isClosed(entry)),
  );
  if (wasClosedByLead) return [];
  if (isStartOffered(intervention, context)) return ['start'];
  const isUnderWay = ['in_progress', 'paused'].includes(intervention.status);
  return isUnderWay ? ['complete'] : [];
};

const isPausedByLead = workTime =>
  findLeadInterruption(workTime)?.type === 'pause';

const getLeadSteps = (intervention, context) => {
  const crewTimes = workTimesOf(context.records, intervention);
  if (isClosed(intervention)) {
    return crewTimes.some(isClockOpen) ? ['stopClocks'] : [];
  }
  if (intervention.status === 'planned') {
    return isStartOffered(intervention, context) ? ['start'] : [];
  }
  if (intervention.status === 'in_progress') return ['pause', 'complete'];
  // A lead cannot end a break that an agent took.
  const canResume =
    crewTimes.some(isPausedByLead) || !crewTimes.some(hasWorked);
  return canResume ? ['resume', 'complete'] : ['complete'];
};

/** Returns the steps to offer the actor at `now`. The server accepts more, from late devices. */
export const getSteps = (intervention, context) => {
  const { records, actor } = context;
  const workTime = getUserWorkTime(records, intervention, actor.id);
  if (getClockState(workTime) !== 'idle' || workTime.events.some(isStop)) {
    return getOwnClockSteps(intervention, workTime);
  }
  if (intervention.agentIds.includes(actor.id)) {
    return getUnstartedCrewSteps(intervention, context);
  }
  return isLead(actor) ? getLeadSteps(intervention, context) : [];
};

/** Whether to offer "Cancel". A lead cancels an unstarted visit in the plan instead. */
export const canCancel = (intervention, context) => {
  if (isClosed(intervention)) return false;
  const isOnCrew = intervention.agentIds.includes(context.actor.id);
  return isUnstartedVisit(intervention)
    ? isOnCrew && isStartOffered(intervention, context)
    : isOnCrew || isLead(context.actor);
};

const getVisitFields = (intervention, timeZone) => ({
  assignmentId: intervention.assignmentId,
  date: intervention.date,
  visitSnapshot: {
    siteId: intervention.siteId,
    sectorId: intervention.sectorId,
    start: timeAt(intervention.plannedStart, timeZone),
    end: timeAt(intervention.plannedEnd, timeZone),
  },
});

/** Returns the `[command, fields]` of a tap for `status` on `intervention`, stored or not. */
export const buildStepWrite = (intervention, status, context, fields) => {
  const { id } = intervention;
  if (!isUnstartedVisit(intervention)) {
    return [changeStatus, { id, status, ...fields }];
  }
  const visitFields = getVisitFields(intervention, context.timeZone);
  return status === 'cancelled'
    ? [cancelVisit, { ...visitFields, status, ...fields }]
    : [startVisit, { ...visitFields, ...fields }];
};

/** The intervention on which this person's clock is running, if there is one. */
export const findRunningIntervention = (records, userId) => {
  const running = records
    .where('work-times', { userId })
    .filter(workTime => getClockState(workTime) === 'running');
  const [latest] = newestFirst(running, 'updatedAt');
  return latest && records.get('interventions', latest.interventionId);
};
