import { reaches } from '../people/roles.js';
import {
  getAttendance,
  getWorkStatus,
  hasStarted,
  isUnavailable,
} from './attendance.js';
import { isBackdated } from './history.js';
import { MAX_DATE, visitTimes } from './visits.js';

/** The states that a lead must do something about, the most urgent first. */
export const ATTENTION_STATES = [
  'no_start',
  'to_cover',
  'missed',
  'to_reschedule',
];

/** Whether `visit` has an intervention that was started or closed. */
export const isStarted = (records, visit) =>
  (records.get('interventions', visit.id)?.status ?? 'planned') !== 'planned';

const lacksCrew = (records, { date, assignment: { agentIds } }) =>
  agentIds.length === 0 ||
  agentIds.some(userId => isUnavailable(records, userId, date));

/** Returns a status of `getWorkStatus` or, in place of planned, no_start, missed or to_cover. */
export const getVisitState = (visit, context) => {
  const { records, now, today = MAX_DATE, timeZone } = context;
  const status = getWorkStatus(records, visit);
  if (status !== 'planned') return status;

  // Working out a visit's instants is the largest cost, and a later day needs none.
  if (visit.date > today)
    return lacksCrew(records, visit) ? 'to_cover' : 'planned';

  const { startsAt, endsAt } = visitTimes(visit, timeZone);
  if (endsAt <= now) return isBackdated(visit, timeZone) ? 'planned' : 'missed';
  if (lacksCrew(records, visit)) return 'to_cover';
  const isAnyoneLate =
    startsAt < now &&
    getAttendance(visit, context).some(({ state }) => state === 'no_start');
  return isAnyoneLate ? 'no_start' : 'planned';
};

/**
 * The attendance of the actor and of the people whom they lead. Anyone else's
 * absences are unreadable, and would show as missing starts.
 */
export const getVisibleAttendance = (visit, context) =>
  getAttendance(visit, context).filter(({ userId }) =>
    reaches(context.records, context.actor, userId),
  );

// Shared, so that a memoised row with no problem keeps equal props.
const NO_PROBLEMS = [];

const findProblems = (visit, context) => {
  const hasEveryoneStarted = visit.assignment.agentIds.every(userId =>
    hasStarted(context.records, visit, userId),
  );
  if (hasEveryoneStarted) return NO_PROBLEMS;
  const problems = getVisibleAttendance(visit, context).filter(({ state }) =>
    ATTENTION_STATES.includes(state),
  );
  return problems.length > 0 ? problems : NO_PROBLEMS;
};

/** Returns `visit` with its `state`, and the attendance entries that are `problems`. */
export const addVisitState = (visit, context) => {
  const { id, date, assignment } = visit;
  const state = getVisitState(visit, context);
  const problems =
    state === 'planned' ? NO_PROBLEMS : findProblems(visit, context);
  return { id, date, assignment, state, problems };
};

/** Whether `visit`, or one of its crew, is in `state`. */
export const hasState = (visit, state) =>
  visit.state === state || visit.problems.some(entry => entry.state === state);

export const needsAttention = ({ state, problems }) =>
  problems.length > 0 || ATTENTION_STATES.includes(state);

/** The state of a visit for those of its crew who are not among its `problems`. */
export const getStateWithoutProblems = ({ state, problems }) =>
  problems.some(problem => problem.state === state) ? 'planned' : state;
