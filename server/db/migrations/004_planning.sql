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
  cancelled boolean not null,
  cancel_reason text,
  created_by uuid not null,
  check (case when ends_next_day then "end" < start else "end" > start end),
  foreign key (org_id, site_id, sector_id) references sectors (org_id, site_id, id),
  foreign key (org_id, created_by) references users
);
call sync_table('assignments',
  inserters => '{supervisor,manager}', updaters => '{supervisor,manager}');
create index on assignments (org_id, series_id);
