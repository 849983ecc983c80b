create table catalogue_items (
  id uuid,
  like record_columns,
  name text not null,
  unit text not null,
  active boolean not null
);
call sync_table('catalogue_items', inserters => '{manager}', updaters => '{manager}');

create table orders (
  id uuid,
  like record_columns,
  site_id uuid not null,
  requester_id uuid not null,
  lines jsonb not null check (jsonb_array_length(lines) > 0),
  note text,
  status text not null check (status in ('pending', 'approved', 'rejected', 'delivered')),
  reject_reason text check ((reject_reason is not null) = (status = 'rejected')),
  decided_by uuid,
  decided_at timestamptz,
  delivered_by uuid,
  delivered_at timestamptz,
  foreign key (org_id, site_id) references sites,
  foreign key (org_id, requester_id) references users,
  foreign key (org_id, decided_by) references users,
  foreign key (org_id, delivered_by) references users
);
call sync_table('orders',
  updaters => '{supervisor,manager}', deleters => '{agent,supervisor,manager}');
call create_org_index('orders', 'site_id');

-- A manager's batch may create an order and decide it before either is saved.
create policy starts_pending on orders as restrictive for insert
  with check (request_role() = 'manager' or status = 'pending');
create policy supervisors_only_decide_for_others on orders as restrictive for update using (true)
  with check (request_role() = 'manager'
    or (status in ('approved', 'rejected') and decided_by is distinct from requester_id));
create policy own_while_pending on orders as restrictive for delete
  using (status = 'pending' and requester_id = any (request_users()));
