import { forEachEntry } from '@tidyround/domain/hours/entries';
import { describeUnstartedVisit } from '@tidyround/domain/insights/outcomes';
import {
  countExtraJob,
  countHours,
  countVisit,
  emptyTally,
  sumOf,
} from '@tidyround/domain/insights/tally';
import { sortBy } from '@tidyround/domain/text/sorting';
import { datesBetween } from '@tidyround/domain/time/dates';
import { Semaphore } from 'async-mutex';
import { loadAssignments, loadDaysOff } from '../hours/planQueries.js';
import { loadFigureScope } from '../hours/scope.js';
import { loadDisplacedTimes, loadMinutes } from '../hours/timeQueries.js';
import { IS_SERIES } from '../planning/loadVisits.js';
import { expandWithinLimit } from '../planning/periodLimit.js';
import { readQuality } from './readQuality.js';
import { readTurnaround } from './readTurnaround.js';
import {
  findUnstartedVisits,
  forEachStartedVisit,
  loadExtraJobs,
} from './workQueries.js';

// A year goes in slices, so that it neither fills the memory nor holds up other requests.
const SLICE_DAYS = 31;

// The database reads the next slices while this process counts one.
const CONCURRENT_SLICE_COUNT = 3;

const MAX_MISSED_VISIT_COUNT = 100;

const splitIntoSlices = dates =>
  dates
    .filter((date, index) => index % SLICE_DAYS === 0)
    .map((from, index) => ({
      from,
      to: dates[(index + 1) * SLICE_DAYS - 1] ?? dates.at(-1),
    }));

/** Passes each item of `scope` to `add(item, count)`, and returns its latest missed visits. */
const tallySlice = async (reader, scope, series, add) => {
  const { db } = reader;
  const extraJobs = await loadExtraJobs(db, scope);
  extraJobs.forEach(job => add(job, countExtraJob));
  const isStarted = await forEachStartedVisit(db, scope, visit =>
    add(visit, countVisit),
  );

  const oneOffs = await loadAssignments(reader, scope, `not ${IS_SERIES}`);
  const visits = expandWithinLimit(series.concat(oneOffs), scope);
  const candidates = visits.filter(visit => !isStarted(visit));
  const unstarted = (await findUnstartedVisits(db, scope, candidates)).map(
    visit => describeUnstartedVisit(visit, scope),
  );
  unstarted.forEach(visit => add(visit, countVisit));

  const displacedTimes = await loadDisplacedTimes(db, scope, visits);
  const times = displacedTimes.concat(await loadMinutes(db, scope));
  forEachEntry({ visits, times }, scope, entry => add(entry, countHours));

  return unstarted
    .filter(({ outcome }) => outcome === 'missed')
    .slice(-MAX_MISSED_VISIT_COUNT);
};

const tallyWork = async ({ store }, scope) => {
  // Series are loaded once, and other assignments with the slice that needs them.
  const { series, records } = await store.read(scope.caller, async reader => ({
    series: await loadAssignments(reader, scope, IS_SERIES),
    records: await loadDaysOff(reader.db, scope),
  }));
  const dates = datesBetween(scope.from, scope.to);
  const days = new Map(dates.map(date => [date, emptyTally()]));
  const sites = new Map();

  const add = (item, count) => {
    const { siteId, date } = item;
    count(
      sites.get(siteId) ?? sites.set(siteId, emptyTally()).get(siteId),
      item,
    );
    count(days.get(date), item);
  };
  const readSlice = slice =>
    store.read(scope.caller, reader =>
      tallySlice(reader, { ...scope, ...slice, records }, series, add),
    );

  const semaphore = new Semaphore(CONCURRENT_SLICE_COUNT);
  const missedVisits = await Promise.all(
    splitIntoSlices(dates).map(slice =>
      semaphore.runExclusive(() => readSlice(slice)),
    ),
  ).finally(() => semaphore.cancel());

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
