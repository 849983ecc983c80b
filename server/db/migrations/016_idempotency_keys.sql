alter table receipts rename to idempotency_keys;

-- A hash of the write's method, path and body. It is null for the keys that
-- version 1.0 stored, which match any write.
alter table idempotency_keys add fingerprint text;

-- A refusal's `{ reason, fields }`, so that a retry gets them too.
alter table idempotency_keys add error_details jsonb;
