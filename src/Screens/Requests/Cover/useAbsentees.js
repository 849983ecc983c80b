import { date } from '@tidyround/domain/records/fields';
import { absenteesBetween } from '@tidyround/domain/requests/cover';
import { addDays } from '@tidyround/domain/time/dates';
import { useMemo } from 'react';
import { useMinute, useToday } from '../../../Context/Clock.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useMe, useRecords } from '../../../Hooks/useRecords.js';

export const USUAL_DAYS = 14;
const MOST_DAYS = 62;

const isDate = value => date.safeParse(value).success;

/** The `absentees` in the days asked for, and the `from` and `to` that those came to. */
export const useAbsentees = (asked = {}) => {
  const records = useRecords();
  const actor = useMe();
  const now = useMinute();
  const today = useToday();
  const { timeZone } = useFormat();

  const from = isDate(asked.from) && asked.from > today ? asked.from : today;
  const wanted =
    isDate(asked.to) && asked.to >= from
      ? asked.to
      : addDays(from, USUAL_DAYS - 1);
  const [to] = [wanted, addDays(from, MOST_DAYS - 1)].sort();

  const absentees = useMemo(
    () => absenteesBetween(from, to, { records, actor, now, timeZone }),
    [from, to, records, actor, now, timeZone],
  );
  return { from, to, absentees };
};
