import { getCurrentLeadIds } from '../people/roles.js';
import { Refusal } from '../records/refusal.js';
import { sortBy } from '../text/sorting.js';
import { addMinutes } from '../time/dates.js';
import { dateAt, timeAt } from '../time/zone.js';

export const hasOpenFollowUp = ({ followUpDue, followUpDone }) =>
  followUpDue !== null && !followUpDone;

export const isOpenAppointment = appointment =>
  appointment.status === 'scheduled' || hasOpenFollowUp(appointment);

export const appointments = {
  name: 'appointments',
  audience: ({ agentId }) => [agentId],
  getRetentionDate: appointment =>
    isOpenAppointment(appointment)
      ? null
      : [appointment.at, appointment.updatedAt].sort()[1].slice(0, 10),
  datedBy: 'at',
  filters: ['agentId'],
};

export const endOf = ({ at, durationMin }) => addMinutes(at, durationMin);

/** The `{ date, start, end, endsNextDay }` of `appointment`, on the wall clock of `timeZone`. */
export const getAppointmentSlot = (appointment, timeZone) => {
  const date = dateAt(appointment.at, timeZone);
  const endsAt = endOf(appointment);
  return {
    date,
    start: timeAt(appointment.at, timeZone),
    end: timeAt(endsAt, timeZone),
    endsNextDay: dateAt(endsAt, timeZone) > date,
  };
};

/** Its status, with 'scheduled' told apart by the agent's answer. */
export const stateOf = ({ status, confirmed, timeRequest }) => {
  if (status !== 'scheduled') return status;
  if (timeRequest) return 'to_move';
  return confirmed ? 'confirmed' : 'to_confirm';
};

export const refuseUnlessScheduled = appointment => {
  if (appointment.status === 'scheduled') return;
  throw new Refusal('changed', {
    reason: 'appointment_closed',
    current: appointment,
  });
};

export const buildAppointmentNotice = (to, name, { id, agentId, at }) => ({
  to,
  code: `appointment.${name}`,
  params: { userId: agentId, at },
  target: ['appointments', id],
});

export const buildAgentNotice = (name, appointment) =>
  buildAppointmentNotice([appointment.agentId], name, appointment);

/** Once the organiser no longer leads the agent, whoever does is told instead. */
export const buildOrganiserNotice = (name, appointment, records) => {
  const { organiserId, agentId } = appointment;
  const to = getCurrentLeadIds(records, organiserId, agentId);
  return buildAppointmentNotice(to, name, appointment);
};

/** Those with a due date that is not ticked off, the most urgent first. */
export const openFollowUps = candidates =>
  sortBy(candidates.filter(hasOpenFollowUp), each => each.followUpDue);
