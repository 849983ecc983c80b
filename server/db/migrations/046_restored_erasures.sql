-- The name patterns of people whom a restore erased again, kept while devices
-- may resend text that names them. The request role has no grant on it.
create table restored_erasures (
  org_id uuid not null,
  user_id uuid not null,
  patterns jsonb not null,
  expires_at timestamptz not null,
  foreign key (org_id, user_id) references users
);
