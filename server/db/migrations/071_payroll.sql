create table payroll_periods (
  id uuid,
  like record_columns,
  month text not null,
  status text not null check (status in ('open', 'closed')),
  closed_at timestamptz not null,
  closed_by uuid not null,
  -- Each reopening, as `{ at, by, reason }`.
  reopenings jsonb not null,
  unique (org_id, month),
  foreign key (org_id, closed_by) references users
);
call sync_table('payroll_periods', inserters => '{manager}', updaters => '{manager}');

create table payroll_approvals (
  id uuid,
  like record_columns,
  user_id uuid not null,
  month text not null,
  -- A hash of the figures that were approved.
  fingerprint text not null,
  approved_by uuid not null,
  unique (org_id, month, user_id) deferrable initially deferred,
  foreign key (org_id, user_id) references users,
  foreign key (org_id, approved_by) references users
);
call sync_table('payroll_approvals',
  inserters => '{supervisor,manager}', updaters => '{}', deleters => '{supervisor,manager}');
create policy supervisors_approve_others on payroll_approvals as restrictive for insert
  with check (request_role() = 'manager' or user_id <> row_writer(id::text));

-- What a close freezes. These rows count only while their month is closed.

create table payroll_snapshots (
  org_id uuid references organizations (id),
  month text,
  organization_name text not null,
  -- The settings, holidays and contracts by which the month was counted.
  rules jsonb not null,
  primary key (org_id, month)
);

create table payroll_lines (
  org_id uuid,
  month text,
  user_id uuid,
  display_name text not null,
  staff_number text,
  amounts jsonb not null,
  adjustments jsonb not null,
  weeks jsonb not null,
  days jsonb not null,
  primary key (org_id, month, user_id),
  foreign key (org_id, month) references payroll_snapshots on delete cascade,
  foreign key (org_id, user_id) references users
);
call create_org_index('payroll_lines', 'user_id');

-- The closed months of a person that may have changed. Only these are counted
-- again, so the cost of adjustments does not grow with the number of closed months.
create table payroll_changes (
  org_id uuid references organizations (id),
  month text,
  user_id uuid,
  -- The latest closed month at the time. Closing the next one settles the change.
  after_month text not null,
  primary key (org_id, month, user_id)
);

do $$
declare
  target text;
begin
  foreach target in array array['payroll_snapshots', 'payroll_lines', 'payroll_changes']
  loop
    execute format($sql$
      alter table %1$I enable row level security;
      grant select, insert, delete on %1$I to tidyround_request;
      create policy managers on %1$I
        using (org_id = (select request_org()) and (select request_role() = 'manager'));
      create policy approvers on %1$I for select
        using (org_id = (select request_org())
          and (select request_role() = 'supervisor' and request_setting('writing') is not null));
    $sql$, target);
  end loop;
end $$;

-- No request may update a frozen line, so this runs as the owner.
create function rename_payroll_lines() returns trigger
language plpgsql security definer set search_path from current as $$
begin
  update payroll_lines set display_name = new.display_name
  where (org_id, user_id) = (new.org_id, new.id);
  return null;
end $$;

create trigger erasure_renames_payroll_lines after update on users for each row
  when (old.erased_at is null and new.erased_at is not null)
  execute function rename_payroll_lines();
