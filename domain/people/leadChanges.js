import { reassignAppointments } from '../appointments/reassignment.js';
import { createOverlay } from '../records/overlay.js';
import { reassignRequests } from '../requests/reassignment.js';

/**
 * Returns the effects of `save`, which changes who leads whom. They include the open
 * appointments and requests of `userIds`, as agent or as lead, that need a new lead.
 */
export const addReassignments = (save, userIds, context) => {
  const { records, stage } = createOverlay(context.records);
  stage({ save });
  const appointments = reassignAppointments(userIds, { ...context, records });
  const requests = reassignRequests(userIds, { ...context, records });
  return {
    save: {
      ...save,
      appointments: [...(save.appointments ?? []), ...appointments.records],
      requests: [...(save.requests ?? []), ...requests.records],
    },
    notices: [...appointments.notices, ...requests.notices],
  };
};

/** Returns the teams that `user` supervises, without a supervisor. */
export const detachFromTeams = (records, user) =>
  records
    .where('teams', { supervisorId: user.id })
    .map(team => ({ ...team, supervisorId: null }));
