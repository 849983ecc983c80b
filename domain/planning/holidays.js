import { z } from 'zod';
import { managersOnly } from '../people/roles.js';
import { EVERYONE } from '../records/audience.js';
import { date, requiredText, someOf, uuid } from '../records/fields.js';
import { refuseFields } from '../records/refusal.js';

export const HOLIDAY_NAME_LENGTH = 120;

export const holidays = {
  name: 'holidays',
  audience: () => EVERYONE,
  datedBy: 'date',
};

const fields = { date, name: requiredText(HOLIDAY_NAME_LENGTH) };

const saveHoliday = (records, holiday) => {
  const isDateTaken = records
    .where('holidays', { date: holiday.date })
    .some(({ id }) => id !== holiday.id);
  refuseFields({ date: isDateTaken && 'holiday_exists' });
  return { save: { holidays: [holiday] } };
};

export const createHoliday = {
  name: 'createHoliday',
  method: 'POST',
  entity: 'holidays',
  schema: z.object({ id: uuid, ...fields }),
  allows: managersOnly,
  apply: ({ records, input }) => saveHoliday(records, input),
};

export const editHoliday = {
  name: 'editHoliday',
  method: 'PATCH',
  entity: 'holidays',
  schema: someOf(fields),
  allows: managersOnly,
  apply: ({ records, record, input }) =>
    saveHoliday(records, { ...record, ...input }),
};

export const deleteHoliday = {
  name: 'deleteHoliday',
  method: 'DELETE',
  entity: 'holidays',
  schema: z.object({}),
  skipsConflictCheck: true,
  allows: managersOnly,
  apply: ({ id }) => ({ remove: { holidays: [id] } }),
};
