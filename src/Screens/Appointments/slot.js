import { date, parse, timeOfDay } from '@tidyround/domain/records/fields';
import { dateAt, instantOf, timeAt } from '@tidyround/domain/time/zone';
import { z } from 'zod';

const slot = z.object({ date, time: timeOfDay });

export const isWholeSlot = values => slot.safeParse(values).success;

/** The form holds an appointment's `at` as a `date` and a `time` in the organisation's zone. */
export const splitAt = ({ at, ...fields }, timeZone) => ({
  ...fields,
  ...(at && { date: dateAt(at, timeZone), time: timeAt(at, timeZone) }),
});

export const joinAt = ({ date: day, time, ...fields }, timeZone) => {
  parse(slot, { date: day, time });
  return { ...fields, at: instantOf(day, time, timeZone) };
};
