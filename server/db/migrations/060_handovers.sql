alter table users
  add last_day date,
  -- When the account was disabled or the person had left, as { reason, from, until }.
  add inactive_periods jsonb not null default '[]';

-- An account that is already disabled has been so since its last edit at the latest.
update users set inactive_periods = jsonb_build_array(jsonb_build_object(
  'reason', 'disabled',
  'from', to_char(updated_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
  'until', null))
where not active;

create trigger only_managers_set_last_day before update on users for each row
  when (request_role() <> 'manager'
    and (old.last_day, old.inactive_periods) is distinct from (new.last_day, new.inactive_periods))
  execute function refuse_change();

create table handovers (
  id uuid,
  like record_columns,
  user_id uuid not null,
  "from" date not null,
  to_user_id uuid,
  exceptions jsonb not null,
  created_by uuid not null,
  foreign key (org_id, user_id) references users,
  foreign key (org_id, to_user_id) references users,
  foreign key (org_id, created_by) references users
);
call sync_table('handovers', inserters => '{supervisor,manager}', updaters => '{}');

create table unavailabilities (
  id uuid,
  like record_columns,
  user_id uuid not null,
  weekdays jsonb not null,
  -- Both are null for a whole day.
  start time,
  "end" time check (("end" is null) = (start is null)),
  ends_next_day boolean not null,
  note text,
  foreign key (org_id, user_id) references users
);
call sync_table('unavailabilities',
  inserters => '{supervisor,manager}', updaters => '{}', deleters => '{supervisor,manager}');
call create_org_index('unavailabilities', 'user_id');
