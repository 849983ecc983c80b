alter table teams add active boolean not null default true;

update teams set supervisor_id = null from users
where (users.org_id, users.id) = (teams.org_id, teams.supervisor_id)
  and coalesce(users.role, 'agent') = 'agent';

-- `getStaffNumberKey` in SQL. It is not unique, because stored duplicates stay.
alter table users add staff_number_key text;
update users set staff_number_key = regexp_replace(lower(staff_number), '^0+(?=[0-9])', '');
call create_org_index('users', 'staff_number_key');

call create_org_index('appointments', 'organiser_id');
call create_org_index('requests', 'assignee_id');

update clocks set epoch = default;
