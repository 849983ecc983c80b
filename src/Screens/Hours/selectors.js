import {
  buildWorkedEntry,
  listEntries,
  sortEntries,
} from '@tidyround/domain/hours/entries';
import { getPeriodsByUser } from '@tidyround/domain/hours/people';
import {
  getFirstOverlapDate,
  summarizeWorkTimes,
} from '@tidyround/domain/hours/times';
import { listTotals } from '@tidyround/domain/hours/totals';
import {
  canAccept,
  canCorrect,
} from '@tidyround/domain/interventions/corrections';
import { isTimeUnresolved } from '@tidyround/domain/interventions/countedTime';
import {
  EMPTY_WORK_TIME,
  workTimeId,
} from '@tidyround/domain/interventions/workTimes';
import { leads, reaches } from '@tidyround/domain/people/roles';
import { expandVisits } from '@tidyround/domain/planning/visits';
import { sortBy } from '@tidyround/domain/text/sorting';
import { addMinutes } from '@tidyround/domain/time/dates';

/** Counts the work times that `isIncluded` accepts, with those that can overlap a running clock. */
const selectTimes = (records, now, isIncluded) => {
  const firstOverlapDate = getFirstOverlapDate(now);
  const workTimes = records
    .all('work-times')
    .filter(
      workTime =>
        workTime.date >= firstOverlapDate ||
        isIncluded(workTime) ||
        isTimeUnresolved(workTime),
    );
  return summarizeWorkTimes(workTimes, now);
};

/** The entries of `query` as `GET /hours` gives them, from the device's records. */
export const selectEntries = (records, query, { actor, now, timeZone }) => {
  if (!query) return undefined;
  const { from, to } = query;
  const visits = expandVisits(records.all('assignments'), from, to);
  const movedVisitIds = new Set(
    visits
      .filter(({ assignment }) => assignment.originalDate)
      .map(({ id }) => id),
  );
  const times = selectTimes(
    records,
    now,
    ({ date, interventionId }) =>
      (from <= date && date <= to) || movedVisitIds.has(interventionId),
  );
  const periodsByUser = getPeriodsByUser(records, actor, query);
  const scope = { ...query, periodsByUser, records, now, timeZone };
  return listEntries({ visits, times }, scope);
};

/** The rows of a `view` of totals. People and sites with something to review come first. */
export const selectTotals = (records, entries, view) => {
  if (view === 'visits') return [];
  const totals = listTotals(records, entries, view);
  return view === 'weeks'
    ? totals
    : sortBy(totals, ({ reviewCount }) => reviewCount === 0);
};

/** Whether `query` covers someone who has left the actor's teams, with their records. */
export const selectHasFormerMembers = (records, query, actor) =>
  [...getPeriodsByUser(records, actor, query).keys()].some(
    userId => !reaches(records, actor, userId),
  );

/** The entries that `actor` has to review, of any date, oldest first. Devices hold them all. */
export const selectReviewEntries = (records, { actor, now }) =>
  sortEntries(
    selectTimes(records, now, () => false)
      .filter(time => time.needsReview && leads(records, actor, time.userId))
      .map(time => buildWorkedEntry(time, null, time.plannedMin)),
  );

export const selectWorkTime = (records, { interventionId, userId }) =>
  records.get('work-times', workTimeId(interventionId, userId));

// A work time that the device does not hold is stopped and needs no review.
export const selectPermissions = (records, entry, { actor, now }) => {
  const workTime = selectWorkTime(records, entry) ?? {
    ...EMPTY_WORK_TIME,
    userId: entry.userId,
  };
  const context = { records, actor, now };
  return {
    isAcceptable: canAccept(workTime, context),
    isCorrectable: canCorrect(workTime, context),
  };
};

/** The planned `{ startedAt, endedAt }` of `entry`, if the device knows them. */
export const selectPlannedTimes = (records, entry) => {
  const { plannedStart } = entry;
  if (plannedStart) {
    const endedAt = addMinutes(plannedStart, entry.plannedMin);
    return { startedAt: plannedStart, endedAt };
  }
  const intervention = records.get('interventions', entry.interventionId);
  return intervention?.plannedStart
    ? { startedAt: intervention.plannedStart, endedAt: intervention.plannedEnd }
    : undefined;
};
