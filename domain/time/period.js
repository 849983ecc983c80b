import { z } from 'zod';
import { date, parse } from '../records/fields.js';
import { refuseFields } from '../records/refusal.js';
import { daysBetween } from './dates.js';

const LONGEST_DAYS = 366;

const schema = z.object({ from: date, to: date });

/** Gives `{ from, to }`, in order and a year apart at most, or refuses. */
export const parsePeriod = fields => {
  const { from, to } = parse(schema, fields);
  refuseFields({
    to:
      to < from
        ? 'before_first_day'
        : daysBetween(from, to) > LONGEST_DAYS && 'period_too_long',
  });
  return { from, to };
};
