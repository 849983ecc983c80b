import isEqual from 'fast-deep-equal';
import { z } from 'zod';
import { canRead } from '../records/audience.js';
import { date, optionalText, parse, someOf, uuid } from '../records/fields.js';
import { listSetChanges, mergeEdit } from '../records/mergeEdit.js';
import { Refusal, refuseFields } from '../records/refusal.js';
import { addDays } from '../time/dates.js';
import { assignmentFields, assignments, canAssign } from './assignments.js';
import { changeDay } from './changeDay.js';
import { changeFollowing } from './changeFollowing.js';
import { buildEditNotices } from './crewNotices.js';
import { markAsUndo } from './history.js';
import { getLockReason, isToReschedule } from './locks.js';
import { findRunsFrom, getSeriesFrom, isOneOff } from './parts.js';
import { getChangedRecords } from './planEdits.js';
import { findPlannedVisit, isRepeating } from './visits.js';

const schema = someOf({
  ...assignmentFields,
  cancelled: z.boolean(),
  cancelReason: optionalText(500),
  scope: z.enum(['day', 'following']),
  on: date,
  newId: uuid,
  isUndo: z.boolean(),
});

/** Returns the `{ scope, on }` choices with which to `edit`, `cancel` and `restore` from `visit`. */
export const getScopes = (visit, context) => {
  const { records, today } = context;
  const lockReason = getLockReason(visit, context);
  const day = { scope: 'day', on: visit.date };
  const nextDate = visit.date < today ? today : addDays(visit.date, 1);
  const on = lockReason ? nextDate : visit.date;
  const hasRuns =
    findRunsFrom(records, visit.assignment.seriesId, on).length > 0;
  const following = hasRuns ? [{ scope: 'following', on }] : [];
  const isSeriesCancelled =
    hasRuns && getSeriesFrom(records, visit.assignment, on).cancelled;
  const isDayEditable = !lockReason || isToReschedule(records, visit);
  const edit = isDayEditable ? [day, ...following] : following;
  return {
    edit,
    restore: edit.filter(choice => choice === day || isSeriesCancelled),
    cancel: lockReason === 'visit_started' ? following : [day, ...following],
  };
};

const isSeriesEdit = ({ record, input }) =>
  input.scope === 'following' && !isOneOff(record);

const findTargetVisit = ({ records, record, input: { on = record.date } }) =>
  findPlannedVisit(records, record.id, isOneOff(record) ? record.date : on);

/**
 * The path names any part of the series, since an offline writer cannot know of
 * later splits. Rights and conflicts are judged on the part that now holds `input.on`.
 */
const findTarget = context => {
  const { records, record, input } = context;
  if (isSeriesEdit(context)) {
    return getSeriesFrom(records, record, input.on ?? record.date);
  }
  const visit = findTargetVisit(context);
  return visit ? { ...visit.assignment, date: visit.date } : record;
};

const canReadTarget = context =>
  canRead(assignments, findTarget(context), context);

const getAddedAndRemovedIds = context => {
  const { input, base } = context;
  if (!input.agentIds) return [];
  const currentIds = findTarget(context).agentIds;
  return listSetChanges(currentIds, base?.agentIds, input.agentIds);
};

const canEditAssignment = context => {
  if (!canReadTarget(context)) throw new Refusal('not_found');
  return canAssign(context, getAddedAndRemovedIds(context));
};

const buildPlanEdit = (context, target, fields) => {
  const { record, input } = context;
  const { scope, on = record.date, newId, isUndo, ...changes } = fields;
  const { cancelled, cancelReason } = { ...target, ...changes };
  refuseFields({
    scope: isRepeating(record) && !scope && 'required',
    on: isRepeating(record) && !input.on && 'required',
    cancelReason: cancelled && !cancelReason && 'required',
  });
  if (isSeriesEdit(context)) {
    return changeFollowing({ ...context, record: target }, on, changes);
  }
  const visit = findTargetVisit(context);
  refuseFields({ on: !visit && 'no_visit' });
  const edit = changeDay(context, visit, changes);
  return isUndo ? { ...edit, revisions: edit.revisions.map(markAsUndo) } : edit;
};

const buildOutcome = (planEdit, { records }) => {
  const changedRevisions = planEdit.revisions.filter(
    ({ before, after }) => !isEqual(before, after),
  );
  if (changedRevisions.length === 0) return {};
  return {
    save: getChangedRecords(records, [planEdit]),
    notices: buildEditNotices(changedRevisions),
  };
};

export const editAssignment = {
  name: 'editAssignment',
  method: 'PATCH',
  entity: 'assignments',
  schema,
  // `apply` checks conflicts against the target rather than the named part.
  skipsConflictCheck: true,
  admits: canReadTarget,
  allows: canEditAssignment,
  apply: context => {
    const target = findTarget(context);
    const { merged, replaced } = mergeEdit({
      record: target,
      input: context.input,
      base: context.base,
      time: context.claimedTime,
      sets: assignments.sets,
    });
    // Parsed again, because two merged crews can pass the limit together.
    const planEdit = buildPlanEdit(context, target, parse(schema, merged));
    return { replaced, ...buildOutcome(planEdit, context) };
  },
};
