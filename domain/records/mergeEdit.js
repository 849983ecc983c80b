import isEqual from 'fast-deep-equal';
import { Refusal } from './refusal.js';

/** Applies to `current` what a writer added to and removed from the list `base`. */
export const mergeSet = (current, base, incoming) => [
  ...current.filter(item => incoming.includes(item) || !base.includes(item)),
  ...incoming.filter(item => !base.includes(item) && !current.includes(item)),
];

/** The items that an edit from `base` to `incoming` adds to or removes from the list `current`. */
export const listSetChanges = (current, base, incoming) => {
  const merged = Array.isArray(base)
    ? mergeSet(current, base, incoming)
    : incoming;
  return [...current, ...merged].filter(
    item => current.includes(item) !== merged.includes(item),
  );
};

const isMap = value => value?.constructor === Object;

// A map of switches is the set of those that are on.
const mergeSwitches = (current, base, incoming) => ({
  ...current,
  ...Object.fromEntries(
    Object.entries(incoming).filter(([name, isOn]) => isOn !== base[name]),
  ),
});

/**
 * Settles an edit against the record as it now stands. `base` holds the values
 * that the writer saw. Gives the values to store, and those of other writers
 * that it `replaced`; refuses when a later edit holds one of the same fields.
 */
export const mergeEdit = ({ record, input, base = {}, time, sets = [] }) => {
  const merged = { ...input };
  const contested = [];

  for (const [name, incoming] of Object.entries(input)) {
    if (!(name in record) || isEqual(record[name], incoming)) continue;
    if (isEqual(record[name], base[name])) continue;
    const versions = [record[name], base[name], incoming];
    if (sets.includes(name) && versions.every(Array.isArray)) {
      merged[name] = mergeSet(...versions);
    } else if (sets.includes(name) && versions.every(isMap)) {
      merged[name] = mergeSwitches(...versions);
    } else {
      contested.push(name);
    }
  }

  if (contested.length > 0 && time < record.updatedAt) {
    throw new Refusal('changed', {
      current: record,
      fields: Object.fromEntries(contested.map(name => [name, 'changed'])),
    });
  }

  const replaced = contested
    .filter(name => name in base)
    .map(name => [name, record[name]]);
  return {
    merged,
    replaced: replaced.length > 0 ? Object.fromEntries(replaced) : undefined,
  };
};

export const isEmptyPatch = patch =>
  Object.keys(patch).every(name => name === 'base');

/** The body of an edit: the values that differ from `base`, and what `base` held for them. */
export const buildPatch = (base, values) => {
  const body = { base: {} };
  for (const [name, value] of Object.entries(values)) {
    if (isEqual(base[name] ?? '', value ?? '')) continue;
    body[name] = value;
    if (name in base) body.base[name] = base[name];
  }
  return body;
};
