import { getEntity } from '@tidyround/domain/commands/registry';
import {
  iteratePossibleMentions,
  listPersonKeys,
} from '@tidyround/domain/erasure/mentionKeys';
import { buildPersonPatterns } from '@tidyround/domain/erasure/mentionPatterns';
import { anyInstant } from '@tidyround/domain/records/fields';
import { DAY_MINUTES, addMinutes } from '@tidyround/domain/time/dates';
import { hash } from 'node:crypto';
import { asOwner } from '../db/transaction.js';
import { createTimeSlicer } from '../limits/eventLoop.js';
import { createTextReplacer, mapTypedText } from './typedText.js';

// An offline phone or a draft still holds the name for some days after the erasure.
const GRACE_MINUTES = 7 * DAY_MINUTES;

const RETENTION_MINUTES = 180 * DAY_MINUTES;

const getDigest = (orgId, key) => hash('sha256', `${orgId} ${key}`, 'base64');

const listDigests = user =>
  listPersonKeys(user).map(key => getDigest(user.orgId, key));

/** Stores what `replaceLateMentions` needs, in the transaction that erases `user`. */
export const saveErasureDigests = ({ db, now }, user, replacement) =>
  asOwner(db, () =>
    db.query(
      `with erasure as (insert into erasure_digests values ($1, $2, $3, $4))
       update clocks set erases_typed_before = $2 where org_id = $1`,
      [
        user.orgId,
        addMinutes(now, GRACE_MINUTES),
        replacement,
        listDigests(user),
      ],
    ),
  );

export const deleteExpiredErasureDigests = ({ pool, clock }) =>
  pool.query('delete from erasure_digests where typed_before < $1', [
    addMinutes(clock.now(), -RETENTION_MINUTES),
  ]);

const loadErasures = async (db, orgId) => {
  const { rows } = await asOwner(db, () =>
    db.query(
      `select typed_before as "typedBefore", replacement, digests
       from erasure_digests where org_id = $1`,
      [orgId],
    ),
  );
  return rows;
};

// A namesake has the name, or a successor the company's phone.
const isInUse = async ({ findRecords }, key) =>
  (await findRecords('users')).some(user => listPersonKeys(user).includes(key));

/** Returns `{ digest, patterns }` for each distinct phrase of `texts` that one of `erasures` matches. */
const findMentions = async (context, erasures, texts) => {
  const erasedDigests = new Set(erasures.flatMap(({ digests }) => digests));
  const matchesBySpelling = new Map();
  for (const text of texts) {
    for (const { key, person } of iteratePossibleMentions(text)) {
      await context.yieldIfDue();
      const digest = getDigest(context.orgId, key);
      if (erasedDigests.has(digest))
        matchesBySpelling.set(JSON.stringify(person), { key, digest, person });
    }
  }

  const mentions = [];
  for (const { key, digest, person } of matchesBySpelling.values()) {
    if (await isInUse(context, key)) continue;
    mentions.push({ digest, patterns: buildPersonPatterns(person) });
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
    ({ typedBefore }) => typedAt < typedBefore,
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
    getErasures: () => (erasures ??= loadErasures(unitOfWork.db, orgId)),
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
