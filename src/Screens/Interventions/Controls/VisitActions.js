import {
  interventionOf,
  startVisit,
} from '@tidyround/domain/interventions/startVisit';
import isEqual from 'fast-deep-equal';
import { useSelector } from 'react-redux';
import { selectRecords, selectTimeZone } from '../../../Redux/selectors.js';
import { useSteps } from '../useSteps.js';
import { WorkActions } from './WorkActions.js';

const useInterventionOf = visit =>
  useSelector(
    state =>
      interventionOf(visit, {
        records: selectRecords(state),
        timeZone: selectTimeZone(state),
      }),
    isEqual,
  );

export const useVisitSteps = visit => useSteps(useInterventionOf(visit));

/** Start, Pause, Resume and Complete for a visit, or nothing when none applies. */
export const VisitActions = ({ visit, onStarted }) => (
  <WorkActions
    intervention={useInterventionOf(visit)}
    start={[
      startVisit,
      { assignmentId: visit.assignment.id, date: visit.date },
    ]}
    onStarted={onStarted}
  />
);
