create table deletion_requests (
  id uuid,
  like record_columns,
  user_id uuid not null,
  requested_by uuid not null,
  status text not null check (status in ('pending', 'done')),
  foreign key (org_id, user_id) references users,
  foreign key (org_id, requested_by) references users
);
call sync_table('deletion_requests', readers => 'private', updaters => '{manager}');
call create_org_index('deletion_requests', 'user_id');
call create_org_index('notifications', 'user_id');

create policy own_and_pending on deletion_requests as restrictive for insert
  with check (request_role() = 'manager'
    or (status = 'pending' and user_id = any (request_users())));

alter table users
  add erased_at timestamptz,
  add check (erased_at is null or (not active and num_nonnulls(login, phone, email) = 0));

create trigger erased_users_stay_erased before update on users for each row
  when (old.erased_at is not null and new.erased_at is null)
  execute function refuse_change();

-- These two run as the owner, because requests cannot reach their tables.

-- Sign-ins and tokens go with the account.
create function close_account() returns trigger
language plpgsql security definer set search_path from current as $$
begin
  delete from accounts where (org_id, user_id) = (new.org_id, new.id);
  return null;
end $$;

create trigger erasure_closes_account after update on users for each row
  when (old.erased_at is null and new.erased_at is not null)
  execute function close_account();

-- Files cannot be deleted inside a transaction, so it lists them for afterwards.
create table files_to_erase (object_key text primary key);

create function list_file_to_erase() returns trigger
language plpgsql security definer set search_path from current as $$
begin
  insert into files_to_erase values (old.object_key);
  return null;
end $$;

create trigger request_photos_leave_no_file after delete on photos for each row
  when (old.owner_type = 'request' and old.object_key is not null)
  execute function list_file_to_erase();
