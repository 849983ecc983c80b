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
import { isBackdated, isStarted } from './visitState.js';
import { lastDayOf, visitTimes } from './visits.js';

const REPEAT_FIELDS = ['weeklyRepeat', 'weekdays', 'everyWeeks', 'repeatUntil'];

export const isOneOff = ({ id, seriesId, weeklyRepeat }) =>
  id === seriesId && !weeklyRepeat;

// A backdated one-off stays editable, because its date may be a typing error.
const isCorrectable = (visit, context) =>
  isOneOff(visit.assignment) && isBackdated(visit, context);

/** Returns the refusal reason if `visit` is immutable, otherwise undefined. */
export const getLockReason = (visit, context) => {
  const { records, today, time, timeZone } = context;
  if (isStarted(records, visit)) return 'visit_started';
  if (visit.date >= today || isCorrectable(visit, context)) return undefined;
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
  const { today } = context;
  const { assignment } = visit;
  const reason = getLockReason(visit, context);
  if (reason) throw new Refusal('changed', { reason, current: assignment });

  const { revisions, alongside = [] } = isOneOff(assignment)
    ? changeOneOff(assignment, changes)
    : changeSeriesDay(context, visit, changes);
  const [{ after }] = revisions;
  const isMovedBack = after.date !== visit.date && after.date < today;
  refuseFields({
    date: isMovedBack && !isCorrectable(visit, context) && 'day_is_past',
    weekdays:
      changes.weeklyRepeat && changes.weekdays?.length === 0 && 'required',
  });
  refuseBadPlan(context, after, assignment.agentIds);
  return { revisions, alongside };
};
