create table assignments (
  id uuid,
  like record_columns,
  series_id uuid not null,
  site_id uuid not null,
  sector_id uuid not null,
  agent_ids jsonb not null,
  former_agent_ids jsonb not null,
  date date not null,
  start time not null,
  "end" time not null,
  ends_next_day boolean not null,
  weekly_repeat boolean not null,
  weekdays jsonb not null,
  every_weeks integer not null check (every_weeks > 0),
  -- A day in a week that has visits; every part of a series keeps its rhythm.
  rhythm_from date not null,
  repeat_until date,
  skipped_dates jsonb not null,
  -- Set on a one-day change: the date of the visit that it stands in for.
  original_date date,
  -- The dates that it had before each edit, which an offline phone may still hold.
  former_schedules jsonb not null default '[]',
  cancelled boolean not null,
  cancel_reason text,
  created_by uuid not null,
  check (case when ends_next_day then "end" < start else "end" > start end),
  foreign key (org_id, site_id, sector_id) references sectors (org_id, site_id, id),
  foreign key (org_id, created_by) references users
);
call sync_table('assignments',
  inserters => '{supervisor,manager}', updaters => '{supervisor,manager}');
call create_org_index('assignments', 'series_id');
call create_org_index('assignments', 'site_id');
create index on assignments (org_id, settled_on) where date is not null;
call create_org_index('assignments', 'date');

create table site_instructions (
  id uuid,
  like record_columns,
  site_id uuid not null check (site_id = id),
  text text not null,
  foreign key (org_id, site_id) references sites
);
-- Anyone's work can change who reads them, but only a manager what they say.
call sync_table('site_instructions', readers => 'leads', inserters => '{manager}');
create trigger managers_write_instructions before update on site_instructions for each row
  when (request_role() <> 'manager' and (old.id, old.text) is distinct from (new.id, new.text))
  execute function refuse_change();

-- The recent visits whose missing start has been told, so that it is told once.
create table no_start_alerts (
  org_id uuid not null references organizations (id),
  visit_id text not null,
  date date not null,
  primary key (org_id, visit_id, date)
);
alter table no_start_alerts enable row level security;
grant select, insert, delete on no_start_alerts to tidyround_request;
create policy own_org on no_start_alerts using (org_id = (select request_org()));
