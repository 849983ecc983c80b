import { z } from 'zod';
import { isLead, reaches } from '../people/roles.js';
import {
  optionalText,
  setOf,
  timeOfDay,
  uuid,
  withDefaults,
} from '../records/fields.js';
import { refuseFields } from '../records/refusal.js';
import { canAssign, endProblem } from './assignments.js';
import { weekdayNumber } from './repeatFields.js';

export const UNAVAILABILITY_NOTE_LENGTH = 120;

/** A weekly slot in which a person can never work. With no times, it is the whole day. */
export const unavailabilities = {
  name: 'unavailabilities',
  audience: ({ userId }) => [userId],
  filters: ['userId'],
};

const getTimeProblems = slot => {
  const { start, end, endsNextDay } = slot;
  if (start && end) return { end: endProblem(slot) };
  if (!start && !end && !endsNextDay) return {};
  return { start: !start && 'required', end: !end && 'required' };
};

export const createUnavailability = {
  name: 'createUnavailability',
  method: 'POST',
  entity: 'unavailabilities',
  schema: withDefaults(
    {
      id: uuid,
      userId: uuid,
      weekdays: setOf(weekdayNumber, { min: 1, max: 7 }),
      start: timeOfDay.nullable(),
      end: timeOfDay.nullable(),
      endsNextDay: z.boolean(),
      note: optionalText(UNAVAILABILITY_NOTE_LENGTH),
    },
    { start: null, end: null, endsNextDay: false, note: null },
  ),
  allows: context => canAssign(context, [context.input.userId], 'userId'),
  apply: ({ records, input }) => {
    const user = records.get('users', input.userId);
    refuseFields({
      userId: (!user || user.erasedAt) && 'unknown',
      ...getTimeProblems(input),
    });
    return { save: { unavailabilities: [input] } };
  },
};

export const deleteUnavailability = {
  name: 'deleteUnavailability',
  method: 'DELETE',
  entity: 'unavailabilities',
  schema: z.object({}),
  skipsConflictCheck: true,
  allows: ({ records, actor, record }) =>
    isLead(actor) && reaches(records, actor, record.userId),
  apply: ({ id }) => ({ remove: { unavailabilities: [id] } }),
};
