import { entities } from '@tidyround/domain/commands/registry';
import { isLead, isManager } from '@tidyround/domain/people/roles';
import { windowStart } from '@tidyround/domain/records/window';
import { sortBy } from '@tidyround/domain/text/sorting';
import { memoize } from '@tidyround/domain/time/memoize';
import { dateAt } from '@tidyround/domain/time/zone';
import { FIRST_CONDITION_PARAMETER, buildPageSql } from './pageSql.js';

const getWindowCondition = entity => `t.stamp > $4 or t.settled_on is null
  or t.settled_on >= $${FIRST_CONDITION_PARAMETER + entities.indexOf(entity)}`;

const SOLE_READER = 'case when t.audience[2] is null then t.audience[1] end';

const ENTITIES_INDEXED_BY_READER = ['interventions', 'work-times'];

// It only narrows the scan: the read policy still decides.
const MAY_BE_REACHED = `${SOLE_READER} is null
  or ${SOLE_READER} = any ((select request_setting('reach')::uuid[])::uuid[])`;

const readsOnlyByAudience = (actor, entity) =>
  !isManager(actor) && !(isLead(actor) && entity.leadAudience);

const getInitialCondition = (entity, actor) =>
  ENTITIES_INDEXED_BY_READER.includes(entity.name) &&
  readsOnlyByAudience(actor, entity)
    ? `(${getWindowCondition(entity)}) and (${MAY_BE_REACHED})`
    : getWindowCondition(entity);

/** The queries for a page of all entities. */
export const createSyncQueries = ({ tables, clock }) => {
  const getInitialSql = memoize(role =>
    buildPageSql(tables, entities, entity =>
      getInitialCondition(entity, { role }),
    ),
  );

  return {
    /** Leaves out the history that the caller's device does not hold. */
    buildInitialQuery: ({ actor, timeZone }) => {
      const today = dateAt(clock.now(), timeZone);
      return {
        text: getInitialSql(actor.role),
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
