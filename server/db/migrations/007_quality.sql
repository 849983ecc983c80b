create table checklist_templates (
  id uuid,
  like record_columns,
  -- Null for the organisation's default checklist.
  site_id uuid,
  labels jsonb not null,
  -- Deferred, because one batch may delete a site's template and add another.
  unique (org_id, site_id) deferrable initially deferred,
  foreign key (org_id, site_id) references sites
);
call sync_table('checklist_templates',
  inserters => '{manager}', updaters => '{manager}', deleters => '{manager}');

create table quality_checks (
  id uuid,
  like record_columns,
  site_id uuid not null,
  sector_id uuid not null,
  agent_id uuid not null,
  inspector_id uuid not null,
  date date not null,
  items jsonb not null check (jsonb_array_length(items) > 0),
  score integer not null check (score between 0 and 100),
  comment text not null check (length(comment) <= 1000),
  photo_ids jsonb not null,
  recheck_of uuid,
  history jsonb not null,
  foreign key (org_id, site_id, sector_id) references sectors (org_id, site_id, id),
  foreign key (org_id, agent_id) references users,
  foreign key (org_id, inspector_id) references users
);
call sync_table('quality_checks',
  inserters => '{supervisor,manager}', updaters => '{supervisor,manager}');
alter table quality_checks add foreign key (org_id, recheck_of) references quality_checks;
call create_org_index('quality_checks', 'date');
call create_org_index('quality_checks', 'site_id', 'date');

create policy supervisors_only_check_others on quality_checks as restrictive for insert
  with check (request_role() = 'manager' or inspector_id <> agent_id);
