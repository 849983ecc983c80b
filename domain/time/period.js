import isEqual from 'fast-deep-equal';
import { z } from 'zod';
import { date, parse } from '../records/fields.js';
import { refuseFields } from '../records/refusal.js';
import { addDays, countDaysBetween, mondayOf } from './dates.js';

const LONGEST_DAYS = 366;

export const periodFields = { from: date, to: date };

const schema = z.object(periodFields);

/** Gives `{ from, to }`, in order and a year apart at most, or refuses. */
export const parsePeriod = fields => {
  const { from, to } = parse(schema, fields);
  refuseFields({
    to:
      to < from
        ? 'before_first_day'
        : countDaysBetween(from, to) > LONGEST_DAYS && 'period_too_long',
  });
  return { from, to };
};

/** The period that `fields` name, such as an address's, or else `fallback`. */
export const periodOr = (fallback, fields) => {
  try {
    return parsePeriod(fields);
  } catch {
    return fallback;
  }
};

export const weekOf = day => ({
  from: mondayOf(day),
  to: addDays(mondayOf(day), 6),
});

const firstOfMonth = day => `${day.slice(0, 8)}01`;

export const monthOf = day => {
  const from = firstOfMonth(day);
  return { from, to: addDays(firstOfMonth(addDays(from, 31)), -1) };
};

export const isMonth = period => isEqual(period, monthOf(period.from));

/** The next period of the same kind, or with a `direction` of -1 the one before. */
export const shiftPeriod = ({ from, to }, direction) => {
  if (isMonth({ from, to }))
    return monthOf(addDays(direction > 0 ? to : from, direction));
  const days = (countDaysBetween(from, to) + 1) * direction;
  return { from: addDays(from, days), to: addDays(to, days) };
};
