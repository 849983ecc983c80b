import { countWorkTimes } from '../interventions/countedTime.js';
import { workTimeId } from '../interventions/workTimes.js';
import { getPresence } from '../presence/presence.js';
import { addDays } from '../time/dates.js';

/** The time of someone who has no work time on a visit. */
export const NO_TIME = {
  workTimeId: null,
  workedMin: 0,
  recordedMin: 0,
  clock: 'idle',
  presence: null,
  startedAt: null,
  endedAt: null,
  flags: [],
  needsReview: false,
  correction: null,
};

/**
 * A running clock shares its minutes with the same person's work from this date
 * on, so that work must be counted with it, whatever the period and the filters.
 */
export const getFirstOverlapDate = now => addDays(now.slice(0, 10), -3);

const parseVisitKey = interventionId => {
  const [seriesId, originalDate = ''] = interventionId.split('_');
  return { seriesId, originalDate };
};

const buildTime = (work, { seriesId, originalDate }, counted, presence) => {
  const { interventionId, userId } = work;
  return {
    seriesId,
    originalDate,
    workTimeId: workTimeId(interventionId, userId),
    interventionId,
    userId,
    siteId: work.siteId,
    date: work.date,
    plannedMin: work.plannedMin ?? 0,
    workedMin: counted.workedMin,
    recordedMin: counted.recordedMin,
    clock: counted.clock,
    hasWorked: presence !== null,
    presence,
    startedAt: counted.startedAt,
    endedAt: counted.endedAt,
    intervals: counted.intervals,
    flags: counted.flags,
    needsReview: counted.needsReview,
    correction: counted.correction,
  };
};

/** Returns what each of `workTimes` counts for at `now`, as `listEntries` takes it. */
export const summarizeWorkTimes = (workTimes, now) => {
  const countedTimes = countWorkTimes(workTimes, now);
  return workTimes.map(workTime =>
    buildTime(
      workTime,
      parseVisitKey(workTime.interventionId),
      countedTimes.get(workTime.id),
      getPresence(workTime),
    ),
  );
};

/**
 * The same for finished, unflagged `work` whose stored `workedMin` is exactly as
 * tapped. `work` also holds its visit's `seriesId` and `originalDate`.
 */
export const summarizeOrdinaryTime = work => {
  const { seriesId, originalDate, workedMin, startedAt, endedAt } = work;
  const counted = {
    workedMin,
    recordedMin: workedMin,
    clock: 'stopped',
    startedAt,
    endedAt,
    flags: NO_TIME.flags,
    needsReview: false,
    correction: null,
  };
  const presence = work.isScanned ? 'scanned' : 'declared';
  return buildTime(work, { seriesId, originalDate }, counted, presence);
};
