/**
 * Tracks which user wrote each row of a transaction, for the SQL guards on
 * `row_writer(id)`. An id that two users wrote has no writer. If a guard then
 * refuses it, group commit retries each write alone.
 */
export const createRowWriters = () => {
  const userIdsByRowId = new Map();

  const addRow = (rowId, userId) => {
    const isShared =
      userIdsByRowId.has(rowId) && userIdsByRowId.get(rowId) !== userId;
    userIdsByRowId.set(rowId, isShared ? null : userId);
  };

  return {
    userIdsByRowId,
    addOutcome: (actor, { save = {}, remove = {} }) => {
      for (const records of Object.values(save)) {
        records.forEach(({ id }) => addRow(id, actor.id));
      }
      for (const ids of Object.values(remove)) {
        ids.forEach(id => addRow(id, actor.id));
      }
    },
  };
};
