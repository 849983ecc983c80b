alter table sites add inspect_every_days integer check (inspect_every_days between 1 and 366);

-- The date of a site's latest valid check. A device cannot work it out: it holds
-- only recent checks, and a supervisor's only those of their team.
create table site_inspections (
  -- The site's id.
  id uuid,
  like record_columns,
  last_checked_on date,
  foreign key (org_id, id) references sites
);
call sync_table('site_inspections', readers => 'leads',
  inserters => '{supervisor,manager}', updaters => '{supervisor,manager}');

alter table quality_checks
  -- { id, name, path or declined, at, by, version }, where `version` is the signed content.
  add signature jsonb,
  add earlier_signatures jsonb not null default '[]';

update clocks set epoch = default;
