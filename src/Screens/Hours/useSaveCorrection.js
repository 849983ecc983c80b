import { buildCorrectionWrite } from '@tidyround/domain/interventions/corrections';
import { useStore } from 'react-redux';
import { useUserSession } from '../../Context/Engine.js';
import { selectRecords } from '../../Redux/selectors.js';
import { selectWorkTime } from './selectors.js';
import { useFirstDayHeld } from './useHours.js';

export const useSaveCorrection = entry => {
  const { history, submit } = useUserSession();
  const store = useStore();
  const { date, siteId, interventionId, assignmentId } = entry;
  const isOlder = date < useFirstDayHeld();
  const getRecords = () => selectRecords(store.getState());

  // A command is checked against the device's records before it is queued.
  const fetchRecords = () =>
    Promise.all([
      history.fetchList('work-times', { interventionId }),
      history.fetchList('interventions', { siteId, from: date, to: date }),
      assignmentId && history.fetchOne('assignments', assignmentId),
    ]);

  return async fields => {
    if (isOlder && !selectWorkTime(getRecords(), entry)) await fetchRecords();
    await submit(...buildCorrectionWrite(getRecords(), entry, fields));
  };
};
