import { z } from 'zod';
import { ORDINALS } from './monthlyRepeat.js';

export const weekdayNumber = z.int().min(1).max(7);

const hasOneRule = ({ day, weekday, ordinal }) =>
  day ? !weekday && !ordinal : Boolean(weekday && ordinal);

/** `{ everyMonths, weekday, ordinal }` or `{ everyMonths, day }`. */
export const monthlyRepeatSchema = z
  .object({
    everyMonths: z.int().min(1).max(12),
    weekday: weekdayNumber.optional(),
    ordinal: z.literal(ORDINALS, 'out_of_range').optional(),
    day: z.int().min(1).max(31).optional(),
  })
  .refine(hasOneRule, 'invalid');
