import { getSoleUserId, setRequestUser } from '../db/transaction.js';

/**
 * Tracks which of a transaction's `actors` wrote each row, so that the SQL guards
 * on `request_user()` compare the row with that user. A row that two users wrote
 * has no writer. If a guard refuses it, group commit retries each write alone.
 */
export const createRowWriters = (db, actors) => {
  const defaultUserId = getSoleUserId(actors);
  const userIdsByPath = new Map();

  const addRow = (entity, id, userId) => {
    const path = `${entity}/${id}`;
    const isShared =
      userIdsByPath.has(path) && userIdsByPath.get(path) !== userId;
    userIdsByPath.set(path, isShared ? null : userId);
  };

  return {
    addOutcome: (actor, { save = {}, remove = {} }) => {
      for (const [entity, records] of Object.entries(save)) {
        records.forEach(({ id }) => addRow(entity, id, actor.id));
      }
      for (const [entity, ids] of Object.entries(remove)) {
        ids.forEach(id => addRow(entity, id, actor.id));
      }
    },

    /** Calls `write` with each writer's part of `rows`, while `request_user()` is that writer. */
    runPerWriter: async (entity, rows, write) => {
      if (defaultUserId) return write(rows);

      const rowsByUserId = new Map();
      for (const row of rows) {
        const userId = userIdsByPath.get(`${entity}/${row.id}`) ?? null;
        if (!rowsByUserId.has(userId)) rowsByUserId.set(userId, []);
        rowsByUserId.get(userId).push(row);
      }
      for (const [userId, userRows] of rowsByUserId) {
        await setRequestUser(db, userId);
        await write(userRows);
      }
      return setRequestUser(db, null);
    },
  };
};
