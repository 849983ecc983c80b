alter table tokens
  drop constraint tokens_kind_check,
  add check (kind in ('access', 'refresh', 'delivery'));

-- Set when the account is disabled, and never cleared. Only the sign-in's
-- delivery token works afterwards.
alter table sign_ins add disabled_at timestamptz;

update sign_ins s set disabled_at = u.updated_at
from users u
where (u.org_id, u.id) = (s.org_id, s.user_id) and not u.active;

alter table accounts add password_set_at timestamptz;

-- Changes that a restore must not undo. A file cannot be written inside a
-- transaction, so they wait here until they are appended to the account log.
create table account_events (
  id integer generated always as identity primary key,
  at timestamptz not null,
  type text not null check (type in ('disabled', 'enabled', 'erased', 'password_changed')),
  org_id uuid not null,
  user_id uuid not null
);

-- Runs as the owner, because requests cannot reach these tables.
create function record_access_change() returns trigger
language plpgsql security definer set search_path from current as $$
declare
  -- `updated_at` is a device's time, and a stamp the server's, in milliseconds.
  changed_at constant timestamptz := to_timestamp(new.stamp / 1000.0);
begin
  update sign_ins set disabled_at = changed_at
  where (org_id, user_id) = (new.org_id, new.id) and disabled_at is null;
  insert into account_events (at, type, org_id, user_id) values (
    changed_at,
    case when new.erased_at is not null then 'erased'
         when new.active then 'enabled' else 'disabled' end,
    new.org_id, new.id);
  return null;
end $$;

create trigger access_change_ends_sign_ins after update on users for each row
  when (old.active <> new.active or old.erased_at is distinct from new.erased_at)
  execute function record_access_change();

create function record_password_change() returns trigger language plpgsql as $$
begin
  insert into account_events (at, type, org_id, user_id)
  values (new.password_set_at, 'password_changed', new.org_id, new.user_id);
  return null;
end $$;

create trigger password_change_is_recorded after update of password_set_at on accounts
  for each row execute function record_password_change();
