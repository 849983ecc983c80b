-- A secret, so the request role has no grant on it. A new code replaces the last.
create table sign_in_codes (
  org_id uuid,
  user_id uuid,
  code_hash text not null unique,
  sent_at timestamptz not null,
  tries integer not null default 0,
  primary key (org_id, user_id),
  foreign key (org_id, user_id) references accounts on delete cascade
);
