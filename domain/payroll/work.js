import { forEachEntry } from '../hours/entries.js';
import { buildVisit } from '../planning/visits.js';
import { findAbsence } from '../requests/absences.js';
import { getReplacedIds } from '../requests/absentees.js';
import { getMonthPeriod } from '../time/months.js';
import { listHandedOverVisits } from './handedOverVisits.js';
import { getWorkPeriod } from './rules.js';

/**
 * The `{ userId, visit }` that Cover or a one-day change took from absent people.
 * A visit that was also moved out of the absence keeps its first date.
 */
const listReplacements = records =>
  records.all('assignments').flatMap(assignment =>
    getReplacedIds(records, assignment).flatMap(userId => {
      const date = [assignment.date, assignment.originalDate].find(
        day => day && findAbsence(records, userId, day),
      );
      return date ? [{ userId, visit: buildVisit(assignment, date) }] : [];
    }),
  );

/** The visits in `period` that absent people were taken off, each as if its one absentee were still on it. */
const listReplacedVisits = (records, period) => {
  const handedOver = records.all('handovers').flatMap(handover =>
    listHandedOverVisits(records, handover, period).map(visit => ({
      userId: handover.userId,
      visit,
    })),
  );
  const visitsByKey = new Map();
  for (const { userId, visit } of [
    ...handedOver,
    ...listReplacements(records),
  ]) {
    const { id, date, assignment } = visit;
    if (date < period.from || date > period.to) continue;
    const crew = { agentIds: [userId], crewChangeTimes: {} };
    visitsByKey.set(id + userId, buildVisit({ ...assignment, ...crew }, date));
  }
  return [...visitsByKey.values()];
};

// A clock that was left paused has its final minutes once a lead accepts them.
const isUnsettled = ({ needsReview, clock, flags }) =>
  needsReview ||
  clock === 'running' ||
  (clock === 'paused' && !flags.includes('left_paused'));

/**
 * Sorts what decides `month` into a Map from each of `userIds` to `{ userId, times,
 * unworkedEntries, unsettledEntries }`. The last are those that prevent a close.
 * `records` holds the assignments, handovers, declined cover requests and days off.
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
  const replacedVisits = listReplacedVisits(records, period);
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
