import { interventions } from '@tidyround/domain/interventions/interventions';
import { windowStart } from '@tidyround/domain/records/window';
import { useMemo } from 'react';
import { useHistoryRange } from '../../Hooks/useHistoryRange.js';
import { useRecordSelector } from '../../Hooks/useRecords.js';
import { useRuleContext } from '../../Hooks/useRuleContext.js';
import { getDisplayStatus } from '../Interventions/selectors.js';
import { selectPlannedVisits, selectVisitStates } from './selectors.js';

const indexStatuses = remoteInterventions =>
  new Map(
    remoteInterventions.map(intervention => [
      intervention.id,
      getDisplayStatus(intervention),
    ]),
  );

/**
 * Returns `plannedVisits`, all between `from` and `to`, as `visits` with their
 * states. `history` is the request for dates that the device no longer holds.
 */
export const useVisitStates = (plannedVisits, from, to) => {
  const context = useRuleContext();
  const remotePlan = useHistoryRange('assignments', from, to);
  const remoteWork = useHistoryRange('interventions', from, to);
  const remoteStatuses = useMemo(
    () => remoteWork.data && indexStatuses(remoteWork.data),
    [remoteWork.data],
  );
  const visits = useRecordSelector(selectVisitStates, plannedVisits, context, {
    firstDate: windowStart(interventions, context.actor.role, context.today),
    remoteStatuses,
  });
  const history = {
    isLoading: remotePlan.isLoading || remoteWork.isLoading,
    error: remotePlan.error ?? remoteWork.error,
    reload: () => [remotePlan, remoteWork].forEach(({ reload }) => reload()),
  };
  return { visits, history };
};

/** A period's `visits` in time order, each with its `state` and `problems`. */
export const useVisits = (from, to) =>
  useVisitStates(useRecordSelector(selectPlannedVisits, from, to), from, to);
