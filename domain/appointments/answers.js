import { z } from 'zod';
import { instant, requiredText } from '../records/fields.js';
import { Refusal } from '../records/refusal.js';
import { refuseUnlessScheduled, tellOrganiser } from './appointments.js';

const answering = {
  method: 'PATCH',
  entity: 'appointments',
  skipsConflictCheck: true,
  allows: ({ actor, record }) => record.agentId === actor.id,
};

// An answer names the time that the agent saw, which may have moved since.
const recordAnswer = ({ records, record }, seenAt, notice, answer) => {
  refuseUnlessScheduled(record);
  if (seenAt !== record.at) {
    throw new Refusal('changed', {
      reason: 'appointment_moved',
      current: record,
    });
  }
  const isRepeat = Object.keys(answer).every(
    name => answer[name] === record[name],
  );
  if (isRepeat) return {};
  return {
    save: { appointments: [{ ...record, ...answer }] },
    notices: [tellOrganiser(notice, record, records)],
  };
};

export const confirmAppointment = {
  ...answering,
  name: 'confirmAppointment',
  schema: z.object({ confirmed: z.literal(true), confirmedFor: instant }),
  apply: context =>
    recordAnswer(context, context.input.confirmedFor, 'confirmed', {
      confirmed: true,
      timeRequest: null,
    }),
};

export const askAnotherTime = {
  ...answering,
  name: 'askAnotherTime',
  schema: z.object({ timeRequest: requiredText(500), insteadOf: instant }),
  apply: context =>
    recordAnswer(context, context.input.insteadOf, 'timeAsked', {
      confirmed: false,
      timeRequest: context.input.timeRequest,
    }),
};
