import { entities, getEntity } from '@tidyround/domain/commands/registry';
import { EVERYONE, getReaders } from '@tidyround/domain/records/audience';
import { groupBy } from '@tidyround/domain/records/groupBy';
import { getRetentionDate } from '@tidyround/domain/records/window';
import { isDeepStrictEqual } from 'node:util';

/** Who reads `record`, and how long devices keep it. */
const getSyncMetadata = (entity, record, records, today) => ({
  audience: entity.audience(record, records, today),
  leadAudience: entity.leadAudience?.(record, records) ?? null,
  settledOn: getRetentionDate(entity, record, records),
});

const dependentEntitiesByName = groupBy(
  entities,
  ({ audienceDependencies = {} }) => Object.keys(audienceDependencies),
);

/** Returns the records whose sync metadata depends on `record`. */
const findDependents = (entityName, record, records) =>
  (dependentEntitiesByName.get(entityName) ?? []).flatMap(
    ({ name, audienceDependencies }) =>
      audienceDependencies[entityName](record, records)
        .filter(Boolean)
        .map(dependent => ({
          entity: name,
          id: dependent.id,
          record: dependent,
        })),
  );

const hasLostReaders = (before, after) => {
  if (after.audience === EVERYONE) return false;
  return (
    before.audience === EVERYONE ||
    before.audience.some(userId => !after.audience.includes(userId)) ||
    before.leadAudience?.some(userId => !after.leadAudience?.includes(userId))
  );
};

const getAction = (stored, record, isStaged) => {
  if (!isStaged) return 'restamp';
  if (!record) return 'delete';
  return stored ? 'update' : 'insert';
};

/**
 * Returns the `rows` to write: each staged record with its sync metadata, and
 * those of its dependents and of `reviews` whose metadata changes. `removals`
 * address the former readers of these records.
 */
export const buildRowChanges = (storedRecords, options) => {
  const { cache, changeSet, reviews, today } = options;
  const records = changeSet.applyTo(storedRecords);
  const staged = changeSet.changes();
  const queue = [...staged, ...reviews];
  const visitedPaths = new Set();
  const rows = [];
  const removals = [];

  for (const [index, { entity, id, record }] of queue.entries()) {
    const path = `${entity}/${id}`;
    const stored = storedRecords.get(entity, id);
    if (visitedPaths.has(path) || (!stored && !record)) continue;
    visitedPaths.add(path);

    const definition = getEntity(entity);
    const isStaged = index < staged.length;
    const before = stored && cache.getSyncMetadata(stored);
    const after = record && getSyncMetadata(definition, record, records, today);
    if (!isStaged && isDeepStrictEqual(before, after)) continue;

    const readers = getReaders(definition, record ?? stored);
    if (before && (!after || hasLostReaders(before, after))) {
      const { audience, leadAudience } = before;
      removals.push({ entity, id, audience, leadAudience, readers });
    }
    const action = getAction(stored, record, isStaged);
    rows.push({ entity, action, readers, row: { id, ...record, ...after } });

    for (const version of [stored, record].filter(Boolean)) {
      queue.push(...findDependents(entity, version, records));
    }
  }
  return { rows, removals };
};
