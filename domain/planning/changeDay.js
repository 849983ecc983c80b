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
  const schedule = becomesRun ? scheduleFor(plan) : asOneOff;
  const revision = {
    before: part,
    after: revise(part, { ...changes, ...schedule }),
  };
  if (becomesRun || !plan.weeklyRepeat) return { revisions: [revision] };

  // A moved visit keeps its id, which one of its repeats might also claim.
  const repeats = newSeries({ ...plan, id: derivedId(part.id, plan.date) });
  const after = { ...repeats, date: addDays(plan.date, 1) };
  return { revisions: [revision, { before: part, after }] };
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
  const after = revise(before, {
    ...changes,
    ...singleDay(changes.date ?? date),
  });
  return {
    revisions: [{ before, after }],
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

  const { revisions, alongside = [] } = isOneOff(assignment)
    ? changeOneOff(assignment, changes)
    : changeSeriesDay(context, visit, changes);
  const [{ after }] = revisions;
  const isMovedBack = after.date !== visit.date && after.date < today;
  refuseFields({
    date: isMovedBack && !isBackdated(visit, timeZone) && 'day_is_past',
    weekdays:
      changes.weeklyRepeat && changes.weekdays?.length === 0 && 'required',
  });
  refuseBadPlan(context, after, assignment.agentIds);
  return { revisions, alongside };
};
