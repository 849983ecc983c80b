import { forEachEntry } from '@tidyround/domain/hours/entries';
import { describeUnstartedVisit } from '@tidyround/domain/insights/outcomes';
import {
  countExtraJob,
  countHours,
  countVisit,
  emptyTally,
  sumOf,
} from '@tidyround/domain/insights/tally';
import { isRepeating } from '@tidyround/domain/planning/visits';
import { sortBy } from '@tidyround/domain/text/sorting';
import { datesBetween } from '@tidyround/domain/time/dates';
import { Semaphore } from 'async-mutex';
import { loadAbsences, loadAssignments } from '../hours/planQueries.js';
import { loadFigureScope } from '../hours/scope.js';
import { loadMinutes } from '../hours/timeQueries.js';
import { expandWithinLimit } from '../planning/periodLimit.js';
import { readQuality } from './readQuality.js';
import { readTurnaround } from './readTurnaround.js';
import {
  excludeOutcomes,
  findUnstartedVisits,
  loadExtraJobs,
  loadVisitOutcomes,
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
const tallySlice = async (db, scope, assignments, add) => {
  const canOccur = assignment =>
    isRepeating(assignment) ||
    (assignment.date >= scope.from && assignment.date <= scope.to);
  const visits = expandWithinLimit(assignments.filter(canOccur), scope);
  const started = await loadVisitOutcomes(db, scope);
  started.forEach(visit => add(visit, countVisit));

  const unstarted = (
    await findUnstartedVisits(db, scope, excludeOutcomes(visits, started))
  ).map(visit => describeUnstartedVisit(visit, scope));
  unstarted.forEach(visit => add(visit, countVisit));

  const extraJobs = await loadExtraJobs(db, scope);
  extraJobs.forEach(job => add(job, countExtraJob));

  const times = await loadMinutes(db, scope, visits);
  forEachEntry({ visits, times }, scope, entry => add(entry, countHours));

  return unstarted
    .filter(({ outcome }) => outcome === 'missed')
    .slice(-MAX_MISSED_VISIT_COUNT);
};

const tallyWork = async ({ store }, scope) => {
  const { assignments, records } = await store.read(
    scope.caller,
    async reader => ({
      assignments: await loadAssignments(reader, scope),
      records: await loadAbsences(reader.db, scope),
    }),
  );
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
    store.read(scope.caller, ({ db }) =>
      tallySlice(db, { ...scope, ...slice, records }, assignments, add),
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
