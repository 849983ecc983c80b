import { groupBy } from '../records/groupBy.js';
import { fold } from '../text/search.js';
import { sortBy } from '../text/sorting.js';
import { mondayOf } from '../time/dates.js';

/**
 * Adds up `entries`. `plannedMin` is the sum of `dueMin` (visits that are over,
 * which `differenceMin` compares with), `absenceMin` and `remainingMin`.
 */
export const sumEntries = entries => {
  const totals = {
    count: entries.length,
    plannedMin: 0,
    dueMin: 0,
    absenceMin: 0,
    remainingMin: 0,
    workedMin: 0,
    differenceMin: 0,
    reviewCount: 0,
  };
  for (const entry of entries) {
    totals.plannedMin += entry.plannedMin;
    totals.workedMin += entry.workedMin;
    totals.differenceMin += entry.differenceMin ?? 0;
    if (entry.needsReview) totals.reviewCount += 1;

    if (entry.differenceMin !== null) totals.dueMin += entry.plannedMin;
    else if (entry.absenceKind) totals.absenceMin += entry.plannedMin;
    else totals.remainingMin += entry.plannedMin;
  }
  return totals;
};

const GROUPINGS = {
  people: {
    getKey: entry => entry.userId,
    getName: (id, records) => records.get('users', id)?.displayName,
  },
  sites: {
    getKey: entry => entry.siteId,
    getName: (id, records) => records.get('sites', id)?.name,
  },
  weeks: { getKey: entry => mondayOf(entry.date), getName: monday => monday },
};

/** Totals by 'people', 'sites' or 'weeks', in order, each with its `id`, `name` and `teamIds`. */
export const listTotals = (records, entries, grouping) => {
  const { getKey, getName } = GROUPINGS[grouping];
  const groups = groupBy(entries, entry => [getKey(entry)]);
  const totals = [...groups].map(([id, group]) => ({
    id,
    name: getName(id, records) ?? '',
    teamIds: [...new Set(group.map(({ teamId }) => teamId))].filter(Boolean),
    ...sumEntries(group),
  }));
  return sortBy(totals, ({ name }) => fold(name));
};
