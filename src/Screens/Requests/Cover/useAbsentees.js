import { date } from '@tidyround/domain/records/fields';
import {
  MAX_PERIOD_DAYS,
  findAbsentees,
} from '@tidyround/domain/requests/absentees';
import { addDays } from '@tidyround/domain/time/dates';
import { useMemo } from 'react';
import { useMinute, useToday } from '../../../Context/Clock.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useMe, useRecords } from '../../../Hooks/useRecords.js';

export const DEFAULT_PERIOD_DAYS = 14;

const isDate = value => date.safeParse(value).success;

/** Returns the `absentees` of the requested period, and its clamped `from` and `to`. */
export const useAbsentees = (period = {}) => {
  const records = useRecords();
  const actor = useMe();
  const now = useMinute();
  const today = useToday();
  const { timeZone } = useFormat();

  const from = isDate(period.from) && period.from > today ? period.from : today;
  const requestedTo =
    isDate(period.to) && period.to >= from
      ? period.to
      : addDays(from, DEFAULT_PERIOD_DAYS - 1);
  const [to] = [requestedTo, addDays(from, MAX_PERIOD_DAYS - 1)].sort();

  const absentees = useMemo(
    () => findAbsentees(from, to, { records, actor, now, timeZone }),
    [from, to, records, actor, now, timeZone],
  );
  return { from, to, absentees };
};
