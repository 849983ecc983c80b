import {
  EVERYONE,
  audienceOf,
  getLeadAlias,
} from '@tidyround/domain/records/audience';
import { entities, getEntity } from '@tidyround/domain/commands/registry';
import { getRetentionDate } from '@tidyround/domain/records/window';
import { isDeepStrictEqual } from 'node:util';

const followersOf = (entity, record, records) =>
  entities.flatMap(({ name, audienceDependencies }) =>
    (audienceDependencies?.[entity]?.(record, records) ?? [])
      .filter(Boolean)
      .map(follower => ({ entity: name, id: follower.id, record: follower })),
  );

const getStoredAudience = (entity, record, records, today) => {
  const audience = entity.audience(record, records, today);
  if (!entity.leadAudience) return audience;
  return audienceOf(
    audience,
    entity.leadAudience(record, records).map(getLeadAlias),
  );
};

const hasShrunk = (before, after) =>
  after !== EVERYONE &&
  (before === EVERYONE || before.some(userId => !after.includes(userId)));

const actionFor = (stored, record, isStaged) => {
  if (!isStaged) return 'restamp';
  if (!record) return 'delete';
  return stored ? 'update' : 'insert';
};

/**
 * Works out who reads each staged record and how long devices hold it, then
 * does the same for the records that inherit from it and those to `review`.
 */
export const placeChanges = ({
  cache,
  storedRecords,
  changeSet,
  review,
  today,
}) => {
  const records = changeSet.applyTo(storedRecords);
  const staged = changeSet.changes();
  const queue = [...staged, ...review];
  const seen = new Set();
  const rows = [];
  const removals = [];

  for (const [index, { entity, id, record }] of queue.entries()) {
    const stored = storedRecords.get(entity, id);
    if (seen.has(`${entity}/${id}`) || (!stored && !record)) continue;
    seen.add(`${entity}/${id}`);

    const definition = getEntity(entity);
    const isStaged = index < staged.length;
    const before = stored && cache.getSyncMetadata(stored);
    const after = record && {
      audience: getStoredAudience(definition, record, records, today),
      settledOn: getRetentionDate(definition, record, records),
    };
    if (!isStaged && isDeepStrictEqual(before, after)) continue;

    if (before && (!after || hasShrunk(before.audience, after.audience))) {
      const readers = definition.readers ?? 'audience';
      removals.push({ entity, id, audience: before.audience, readers });
    }
    const action = actionFor(stored, record, isStaged);
    rows.push({ entity, action, row: { id, ...record, ...after } });

    for (const version of [stored, record].filter(Boolean)) {
      queue.push(...followersOf(entity, version, records));
    }
  }
  return { rows, removals };
};
