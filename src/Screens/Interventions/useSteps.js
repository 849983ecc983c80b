import { getSteps } from '@tidyround/domain/interventions/steps';
import { shallowEqual, useSelector } from 'react-redux';
import { useMinute } from '../../Context/Clock.js';
import {
  selectMe,
  selectRecords,
  selectTimeZone,
} from '../../Redux/selectors.js';

/** The steps that the user can take now on an intervention. */
export const useSteps = intervention => {
  const now = useMinute();
  return useSelector(
    state =>
      getSteps(intervention, {
        records: selectRecords(state),
        actor: selectMe(state),
        timeZone: selectTimeZone(state),
        now,
      }),
    shallowEqual,
  );
};
