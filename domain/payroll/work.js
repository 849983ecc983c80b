import { forEachEntry } from '../hours/entries.js';
import { buildVisit } from '../planning/visits.js';
import { findAbsence } from '../requests/absences.js';
import { getReplacedIds } from '../requests/absentees.js';
import { getMonth, getMonthPeriod } from '../time/months.js';
import { getWorkPeriod } from './rules.js';

/**
 * The visits that absent people were taken off, each as if its one absentee were
 * still on it. A visit that was also moved out of the absence keeps its first date.
 */
const listReplacedVisits = (records, assignments) =>
  assignments.flatMap(assignment =>
    getReplacedIds(records, assignment).flatMap(userId => {
      const date = [assignment.date, assignment.originalDate].find(
        day => day && findAbsence(records, userId, day),
      );
      const crew = { agentIds: [userId], crewChangeTimes: {} };
      return date ? [buildVisit({ ...assignment, ...crew }, date)] : [];
    }),
  );

// A clock that was left paused has its final minutes once a lead accepts them.
const isUnsettled = ({ needsReview, clock, flags }) =>
  needsReview ||
  clock === 'running' ||
  (clock === 'paused' && !flags.includes('left_paused'));

/**
 * Sorts what decides `month` into a Map from each of `userIds` to `{ userId, times,
 * unworkedEntries, unsettledEntries }`. The last are those that prevent a close.
 * `records` holds the assignments, the declined cover requests and the days off.
 * `adjacentTimes` are dated outside the work period, and only decide journeys.
 */
export const groupWorkByUser = ({ visits, times, adjacentTimes }, context) => {
  const { month, userIds, records, now, timeZone } = context;
  const workByUser = new Map(
    userIds.map(userId => [
      userId,
      { userId, times: [], unworkedEntries: [], unsettledEntries: [] },
    ]),
  );

  const workPeriod = getWorkPeriod(month);
  const timesById = new Map(times.map(time => [time.workTimeId, time]));
  for (const time of timesById.values()) {
    const { userId, date, hasWorked } = time;
    if (hasWorked && workPeriod.from <= date && date <= workPeriod.to) {
      workByUser.get(userId)?.times.push(time);
    }
  }
  adjacentTimes.forEach(time => workByUser.get(time.userId)?.times.push(time));

  const period = getMonthPeriod(month);
  const periodsByUser = new Map(userIds.map(userId => [userId, [period]]));
  const replacedVisits = listReplacedVisits(
    records,
    records.all('assignments'),
  ).filter(({ date }) => getMonth(date) === month);
  forEachEntry(
    { visits: visits.concat(replacedVisits), times },
    { ...period, periodsByUser, records, now, timeZone },
    entry => {
      const work = workByUser.get(entry.userId);
      if (entry.presence === null) work.unworkedEntries.push(entry);
      if (isUnsettled(entry)) work.unsettledEntries.push(entry);
    },
  );
  return workByUser;
};
