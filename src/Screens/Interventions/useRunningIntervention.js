import { runningInterventionOf } from '@tidyround/domain/interventions/steps';
import { useSelector } from 'react-redux';
import { selectMe, selectRecords } from '../../Redux/selectors.js';

/** The intervention on which the user's clock is running, or undefined. */
export const useRunningIntervention = () =>
  useSelector(state =>
    runningInterventionOf(selectRecords(state), selectMe(state)?.id),
  );
