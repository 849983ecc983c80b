import { getWorkPeriod } from '@tidyround/domain/payroll/rules';
import { groupWorkByUser } from '@tidyround/domain/payroll/work';
import { indexRecords } from '@tidyround/domain/records/snapshot';
import { getMonthPeriod } from '@tidyround/domain/time/months';
import { loadDaysOff } from '../hours/planQueries.js';
import {
  loadAdjacentTimes,
  loadDisplacedTimes,
  loadTimesWithIntervals,
} from '../hours/timeQueries.js';
import { ASSIGNMENT_IN_PERIOD, IS_SERIES } from '../planning/loadVisits.js';
import { expandWithinLimit } from '../planning/periodLimit.js';

const ASSIGNMENT_CONDITION = `
  (${ASSIGNMENT_IN_PERIOD} or t.original_date between $2 and $3)
  and not t.cancelled
  and ($4::text[] is null or t.agent_ids || t.former_agent_ids ?| $4)`;

/** The runs of each series in which someone was taken off one visit. */
const loadParentRuns = ({ selectRecords }, assignments) =>
  selectRecords('assignments', `t.series_id = any ($2) and ${IS_SERIES}`, [
    assignments
      .filter(part => part.originalDate && part.formerAgentIds.length > 0)
      .map(({ seriesId }) => seriesId),
  ]);

const loadDeclinedCovers = ({ selectRecords }, { from }) =>
  selectRecords(
    'cover-requests',
    `t.status = 'declined' and t.last_day >= $2`,
    [from],
  );

/**
 * Loads the work that decides `month`, by user. `request` is `{ caller, now, month,
 * userIds, isEveryone }`. `rules` say which sites were closed on which holidays.
 */
export const loadWork = async (reader, request, rules) => {
  const { caller, now, month, userIds, isEveryone } = request;
  const { timeZone } = caller;
  const buildScope = period => ({
    ...period,
    caller,
    now,
    timeZone,
    isEveryone,
    periodsByUser: new Map(userIds.map(userId => [userId, [period]])),
  });
  const monthScope = buildScope(getMonthPeriod(month));
  const workScope = buildScope(getWorkPeriod(month));

  const assignments = await reader.selectRecords(
    'assignments',
    ASSIGNMENT_CONDITION,
    [monthScope.from, monthScope.to, isEveryone ? null : userIds],
  );
  const visits = expandWithinLimit(assignments, monthScope);
  const times = [
    ...(await loadDisplacedTimes(reader.db, workScope, visits)),
    ...(await loadTimesWithIntervals(reader.db, workScope)),
  ];
  const adjacentTimes = await loadAdjacentTimes(reader.db, workScope);
  const daysOff = await loadDaysOff(reader.db, workScope);
  const records = indexRecords({
    assignments: assignments.concat(await loadParentRuns(reader, assignments)),
    'cover-requests': await loadDeclinedCovers(reader, monthScope),
    requests: daysOff.all('requests'),
    closures: daysOff.all('closures'),
    users: daysOff.all('users'),
    holidays: rules.holidayDates.map(date => ({ id: date, date })),
    sites: rules.holidaySites,
  });

  return groupWorkByUser(
    { visits, times, adjacentTimes },
    { month, userIds, records, now, timeZone },
  );
};
