import { getClockState } from '@tidyround/domain/interventions/clock';
import { selectMe, selectOutbox } from './selectors.js';

/** All that a locked device knows of the user whose store has this `state`. */
export const selectUserSummary = state => {
  const { id, displayName, login, role } = selectMe(state);
  return {
    id,
    displayName,
    login,
    role,
    isClockRunning: state.view.records
      .where('work-times', { userId: id })
      .some(workTime => getClockState(workTime) === 'running'),
    isOffline: state.sync.isReachable === false,
    waitingCount: selectOutbox(state).waitingCount,
  };
};
