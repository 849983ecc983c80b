import { leadsItsAgent } from '../people/ledAgent.js';
import { requireNotErased } from '../people/users.js';

/** The permission rule of a lead's changes to an appointment. */
export const canManageAppointment = context =>
  leadsItsAgent(context) &&
  requireNotErased(context.records.get('users', context.record.agentId));
