import {
  STEP_STATUSES,
  buildStepWrite,
} from '@tidyround/domain/interventions/steps';
import { useUserSession } from '../../Context/Engine.js';
import { selectRecords } from '../../Redux/selectors.js';

/**
 * Returns `buildWrite(intervention, step)`, for `submitAll`. The start of a visit
 * that is not stored yet carries the site and slot of `intervention`.
 */
export const useBuildStepWrite = () => {
  const { store, account } = useUserSession();
  return (intervention, step) =>
    buildStepWrite(intervention, STEP_STATUSES[step], {
      records: selectRecords(store.getState()),
      timeZone: account.timeZone,
    });
};
