import { todaysVisits } from '@tidyround/domain/planning/today';
import { addDays } from '@tidyround/domain/time/dates';
import { useMemo } from 'react';
import { useMinute, useToday } from '../../../Context/Clock.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useMe, useRecords } from '../../../Hooks/useRecords.js';
import { useVisits } from '../useVisits.js';

export const useTodaysVisits = () => {
  const records = useRecords();
  const actor = useMe();
  const now = useMinute();
  const today = useToday();
  const { timeZone } = useFormat();
  const { visits } = useVisits(addDays(today, -1), addDays(today, 1));
  return useMemo(
    () => todaysVisits(visits, { records, actor, now, today, timeZone }),
    [visits, records, actor, now, today, timeZone],
  );
};
