import { getEntity } from '@tidyround/domain/commands/registry';
import { listPersonKeys } from '@tidyround/domain/erasure/mentionKeys';
import { anyInstant } from '@tidyround/domain/records/fields';
import { createTimeSlicer } from '../limits/eventLoop.js';
import { findErasedPhrases, loadErasures } from './erasureDigests.js';
import { createTextReplacer, mapTypedText } from './typedText.js';

// A namesake has the name, or a successor the company's phone.
const isInUse = async ({ findRecords }, key) =>
  (await findRecords('users')).some(user => listPersonKeys(user).includes(key));

const findMentions = async (context, erasures, texts) => {
  const mentions = [];
  for (const phrase of await findErasedPhrases(context, erasures, texts)) {
    if (!(await isInUse(context, phrase.key))) mentions.push(phrase);
  }
  return mentions;
};

// `body` is not parsed yet. Text in an unknown field, or past its limit, is never stored.
const collectStorableTexts = (entity, body) => {
  const texts = new Set();
  mapTypedText(entity, body, (text, maxLength) => {
    if (maxLength < Infinity && text.trim().length <= maxLength)
      texts.add(text);
  });
  return texts;
};

const coversRecord = ({ isTargeted, targets }, { entity, recordId }) =>
  !isTargeted ||
  targets.some(target => target.entity === entity && target.id === recordId);

const replaceInWrite = async (context, write) => {
  const { now, erasesTypedBefore, getErasures } = context;
  if (write.refusal) return write;
  let { body } = write.normalized;
  const typedAt = new Date(anyInstant.safeParse(body.updatedAt).data ?? now);
  if (typedAt >= erasesTypedBefore) return write;

  const entity = getEntity(write.entity);
  const texts = collectStorableTexts(entity, body);
  if (texts.size === 0) return write;

  const erasures = (await getErasures()).filter(
    erasure => typedAt < erasure.typedBefore && coversRecord(erasure, write),
  );
  const mentions = await findMentions(context, erasures, texts);
  for (const erasure of erasures) {
    const patterns = mentions
      .filter(({ digest }) => erasure.digests.includes(digest))
      .flatMap(mention => mention.patterns);
    if (patterns.length === 0) continue;
    body = mapTypedText(
      entity,
      body,
      createTextReplacer(patterns, erasure.replacement),
    );
  }
  return { ...write, normalized: { ...write.normalized, body } };
};

/**
 * Returns `requests` with erased people's names replaced in the writes that were typed before
 * the erasure, or soon after. That includes `base`, which then equals the stored text.
 */
export const replaceLateMentions = async (unitOfWork, requests) => {
  if (!unitOfWork.erasesTypedBefore) return requests;
  const { orgId } = requests[0].caller.actor;
  let erasures;
  const context = {
    ...unitOfWork,
    orgId,
    getErasures: () => (erasures ??= loadErasures(context)),
    yieldIfDue: createTimeSlicer(),
  };

  const replacedRequests = [];
  for (const request of requests) {
    const writes = [];
    for (const write of request.writes) {
      writes.push(await replaceInWrite(context, write));
    }
    replacedRequests.push({ ...request, writes });
  }
  return replacedRequests;
};
