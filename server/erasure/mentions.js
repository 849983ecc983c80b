import { entities, getEntity } from '@tidyround/domain/commands/registry';
import { buildPersonPatterns } from '@tidyround/domain/erasure/mentionPatterns';
import { createChangeSet } from '@tidyround/domain/records/overlay';
import { isDeepStrictEqual } from 'node:util';
import { asOwner } from '../db/transaction.js';
import { createQueries } from '../records/queries.js';
import { createRecordCache } from '../records/recordCache.js';
import { runWithRecords } from '../records/runWithRecords.js';
import { lockClock, saveRows } from '../records/saveRows.js';
import { buildRowChanges } from '../records/syncMetadata.js';
import { buildErasure, saveErasure } from './erasureDigests.js';
import { createTextReplacer, isVerbatim, mapTypedText } from './typedText.js';

const TEXT_TYPES = ['text', '_text', 'jsonb'];

// PostgreSQL matches several small patterns twice as fast as their union.
const buildSqlPattern = ({ source }) =>
  String.raw`(^|[^A-Za-z0-9]|\\[nrt])(${source})($|[^A-Za-z0-9])`;

/**
 * Returns `{ entity, id }` for the records after `afterStamp`, at most `limit` of each entity,
 * whose columns match `patterns`. It is a superset of those whose typed text does.
 */
export const findCandidates = async (
  { selectRecords },
  tables,
  patterns,
  { limit = null, afterStamp = 0 } = {},
) => {
  const candidates = [];
  for (const { name: entity } of entities) {
    const table = tables.get(entity);
    const columns = [...table.byField.values()]
      .filter(({ type }) => TEXT_TYPES.includes(type))
      .filter(({ field }) => !isVerbatim(getEntity(entity), field))
      .map(({ column }) => column);
    if (columns.length === 0) continue;

    const records = await selectRecords(
      entity,
      `t.id in (select id from ${table.name}
        where org_id = $1 and stamp > $2 and concat_ws('|', ${columns}) ~ any ($3)
        limit $4)`,
      [afterStamp, patterns.map(buildSqlPattern), limit],
    );
    records.forEach(({ id }) => candidates.push({ entity, id }));
  }
  return candidates;
};

// Runs as the tables' owner: some records are read-only, or only their author's to edit.
const saveReplacements = async (transaction, cache, changeSet) => {
  const { db, orgId, today } = transaction;
  const changes = await runWithRecords(cache, records =>
    buildRowChanges(records, { cache, changeSet, reviews: [], today }),
  );
  const { stamp: lastStamp } = await lockClock(db, orgId);
  await db.query(`set local "request.erasing" = 'on'`);
  await asOwner(db, () => saveRows({ ...transaction, lastStamp }, changes));
};

/**
 * Replaces `patterns` in the typed text of `targets`, and returns those that
 * changed. `updatedAt` stays, so that no queued edit conflicts.
 */
export const replaceMentions = async (
  transaction,
  { targets, patterns, replacement },
) => {
  const cache = createRecordCache(transaction);
  const queries = createQueries(cache);
  const changeSet = createChangeSet();
  const replaceInText = createTextReplacer(patterns, replacement);

  for (const { entity, id } of targets) {
    const record = await queries.getRecord(entity, id);
    const replaced = mapTypedText(getEntity(entity), record, replaceInText);
    if (!isDeepStrictEqual(replaced, record)) {
      changeSet.stage({ save: { [entity]: [replaced] } });
    }
  }
  await saveReplacements(transaction, cache, changeSet);
  return changeSet.changes().map(({ entity, id }) => ({ entity, id }));
};

/** Replaces the mentions of `person` in `targets`, and stores and returns the Erasure. */
export const eraseMentions = async (
  transaction,
  { person, targets, replacement, isTargeted },
) => {
  const changedTargets = await replaceMentions(transaction, {
    targets,
    patterns: buildPersonPatterns(person),
    replacement,
  });
  const erasure = buildErasure(transaction, person, {
    targets: changedTargets,
    replacement,
    isTargeted,
  });
  await saveErasure(transaction.db, erasure);
  return erasure;
};

/** Searches only the rows that no MentionScan in `scans` covers. */
const findTargets = async (transaction, patterns, scans) => {
  const { stamp = 0, candidates = [] } =
    scans.find(scan => isDeepStrictEqual(scan.patterns, patterns)) ?? {};
  const laterCandidates = await findCandidates(
    createRecordCache(transaction),
    transaction.tables,
    patterns,
    { afterStamp: stamp },
  );
  return candidates.concat(laterCandidates);
};

/**
 * Replaces the name, login, address and phone number of each user whom `changeSet` has
 * erased. Every unit of work ends with it, so no way of erasing someone can omit it.
 */
export const replaceErasedMentions = async (
  transaction,
  { cache, changeSet, scans },
) => {
  for (const { entity, id, record: user } of changeSet.changes()) {
    if (entity !== 'users' || !user?.erasedAt) continue;
    const storedUser = cache.getTable('users').rows.get(id);
    const patterns = storedUser.erasedAt ? [] : buildPersonPatterns(storedUser);
    if (patterns.length === 0) continue;
    await eraseMentions(transaction, {
      person: storedUser,
      targets: await findTargets(transaction, patterns, scans),
      replacement: user.displayName,
      isTargeted: false,
    });
  }
};
