import {
  countExtraJob,
  countHours,
  countVisit,
  emptyTally,
  sumOf,
} from '@tidyround/domain/insights/tally';
import { datesBetween } from '@tidyround/domain/time/dates';
import { readHours } from '../hours/readHours.js';
import { readQuality } from './readQuality.js';
import { readTurnaround } from './readTurnaround.js';
import { readWork } from './readWork.js';
import { readInScope } from './scope.js';

// A year goes in slices, so that it neither fills the memory nor holds up other requests.
const SLICE_DAYS = 31;

const MISSED_VISITS_LISTED = 100;

const tallyWork = async (context, caller, scope) => {
  const dates = datesBetween(scope.from, scope.to);
  const days = new Map(dates.map(date => [date, { date, ...emptyTally() }]));
  const sites = new Map();
  let missed = [];

  const add = (items, count) => {
    for (const item of items) {
      const { siteId: id, date } = item;
      if (!sites.has(id)) sites.set(id, { id, ...emptyTally() });
      count(sites.get(id), item);
      count(days.get(date), item);
    }
  };

  for (let first = 0; first < dates.length; first += SLICE_DAYS) {
    const to = dates[first + SLICE_DAYS - 1] ?? scope.to;
    const slice = { ...scope, from: dates[first], to };
    const [{ visits, extraJobs }, { entries }] = await Promise.all([
      readInScope(context, caller, slice, readWork),
      readHours(context, caller, slice),
    ]);
    add(visits, countVisit);
    add(extraJobs, countExtraJob);
    add(entries, countHours);
    missed = missed
      .concat(visits.filter(({ outcome }) => outcome === 'missed'))
      .slice(-MISSED_VISITS_LISTED);
  }

  return {
    totals: sumOf(days.values()),
    days: [...days.values()],
    sites: [...sites.values()],
    missedVisits: missed.reverse(),
  };
};

/** The dashboard's figures for `{ from, to, teamId?, siteId? }`. */
export const readInsights = async (context, caller, scope) => {
  const [work, rest] = await Promise.all([
    tallyWork(context, caller, scope),
    readInScope(context, caller, scope, async reader => ({
      quality: await readQuality(reader),
      ...(await readTurnaround(reader)),
    })),
  ]);
  return { ...work, ...rest };
};
