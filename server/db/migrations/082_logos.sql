-- Outside `organizations`, which every device syncs.
create table logos (
  org_id uuid primary key references organizations (id),
  jpeg bytea not null
);

alter table logos enable row level security;
grant select, insert, update, delete on logos to tidyround_request;
create policy reads on logos for select using (org_id = (select request_org()));
create policy managers_write on logos
  using (org_id = (select request_org()) and (select request_role() = 'manager'));
