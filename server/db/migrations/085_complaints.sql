-- A complaint is an incident with a complainant.
alter table requests
  add complainant text,
  add due_on date,
  add check (complainant is null or (type = 'incident' and site_id is not null)),
  add check (due_on is null or complainant is not null);
create index on requests (org_id, site_id, created_at) where complainant is not null;

create policy agents_log_no_complaints on requests as restrictive for insert
  with check (complainant is null or (select request_role() <> 'agent'));
create trigger only_leads_edit_complaints before update on requests for each row
  when (request_role() = 'agent'
    and (old.complainant, old.due_on, old.site_id)
      is distinct from (new.complainant, new.due_on, new.site_id))
  execute function refuse_change();

-- The incident or the report that ad-hoc work puts right.
alter table interventions
  add request_id uuid,
  add report_id uuid;
call create_org_index('interventions', 'request_id');
call create_org_index('interventions', 'report_id');

alter table reports
  -- The site of a report that has no intervention.
  add site_id uuid,
  -- A visit that was not started, as { id, assignmentId, date }.
  add visit jsonb,
  add needs_action boolean not null default false,
  add handled_at timestamptz,
  add handled_by uuid,
  add check ((handled_at is null) = (handled_by is null)),
  add foreign key (org_id, site_id) references sites,
  add foreign key (org_id, handled_by) references users;
call create_org_index('reports', 'site_id');

create trigger agents_move_private_reports before update on reports for each row
  when (new.shared_with_client and request_role() = 'agent'
    and old.site_id is distinct from new.site_id)
  execute function refuse_change();

create policy new_reports_are_unhandled on reports as restrictive for insert
  with check (handled_at is null or (select request_role() <> 'agent'));
create trigger only_leads_handle_reports before update on reports for each row
  when (request_role() = 'agent' and new.handled_at is not null
    and new.handled_at is distinct from old.handled_at)
  execute function refuse_change();

update clocks set epoch = default;
