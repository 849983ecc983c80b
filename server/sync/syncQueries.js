import { entities } from '@tidyround/domain/commands/registry';
import { windowStart } from '@tidyround/domain/records/window';
import { sortBy } from '@tidyround/domain/text/sorting';
import { dateAt } from '@tidyround/domain/time/zone';
import { FIRST_CONDITION_PARAMETER, buildPageSql } from './pageSql.js';

const getWindowCondition = entity => `t.stamp > $4 or t.settled_on is null
  or t.settled_on >= $${FIRST_CONDITION_PARAMETER + entities.indexOf(entity)}`;

/** The queries for a page of all entities. */
export const createSyncQueries = ({ tables, clock }) => {
  const initialSql = buildPageSql(tables, entities, getWindowCondition);

  return {
    /** Leaves out the history that the caller's device does not hold. */
    buildInitialQuery: ({ actor, timeZone }) => {
      const today = dateAt(clock.now(), timeZone);
      return {
        text: initialSql,
        conditionValues: entities.map(entity =>
          windowStart(entity, actor.role, today),
        ),
        // A site's records repeat its ids, and gzip only finds repeats within 32 kB.
        sortRows: rows => sortBy(rows, ({ siteId }) => siteId),
      };
    },

    // Planning this query takes longer than running it.
    incrementalQuery: {
      name: 'incremental page',
      text: buildPageSql(tables, entities),
    },
  };
};
