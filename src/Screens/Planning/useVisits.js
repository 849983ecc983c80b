import { interventions } from '@tidyround/domain/interventions/interventions';
import { lastDayShown } from '@tidyround/domain/planning/assignments';
import { getVisitState } from '@tidyround/domain/planning/visitState';
import { expandVisits, inTimeOrder } from '@tidyround/domain/planning/visits';
import { windowStart } from '@tidyround/domain/records/window';
import { useCallback, useMemo } from 'react';
import { useMinute, useToday } from '../../Context/Clock.js';
import { useFormat } from '../../Hooks/useFormat.js';
import { useHistoryRange } from '../../Hooks/useHistoryRange.js';
import { useAll, useMe, useRecords } from '../../Hooks/useRecords.js';

/**
 * Gives `withState(visit)` for a period, and how reading its `history` goes.
 * Before the device's window, a visit is 'unknown' until the server has answered.
 */
export const useVisitStates = (from, to) => {
  const records = useRecords();
  const now = useMinute();
  const { timeZone } = useFormat();
  const firstHeld = windowStart(interventions, useMe().role, useToday());
  const plans = useHistoryRange('assignments', from, to);
  const work = useHistoryRange('interventions', from, to);
  const olderStatuses = useMemo(
    () => work.data && new Map(work.data.map(each => [each.id, each.status])),
    [work.data],
  );

  const withState = useCallback(
    visit => {
      const { id, date, assignment } = visit;
      let state = getVisitState(visit, { records, now, timeZone });
      if (state === 'missed' && date < firstHeld) {
        state = olderStatuses ? (olderStatuses.get(id) ?? state) : 'unknown';
      }
      return { id, date, assignment, state };
    },
    [records, now, timeZone, firstHeld, olderStatuses],
  );

  const history = {
    isLoading: plans.isLoading || work.isLoading,
    error: plans.error ?? work.error,
    reload: () => [plans, work].forEach(({ reload }) => reload()),
  };
  return { withState, history };
};

const isShown = ({ date, assignment }) =>
  !assignment.cancelled || date <= lastDayShown(assignment);

/** A period's `visits` in time order, each with its `state`. */
export const useVisits = (from, to) => {
  const assignments = useAll('assignments');
  const { withState, history } = useVisitStates(from, to);
  const planned = useMemo(
    () => inTimeOrder(expandVisits(assignments, from, to).filter(isShown)),
    [assignments, from, to],
  );
  const visits = useMemo(() => planned.map(withState), [planned, withState]);
  return { visits, history };
};
