create table closures (
  id uuid,
  like record_columns,
  site_ids jsonb not null,
  first_day date not null,
  last_day date not null check (last_day >= first_day),
  reason text not null
);
call sync_table('closures', inserters => '{manager}', updaters => '{}', deleters => '{manager}');

create table holidays (
  id uuid,
  like record_columns,
  date date not null,
  name text not null
);
call sync_table('holidays',
  inserters => '{manager}', updaters => '{manager}', deleters => '{manager}');
call create_org_index('holidays', 'date');

alter table sites
  add closed_on_holidays boolean not null default false,
  -- The day on which `closed_on_holidays` was last switched on, if it was by an edit.
  add closed_on_holidays_since date,
  -- The last day on which `closed_on_holidays` held, if it has been switched off.
  add closed_on_holidays_until date;
