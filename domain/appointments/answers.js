import { z } from 'zod';
import { instant, requiredText } from '../records/fields.js';
import { Refusal } from '../records/refusal.js';
import {
  refuseUnlessScheduled,
  buildAgentNotice,
  buildOrganiserNotice,
} from './appointments.js';
import { canManageAppointment } from './permissions.js';

const AGENT_ANSWER = {
  method: 'PATCH',
  entity: 'appointments',
  skipsConflictCheck: true,
  allows: ({ actor, record }) => record.agentId === actor.id,
};

// An answer names the time that its author saw, which may have moved since.
const requireScheduledAt = (appointment, expectedAt) => {
  refuseUnlessScheduled(appointment);
  if (expectedAt === appointment.at) return;
  throw new Refusal('changed', {
    reason: 'appointment_moved',
    current: appointment,
  });
};

const recordAnswer = ({ records, record }, expectedAt, notice, answer) => {
  requireScheduledAt(record, expectedAt);
  const isRepeat = Object.keys(answer).every(
    name => answer[name] === record[name],
  );
  if (isRepeat) return {};
  return {
    save: { appointments: [{ ...record, ...answer }] },
    notices: [buildOrganiserNotice(notice, record, records)],
  };
};

export const confirmAppointment = {
  ...AGENT_ANSWER,
  name: 'confirmAppointment',
  supersedesRefused: true,
  schema: z.object({ confirmed: z.literal(true), confirmedFor: instant }),
  apply: context =>
    recordAnswer(context, context.input.confirmedFor, 'confirmed', {
      confirmed: true,
      timeRequest: null,
    }),
};

export const askAnotherTime = {
  ...AGENT_ANSWER,
  name: 'askAnotherTime',
  supersedesRefused: true,
  schema: z.object({ timeRequest: requiredText(500), insteadOf: instant }),
  apply: context =>
    recordAnswer(context, context.input.insteadOf, 'timeAsked', {
      confirmed: false,
      timeRequest: context.input.timeRequest,
    }),
};

/** A lead declines the agent's request for another time, so it is to confirm again. */
export const keepAppointmentTime = {
  name: 'keepAppointmentTime',
  method: 'PATCH',
  entity: 'appointments',
  schema: z.object({ timeReply: requiredText(500), keptAt: instant }),
  skipsConflictCheck: true,
  allows: canManageAppointment,
  apply: ({ records, record, input: { timeReply, keptAt } }) => {
    requireScheduledAt(record, keptAt);
    if (!record.timeRequest) throw new Refusal('changed', { current: record });
    return {
      save: { appointments: [{ ...record, timeRequest: null, timeReply }] },
      notices: [
        buildAgentNotice('timeKept', record),
        buildOrganiserNotice('updatedByLead', record, records),
      ],
    };
  },
};
