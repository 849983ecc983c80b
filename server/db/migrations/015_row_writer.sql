-- Several users can share a transaction, and `request_users()` lists them all.
-- This is the one user whose rows the current statement writes. It is the nil
-- UUID when there is no such user, so that a guard on it refuses.
create function request_user() returns uuid language sql stable
  return coalesce(request_setting('user'), '00000000-0000-0000-0000-000000000000')::uuid;

alter policy self_or_manager on users
  with check (request_role() = 'manager' or id = request_user());

alter policy only_owners_update on preferences with check (user_id = request_user());

alter policy own_while_pending on orders
  using (status = 'pending' and requester_id = request_user());

alter policy own_and_pending on deletion_requests
  with check (request_role() = 'manager' or (status = 'pending' and user_id = request_user()));

create or replace trigger only_authors_edit_reports before update on reports for each row
  when ((old.author_id, old.title, old.body) <> (new.author_id, new.title, new.body)
    and old.author_id <> request_user())
  execute function refuse_change();
