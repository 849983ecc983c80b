-- Digests of how each recently erased person was named, to recognise them in
-- text that arrives later. The request role has no grant on it.
create table erasure_digests (
  org_id uuid not null references organizations (id),
  typed_before timestamptz not null,
  replacement text not null,
  digests text[] not null
);

-- The organisation's latest `typed_before`, so that a later write reads no digests.
alter table clocks add erases_typed_before timestamptz;
