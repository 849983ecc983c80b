import { isActiveLeadOf, responsibleLeadIds } from '../people/roles.js';
import { findByAny } from '../records/findByAny.js';
import { buildAppointmentNotice, isOpenAppointment } from './appointments.js';

// Among several managers, the one who made the change takes the appointment.
const chooseOrganiserId = ({ agentId }, { records, actor }) => {
  const leadIds = responsibleLeadIds(records, agentId);
  return leadIds.includes(actor.id) ? actor.id : [...leadIds].sort()[0];
};

const buildNotices = (before, after) =>
  [
    buildAppointmentNotice([after.organiserId], 'assigned', after),
    buildAppointmentNotice([before.organiserId], 'reassigned', after),
    buildAppointmentNotice([after.agentId], 'newOrganiser', after),
  ].map(notice => ({ ...notice, bulk: true }));

/** Gives a new organiser to the open appointments of `userIds` whose own no longer leads the agent. */
export const reassignAppointments = (userIds, context) => {
  const { records } = context;
  const staleAppointments = findByAny(
    records,
    'appointments',
    ['agentId', 'organiserId'],
    userIds,
  )
    .filter(isOpenAppointment)
    .filter(
      ({ organiserId, agentId }) =>
        !isActiveLeadOf(records, organiserId, agentId),
    );
  const reassigned = staleAppointments.map(appointment => ({
    ...appointment,
    organiserId: chooseOrganiserId(appointment, context),
  }));
  return {
    records: reassigned,
    notices: reassigned.flatMap((after, index) =>
      buildNotices(staleAppointments[index], after),
    ),
  };
};
