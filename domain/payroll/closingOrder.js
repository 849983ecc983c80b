import { getLastMonth, getMonth, shiftMonth } from '../time/months.js';

const listMonths = periods => periods.map(({ month }) => month).sort();

export const getLatestClosedMonth = periods =>
  listMonths(periods.filter(({ status }) => status === 'closed')).at(-1);

/** The month that must be closed before any later one. Undefined until a first close. */
export const getNextMonthToClose = periods => {
  const latest = getLatestClosedMonth(periods);
  return latest ? shiftMonth(latest, 1) : listMonths(periods)[0];
};

/** Why the order of `periods` does not let `month` be closed, or undefined. */
export const findOrderProblem = (periods, month) => {
  const period = periods.find(each => each.month === month);
  if (period?.status === 'closed') return 'month_closed';
  if (month > getNextMonthToClose(periods)) return 'earlier_month_open';
  if (month < getLatestClosedMonth(periods)) return 'later_month_closed';
  return undefined;
};

/** The earliest ended month that a manager has still to close, or undefined. */
export const findMonthToClose = (records, today) => {
  const lastMonth = getLastMonth(today);
  const next = getNextMonthToClose(records.all('payroll-periods'));
  if (next) return next <= lastMonth ? next : undefined;

  const hadVisits = records
    .all('assignments')
    .some(
      ({ date, scheduledAt }) =>
        getMonth(date) <= lastMonth && getMonth(scheduledAt) <= lastMonth,
    );
  return hadVisits ? lastMonth : undefined;
};
