import { buildCorrectionWrite } from '@tidyround/domain/interventions/corrections';
import { useStore } from 'react-redux';
import { useUserSession } from '../../Context/Engine.js';
import { selectRecords } from '../../Redux/selectors.js';
import { useFirstDayHeld } from './useHours.js';

export const useSaveCorrection = entry => {
  const { history, submitAll } = useUserSession();
  const store = useStore();
  const { date, siteId, interventionId, assignmentId } = entry;
  const isOlder = date < useFirstDayHeld();

  // A command is checked against the device's records before it is queued.
  const fetchRecords = () =>
    Promise.all([
      history.fetchList('work-times', { interventionId }),
      history.fetchList('interventions', { siteId, from: date, to: date }),
      assignmentId && history.fetchOne('assignments', assignmentId),
    ]);

  return async fields => {
    if (isOlder) await fetchRecords();
    await submitAll([
      buildCorrectionWrite(selectRecords(store.getState()), entry, fields),
    ]);
  };
};
