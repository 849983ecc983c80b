import { expandVisits } from '@tidyround/domain/planning/visits';
import { Refusal } from '@tidyround/domain/records/refusal';
import { datesBetween } from '@tidyround/domain/time/dates';

/** The most visits, or entries of hours, that one response holds. */
export const MAX_PERIOD_ROWS = 100_000;

export const checkRowCount = (rowCount, maxRowCount = MAX_PERIOD_ROWS) => {
  if (rowCount <= maxRowCount) return;
  throw new Refusal('too_large', {
    reason: 'period_too_full',
    fields: { to: 'too_many' },
  });
};

/**
 * Expands a period's visits one day at a time, so that an oversized period is
 * refused before it is in memory. `getRowsPerVisit` takes an assignment.
 */
export const expandWithinLimit = (
  assignments,
  { from, to },
  getRowsPerVisit = () => 1,
) => {
  const visits = [];
  let rowCount = 0;
  for (const date of datesBetween(from, to)) {
    for (const visit of expandVisits(assignments, date, date)) {
      visits.push(visit);
      rowCount += getRowsPerVisit(visit.assignment);
    }
    checkRowCount(rowCount);
  }
  return visits;
};
