create table users (
  id uuid,
  like record_columns,
  login text constraint login_taken unique,
  display_name text not null,
  role text check (role in ('agent', 'supervisor', 'manager')),
  team_id uuid,
  active boolean not null,
  staff_number text,
  phone text,
  email text,
  locale text not null,
  push_tokens jsonb not null,
  must_change_password boolean not null
);
call sync_table('users', inserters => '{manager}');
call create_org_index('users', 'team_id');

create policy self_or_manager on users as restrictive for update using (true)
  with check (request_role() = 'manager' or id = any (request_users()));
create trigger only_managers_edit_accounts before update on users for each row
  when (request_role() <> 'manager'
    and (old.login, old.display_name, old.role, old.team_id, old.active, old.staff_number, old.phone, old.email)
      is distinct from
        (new.login, new.display_name, new.role, new.team_id, new.active, new.staff_number, new.phone, new.email))
  execute function refuse_change();

create table teams (
  id uuid,
  like record_columns,
  name text not null,
  supervisor_id uuid,
  foreign key (org_id, supervisor_id) references users
);
call sync_table('teams', inserters => '{manager}', updaters => '{manager}');

alter table users
  add foreign key (org_id, team_id) references teams deferrable initially deferred;

create table preferences (
  id uuid,
  like record_columns,
  user_id uuid not null check (user_id = id),
  dashboard_widgets jsonb,
  sidebar_pins jsonb not null,
  notify_categories jsonb not null,
  theme text not null,
  foreign key (org_id, user_id) references users
);
call sync_table('preferences', readers => 'owner', deleters => '{manager}');
create policy only_owners_update on preferences as restrictive for update using (true)
  with check (user_id = any (request_users()));

create table notifications (
  id uuid,
  like record_columns,
  user_id uuid not null,
  category text not null,
  code text not null,
  params jsonb not null,
  target_type text not null,
  target_id text not null,
  read boolean not null,
  foreign key (org_id, user_id) references users
);
call sync_table('notifications', readers => 'owner', deleters => '{agent,supervisor,manager}');
call create_org_index('notifications', 'target_id');

-- Secrets. The request role has no grant on these three tables.

create table accounts (
  org_id uuid,
  user_id uuid,
  password_hash text not null,
  temporary_until timestamptz,
  last_contact_at timestamptz,
  primary key (org_id, user_id),
  foreign key (org_id, user_id) references users deferrable initially deferred
);

create table sign_ins (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null,
  user_id uuid not null,
  foreign key (org_id, user_id) references accounts on delete cascade
);
create index on sign_ins (org_id, user_id);

create table tokens (
  hash bytea primary key,
  sign_in_id uuid not null references sign_ins on delete cascade,
  kind text not null check (kind in ('access', 'refresh')),
  -- The refresh token that was exchanged for this one.
  parent_hash bytea,
  expires_at timestamptz not null
);
create index on tokens (sign_in_id);
