import { getClosedState } from '../planning/closedDays.js';
import { findOverlaps } from '../planning/overlaps.js';
import { endOf, getAppointmentSlot } from './appointments.js';

/** Appointments that only touch the interval are excluded. */
const findScheduledDuring = (records, match, { startsAt, endsAt }) =>
  records
    .where('appointments', { ...match, status: 'scheduled' })
    .filter(
      appointment => appointment.at < endsAt && startsAt < endOf(appointment),
    );

/** Returns the organiser's appointments with other agents that overlap `appointment`. */
export const findOrganiserClashes = (records, appointment) => {
  const { organiserId, agentId, at } = appointment;
  const interval = { startsAt: at, endsAt: endOf(appointment) };
  return findScheduledDuring(records, { organiserId }, interval).filter(
    other => other.agentId !== agentId,
  );
};

/** Returns the agent's `visits` and other `appointments` that overlap `appointment`. */
export const findClashes = (appointment, { records, timeZone }) => {
  const { id, agentId, at } = appointment;
  const endsAt = endOf(appointment);
  const overlaps = findOverlaps(records.all('assignments'), {
    agentIds: [agentId],
    ...getAppointmentSlot(appointment, timeZone),
  });
  return {
    visits: overlaps
      .map(({ visit }) => visit)
      .filter(visit => !getClosedState(records, visit)),
    appointments: findScheduledDuring(
      records,
      { agentId },
      {
        startsAt: at,
        endsAt,
      },
    ).filter(other => other.id !== id),
  };
};
