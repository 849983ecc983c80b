import { addMinutes } from '../time/dates.js';
import { getMonth } from '../time/months.js';
import { isMissed } from './statements.js';

// The server records a phone's contact once a minute at most.
const CONTACT_RESOLUTION_MIN = 1;

const getEnd = ({ startedAt, endedAt, plannedMin }) =>
  endedAt ?? addMinutes(startedAt, plannedMin);

/**
 * Whether the last visit in a person's `work` ended after their phone's last
 * contact, so that the phone may still hold work of `month`.
 */
export const isPhoneSilent = (work, lastContactAt, { month, now }) => {
  const syncedUntil = lastContactAt
    ? addMinutes(lastContactAt, CONTACT_RESOLUTION_MIN)
    : '';
  const isUnsynced = end => syncedUntil < end && end <= now;
  return (
    work.times.some(
      time =>
        time.startedAt &&
        getMonth(time.date) === month &&
        isUnsynced(getEnd(time)),
    ) ||
    work.unworkedEntries.some(
      entry =>
        isMissed(entry) &&
        isUnsynced(addMinutes(entry.plannedStart, entry.plannedMin)),
    )
  );
};
