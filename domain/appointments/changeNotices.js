import { hasChanged } from '../records/hasChanged.js';
import { buildAgentNotice, buildOrganiserNotice } from './appointments.js';

/** A change to one of these needs a new confirmation. */
export const SLOT_FIELDS = ['at', 'durationMin', 'place'];

const FOLLOW_UP_FIELDS = ['status', 'outcome', 'followUpNotes', 'followUpDue'];
const DETAIL_FIELDS = ['type', 'notes'];

const ORGANISER_NOTICES = {
  cancelled: 'cancelledByLead',
  moved: 'movedByLead',
  followedUp: 'updatedByLead',
  updated: 'updatedByLead',
};

const getNoticeName = (before, after) => {
  if (after.status === 'cancelled' && before.status !== 'cancelled') {
    return 'cancelled';
  }
  if (hasChanged(before, after, SLOT_FIELDS)) return 'moved';
  if (hasChanged(before, after, FOLLOW_UP_FIELDS)) return 'followedUp';
  return hasChanged(before, after, DETAIL_FIELDS) ? 'updated' : null;
};

/** Saves a lead's change to `record`, and notifies the agent and the organiser of it. */
export const saveChange = (appointment, { records, record }) => {
  const name = getNoticeName(record, appointment);
  const notices = name
    ? [
        buildAgentNotice(name, appointment),
        buildOrganiserNotice(ORGANISER_NOTICES[name], appointment, records),
      ]
    : [];
  return { save: { appointments: [appointment] }, notices };
};
