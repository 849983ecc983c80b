import { findOverlaps } from '../planning/overlaps.js';
import { dateAt, timeAt } from '../time/zone.js';
import { endOf } from './appointments.js';

/** The agent's `visits` and other `appointments` that overlap this one. Touching is no overlap. */
export const clashesOf = (appointment, { records, timeZone }) => {
  const { id, agentId, at } = appointment;
  const endsAt = endOf(appointment);
  const date = dateAt(at, timeZone);
  const overlaps = findOverlaps(records.all('assignments'), {
    agentIds: [agentId],
    date,
    start: timeAt(at, timeZone),
    end: timeAt(endsAt, timeZone),
    endsNextDay: dateAt(endsAt, timeZone) > date,
  });
  return {
    visits: overlaps.map(({ visit }) => visit),
    appointments: records
      .where('appointments', { agentId, status: 'scheduled' })
      .filter(
        other => other.id !== id && other.at < endsAt && at < endOf(other),
      ),
  };
};
