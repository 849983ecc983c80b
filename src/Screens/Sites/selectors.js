import { findClosure } from '@tidyround/domain/planning/closedDays';
import { getDayState } from '@tidyround/domain/planning/dayState';
import { hasDateFrom } from '@tidyround/domain/planning/parts';
import { expandVisits } from '@tidyround/domain/planning/visits';
import { addVisitState } from '@tidyround/domain/planning/visitState';
import {
  getWeeklyMinutes,
  groupBySeries,
  sumWeeklyMinutes,
} from '@tidyround/domain/planning/workload';
import { groupBy } from '@tidyround/domain/records/groupBy';
import { byName, sortBy } from '@tidyround/domain/text/sorting';
import { datesBetween } from '@tidyround/domain/time/dates';

/** One assignment for each current series of the site, longest first, then its one-offs by date. */
export const selectSchedule = (records, siteId, today) => {
  const parts = records
    .where('assignments', { siteId })
    .filter(part => hasDateFrom(part, today));
  const assignments = groupBySeries(parts).flatMap(
    ({ assignment }) => assignment ?? [],
  );
  return sortBy(assignments, assignment => -getWeeklyMinutes(assignment));
};

/** Everyone on the site's schedule, with their `weeklyMinutes` there. */
export const selectCrew = (records, siteId, today) => {
  const schedule = selectSchedule(records, siteId, today);
  const assignmentsByUserId = groupBy(schedule, ({ agentIds }) => agentIds);
  const users = [...assignmentsByUserId.keys()].flatMap(
    id => records.get('users', id) ?? [],
  );
  return byName(users).map(user => ({
    id: user.id,
    user,
    weeklyMinutes: sumWeeklyMinutes(assignmentsByUserId.get(user.id), today),
  }));
};

const STATES_BY_OUTCOME = {
  done: 'done',
  unfinished: 'done',
  missed: 'missed',
};

/**
 * The state of each date from `from` to `to`. Dates before `firstCachedDate`
 * take theirs from `history`, the server's response, and have none without it.
 */
export const selectDayStates = (
  records,
  { siteId, from, to, firstCachedDate, history },
  context,
) => {
  const cachedVisits = expandVisits(
    records.where('assignments', { siteId }),
    from,
    to,
  )
    .filter(({ date }) => date >= firstCachedDate)
    .map(visit => addVisitState(visit, { ...context, records }));
  const olderVisits = (history?.visits ?? [])
    .filter(
      ({ date, outcome }) =>
        date < firstCachedDate && outcome in STATES_BY_OUTCOME,
    )
    .map(({ date, outcome }) => ({
      date,
      state: STATES_BY_OUTCOME[outcome],
      problems: [],
    }));
  const visitsByDate = groupBy(
    [...olderVisits, ...cachedVisits],
    ({ date }) => [date],
  );

  return Object.fromEntries(
    datesBetween(from, to).map(date => [
      date,
      getDayState(visitsByDate.get(date) ?? []) ??
        (findClosure(records, siteId, date) && 'closed'),
    ]),
  );
};
