create table interventions (
  -- A visit's id, or a UUID for ad-hoc work.
  id text,
  like record_columns,
  assignment_id uuid,
  site_id uuid not null,
  sector_id uuid not null,
  agent_ids jsonb not null,
  former_agent_ids jsonb not null,
  ad_hoc boolean not null check (ad_hoc = (assignment_id is null)),
  description text not null,
  -- The visit's date. Ad-hoc work holds its due date until the day it starts.
  date date not null,
  planned_start timestamptz,
  planned_end timestamptz,
  status text not null
    check (status in ('planned', 'in_progress', 'paused', 'done', 'cancelled')),
  started_at timestamptz,
  ended_at timestamptz,
  cancel_reason text,
  tasks jsonb not null,
  done_tasks jsonb not null,
  -- Its closing, and the changes of leads outside the crew.
  history jsonb not null,
  -- The quality check that this work puts right.
  check_id uuid,
  created_by uuid not null,
  foreign key (org_id, assignment_id) references assignments,
  foreign key (org_id, site_id, sector_id) references sectors (org_id, site_id, id),
  foreign key (org_id, created_by) references users
);
call sync_table('interventions');
call create_org_index('interventions', 'date');
call create_org_index('interventions', 'site_id', 'date');
call create_org_index('interventions', 'site_id', 'status');
create index on interventions (org_id, check_id) where check_id is not null;

create table work_times (
  id text check (id = intervention_id || '_' || user_id),
  like record_columns,
  intervention_id text not null,
  user_id uuid not null,
  -- These three repeat the intervention, so that hours need no join.
  site_id uuid not null,
  date date not null,
  planned_min integer,
  events jsonb not null,
  flags jsonb not null,
  corrections jsonb not null,
  -- Tasks that this person ticked after the intervention was closed.
  late_tasks jsonb not null,
  foreign key (org_id, intervention_id) references interventions,
  foreign key (org_id, user_id) references users,
  foreign key (org_id, site_id) references sites
);
call sync_table('work_times');
call create_org_index('work_times', 'intervention_id');
call create_org_index('work_times', 'date');

create policy agents_insert_no_corrections on work_times as restrictive for insert
  with check ((select request_role() <> 'agent') or corrections = '[]');
create trigger only_leads_correct_hours before update on work_times for each row
  when (request_role() = 'agent' and old.corrections <> new.corrections)
  execute function refuse_change();
