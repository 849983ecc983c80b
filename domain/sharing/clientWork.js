import { hasWorked } from '../interventions/clock.js';
import { getCountedTime } from '../interventions/countedTime.js';
import { doneTasksOf } from '../interventions/tasks.js';
import { getPresence } from '../presence/presence.js';
import { sortBy } from '../text/sorting.js';
import { addDays, addMinutes } from '../time/dates.js';
import { instantOf } from '../time/zone.js';
import { isShared } from './content.js';

const CONFIRMATION_TIMEOUT_MIN = 24 * 60;

const UNCONFIRMED_OUTCOMES = ['missed', 'unfinished'];

const getOutcome = ({ outcome, status, adHoc }) => {
  if (status !== 'planned') return outcome ?? 'unfinished';
  // A visit is stored as planned only when a lead entered 0 minutes for it.
  return adHoc ? 'open' : 'missed';
};

const describeAttendance = (workTime, now) => {
  const { startedAt, endedAt } = getCountedTime(workTime, now);
  return { startedAt, endedAt, presence: getPresence(workTime) };
};

/** All that a client may see of `intervention`. `attendances` has one unnamed item per person. */
export const describeWork = (intervention, workTimes, now) => ({
  id: intervention.id,
  date: intervention.date,
  sectorId: intervention.sectorId,
  outcome: getOutcome(intervention),
  description: isShared(intervention) ? intervention.description : '',
  tasks: intervention.tasks,
  doneTasks: doneTasksOf(intervention, workTimes),
  attendances: sortBy(
    workTimes.filter(hasWorked).map(time => describeAttendance(time, now)),
    ({ startedAt }) => startedAt,
  ),
});

/** The first start and the last end of `attendances`. Either is null if none has it. */
export const getTimeSpan = attendances => {
  const listSorted = field =>
    attendances
      .map(attendance => attendance[field])
      .filter(Boolean)
      .sort();
  return {
    startedAt: listSorted('startedAt')[0] ?? null,
    endedAt: listSorted('endedAt').at(-1) ?? null,
  };
};

export const isScannedWork = ({ outcome, attendances }) =>
  outcome === 'done' &&
  attendances.some(({ presence }) => presence === 'scanned');

/**
 * Whether `visit` ended less than a day ago with no completion, which a crew member's
 * device may still hold. `lastContacts` maps user ids to their device's last request.
 */
export const isAwaitingConfirmation = (
  { date, start, end, outcome, agentIds, absentIds = [] },
  { lastContacts, now, timeZone },
) => {
  if (!UNCONFIRMED_OUTCOMES.includes(outcome)) return false;
  const endsAt = instantOf(
    end > start ? date : addDays(date, 1),
    end,
    timeZone,
  );
  const isUnsynced = userId =>
    !absentIds.includes(userId) && (lastContacts.get(userId) ?? '') < endsAt;
  return (
    now < addMinutes(endsAt, CONFIRMATION_TIMEOUT_MIN) &&
    agentIds.some(isUnsynced)
  );
};
