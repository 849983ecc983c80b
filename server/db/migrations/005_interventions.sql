create table interventions (
  -- A visit's id, or a UUID for ad-hoc work.
  id text,
  like record_columns,
  assignment_id uuid,
  site_id uuid not null,
  sector_id uuid not null,
  agent_ids jsonb not null,
  ad_hoc boolean not null,
  description text not null,
  date date not null,
  status text not null
    check (status in ('planned', 'in_progress', 'paused', 'done', 'cancelled')),
  started_at timestamptz,
  ended_at timestamptz,
  cancel_reason text,
  created_by uuid not null,
  foreign key (org_id, assignment_id) references assignments,
  foreign key (org_id, site_id, sector_id) references sectors (org_id, site_id, id),
  foreign key (org_id, created_by) references users
);
call sync_table('interventions');
create index on interventions (org_id, date);
