import isEqual from 'fast-deep-equal';
import { getLockReason } from '../planning/locks.js';
import { findRunsFrom, getSeriesFrom, reachesDate } from '../planning/parts.js';
import { findPlannedVisit, isRepeating } from '../planning/visits.js';
import { sortBy } from '../text/sorting.js';
import { listVersions } from './seriesIndex.js';

const SLOT_FIELDS = ['siteId', 'sectorId', 'start', 'end', 'endsNextDay'];
const RULE_FIELDS = ['weeklyRepeat', 'monthlyRepeat', 'repeatUntil'];
const WEEKLY_FIELDS = ['weekdays', 'everyWeeks'];

const toComparable = value =>
  Array.isArray(value) ? [...value].sort() : value;

const getChanges = (current, plan) => {
  const fields = [
    ...SLOT_FIELDS,
    ...(isRepeating(plan) ? RULE_FIELDS : []),
    ...(plan.weeklyRepeat ? WEEKLY_FIELDS : []),
  ];
  const isChanged = field =>
    !isEqual(toComparable(current[field]), toComparable(plan[field])) ||
    (WEEKLY_FIELDS.includes(field) && !current.weeklyRepeat);
  return Object.fromEntries(
    fields.filter(isChanged).map(field => [field, plan[field]]),
  );
};

/** Only a row that names someone new sets the crew, and nobody who was taken off comes back. */
const getCrewChanges = (current, plan) => {
  const agentIds = plan.agentIds.filter(
    id => !current.formerAgentIds.includes(id),
  );
  return agentIds.some(id => !current.agentIds.includes(id)) && { agentIds };
};

const findVisitTarget = (part, plan, context) => {
  const visit = findPlannedVisit(context.records, part.id, plan.date);
  return {
    current: visit?.assignment ?? part,
    scope: { scope: 'day', on: visit?.date },
    isOpen: visit?.date >= context.today && !getLockReason(visit, context),
  };
};

const findSeriesTarget = (runs, plan, { records, today, applyFrom }) => {
  const from = plan.date > applyFrom ? plan.date : applyFrom;
  const on =
    plan.repeatUntil && plan.repeatUntil < from ? plan.repeatUntil : from;
  const series = getSeriesFrom(records, runs.at(-1), on);
  // A later run may differ from the row where the first does not.
  const differences = findRunsFrom(records, series.seriesId, on)
    .reverse()
    .flatMap(run =>
      Object.keys(getChanges(run, plan)).map(field => [field, run[field]]),
    );
  return {
    current: {
      ...series,
      ...Object.fromEntries(differences),
      repeatUntil: series.repeatUntil,
    },
    scope: { scope: 'following', on },
    isOpen: reachesDate(runs.at(-1), on > today ? on : today),
  };
};

/** Compares a row's `plan` with the series of `part`, as it stands when the row would apply. */
export const compareWithSeries = (part, plan, context) => {
  const parts = sortBy(
    context.records.where('assignments', { seriesId: part.seriesId }),
    ({ date }) => date,
  );
  const { current, scope, isOpen } =
    isRepeating(plan) && isRepeating(part)
      ? findSeriesTarget(parts.filter(isRepeating), plan, context)
      : findVisitTarget(part, plan, context);
  // The series no longer has a visit on the date of this one-day row.
  if (!scope.on && isRepeating(part)) return undefined;

  // The row that created the series restores nobody, but a row with another first day may.
  const restoresAgent =
    isRepeating(part) &&
    plan.date !== parts[0].date &&
    plan.agentIds.some(id => current.formerAgentIds.includes(id));
  const changes = {
    ...getChanges(current, plan),
    ...getCrewChanges(current, plan),
    ...(restoresAgent && { agentIds: plan.agentIds }),
  };
  const matchesPlan = version => isEqual(getChanges(version, plan), {});
  return {
    current,
    scope,
    changes,
    firstDate: parts[0].date,
    isOpen: isOpen && !current.cancelled,
    isUnchanged:
      isEqual(changes, {}) && !(current.cancelled && isRepeating(plan)),
    isOutdated:
      restoresAgent ||
      (!changes.agentIds && parts.flatMap(listVersions).some(matchesPlan)),
    hasOtherAgents:
      !changes.agentIds &&
      current.agentIds.some(id => !plan.agentIds.includes(id)),
  };
};

/** Returns the values of the planning row that describes `assignment`, null for an empty cell. */
export const toRowValues = (records, assignment) => {
  const { weeklyRepeat, monthlyRepeat } = assignment;
  const monthlyDays = monthlyRepeat?.weekday ? [monthlyRepeat.weekday] : null;
  return {
    site: records.get('sites', assignment.siteId).name,
    sector: records.get('sectors', assignment.sectorId).name,
    agents:
      assignment.agentIds
        .map(id => records.get('users', id).displayName)
        .join('; ') || null,
    start: assignment.start,
    end: assignment.end,
    endsNextDay: assignment.endsNextDay || null,
    days: weeklyRepeat ? assignment.weekdays : monthlyDays,
    everyWeeks: weeklyRepeat ? assignment.everyWeeks : null,
    everyMonths: monthlyRepeat?.everyMonths ?? null,
    weekOfMonth: monthlyRepeat?.ordinal ?? null,
    dayOfMonth: monthlyRepeat?.day ?? null,
    until: assignment.repeatUntil,
  };
};

/** Returns the present value of each column that `changes` would replace. */
export const getReplacedValues = (records, { current, changes }) => {
  const nextValues = toRowValues(records, { ...current, ...changes });
  return Object.fromEntries(
    Object.entries(toRowValues(records, current)).filter(
      ([column, value]) => !isEqual(value, nextValues[column]),
    ),
  );
};
