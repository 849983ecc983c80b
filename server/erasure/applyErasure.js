import { getEntity } from '@tidyround/domain/commands/registry';
import { createTimeSlicer } from '../limits/eventLoop.js';
import { createQueries } from '../records/queries.js';
import { createRecordCache } from '../records/recordCache.js';
import { findErasedPhrases, loadErasures } from './erasureDigests.js';
import { replaceMentions } from './mentions.js';
import { mapTypedText } from './typedText.js';

const getRecordKey = ({ entity, id }) => `${entity}/${id}`;

/** Replaces, in the stored `erasure.targets`, the phrases that `erasure.digests` match. */
export const applyErasure = async (transaction, erasure) => {
  const { orgId, targets, replacement } = erasure;
  const { getRecord } = createQueries(createRecordCache(transaction));
  const texts = new Set();
  for (const { entity, id } of targets) {
    const record = await getRecord(entity, id);
    mapTypedText(getEntity(entity), record, text => texts.add(text));
  }

  const phrases = await findErasedPhrases(
    { orgId, yieldIfDue: createTimeSlicer() },
    [erasure],
    texts,
  );
  const patterns = phrases.flatMap(phrase => phrase.patterns);
  if (patterns.length === 0) return;
  await replaceMentions(transaction, { targets, patterns, replacement });
};

/**
 * Applies each targeted erasure to those of its targets that `changeSet` saved. It covers
 * what `replaceLateMentions` cannot: a write whose record gets its id from the command.
 */
export const applyTargetedErasures = async (transaction, changeSet) => {
  const { erasesTypedBefore } = transaction;
  const listChangesBefore = instant =>
    changeSet
      .changes()
      .filter(({ record }) => record && new Date(record.updatedAt) < instant);
  if (!erasesTypedBefore || listChangesBefore(erasesTypedBefore).length === 0)
    return;

  const erasures = await loadErasures(transaction);
  for (const erasure of erasures.filter(({ isTargeted }) => isTargeted)) {
    const changedKeys = new Set(
      listChangesBefore(erasure.typedBefore).map(getRecordKey),
    );
    const targets = erasure.targets.filter(target =>
      changedKeys.has(getRecordKey(target)),
    );
    await applyErasure(transaction, { ...erasure, targets });
  }
};
