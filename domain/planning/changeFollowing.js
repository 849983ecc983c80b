import isEqual from 'fast-deep-equal';
import { reaches } from '../people/roles.js';
import { canRead } from '../records/audience.js';
import { refuseFields } from '../records/refusal.js';
import { addDays, getWeekday } from '../time/dates.js';
import {
  assignments,
  endProblem,
  buildSchedule,
  validatePlan,
} from './assignments.js';
import { revisePart } from './history.js';
import { getLockReason } from './locks.js';
import { clearOverrides, getInheritedChanges } from './overrides.js';
import { findParentRun, findRunsFrom, requireNewId } from './parts.js';
import { splitRuns } from './splitRuns.js';
import {
  buildVisit,
  expandVisits,
  firstVisitDate,
  hasEnded,
  isRepeating,
  isScheduledOn,
} from './visits.js';

/** A crew that is replaced whole is replaced on every part. Otherwise only the difference applies. */
const getPartCrew = (part, incomingIds, { records, actor, record }) => {
  const baseIds = record.agentIds;
  const isReplacedWhole = !baseIds.some(id => incomingIds.includes(id));
  const isRemoved = id =>
    !incomingIds.includes(id) &&
    (isReplacedWhole || baseIds.includes(id)) &&
    reaches(records, actor, id);
  const crewIds = new Set([
    ...part.agentIds.filter(id => !isRemoved(id)),
    ...incomingIds.filter(id => !baseIds.includes(id)),
  ]);
  return crewIds.size > 0 ? [...crewIds] : incomingIds;
};

/** Where half a place or half a slot would be invalid on `part`, it takes the whole. */
const getPartDetails = (part, details, context) => {
  const { siteId, sectorId, start, end, endsNextDay } = {
    ...context.record,
    ...details,
  };
  return {
    ...details,
    ...((details.siteId || details.sectorId) && { siteId, sectorId }),
    ...(endProblem({ ...part, ...details }) && { start, end, endsNextDay }),
    ...(details.agentIds && {
      agentIds: getPartCrew(part, details.agentIds, context),
    }),
  };
};

const getWeeklyChanges = (run, { weekdays, everyWeeks }, from) => {
  const days = weekdays === null ? [getWeekday(from)] : weekdays;
  const rhythmFrom =
    everyWeeks === run.everyWeeks
      ? run.rhythmFrom
      : firstVisitDate(run.date, days ?? run.weekdays);
  return {
    ...(days && { weekdays: days }),
    ...(everyWeeks && { everyWeeks, rhythmFrom }),
  };
};

/** A new `monthlyRepeat`, or a switch to weekly, restarts the rhythm at `run.date`. */
const getRuleChanges = (run, { monthlyRepeat, weekdays, everyWeeks = 1 }) => {
  if (monthlyRepeat === undefined) return {};
  if (isEqual(monthlyRepeat, run.monthlyRepeat)) {
    const { weeklyRepeat, rhythmFrom } = run;
    return monthlyRepeat ? { weeklyRepeat, monthlyRepeat, rhythmFrom } : {};
  }
  const { date, repeatUntil, ...rule } = buildSchedule({
    date: run.date,
    weeklyRepeat: !monthlyRepeat,
    monthlyRepeat,
    weekdays,
    everyWeeks,
  });
  return rule;
};

const getEndChanges = (run, isLast, until) => {
  const isShortened = until !== null && until < run.repeatUntil;
  return (
    until !== undefined && (isLast || isShortened) && { repeatUntil: until }
  );
};

const changeRuns = (context, { from, until, details, rhythm }) => {
  const { records, record, now } = context;
  const allRuns = findRunsFrom(records, record.seriesId, from);
  const runs = allRuns.filter(run => canRead(assignments, run, context));
  const getNewId = () => requireNewId(context);
  const { openRuns, otherParts } = splitRuns(runs, { from, getNewId }, context);

  const revisions = openRuns.map((before, index) => {
    const changes = {
      ...getPartDetails(before, details, context),
      ...(before.weeklyRepeat && getWeeklyChanges(openRuns[0], rhythm, from)),
      ...getRuleChanges(openRuns[0], rhythm),
      ...getEndChanges(before, runs[index] === allRuns.at(-1), until),
    };
    return { before, after: revisePart(before, changes, now) };
  });
  return { revisions, otherParts };
};

/**
 * An exception leaves the plan, by a `repeatUntil` before its date, when the
 * series ends earlier or, unless it was moved, no longer includes its date.
 */
const getExceptionEnd = (exception, { until, rhythm, revisedRuns }) => {
  const { date, overriddenFields, repeatUntil } = exception;
  if (until && until < date) return until;
  if (overriddenFields.includes('date')) {
    return until === undefined ? repeatUntil : null;
  }
  const isRescheduled = [until, ...Object.values(rhythm)].some(
    value => value !== undefined,
  );
  if (!isRescheduled) return repeatUntil;
  const isScheduled = revisedRuns.some(run => isScheduledOn(run, date));
  return isScheduled ? null : addDays(date, -1);
};

/** The exception on which the edit began takes all of `details`. Others keep their overrides. */
const getExceptionDetails = (exception, details, context) => {
  const changes = getPartDetails(exception, details, context);
  if (exception.id !== context.id) {
    return getInheritedChanges(exception, changes);
  }
  const { agentIds, ...otherChanges } = changes;
  const hasSeriesCrew = isEqual(agentIds, details.agentIds);
  const overriddenFields = clearOverrides(
    exception,
    hasSeriesCrew ? changes : otherChanges,
  );
  return { ...changes, overriddenFields };
};

const changeExceptions = (context, edit) => {
  const { monthlyRepeat } = edit.rhythm;
  // Rights come from the run, so the edit reaches a day given to another team.
  const isEditable = exception =>
    exception.date >= edit.from &&
    canRead(
      assignments,
      findParentRun(context.records, exception) ?? context.record,
      context,
    ) &&
    !getLockReason(buildVisit(exception, exception.date), context);

  return edit.exceptions.filter(isEditable).map(before => {
    const changes = {
      ...getExceptionDetails(before, edit.details, context),
      repeatUntil: getExceptionEnd(before, edit),
      ...(monthlyRepeat !== undefined && {
        replacesMonthly: Boolean(monthlyRepeat),
      }),
    };
    return { before, after: revisePart(before, changes, context.now) };
  });
};

/** The first date from `on` that can hold a visit of `parts` which has not ended. */
const getFirstOpenDate = (parts, on, context) => {
  const { today } = context;
  if (on >= today) return on;
  const yesterday = addDays(today, -1);
  const hasOpenNightShift = expandVisits(parts, yesterday, yesterday).some(
    visit => !hasEnded(visit, context),
  );
  return hasOpenNightShift ? yesterday : today;
};

/**
 * Changes the visits of a series from the date `on` that have neither started nor ended.
 * @returns {import('./planEdits.js').PlanEdit}
 */
export const changeFollowing = (context, on, fields) => {
  const { records, record } = context;
  const { date = on, repeatUntil, ...planFields } = fields;
  const { weeklyRepeat, monthlyRepeat, weekdays, everyWeeks, ...details } =
    planFields;
  const plan = { ...record, ...planFields };
  const stopsRepeating =
    (weeklyRepeat === false || monthlyRepeat === null) && !isRepeating(plan);
  const lastDay = stopsRepeating ? on : repeatUntil;
  refuseFields({ date: date !== on && 'one_day_only' });
  validatePlan(records, { ...plan, date, repeatUntil: lastDay });

  const parts = records.where('assignments', { seriesId: record.seriesId });
  const from = getFirstOpenDate(parts, on, context);
  const edit = {
    from,
    until: lastDay && lastDay < from ? addDays(from, -1) : lastDay,
    details,
    rhythm: { weekdays, everyWeeks, ...(!stopsRepeating && { monthlyRepeat }) },
    exceptions: parts.filter(part => !isRepeating(part)),
  };
  const { revisions: runRevisions, otherParts } = changeRuns(context, edit);
  const revisedRuns = runRevisions.map(({ after }) => after);
  const revisions = [
    ...runRevisions,
    ...changeExceptions(context, { ...edit, revisedRuns }),
  ];
  refuseFields({ on: revisions.length === 0 && 'no_visit' });
  return { revisions, otherParts };
};
