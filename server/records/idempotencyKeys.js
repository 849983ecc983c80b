import { hash } from 'node:crypto';
import stringify from 'safe-stable-stringify';

// 132 bits, in base 64.
const FINGERPRINT_LENGTH = 22;

/** Hashes what a write asks for. The order of its body's keys does not count. */
export const getFingerprint = ({ method, path, body }) => {
  const canonicalPath = path.toLowerCase().replace(/\/$/, '');
  const text = stringify([method, canonicalPath, body]);
  return hash('sha256', text, 'base64url').slice(0, FINGERPRINT_LENGTH);
};

// An unknown field's name is the caller's own text, of any length.
const STORABLE_FIELD_NAME = /^[\w.]{1,60}$/;

/** What a key stores of `refusal` beside its code. */
export const getErrorDetails = ({ reason, fields }) => ({
  reason,
  fields:
    fields &&
    Object.fromEntries(
      Object.entries(fields).filter(([name]) => STORABLE_FIELD_NAME.test(name)),
    ),
});

/** Each user has their own keys. */
export const getScopedKey = (userId, key) => `${userId} ${key}`;

/** Returns, by scoped key, the stored keys that the writes of `requests` use again. */
export const findIdempotencyKeys = async (db, orgId, requests) => {
  const keys = requests.flatMap(({ caller, writes }) =>
    writes.filter(({ key }) => key).map(({ key }) => [caller.actor.id, key]),
  );
  if (keys.length === 0) return new Map();

  // `limit 1` keeps the subquery as one index lookup per key, instead of a join.
  // The sub-selects hide the arrays' length, so one plan serves every request.
  const { rows } = await db.query({
    name: 'find idempotency keys',
    text: `select stored.*
           from unnest((select $2::uuid[]), (select $3::text[])) as keys (user_id, key), lateral (
             select user_id as "userId", key, fingerprint, status,
                    error_code as "errorCode", error_details as "errorDetails",
                    record_id as "recordId"
             from idempotency_keys
             where (org_id, user_id, key) = ($1, keys.user_id, keys.key)
             limit 1) stored`,
    values: [orgId, keys.map(([userId]) => userId), keys.map(([, key]) => key)],
  });
  return new Map(rows.map(row => [getScopedKey(row.userId, row.key), row]));
};

export const saveIdempotencyKeys = async (db, orgId, keys) => {
  if (keys.length === 0) return;
  await db.query({
    name: 'save idempotency keys',
    text: `insert into idempotency_keys
             (org_id, user_id, key, fingerprint, status, error_code, error_details, record_id)
           select $1, r.* from jsonb_to_recordset($2) as r ("userId" uuid, key text,
             fingerprint text, status smallint, "errorCode" text, "errorDetails" jsonb,
             "recordId" text)`,
    values: [orgId, JSON.stringify(keys)],
  });
};
