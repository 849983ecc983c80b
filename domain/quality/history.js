import isEqual from 'fast-deep-equal';

const TRACKED = [
  ...['agentId', 'siteId', 'sectorId', 'date'],
  ...['score', 'items', 'comment', 'photoIds'],
];

const missingFrom = (others, list) =>
  list.filter(member => !others.some(other => isEqual(member, other)));

// Of a list, only what went and what came is kept, so a long check stays small.
const changeOf = (from, to) =>
  Array.isArray(from)
    ? { from: missingFrom(to, from), to: missingFrom(from, to) }
    : { from, to };

/** `{ [field]: { from, to } }` for each field in which two versions differ. */
export const changesBetween = (before, after) =>
  Object.fromEntries(
    TRACKED.filter(name => !isEqual(before[name], after[name])).map(name => [
      name,
      changeOf(before[name], after[name]),
    ]),
  );

/** The edits made since the check came to be about its present agent. */
export const sinceLastHandover = history =>
  history.slice(history.findLastIndex(({ changes }) => changes.agentId) + 1);
