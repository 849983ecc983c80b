alter policy deletes on requests
  using (org_id = (select request_org()) and (select request_setting('writing') is not null)
    and status = 'open' and author_id = row_writer(id::text));

alter policy deletes on deletion_requests
  using (org_id = (select request_org()) and (select request_setting('writing') is not null)
    and status = 'pending' and requested_by = row_writer(id::text));

alter table quality_checks
  add voided boolean not null default false,
  add void_reason text,
  add check (voided = (void_reason is not null));

-- A lead's answer to a request for another time, when the time has to stay.
alter table appointments add time_reply text;

-- A report's earlier versions, as { at, title, body, photoCount }, oldest first.
alter table reports add history jsonb not null default '[]';

update clocks set epoch = default;
