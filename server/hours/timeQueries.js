import {
  getFirstOverlapDate,
  summarizeOrdinaryTime,
  summarizeWorkTimes,
} from '@tidyround/domain/hours/times';
import { isClockOpen } from '@tidyround/domain/interventions/clock';
import { addDays, datesBetween } from '@tidyround/domain/time/dates';
import { MAX_PERIOD_ROWS, checkRowCount } from '../planning/periodLimit.js';
import {
  buildVisitKeyColumns,
  listDisplaceableIds,
  querySeriesRows,
} from './planQueries.js';
import { AT_SITE, DATED_IN_PERIOD, queryInScope } from './scope.js';

const OF_PEOPLE = '(only_people is null or user_id = any (only_people))';

const IN_SCOPE = `${DATED_IN_PERIOD} and ${AT_SITE} and ${OF_PEOPLE}`;

// A work time has a retention date once its clock is stopped and its flags are reviewed.
// The index `work_times_not_final_idx` holds the other rows.
const IS_FINAL = '(settled_on is not null and worked_min > 0)';

// Nothing was flagged, corrected or counted elsewhere, so its taps need no replay.
const IS_ORDINARY = `(${IS_FINAL}
  and flags = '[]' and corrections = '[]' and excluded_intervals = '[]'
  and events #>> '{0,type}' = 'start' and events #>> '{-1,type}' = 'stop')`;

const IS_UNPAUSED = `(${IS_ORDINARY} and jsonb_array_length(events) = 2)`;

// One row for each person and series, with a list for each value that varies by day.
const SERIES_COLUMNS = `
  user_id as "userId", site_id as "siteId", planned_min as "plannedMin",
  ${buildVisitKeyColumns('intervention_id')},
  array_agg(date - first_date) as "dayIndexes",
  array_agg(worked_min) as minutes`;

const GROUP_BY_SERIES =
  'group by user_id, site_id, planned_min, "seriesId", "originalDate"';

const FINAL_MINUTES = `
  select ${SERIES_COLUMNS}
  from work_times join scope using (org_id)
  where ${IN_SCOPE} and ${IS_FINAL}
  ${GROUP_BY_SERIES}`;

const buildOrdinaryTimesSql = condition => `
  select ${SERIES_COLUMNS},
    array_agg(intervention_id) as "interventionIds",
    array_agg(events #>> '{0,at}') as starts,
    array_agg(events #>> '{-1,at}') as ends,
    array_agg(events @> '[{"isScanned": true}]') as "scanFlags"
  from (
    select * from work_times join scope using (org_id)
    where ${IN_SCOPE} and ${condition}
    limit ${MAX_PERIOD_ROWS + 1}) ordinary
  ${GROUP_BY_SERIES}`;

// A month can hold tens of thousands, so only what hours need is read.
const buildWorkTimesSql = condition => `
  select id, intervention_id as "interventionId", user_id as "userId",
    site_id as "siteId", date, planned_min as "plannedMin",
    to_char(planned_end, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "plannedEnd",
    events, corrections, review, flags, excluded_intervals as "excludedIntervals"
  from work_times join scope using (org_id)
  where ${condition}
  limit ${MAX_PERIOD_ROWS + 1}`;

// The partial index on `settled_on` needs the condition on `stamp`.
const MAY_OVERLAP_OPEN_CLOCK = `
  stamp is not null and (settled_on is null or settled_on >= $9)
  and user_id in (
    select user_id from work_times join scope using (org_id)
    where stamp is not null and settled_on is null and ${OF_PEOPLE})`;

/**
 * Counts work times from their taps and corrections: those in `scope` that
 * match `condition`, and those that can share minutes with a running clock.
 */
const loadReplayedTimes = async (db, scope, condition) => {
  const loadWhere = async (where, values) => {
    const rows = await queryInScope(
      db,
      scope,
      buildWorkTimesSql(where),
      values,
    );
    checkRowCount(rows.length);
    return rows;
  };
  const selection = `(${IN_SCOPE} and ${condition})`;
  const selected = await loadWhere(selection);

  const firstOverlapDate = getFirstOverlapDate(scope.now);
  const overlapping =
    scope.to >= firstOverlapDate || selected.some(isClockOpen)
      ? await loadWhere(`${MAY_OVERLAP_OPEN_CLOCK} and not ${selection}`, [
          firstOverlapDate,
        ])
      : [];

  return summarizeWorkTimes(selected.concat(overlapping), scope.now);
};

const listOrdinaryTimes = (rows, dates) => {
  const times = [];
  for (const row of rows) {
    row.dayIndexes.forEach((dayIndex, index) =>
      times.push(
        summarizeOrdinaryTime({
          seriesId: row.seriesId,
          originalDate: row.originalDate ?? dates[dayIndex],
          interventionId: row.interventionIds[index],
          userId: row.userId,
          siteId: row.siteId,
          date: dates[dayIndex],
          plannedMin: row.plannedMin,
          workedMin: row.minutes[index],
          startedAt: row.starts[index],
          endedAt: row.ends[index],
          isScanned: row.scanFlags[index],
        }),
      ),
    );
  }
  return times;
};

const loadOrdinaryAndReplayed = async (db, scope, isOrdinary) => {
  const sql = buildOrdinaryTimesSql(isOrdinary);
  const rows = await querySeriesRows(db, scope, sql);
  const times = listOrdinaryTimes(rows, datesBetween(scope.from, scope.to));
  checkRowCount(times.length);
  // Replayed times come last, so one that a running clock overlaps replaces its row.
  return times.concat(await loadReplayedTimes(db, scope, `not ${isOrdinary}`));
};

/** Returns the times that `listEntries` needs for `scope`. */
export const loadTimes = (db, scope) =>
  loadOrdinaryAndReplayed(db, scope, IS_ORDINARY);

/** Like `loadTimes`, and every time has its counted `intervals`. */
export const loadTimesWithIntervals = async (db, scope) => {
  const times = await loadOrdinaryAndReplayed(db, scope, IS_UNPAUSED);
  for (const time of times) {
    time.intervals ??= [{ start: time.startedAt, end: time.endedAt }];
  }
  return times;
};

/** Like `loadTimes`, for totals: `finalRows` for `listFinalTimes`, and the `replayedTimes` that override them. */
export const loadMinutes = async (db, scope) => ({
  finalRows: await querySeriesRows(db, scope, FINAL_MINUTES),
  replayedTimes: await loadReplayedTimes(db, scope, `not ${IS_FINAL}`),
});

/** The times of `finalRows`, which have minutes and no details. `dates` are the scope's. */
export const listFinalTimes = (finalRows, dates) => {
  const times = [];
  for (const row of finalRows) {
    row.dayIndexes.forEach((dayIndex, index) =>
      times.push({
        seriesId: row.seriesId,
        originalDate: row.originalDate ?? dates[dayIndex],
        userId: row.userId,
        siteId: row.siteId,
        date: dates[dayIndex],
        plannedMin: row.plannedMin ?? 0,
        workedMin: row.minutes[index],
        clock: 'stopped',
        hasWorked: true,
      }),
    );
  }
  return times;
};

/** The times of `visits` that are stored outside `scope`. Without them, those look missed. */
export const loadDisplacedTimes = async (db, scope, visits) => {
  const ids = listDisplaceableIds(visits, scope);
  if (ids.length === 0) return [];
  const sql = buildWorkTimesSql(
    `intervention_id = any ($9) and not (${IN_SCOPE})`,
  );
  return summarizeWorkTimes(
    await queryInScope(db, scope, sql, [ids]),
    scope.now,
  );
};

const OFF_DATE_TIMES = buildWorkTimesSql(`is_off_date and ${OF_PEOPLE}`);

const TIMES_BY_USER_AND_DATE = buildWorkTimesSql(
  `not is_off_date and (user_id, date) in (
    select * from unnest($9::uuid[], $10::date[]))`,
);

/** The dates on which work that precedes a stretch of `time` can be stored. */
const listDatesAround = ({ intervals }) =>
  intervals.flatMap(({ start }) =>
    [-1, 0, 1].map(dayCount => addDays(start.slice(0, 10), dayCount)),
  );

/**
 * The worked times dated outside `scope` from which a journey in it can start.
 * An entry keeps its date, however much later it is resumed.
 */
export const loadAdjacentTimes = async (db, scope) => {
  const loadWorkedTimes = async (sql, values) =>
    summarizeWorkTimes(
      await queryInScope(db, scope, sql, values),
      scope.now,
    ).filter(({ hasWorked }) => hasWorked);
  const isInPeriod = ({ date }) => scope.from <= date && date <= scope.to;

  const offDateTimes = await loadWorkedTimes(OFF_DATE_TIMES);
  const keys = offDateTimes
    .filter(isInPeriod)
    .flatMap(time =>
      listDatesAround(time).map(date => ({ userId: time.userId, date })),
    )
    .filter(key => !isInPeriod(key));
  const surroundingTimes =
    keys.length > 0
      ? await loadWorkedTimes(TIMES_BY_USER_AND_DATE, [
          keys.map(({ userId }) => userId),
          keys.map(({ date }) => date),
        ])
      : [];
  return offDateTimes
    .filter(time => !isInPeriod(time))
    .concat(surroundingTimes);
};
