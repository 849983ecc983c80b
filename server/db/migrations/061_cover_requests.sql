create table cover_requests (
  id uuid,
  like record_columns,
  user_id uuid not null,
  absentee_id uuid,
  asked_by uuid not null,
  assignment_ids jsonb not null,
  last_day date not null,
  status text not null check (status in ('asked', 'accepted', 'declined')),
  foreign key (org_id, user_id) references users,
  foreign key (org_id, absentee_id) references users,
  foreign key (org_id, asked_by) references users
);
call sync_table('cover_requests', inserters => '{supervisor,manager}');
create policy only_replacements_answer on cover_requests as restrictive for update using (true)
  with check (user_id = row_writer(id::text));

-- An agent changes a visit only by declining it, which changes only its crew.
alter policy updates on assignments with check (
  org_id = (select request_org())
  and (select request_setting('writing') is not null)
  and ((select request_role() in ('supervisor', 'manager')) or exists (
    select from cover_requests request
    where request.org_id = assignments.org_id and request.status <> 'accepted'
      and request.user_id = row_writer(assignments.id::text)
      and request.assignment_ids ? assignments.id::text)));

create trigger only_leads_plan before update on assignments for each row
  when (request_role() = 'agent'
    and (old.site_id, old.sector_id, old.date, old.start, old."end", old.weekly_repeat,
        old.monthly_repeat, old.repeat_until, old.cancelled)
      is distinct from
      (new.site_id, new.sector_id, new.date, new.start, new."end", new.weekly_repeat,
        new.monthly_repeat, new.repeat_until, new.cancelled))
  execute function refuse_change();

update clocks set epoch = default;
