import isEqual from 'fast-deep-equal';
import { Refusal, refuseFields } from '../records/refusal.js';
import { addDays } from '../time/dates.js';
import {
  newSeries,
  refuseBadPlan,
  scheduleFor,
  singleDay,
} from './assignments.js';
import { derivedId, revise, splitId, standInFor } from './parts.js';
import { isStarted } from './visitState.js';
import { lastDayOf, visitTimes } from './visits.js';

const REPEAT_FIELDS = ['weeklyRepeat', 'weekdays', 'everyWeeks', 'repeatUntil'];

export const isOneOff = ({ id, seriesId, weeklyRepeat }) =>
  id === seriesId && !weeklyRepeat;

// Nobody was ever expected at it, so a slip in its date can be put right.
const isBackdated = (visit, timeZone) =>
  isOneOff(visit.assignment) &&
  visitTimes(visit, timeZone).endsAt <= visit.assignment.createdAt;

/** Why a visit can no longer change, if it cannot. */
export const lockOn = (visit, { records, today, time, timeZone }) => {
  if (isStarted(records, visit)) return 'visit_started';
  if (visit.date >= today || isBackdated(visit, timeZone)) return undefined;
  const isNightUnderWay =
    lastDayOf(visit) === today && time < visitTimes(visit, timeZone).endsAt;
  return isNightUnderWay ? undefined : 'visit_past';
};

const changeOneOff = (part, changes) => {
  const plan = { ...part, weekdays: null, ...changes };
  const isMoved = plan.date !== part.date;
  const asOneOff = {
    ...singleDay(plan.date),
    originalDate: part.originalDate ?? (isMoved ? part.date : null),
  };
  const becomesRun = plan.weeklyRepeat && !part.originalDate;
  const after = revise(part, {
    ...changes,
    ...(becomesRun ? scheduleFor(plan) : asOneOff),
  });
  if (becomesRun || !plan.weeklyRepeat) return { before: part, after };

  // A moved visit keeps its id, which one of its repeats might also claim.
  const repeats = newSeries({
    ...plan,
    ...scheduleFor(plan),
    id: derivedId(part.id, plan.date),
  });
  return {
    before: part,
    after,
    alongside: [{ ...repeats, date: addDays(plan.date, 1) }],
  };
};

const changeSeriesDay = (context, { date, assignment: part }, changes) => {
  const isForSeries = name =>
    changes[name] && !isEqual(changes[name], part[name]);
  refuseFields(
    Object.fromEntries(
      REPEAT_FIELDS.map(name => [name, isForSeries(name) && 'series_only']),
    ),
  );
  const isSplit = part.weeklyRepeat;
  const before = isSplit ? standInFor(part, date, splitId(context)) : part;
  return {
    before,
    after: revise(before, { ...changes, ...singleDay(changes.date ?? date) }),
    alongside: isSplit
      ? [{ ...part, skippedDates: [...part.skippedDates, date] }]
      : [],
  };
};

/** Changes one visit: a one-off assignment, or "this day" of a series. */
export const changeDay = (context, visit, changes) => {
  const { today, timeZone } = context;
  const { assignment } = visit;
  const reason = lockOn(visit, context);
  if (reason) throw new Refusal('changed', { reason, current: assignment });

  const { alongside = [], ...revision } = isOneOff(assignment)
    ? changeOneOff(assignment, changes)
    : changeSeriesDay(context, visit, changes);
  const { date } = revision.after;
  const isMovedBack = date !== visit.date && date < today;
  refuseFields({
    date: isMovedBack && !isBackdated(visit, timeZone) && 'day_is_past',
    weekdays:
      changes.weeklyRepeat && changes.weekdays?.length === 0 && 'required',
  });
  refuseBadPlan(context, revision.after, assignment.agentIds);
  return { revisions: [revision], alongside };
};
