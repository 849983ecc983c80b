import { reaches } from '../people/roles.js';
import { getAttendance, getWorkStatus } from './attendance.js';
import { isBackdated } from './history.js';
import { hasEnded } from './visits.js';

/** The states that a lead must do something about, the most urgent first. */
export const ATTENTION_STATES = ['no_start', 'to_cover', 'missed'];

/** Whether `visit` has an intervention that was started or closed. */
export const isStarted = (records, visit) =>
  (records.get('interventions', visit.id)?.status ?? 'planned') !== 'planned';

/** Returns planned, in_progress, paused, done, cancelled, no_start, missed or to_cover. */
export const getVisitState = (visit, context) => {
  const status = getWorkStatus(context.records, visit);
  if (status !== 'planned') return status;
  if (hasEnded(visit, context)) {
    return isBackdated(visit, context.timeZone) ? 'planned' : 'missed';
  }
  const states = getAttendance(visit, context).map(({ state }) => state);
  if (states.includes('to_cover')) return 'to_cover';
  return states.includes('no_start') ? 'no_start' : 'planned';
};

/**
 * The attendance of the actor and of the people whom they lead. Anyone else's
 * absences are unreadable, and would show as missing starts.
 */
export const getVisibleAttendance = (visit, context) =>
  getAttendance(visit, context).filter(({ userId }) =>
    reaches(context.records, context.actor, userId),
  );

const NO_PROBLEMS = [];

/** Returns `visit` with its `state`, and the attendance entries that are `problems`. */
export const addVisitState = (visit, context) => {
  const { id, date, assignment } = visit;
  const state = getVisitState(visit, context);
  const problems =
    state === 'planned'
      ? NO_PROBLEMS
      : getVisibleAttendance(visit, context).filter(entry =>
          ATTENTION_STATES.includes(entry.state),
        );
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
