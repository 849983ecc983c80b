import {
  iteratePossibleMentions,
  listPersonKeys,
} from '@tidyround/domain/erasure/mentionKeys';
import { buildPersonPatterns } from '@tidyround/domain/erasure/mentionPatterns';
import { DAY_MINUTES, addMinutes } from '@tidyround/domain/time/dates';
import { hash, randomUUID } from 'node:crypto';
import { asOwner } from '../db/transaction.js';

/**
 * @typedef {object} Erasure What recognises a replaced text, without holding it.
 * @property {string} id
 * @property {string} orgId
 * @property {Date | string} typedBefore It applies to text that was typed before this instant.
 * @property {string} replacement
 * @property {string[]} digests
 * @property {{ entity: string, id: string }[]} targets The records that it changed.
 * @property {boolean} isTargeted Whether it applies to `targets` alone.
 */

// An offline phone or a draft still holds the name for some days after the erasure.
const GRACE_MINUTES = 7 * DAY_MINUTES;

export const ERASURE_COLUMNS = `id, org_id as "orgId", typed_before as "typedBefore",
  replacement, digests, targets, is_targeted as "isTargeted"`;

const getDigest = (orgId, key) => hash('sha256', `${orgId} ${key}`, 'base64');

/** @returns {Erasure} */
export const buildErasure = ({ orgId, now }, person, fields) => ({
  id: randomUUID(),
  orgId,
  typedBefore: addMinutes(now, GRACE_MINUTES),
  digests: listPersonKeys(person).map(key => getDigest(orgId, key)),
  ...fields,
});

export const saveErasure = (db, erasure) =>
  asOwner(db, () =>
    db.query(
      `with erasure as (
         insert into erasure_digests (org_id, typed_before, id, replacement, digests, targets, is_targeted)
         values ($1, $2, $3, $4, $5, $6, $7))
       update clocks set erases_typed_before = greatest(erases_typed_before, $2) where org_id = $1`,
      [
        erasure.orgId,
        erasure.typedBefore,
        erasure.id,
        erasure.replacement,
        erasure.digests,
        JSON.stringify(erasure.targets),
        erasure.isTargeted,
      ],
    ),
  );

/** @returns {Promise<Erasure[]>} */
export const loadErasures = async ({ db, orgId }) => {
  const { rows } = await asOwner(db, () =>
    db.query(
      `select ${ERASURE_COLUMNS} from erasure_digests where org_id = $1`,
      [orgId],
    ),
  );
  return rows;
};

/** Returns `{ key, digest, patterns }` for each distinct phrase of `texts` that one of `erasures` matches. */
export const findErasedPhrases = async (
  { orgId, yieldIfDue },
  erasures,
  texts,
) => {
  const erasedDigests = new Set(erasures.flatMap(({ digests }) => digests));
  const matchesBySpelling = new Map();
  for (const text of texts) {
    for (const { key, person } of iteratePossibleMentions(text)) {
      await yieldIfDue();
      const digest = getDigest(orgId, key);
      if (erasedDigests.has(digest))
        matchesBySpelling.set(JSON.stringify(person), { key, digest, person });
    }
  }
  return [...matchesBySpelling.values()].map(({ person, ...match }) => ({
    ...match,
    patterns: buildPersonPatterns(person),
  }));
};
