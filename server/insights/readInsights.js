import { emptyTally, sumOf } from '@tidyround/domain/insights/tally';
import { sortBy } from '@tidyround/domain/text/sorting';
import { datesBetween } from '@tidyround/domain/time/dates';
import { Mutex, Semaphore } from 'async-mutex';
import { loadAssignments, loadDaysOff } from '../hours/planQueries.js';
import { loadFigureScope } from '../hours/scope.js';
import { IS_SERIES } from '../planning/loadVisits.js';
import { readQuality } from './readQuality.js';
import { readTurnaround } from './readTurnaround.js';
import { loadSlice, tallySlice } from './tallySlice.js';

// A year goes in slices, so that it neither fills the memory nor holds up other requests.
const SLICE_DAYS = 31;

// The database reads the next slices while this process counts one.
const CONCURRENT_SLICE_COUNT = 4;

const MAX_MISSED_VISIT_COUNT = 100;

const splitIntoSlices = dates =>
  dates
    .filter((date, index) => index % SLICE_DAYS === 0)
    .map((from, index) => ({
      from,
      to: dates[(index + 1) * SLICE_DAYS - 1] ?? dates.at(-1),
    }));

const tallyWork = async ({ store }, scope) => {
  const records = await store.read(scope.caller, ({ db }) =>
    loadDaysOff(db, scope),
  );
  // Series are loaded once, and other assignments with the slice that needs them.
  const seriesPromise = store.read(scope.caller, ({ db }) =>
    loadAssignments(db, scope, IS_SERIES),
  );
  const dates = datesBetween(scope.from, scope.to);
  const days = new Map(dates.map(date => [date, emptyTally()]));
  const sites = new Map();

  const addToTallies = (item, countItem) => {
    const { siteId, date } = item;
    if (!sites.has(siteId)) sites.set(siteId, emptyTally());
    countItem(sites.get(siteId), item);
    countItem(days.get(date), item);
  };

  // Slices are counted one at a time. Otherwise they would all end, and all load, together.
  const countingMutex = new Mutex();
  const readSlice = slice =>
    store.read(scope.caller, async ({ db }) => {
      const sliceScope = { ...scope, ...slice, records };
      const work = await loadSlice(db, sliceScope, seriesPromise);
      const visits = await countingMutex.runExclusive(() =>
        tallySlice(db, sliceScope, work, addToTallies),
      );
      return visits.slice(-MAX_MISSED_VISIT_COUNT);
    });

  const semaphore = new Semaphore(CONCURRENT_SLICE_COUNT);
  const [, ...missedVisits] = await Promise.all([
    seriesPromise,
    ...splitIntoSlices(dates).map(slice =>
      semaphore.runExclusive(() => readSlice(slice)),
    ),
  ]).finally(() => semaphore.cancel());

  return {
    totals: sumOf(days.values()),
    days: [...days].map(([date, tally]) => ({ date, ...tally })),
    sites: sortBy([...sites], ([id]) => id).map(([id, tally]) => ({
      id,
      ...tally,
    })),
    missedVisits: missedVisits.flat().slice(-MAX_MISSED_VISIT_COUNT).reverse(),
  };
};

/** The dashboard's figures for `{ from, to, teamId?, siteId? }`. */
export const readInsights = async (context, caller, query) => {
  const scope = await loadFigureScope(context, caller, query);
  const [work, rest] = await Promise.all([
    tallyWork(context, scope),
    context.store.read(scope.caller, async ({ db }) => ({
      quality: await readQuality(db, scope),
      ...(await readTurnaround(db, scope)),
    })),
  ]);
  return { ...work, ...rest };
};
