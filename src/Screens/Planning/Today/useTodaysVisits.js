import {
  filterTodaysVisits,
  findActiveIntervention,
  findNextVisit,
} from '@tidyround/domain/planning/today';
import { addDays } from '@tidyround/domain/time/dates';
import { useMemo } from 'react';
import { useMinute, useToday } from '../../../Context/Clock.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useMe, useRecords } from '../../../Hooks/useRecords.js';
import { useVisits } from '../useVisits.js';

/** At most one of `activeIntervention` and `nextVisit` is defined. */
export const useTodaysVisits = () => {
  const records = useRecords();
  const actor = useMe();
  const now = useMinute();
  const today = useToday();
  const { timeZone } = useFormat();
  const { visits: candidates } = useVisits(
    addDays(today, -1),
    addDays(today, 1),
  );

  return useMemo(() => {
    const context = { records, actor, now, today, timeZone };
    const visits = filterTodaysVisits(candidates, context);
    const activeIntervention = findActiveIntervention(context);
    return {
      visits,
      expectedVisits: visits.filter(({ state }) => state !== 'cancelled'),
      activeIntervention,
      nextVisit: activeIntervention
        ? undefined
        : findNextVisit(candidates, context),
    };
  }, [candidates, records, actor, now, today, timeZone]);
};
