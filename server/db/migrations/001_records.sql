-- What every synced table shares: its columns, its policies and the sync clock.

-- A reused connection gives '' for a setting that it once had.
create function request_setting(name text) returns text language sql stable
  return nullif(current_setting('request.' || name, true), '');

create function request_org() returns uuid language sql stable
  return request_setting('org')::uuid;

create function request_role() returns text language sql stable
  return request_setting('role');

-- The reader, or the writers who share the transaction.
create function request_users() returns uuid[] language sql stable
  return request_setting('users')::uuid[];

-- The text of a read policy. Each setting is a sub-select, so that it is read
-- once per query and not once per row. A null audience is everyone.
create function can_read(readers text) returns text language sql immutable
  return format($sql$
    org_id = (select request_org()) and (
      (select request_setting('writing') is not null)
      or case %s
        when 'owner' then audience && (select request_users())
        when 'private' then audience && (select request_users())
          or (select request_role() = 'manager')
        else (select request_role() = 'manager')
          or (%1$s = 'leads' and (select request_role() = 'supervisor'))
          or audience is null
          or audience && (select request_setting('reach')::uuid[])
      end)
  $sql$, readers);

create type record_columns as (
  org_id uuid,
  created_at timestamptz,
  updated_at timestamptz,
  updated_by uuid,
  stamp bigint,
  audience uuid[],
  settled_on date
);

-- Indexes `target` by `org_id` and `columns`. The predicate limits the index to
-- queries on the first of `columns`. Without it, the planner also picks the index
-- for `org_id` alone until the table is analysed, and a lookup reads every row.
create procedure create_org_index(target regclass, variadic columns text[])
language plpgsql as $$
begin
  execute format('create index on %s (org_id, %s) where %s is not null',
    target, array_to_string(columns, ', '), columns[1]);
end $$;

-- Finishes a table that has an `id` and is `like record_columns`. The last
-- three arguments are the roles that may insert, update and delete its rows.
create procedure sync_table(
  target regclass,
  readers text default 'audience',
  inserters text[] default '{agent,supervisor,manager}',
  updaters text[] default '{agent,supervisor,manager}',
  deleters text[] default '{}'
) language plpgsql as $$
declare
  may_write constant text := $sql$
    org_id = (select request_org())
    and (select request_setting('writing') is not null and request_role() = any (%L))
  $sql$;
begin
  execute format($sql$
    alter table %1$s
      add primary key (org_id, id),
      add foreign key (org_id) references organizations (id),
      alter created_at set not null,
      alter updated_at set not null,
      alter stamp set not null,
      enable row level security;
    create index on %1$s (org_id, settled_on) where stamp is not null;
    grant select, insert, update, delete on %1$s to tidyround_request;
    create policy reads on %1$s for select using (%2$s);
    create policy inserts on %1$s for insert with check (%3$s);
    create policy updates on %1$s for update
      using (org_id = (select request_org())) with check (%4$s);
    create policy deletes on %1$s for delete using (%5$s);
  $sql$, target, can_read(quote_literal(readers)),
    format(may_write, inserters), format(may_write, updaters), format(may_write, deleters));
  call create_org_index(target, 'stamp');
end $$;

-- A policy cannot compare a row with its old self, so triggers guard columns.
create function refuse_change() returns trigger language plpgsql as $$
begin
  raise insufficient_privilege using message = format('%s refuses this change', tg_name);
end $$;

create table organizations (
  id uuid unique,
  like record_columns,
  name text not null,
  time_zone text not null,
  active boolean not null,
  check (id = org_id)
);
call sync_table('organizations', inserters => '{manager}', updaters => '{manager}');

-- Every write locks its organisation's clock, so stamps commit in their order.
create table clocks (
  org_id uuid primary key references organizations (id),
  stamp bigint not null,
  -- A new epoch resets every device.
  epoch uuid not null default gen_random_uuid(),
  -- Removals up to this stamp are forgotten, so an older cursor resets.
  pruned_to bigint not null default 0
);

-- Tells those who could read a record that it is gone, or no longer theirs.
create table removals (
  org_id uuid not null references organizations (id),
  stamp bigint not null,
  entity text not null,
  id text not null,
  audience uuid[],
  readers text not null,
  primary key (org_id, stamp)
);

create table receipts (
  org_id uuid not null,
  user_id uuid not null,
  key text not null,
  status smallint not null,
  error_code text,
  record_id text,
  primary key (org_id, user_id, key)
);

alter table clocks enable row level security;
alter table removals enable row level security;
alter table receipts enable row level security;
grant select, insert, update on clocks to tidyround_request;
grant select, insert on removals, receipts to tidyround_request;

create policy own_org on clocks using (org_id = (select request_org()));
create policy inserts on removals for insert with check (org_id = (select request_org()));
create policy own_keys on receipts
  using (org_id = (select request_org()) and array[user_id] <@ (select request_users()));
do $$ begin
  execute format('create policy reads on removals for select using (%s)', can_read('readers'));
end $$;
