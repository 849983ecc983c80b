-- A row now also records which records its replacement changed, so that a restore can repeat it.
alter table erasure_digests
  add id uuid primary key default gen_random_uuid(),
  -- `{ entity, id }` of each changed record.
  add targets jsonb not null default '[]',
  -- True for a text that a manager replaced in chosen records. It stays in all others.
  add is_targeted boolean not null default false,
  -- Whether the row has its file in the erasure log.
  add is_logged boolean not null default false;
