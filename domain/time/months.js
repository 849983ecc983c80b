import { z } from 'zod';
import { monthOf, shiftPeriod } from './period.js';

// A month is a `YYYY-MM` string, and sorts as text.

export const monthField = z
  .string()
  .regex(/^20\d\d-(0[1-9]|1[0-2])$/, 'not_a_month');

/** `value`, such as an address's, if it is a month, or else `fallback`. */
export const parseMonthOr = (fallback, value) =>
  monthField.safeParse(value).data ?? fallback;

export const getMonth = date => date.slice(0, 7);

/** The `{ from, to }` of `month`. */
export const getMonthPeriod = month => monthOf(`${month}-01`);

/** The month after `month`, or with a `direction` of -1 the one before. */
export const shiftMonth = (month, direction) =>
  getMonth(shiftPeriod(getMonthPeriod(month), direction).from);

export const getLastMonth = today => shiftMonth(getMonth(today), -1);
