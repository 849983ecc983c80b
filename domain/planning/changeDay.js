import isEqual from 'fast-deep-equal';
import { refuseFields } from '../records/refusal.js';
import { addDays } from '../time/dates.js';
import {
  getRepeatProblems,
  buildSeries,
  buildSchedule,
  buildOneDaySchedule,
  validatePlan,
} from './assignments.js';
import { revisePart } from './history.js';
import { checkLock, isCorrectable } from './locks.js';
import { getOverriddenFields } from './overrides.js';
import {
  createException,
  findParentRun,
  getPartId,
  isOneOff,
  requireNewId,
} from './parts.js';
import { setInterventionCrew } from './planEdits.js';
import { isRepeating } from './visits.js';

const REPEAT_FIELDS = [
  'weeklyRepeat',
  'weekdays',
  'everyWeeks',
  'monthlyRepeat',
  'repeatUntil',
];

const changeOneOff = ({ now }, part, changes) => {
  const plan = { ...part, weekdays: null, ...changes };
  const isMoved = plan.date !== part.date;
  const asOneOff = {
    ...buildOneDaySchedule(plan.date),
    originalDate: part.originalDate ?? (isMoved ? part.date : null),
  };
  const becomesRun = isRepeating(plan) && !part.originalDate;
  const schedule = becomesRun ? buildSchedule(plan) : asOneOff;
  const revision = {
    before: part,
    after: revisePart(part, { ...changes, ...schedule }, now),
  };
  if (becomesRun || !isRepeating(plan)) return { revisions: [revision] };

  // A moved visit keeps its id, which one of its repeats might also claim.
  const id = getPartId(part.id, plan.date);
  const repeats = buildSeries({ ...plan, id }, now);
  const after = { ...repeats, date: addDays(plan.date, 1) };
  return { revisions: [revision, { before: part, after }] };
};

const changeSeriesDay = (context, visit, changes, getNewId) => {
  const { date, assignment: part } = visit;
  refuseFields(
    Object.fromEntries(
      REPEAT_FIELDS.map(name => [name, changes[name] && 'series_only']),
    ),
  );
  const isSplit = isRepeating(part);
  const before = isSplit ? createException(part, date, getNewId()) : part;
  const run = findParentRun(context.records, before);
  const after = revisePart(
    before,
    {
      ...changes,
      ...buildOneDaySchedule(changes.date ?? date),
      overriddenFields: getOverriddenFields(before, changes, run),
    },
    context.now,
  );
  return {
    revisions: [{ before, after }],
    otherParts: isSplit
      ? [{ ...part, skippedDates: [...part.skippedDates, date] }]
      : [],
  };
};

const getChangedFields = ({ date, assignment }, fields) => {
  const current = { ...assignment, date };
  return Object.fromEntries(
    Object.entries(fields).filter(
      ([name, value]) => !isEqual(value, current[name]),
    ),
  );
};

/** Returns the stored intervention of `visit`, if any, with its new crew. */
const reviseInterventions = (records, visit, { agentIds }) => {
  const intervention = records.get('interventions', visit.id);
  if (!intervention || !agentIds) return [];
  return [setInterventionCrew(intervention, agentIds)];
};

/**
 * Sets the crew of one visit. The caller checks that the visit accepts the change.
 * @returns {import('./planEdits.js').PlanEdit}
 */
export const changeCrew = (context, visit, agentIds) => {
  const { assignment, date } = visit;
  const changes = { agentIds };
  const getNewId = () => getPartId(assignment.seriesId, date);
  const edit = isOneOff(assignment)
    ? changeOneOff(context, assignment, changes)
    : changeSeriesDay(context, visit, changes, getNewId);
  const interventions = reviseInterventions(context.records, visit, changes);
  return { ...edit, interventions };
};

/**
 * Changes one visit: a one-off assignment, or "this day" of a series.
 * @returns {import('./planEdits.js').PlanEdit}
 */
export const changeDay = (context, visit, fields) => {
  const { records, today } = context;
  const changes = getChangedFields(visit, fields);
  if (Object.keys(changes).length === 0) return { revisions: [] };
  checkLock(visit, changes, context);

  const edit = isOneOff(visit.assignment)
    ? changeOneOff(context, visit.assignment, fields)
    : changeSeriesDay(context, visit, changes, () => requireNewId(context));
  const [{ after }] = edit.revisions;
  const isMovedToPast = changes.date && changes.date < today;
  refuseFields({
    date: isMovedToPast && !isCorrectable(visit, context) && 'day_is_past',
    ...getRepeatProblems(fields),
  });
  validatePlan(records, after);
  return {
    ...edit,
    interventions: reviseInterventions(records, visit, changes),
  };
};
