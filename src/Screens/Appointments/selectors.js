import {
  hasOpenFollowUp,
  stateOf,
} from '@tidyround/domain/appointments/appointments';
import {
  findClashes,
  findOrganiserClashes,
} from '@tidyround/domain/appointments/clashes';
import { isAbsent } from '@tidyround/domain/requests/absences';
import { sortBy } from '@tidyround/domain/text/sorting';
import { isWholeSlot, joinAt } from './slot.js';

export const FOLLOW_UP = 'follow_up';

const isInState = (appointment, state) =>
  state === FOLLOW_UP
    ? hasOpenFollowUp(appointment)
    : stateOf(appointment) === state;

/** The appointments that pass the filters, earliest first. */
export const selectAppointments = (records, { agentId, type, state }) =>
  sortBy(
    records
      .all('appointments')
      .filter(
        appointment =>
          (!agentId || appointment.agentId === agentId) &&
          (!type || appointment.type === type) &&
          (!state || isInState(appointment, state)),
      ),
    ({ at }) => at,
  );

/** What else the agent and the organiser have in a form's `slot`, or null while that is incomplete. */
export const selectClashes = (records, slot, timeZone) => {
  if (!slot.agentId || !isWholeSlot(slot)) return null;
  const appointment = joinAt(slot, timeZone);
  return {
    ...findClashes(appointment, { records, timeZone }),
    organiserAppointments: findOrganiserClashes(records, appointment),
    isAgentAbsent: isAbsent(records, slot.agentId, slot.date),
  };
};
