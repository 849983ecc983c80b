alter table organizations
  add night_start time not null default '21:00',
  add night_end time not null default '06:00',
  add full_time_weekly_min integer not null default 2100 check (full_time_weekly_min > 0),
  add travel_gap_min integer not null default 30 check (travel_gap_min >= 0),
  add currency text not null default 'EUR';

create table work_contracts (
  id uuid,
  like record_columns,
  user_id uuid not null,
  "from" date not null,
  weekly_min integer not null check (weekly_min >= 0),
  unique (org_id, user_id, "from") deferrable initially deferred,
  foreign key (org_id, user_id) references users
);
call sync_table('work_contracts',
  inserters => '{manager}', updaters => '{manager}', deleters => '{manager}');

create table site_contracts (
  id uuid,
  like record_columns,
  site_id uuid not null,
  "from" date not null,
  until date check (until >= "from"),
  sold_min_per_month integer not null check (sold_min_per_month >= 0),
  monthly_price_cents integer not null check (monthly_price_cents >= 0),
  hourly_cost_cents integer not null check (hourly_cost_cents >= 0),
  unique (org_id, site_id, "from") deferrable initially deferred,
  foreign key (org_id, site_id) references sites
);
call sync_table('site_contracts',
  inserters => '{manager}', updaters => '{manager}', deleters => '{manager}');

-- A write transaction reads every other table whole, whatever its role.
create policy only_managers_read on site_contracts as restrictive for select
  using ((select request_role() = 'manager'));

update clocks set epoch = default;
