import { v5 as uuidV5 } from 'uuid';
import { refuseFields } from '../records/refusal.js';
import { sortBy } from '../text/sorting.js';
import { buildOneDaySchedule } from './assignments.js';
import { isRepeating } from './visits.js';

// A series is stored as several assignments, its parts. Runs repeat over date
// ranges that never overlap. An exception replaces one date that the runs skip.

const PART_ID_NAMESPACE = '6f1d5c0e-8b57-4c5a-9d1e-3a7b2c94e6f8';

export const isOneOff = part => part.id === part.seriesId && !isRepeating(part);

/** Returns an exception with the values of `run` on `date`. */
export const createException = (run, date, id) => ({
  ...run,
  ...buildOneDaySchedule(date),
  id,
  originalDate: date,
  replacesMonthly: Boolean(run.monthlyRepeat),
  skippedDates: [],
  formerSchedules: [],
});

/** Returns `input.newId`, the writer's id for the part that an edit splits off. */
export const requireNewId = ({ records, input: { newId } }) => {
  refuseFields({
    newId: newId ? records.get('assignments', newId) && 'taken' : 'required',
  });
  return newId;
};

/**
 * A name-based UUID for any further part, so that phone and server compute the
 * same one. `name` is an exception's date, or the id of the handover that splits a run.
 */
export const getPartId = (seriesId, name) =>
  uuidV5(`${seriesId}/${name}`, PART_ID_NAMESPACE);

/** Whether the date range of `run` includes `from` or a later date. */
export const reachesDate = ({ date, repeatUntil }, from) =>
  repeatUntil === null || (repeatUntil >= from && repeatUntil >= date);

/** `reachesDate` for a part that may also be a one-off or an exception. */
export const hasDateFrom = (part, from) =>
  isRepeating(part) ? reachesDate(part, from) : part.date >= from;

/** The runs of a series that reach `from` or later, in date order. */
export const findRunsFrom = (records, seriesId, from) => {
  const runs = records
    .where('assignments', { seriesId })
    .filter(part => isRepeating(part) && reachesDate(part, from));
  return sortBy(runs, ({ date }) => date);
};

/** The run whose visit `exception` replaces, or the next one. Undefined once the series has ended. */
export const findParentRun = (records, { seriesId, originalDate }) =>
  findRunsFrom(records, seriesId, originalDate)[0];

/** The series of `part` as it stands from the date `on`, as a single assignment. */
export const getSeriesFrom = (records, part, on) => {
  const runs = findRunsFrom(records, part.seriesId, on);
  if (runs.length === 0) return { ...part, date: on };
  return { ...runs[0], date: on, repeatUntil: runs.at(-1).repeatUntil };
};
