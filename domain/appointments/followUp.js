import { z } from 'zod';
import { date, optionalText, requiredText, someOf } from '../records/fields.js';
import { refuseFields } from '../records/refusal.js';
import { sortBy } from '../text/sorting.js';
import { refuseUnlessScheduled, buildOrganiserNotice } from './appointments.js';
import { saveChange } from './changeNotices.js';
import { canManageAppointment } from './permissions.js';

const TEXT_LENGTH = 2000;

const followUp = requiredText(TEXT_LENGTH);

export const resultFields = {
  outcome: optionalText(TEXT_LENGTH),
  followUpDue: date.nullable(),
  followUpDone: z.boolean(),
};

/**
 * Returns the `editAppointment` fields that toggle `followUpDone`. They include
 * `followUpDue`, so that the write conflicts with a due date set afterwards.
 */
export const buildFollowUpToggle = ({ id, followUpDue, followUpDone }) => ({
  id,
  followUpDue,
  followUpDone: !followUpDone,
  base: { followUpDue, followUpDone },
});

// Notes written offline arrive late, and take their place by their own time.
const withNote = ({ followUpNotes }, note) => {
  const others = followUpNotes.filter(({ id }) => id !== note.id);
  const notes = sortBy([...others, note], ({ at }) => at);
  return { followUpNotes: notes, followUp: notes.at(-1).text };
};

/** The record with a lead's input: a note is appended, and a new due date is open again. */
export const withResults = ({ record, input, actor, key, time }) => {
  const { followUp: text, followUpDue = record.followUpDue } = input;
  const isDueAgain =
    followUpDue !== record.followUpDue || Boolean(text && input.followUpDue);
  const appointment = {
    ...record,
    ...(isDueAgain && { followUpDone: false }),
    ...input,
    ...(text && withNote(record, { id: key, at: time, by: actor.id, text })),
  };
  refuseFields({
    outcome:
      appointment.status === 'done' &&
      !appointment.outcome &&
      ('status' in input || 'outcome' in input) &&
      'required',
  });
  return appointment;
};

export const closeAppointment = {
  name: 'closeAppointment',
  method: 'PATCH',
  entity: 'appointments',
  schema: someOf({
    ...resultFields,
    followUp,
    cancelReason: optionalText(500),
  }).extend({ status: z.enum(['scheduled', 'done', 'cancelled']) }),
  skipsConflictCheck: true,
  allows: canManageAppointment,
  apply: context => {
    refuseUnlessScheduled(context.record);
    const appointment = withResults(context);
    if (appointment.status !== 'cancelled') appointment.cancelReason = null;
    return saveChange(appointment, context);
  },
};

export const addFollowUp = {
  name: 'addFollowUp',
  method: 'PATCH',
  entity: 'appointments',
  schema: someOf(resultFields).extend({ followUp }),
  skipsConflictCheck: true,
  allows: canManageAppointment,
  apply: context => saveChange(withResults(context), context),
};

/** The outcome of telling the organiser that a follow-up is due, once per due date. */
export const remindOfFollowUp = (appointment, records) => ({
  save: {
    appointments: [{ ...appointment, remindedFor: appointment.followUpDue }],
  },
  notices: [buildOrganiserNotice('followUpDue', appointment, records)],
});
