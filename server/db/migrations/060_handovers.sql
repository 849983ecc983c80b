alter table users add last_day date;

create trigger only_managers_set_last_day before update on users for each row
  when (request_role() <> 'manager' and old.last_day is distinct from new.last_day)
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
