-- Several users can share a transaction, and `request_users()` lists them all.
-- This returns the one who wrote the row `id`. It returns the nil UUID when there
-- is no such user, so that a guard on it refuses.
create function row_writer(id text) returns uuid language sql stable
  return coalesce(
    request_setting('user'),
    request_setting('writers')::jsonb ->> id,
    '00000000-0000-0000-0000-000000000000')::uuid;

alter policy self_or_manager on users
  with check (request_role() = 'manager' or id = row_writer(id::text));

alter policy only_owners_update on preferences with check (user_id = row_writer(id::text));

alter policy own_while_pending on orders
  using (status = 'pending' and requester_id = row_writer(id::text));

alter policy own_and_pending on deletion_requests
  with check (request_role() = 'manager'
    or (status = 'pending' and user_id = row_writer(id::text)));

create or replace trigger only_authors_edit_reports before update on reports for each row
  when ((old.author_id, old.title, old.body) <> (new.author_id, new.title, new.body)
    and old.author_id <> row_writer(old.id::text))
  execute function refuse_change();
