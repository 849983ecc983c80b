import { buildPath } from '@tidyround/domain/records/write';
import { listAnswer, recordAnswer } from '../../API/answers.js';
import { historyFetched } from '../../Redux/records.js';

/** Reads records from before the device's window, which then show like any other. */
export const createHistory = ({ store }, api) => {
  const snapshot = () => store.getState().records.snapshot;

  // What was on the device when the request left is sync's to keep or remove.
  const adopt = (entity, records, known) =>
    store.dispatch(
      historyFetched(
        records
          .filter(({ id }) => !known[entity]?.has(id))
          .map(record => ({ entity, id: record.id, record })),
      ),
    );

  return {
    /** `query` holds `from` and `to`, or one of the entity's `filters`. */
    fetchList: async (entity, query) => {
      const known = snapshot();
      const path = buildPath(entity);
      let records = [];
      for (let page = { more: true }; page.more;) {
        const params = { ...query, updatedSince: page.updatedSince };
        page = await api({ path, params, answer: listAnswer });
        records = records.concat(page.items);
      }
      adopt(entity, records, known);
      return records;
    },

    fetchOne: async (entity, id) => {
      const known = snapshot();
      const path = buildPath(entity, encodeURIComponent(id));
      const record = await api({ path, answer: recordAnswer });
      adopt(entity, [record], known);
      return record;
    },
  };
};
