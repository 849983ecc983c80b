import { fold } from '../text/search.js';
import { sortBy } from '../text/sorting.js';
import { mondayOf } from '../time/dates.js';
import { needsReview } from './hours.js';

export const totalsOf = entries => {
  const sum = valueOf =>
    entries.reduce((total, entry) => total + Number(valueOf(entry)), 0);
  return {
    count: entries.length,
    plannedMin: sum(entry => entry.plannedMin),
    workedMin: sum(entry => entry.workedMin),
    differenceMin: sum(entry => entry.differenceMin),
    reviewCount: sum(needsReview),
  };
};

const GROUPINGS = {
  people: {
    keyOf: entry => entry.userId,
    nameOf: (id, records) => records.get('users', id)?.displayName,
  },
  sites: {
    keyOf: entry => entry.siteId,
    nameOf: (id, records) => records.get('sites', id)?.name,
  },
  weeks: { keyOf: entry => mondayOf(entry.date), nameOf: monday => monday },
};

/** Totals by 'people', 'sites' or 'weeks', in order, each with its `id` and `name`. */
export const totalsBy = (grouping, entries, records) => {
  const { keyOf, nameOf } = GROUPINGS[grouping];
  const groups = new Map();
  for (const entry of entries) {
    const key = keyOf(entry);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(entry);
  }
  const totals = [...groups].map(([id, group]) => ({
    id,
    name: nameOf(id, records) ?? '',
    ...totalsOf(group),
  }));
  return sortBy(totals, ({ name }) => fold(name));
};
