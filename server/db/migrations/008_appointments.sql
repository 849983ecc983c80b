create table appointments (
  id uuid,
  like record_columns,
  agent_id uuid not null,
  organiser_id uuid not null,
  at timestamptz not null,
  duration_min integer not null check (duration_min > 0),
  type text not null check (type in ('interview', 'training', 'review')),
  place text,
  notes text,
  status text not null check (status in ('scheduled', 'done', 'cancelled')),
  confirmed boolean not null,
  -- The agent's words, while they are asking for another time.
  time_request text,
  outcome text,
  cancel_reason text,
  follow_up text,
  follow_up_notes jsonb not null,
  follow_up_due date,
  follow_up_done boolean not null,
  -- The due date of which the organiser was last told.
  reminded_for date,
  check_id uuid,
  previous_id uuid,
  foreign key (org_id, agent_id) references users,
  foreign key (org_id, organiser_id) references users,
  foreign key (org_id, check_id) references quality_checks
);
call sync_table('appointments', inserters => '{supervisor,manager}');
alter table appointments add foreign key (org_id, previous_id) references appointments;
call create_org_index('appointments', 'at');
call create_org_index('appointments', 'agent_id');
create index on appointments (org_id, follow_up_due) where not follow_up_done;

create trigger agents_only_answer before update on appointments for each row
  when (
    request_role() = 'agent'
    and to_jsonb(old) - '{confirmed,time_request,updated_at,updated_by,stamp}'::text[]
      <> to_jsonb(new) - '{confirmed,time_request,updated_at,updated_by,stamp}'::text[]
  )
  execute function refuse_change();
