// An edit of part of a series creates a record too.
const getCreatedId = ({ method, recordId, body }) =>
  method === 'POST' ? recordId : body.newId;

const referencesAnyId = ({ path, body }, recordIds) => {
  const text = `${path} ${JSON.stringify(body)}`;
  return recordIds.some(id => id && text.includes(id));
};

/** The later `writes` that name a record which `first`, or one of them, creates. */
export const findDependents = (first, writes) => {
  const createdIds = [getCreatedId(first)];
  return writes.filter(write => {
    const isDependent =
      write.position > first.position && referencesAnyId(write, createdIds);
    if (isDependent) createdIds.push(getCreatedId(write));
    return isDependent;
  });
};

/**
 * Returns the `writes` that must not overtake one for which `isFailing` holds: its
 * dependents, and those that run the same command on the same record.
 */
export const findBlockedWrites = (writes, isFailing) => {
  const blocked = new Set();
  for (const failing of writes.filter(isFailing)) {
    const repeatsCommand = ({ position, command, recordId }) =>
      position > failing.position &&
      command === failing.command &&
      recordId === failing.recordId;
    findDependents(failing, writes)
      .concat(writes.filter(repeatsCommand))
      .forEach(write => blocked.add(write));
  }
  return blocked;
};

export const failsOnServer = ({ deferral }) => deferral === 'server_error';
