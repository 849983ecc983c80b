import { entities } from '@tidyround/domain/commands/registry';
import { isLead, isManager } from '@tidyround/domain/people/roles';
import { groupBy } from '@tidyround/domain/records/groupBy';
import { windowStart } from '@tidyround/domain/records/window';
import { memoize } from '@tidyround/domain/time/memoize';
import { dateAt } from '@tidyround/domain/time/zone';
import { FIRST_CONDITION_PARAMETER, buildPageSql } from './pageSql.js';

const buildWindowCondition = index => `t.stamp > $4 or t.settled_on is null
  or t.settled_on >= $${FIRST_CONDITION_PARAMETER + index}`;

const SOLE_READER = 'case when t.audience[2] is null then t.audience[1] end';

// An intervention's lead audience is its planner alone.
const PLANNER = 't.lead_audience[1]';

// These only narrow the scan: the read policy still decides.
const MAY_BE_REACHED = `${SOLE_READER} is null
  or ${SOLE_READER} = any ((select request_setting('reach')::uuid[])::uuid[])`;
const IS_OWN_PLAN = `${PLANNER} = (select (request_users())[1])`;

const getReaderCondition = ({ name }, actor) => {
  if (isManager(actor)) return 'true';
  if (name === 'interventions' && isLead(actor)) {
    return `${MAY_BE_REACHED} or ${IS_OWN_PLAN}`;
  }
  return ['interventions', 'work-times'].includes(name)
    ? MAY_BE_REACHED
    : 'true';
};

// A site's records repeat its ids, and gzip only finds repeats within 32 kB.
const clusterBySite = rows =>
  [...groupBy(rows, ({ siteId }) => [siteId]).values()].flat();

// What agents write all day.
const FIELD_WORK_ENTITIES = [
  'interventions',
  'work-times',
  'reports',
  'photos',
  'notifications',
];

// Each connection keeps a plan for each group, so there are few, from small to large.
const ENTITY_GROUPS = [
  entities.filter(({ name }) => FIELD_WORK_ENTITIES.includes(name)),
  entities.filter(
    entity => entity.getRetentionDate || entity.audienceDependencies,
  ),
  entities,
];

// Planning one of these statements takes longer than running it.
const buildIncrementalQuery = (tables, label, getCondition) => {
  const statements = ENTITY_GROUPS.map((group, index) => ({
    name: `${label} page ${index}`,
    text: buildPageSql(tables, group, getCondition),
    group,
  }));
  return {
    isPrepared: true,
    getStatement: changedEntities =>
      statements.find(({ group }) =>
        changedEntities.every(entity => group.includes(entity)),
      ),
  };
};

/** The PageQuery objects for a page of all entities. */
export const createSyncQueries = ({ tables, clock }) => {
  const buildInitialStatement = ({ actor, timeZone }, changedEntities) => {
    const today = dateAt(clock.now(), timeZone);
    const getCondition = (entity, index) =>
      `(${buildWindowCondition(index)}) and (${getReaderCondition(entity, actor)})`;
    return {
      text: buildPageSql(tables, changedEntities, getCondition),
      conditionValues: changedEntities.map(entity =>
        windowStart(entity, actor.role, today),
      ),
    };
  };

  return {
    /** Leaves out the history that the caller's device does not hold. */
    buildInitialQuery: caller => ({
      getStatement: changedEntities =>
        buildInitialStatement(caller, changedEntities),
      sortRows: clusterBySite,
    }),

    /** Suits any caller. */
    incrementalQuery: buildIncrementalQuery(tables, 'incremental'),

    /** Gives a caller with `role` the same rows, from a narrower scan. */
    getIncrementalQueryForRole: memoize(role =>
      buildIncrementalQuery(tables, role, entity =>
        getReaderCondition(entity, { role }),
      ),
    ),
  };
};
