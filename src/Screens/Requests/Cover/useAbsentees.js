import { date } from '@tidyround/domain/records/fields';
import {
  MAX_PERIOD_DAYS,
  findAbsentees,
  findUnassignedVisits,
} from '@tidyround/domain/requests/absentees';
import { addDays } from '@tidyround/domain/time/dates';
import { useRecordSelector } from '../../../Hooks/useRecords.js';
import { useRuleContext } from '../../../Hooks/useRuleContext.js';

export const DEFAULT_PERIOD_DAYS = 14;

const isDate = value => date.safeParse(value).success;

const selectAbsentees = (records, from, to, context) =>
  findAbsentees(from, to, { ...context, records });

const selectUnassignedVisits = (records, from, to, context) =>
  findUnassignedVisits(from, to, { ...context, records });

/** Returns the requested period's `absentees` and `unassignedVisits`, and its clamped `from` and `to`. */
export const useAbsentees = (period = {}) => {
  const context = useRuleContext();
  const { today } = context;

  const from = isDate(period.from) && period.from > today ? period.from : today;
  const requestedTo =
    isDate(period.to) && period.to >= from
      ? period.to
      : addDays(from, DEFAULT_PERIOD_DAYS - 1);
  const [to] = [requestedTo, addDays(from, MAX_PERIOD_DAYS - 1)].sort();

  const absentees = useRecordSelector(selectAbsentees, from, to, context);
  const unassignedVisits = useRecordSelector(
    selectUnassignedVisits,
    from,
    to,
    context,
  );
  return { from, to, absentees, unassignedVisits };
};
