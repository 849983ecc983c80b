import { EVERYONE } from '@tidyround/domain/records/audience';
import { entities, entityNamed } from '@tidyround/domain/records/registry';
import { settledOn } from '@tidyround/domain/records/window';
import { isDeepStrictEqual } from 'node:util';

const followersOf = (entity, record, records) =>
  entities.flatMap(({ name, follows }) =>
    (follows?.[entity]?.(record, records) ?? [])
      .filter(Boolean)
      .map(follower => ({ entity: name, id: follower.id, record: follower })),
  );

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
export const placeChanges = ({ loader, overlay, review, today }) => {
  const { records } = overlay;
  const staged = overlay.changes();
  const queue = [...staged, ...review];
  const seen = new Set();
  const rows = [];
  const removals = [];

  for (const [index, { entity, id, record }] of queue.entries()) {
    const stored = loader.records.get(entity, id);
    if (seen.has(`${entity}/${id}`) || (!stored && !record)) continue;
    seen.add(`${entity}/${id}`);

    const definition = entityNamed(entity);
    const isStaged = index < staged.length;
    const before = stored && loader.syncStateOf(stored);
    const after = record && {
      audience: definition.audience(record, records, today),
      settledOn: settledOn(definition, record, records),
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
