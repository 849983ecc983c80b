create table requests (
  id uuid,
  like record_columns,
  author_id uuid not null,
  -- Differs from the author when a lead filed it on their behalf.
  created_by uuid not null,
  type text not null check (type in ('absence', 'equipment', 'incident', 'other')),
  subject text not null check (length(subject) <= 120),
  description text not null,
  photo_id uuid,
  site_id uuid,
  first_day date check ((first_day is not null) = (type = 'absence')),
  last_day date check ((last_day is not null) = (type = 'absence')),
  status text not null check (status in ('open', 'in_progress', 'resolved', 'closed')),
  outcome text check (outcome in ('accepted', 'refused')),
  assignee_id uuid,
  history jsonb not null,
  check (last_day >= first_day),
  foreign key (org_id, author_id) references users,
  foreign key (org_id, created_by) references users,
  foreign key (org_id, assignee_id) references users,
  foreign key (org_id, site_id) references sites
);
call sync_table('requests');
call create_org_index('requests', 'author_id', 'outcome');

create policy agents_file_open_ones on requests as restrictive for insert
  with check (request_role() <> 'agent' or (status = 'open' and outcome is null));
create trigger agents_only_comment before update on requests for each row
  when (request_role() = 'agent'
    and (old.status, old.outcome, old.assignee_id, old.first_day, old.last_day)
      is distinct from
        (new.status, new.outcome, new.assignee_id, new.first_day, new.last_day))
  execute function refuse_change();
