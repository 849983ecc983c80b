import isEqual from 'fast-deep-equal';
import { z } from 'zod';
import { leadsOnly } from '../people/roles.js';
import { date, optionalText, someOf, uuid } from '../records/fields.js';
import { refuseFields } from '../records/refusal.js';
import { addDays } from '../time/dates.js';
import { assignmentFields } from './assignments.js';
import { changeDay, isOneOff, getLockReason } from './changeDay.js';
import { changeFollowing } from './changeFollowing.js';
import { buildEditNotices } from './crewNotices.js';
import { runsFrom } from './parts.js';
import { findPlannedVisit } from './visits.js';

const isFollowing = (named, { scope }) =>
  scope === 'following' && !isOneOff(named);

const plannedVisit = (records, named, on) =>
  findPlannedVisit(records, named.id, isOneOff(named) ? named.date : on);

/** A series as it stands from a day on: what "this and following" starts from. */
export const seriesFrom = (records, named, on) => {
  const runs = runsFrom(records, named.seriesId, on);
  if (runs.length === 0) return { ...named, date: on };
  return { ...runs[0], date: on, repeatUntil: runs.at(-1).repeatUntil };
};

/** The `{ scope, on }` with which a visit, or its series, can still be changed. */
export const scopesFor = (visit, context) => {
  const { records, today } = context;
  const isLocked = Boolean(getLockReason(visit, context));
  const firstOpen = isLocked ? addDays(visit.date, 1) : visit.date;
  const on = firstOpen < today ? today : firstOpen;
  const goesOn = runsFrom(records, visit.assignment.seriesId, on).length > 0;
  return [
    !isLocked && { scope: 'day', on: visit.date },
    goesOn && { scope: 'following', on },
  ].filter(Boolean);
};

// Conflicts are judged against the part that now holds the day, not the one named.
const target = ({ records, id, input }) => {
  const named = records.get('assignments', id);
  if (!named) return undefined;
  const on = input.on ?? named.date;
  if (isFollowing(named, input)) return seriesFrom(records, named, on);
  const visit = plannedVisit(records, named, on);
  return visit ? { ...visit.assignment, date: visit.date } : named;
};

const applyEdit = context => {
  const { records, record, id, input } = context;
  const named = records.get('assignments', id);
  const { scope, on = named.date, newId, ...changes } = input;
  const { cancelled, cancelReason } = { ...record, ...changes };
  refuseFields({
    scope: named.weeklyRepeat && !scope && 'required',
    on: named.weeklyRepeat && !input.on && 'required',
    cancelReason: cancelled && !cancelReason && 'required',
  });
  if (isFollowing(named, input)) return changeFollowing(context, on, changes);

  const visit = plannedVisit(records, named, on);
  refuseFields({ on: !visit && 'no_visit' });
  return changeDay(context, visit, changes);
};

// A derived id is predictable, so it can be made to name any other assignment.
const isIdInOtherSeries = ({ records, record }, { id }) => {
  const stored = records.get('assignments', id);
  return Boolean(stored) && stored.seriesId !== record.seriesId;
};

export const editAssignment = {
  name: 'editAssignment',
  method: 'PATCH',
  entity: 'assignments',
  schema: someOf({
    ...assignmentFields,
    cancelled: z.boolean(),
    cancelReason: optionalText(500),
    scope: z.enum(['day', 'following']),
    on: date,
    newId: uuid,
  }),
  target,
  allows: leadsOnly,
  apply: context => {
    const { revisions, alongside } = applyEdit(context);
    const real = revisions.filter(
      ({ before, after }) => !isEqual(before, after),
    );
    if (real.length === 0) return {};

    const parts = [...alongside, ...revisions.map(({ after }) => after)];
    refuseFields({
      id: parts.some(part => isIdInOtherSeries(context, part)) && 'taken',
    });
    const isChanged = part =>
      !isEqual(part, context.records.get('assignments', part.id));
    return {
      save: { assignments: parts.filter(isChanged) },
      notices: buildEditNotices(real),
    };
  },
};
