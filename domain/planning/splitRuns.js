import { addDays } from '../time/dates.js';
import { revisePart } from './history.js';
import { getLockReason } from './locks.js';
import { createException, getPartId } from './parts.js';
import { expandVisits, isRepeating } from './visits.js';

// Stored interventions may have been started this long before their date.
const EARLY_START_DAYS = 62;

/** Started and ended visits become exceptions, so that they keep their values. */
export const detachLockedVisits = (runs, from, context) =>
  expandVisits(runs, from, addDays(from, EARLY_START_DAYS))
    .filter(visit => getLockReason(visit, context))
    .map(({ date, assignment }) =>
      createException(assignment, date, getPartId(assignment.seriesId, date)),
    );

/**
 * Splits the date-ordered `runs` of one series into `openRuns`, which hold the
 * editable visits from the date `from`, and `otherParts`, which hold the rest.
 */
export const splitRuns = (runs, { from, getNewId }, context) => {
  const { records, now } = context;
  const [firstRun, ...laterRuns] = runs;
  if (!firstRun) return { openRuns: [], otherParts: [] };

  const detached = detachLockedVisits(runs, from, context);
  const replacedDates = records
    .where('assignments', { seriesId: firstRun.seriesId })
    .filter(part => !isRepeating(part))
    .concat(detached)
    .map(({ originalDate }) => originalDate);
  const skipReplacedDates = run => {
    const dates = new Set([...run.skippedDates, ...replacedDates]);
    return {
      ...run,
      skippedDates: [...dates].filter(date => date >= run.date),
    };
  };
  if (firstRun.date >= from) {
    return { openRuns: runs.map(skipReplacedDates), otherParts: detached };
  }

  const newRun = {
    ...firstRun,
    id: getNewId(),
    date: from,
    formerSchedules: [],
  };
  const endedRun = revisePart(
    firstRun,
    { repeatUntil: addDays(from, -1) },
    now,
  );
  return {
    openRuns: [newRun, ...laterRuns].map(skipReplacedDates),
    otherParts: [endedRun, ...detached],
  };
};
