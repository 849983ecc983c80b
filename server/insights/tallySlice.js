import { createEntryEmitter } from '@tidyround/domain/hours/entries';
import { describeUnstartedVisit } from '@tidyround/domain/insights/outcomes';
import {
  countExtraJob,
  countHours,
  countVisit,
} from '@tidyround/domain/insights/tally';
import { createVisitExpander } from '@tidyround/domain/planning/visits';
import { countDaysBetween, datesBetween } from '@tidyround/domain/time/dates';
import { setImmediate } from 'node:timers/promises';
import { isDisplaceable, loadAssignments } from '../hours/planQueries.js';
import {
  listFinalTimes,
  loadDisplacedTimes,
  loadMinutes,
} from '../hours/timeQueries.js';
import { IS_SERIES } from '../planning/loadVisits.js';
import { checkRowCount, expandWithinLimit } from '../planning/periodLimit.js';
import {
  findUnstartedVisits,
  listStartedVisits,
  loadExtraJobs,
  loadOutcomeRows,
} from './workQueries.js';

const IS_ONE_OFF_IN_SLICE = `not ${IS_SERIES} and date >= first_date`;

// Counting yields to the event loop this often, so that other slices send their next query.
const SERIES_PER_YIELD = 100;

/** Splits `{ assignments, outcomeRows, finalRows, times }` into one such object per series. */
const splitBySeries = work => {
  const workBySeries = new Map();
  const getWork = ({ seriesId }) => {
    if (!workBySeries.has(seriesId)) {
      workBySeries.set(seriesId, {
        assignments: [],
        outcomeRows: [],
        finalRows: [],
        times: [],
      });
    }
    return workBySeries.get(seriesId);
  };
  work.assignments.forEach(part => getWork(part).assignments.push(part));
  work.outcomeRows.forEach(row => getWork(row).outcomeRows.push(row));
  work.finalRows.forEach(row => getWork(row).finalRows.push(row));
  work.times.forEach(time => getWork(time).times.push(time));
  return [...workBySeries.values()];
};

/** Loads the work that `tallySlice` counts. `seriesPromise` resolves to the repeating assignments. */
export const loadSlice = async (db, scope, seriesPromise) => {
  const outcomeRows = await loadOutcomeRows(db, scope);
  const { finalRows, replayedTimes } = await loadMinutes(db, scope);
  const oneOffs = await loadAssignments(db, scope, IS_ONE_OFF_IN_SLICE);
  const assignments = (await seriesPromise).concat(oneOffs);
  const displaceableVisits = expandWithinLimit(
    assignments.filter(assignment => isDisplaceable(assignment, scope)),
    scope,
  );
  const displacedTimes = await loadDisplacedTimes(
    db,
    scope,
    displaceableVisits,
  );
  return {
    assignments,
    outcomeRows,
    finalRows,
    times: displacedTimes.concat(replayedTimes),
    extraJobs: await loadExtraJobs(db, scope),
  };
};

/**
 * Counts the hours and the started visits of `work`, and returns the other visits.
 * It expands one series at a time: a whole slice's objects outgrow the CPU's cache.
 */
const countWork = async (work, scope, addToTallies) => {
  const dates = datesBetween(scope.from, scope.to);
  const expandVisits = createVisitExpander(scope.from, scope.to);
  const emitEntries = createEntryEmitter(scope, entry =>
    addToTallies(entry, countHours),
  );
  const otherVisits = [];
  let visitCount = 0;

  for (const [index, seriesWork] of splitBySeries(work).entries()) {
    if (index % SERIES_PER_YIELD === 0) await setImmediate();
    const visits = expandVisits(seriesWork.assignments);
    visitCount += visits.length;
    checkRowCount(visitCount);

    const startedVisits = listStartedVisits(seriesWork.outcomeRows, dates);
    startedVisits.forEach(visit => addToTallies(visit, countVisit));
    const startedDates = new Set(
      startedVisits.map(({ originalDate }) => originalDate),
    );
    for (const visit of visits) {
      const originalDate = visit.assignment.originalDate ?? visit.date;
      if (!startedDates.has(originalDate)) otherVisits.push(visit);
    }

    const finalTimes = listFinalTimes(seriesWork.finalRows, dates);
    emitEntries({ visits, times: finalTimes.concat(seriesWork.times) });
  }
  return otherVisits;
};

/** Sorts described `visits` by date, then in the order of `assignments`. */
const sortVisits = (visits, assignments) => {
  const indexesById = new Map(assignments.map(({ id }, index) => [id, index]));
  return visits.toSorted(
    (a, b) =>
      countDaysBetween(b.date, a.date) ||
      indexesById.get(a.assignmentId) - indexesById.get(b.assignmentId),
  );
};

/** Passes each item of `work` to `addToTallies(item, countItem)`, and returns its missed visits, oldest first. */
export const tallySlice = async (db, scope, work, addToTallies) => {
  work.extraJobs.forEach(job => addToTallies(job, countExtraJob));
  const candidates = await countWork(work, scope, addToTallies);
  const unstarted = (await findUnstartedVisits(db, scope, candidates)).map(
    visit => describeUnstartedVisit(visit, scope),
  );
  unstarted.forEach(visit => addToTallies(visit, countVisit));

  const missedVisits = unstarted.filter(({ outcome }) => outcome === 'missed');
  return sortVisits(missedVisits, work.assignments);
};
