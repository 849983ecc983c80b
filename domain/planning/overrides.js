import isEqual from 'fast-deep-equal';
import { endProblem } from './assignments.js';

// An exception stores every field, so readers need no run. `overriddenFields`
// lists those that were set for its day. Series edits update the others.

const TIME_FIELDS = ['start', 'end', 'endsNextDay'];

// The fields of a group are only valid together, so they are overridden together.
const FIELD_GROUPS = [
  ['siteId', 'sectorId'],
  ['agentIds'],
  ['date'],
  ...TIME_FIELDS.map(name => [name]),
  ['cancelled', 'cancelReason'],
];

const omitFields = (fields, names) =>
  Object.fromEntries(
    Object.entries(fields).filter(([name]) => !names.includes(name)),
  );

/**
 * Returns the `overriddenFields` of `exception` after `changes`. A field that is
 * set back to its value in `run` follows the series again, as does a restored day.
 */
export const getOverriddenFields = (exception, changes, run) => {
  const next = { ...exception, ...changes };
  const inherited = { ...run, date: exception.originalDate };
  const isOverridden = group => {
    if (!group.some(name => name in changes)) {
      return exception.overriddenFields.includes(group[0]);
    }
    if (group.includes('cancelled')) return next.cancelled;
    return group.some(name => !isEqual(next[name], inherited[name]));
  };
  return FIELD_GROUPS.filter(isOverridden).flat();
};

/** Returns those of a series' `changes` that apply to `exception`. */
export const getInheritedChanges = (exception, changes) => {
  const { overriddenFields, endsNextDay } = exception;
  const inherited = omitFields(changes, overriddenFields);
  const next = { ...exception, ...inherited };
  const conflictsWithOwnTime =
    TIME_FIELDS.some(name => overriddenFields.includes(name)) &&
    (endProblem(next) || next.endsNextDay !== endsNextDay);
  return conflictsWithOwnTime ? omitFields(inherited, TIME_FIELDS) : inherited;
};

/** Returns the `overriddenFields` of `exception` once it takes the series' `changes`. */
export const clearOverrides = ({ overriddenFields }, changes) => {
  const cleared = FIELD_GROUPS.filter(group =>
    group.some(name => name in changes),
  ).flat();
  return overriddenFields.filter(name => !cleared.includes(name));
};
