create table reports (
  id uuid,
  like record_columns,
  intervention_id text,
  author_id uuid not null,
  title text not null check (length(title) <= 120),
  body text not null check (length(body) <= 2000),
  photo_ids jsonb not null,
  -- Why its author was not expected on the intervention, when it was linked.
  flags jsonb not null,
  foreign key (org_id, intervention_id) references interventions,
  foreign key (org_id, author_id) references users
);
call sync_table('reports');
call create_org_index('reports', 'intervention_id');
call create_org_index('reports', 'created_at');

create trigger only_authors_edit_reports before update on reports for each row
  when ((old.author_id, old.title, old.body) <> (new.author_id, new.title, new.body)
    and old.author_id <> all (request_users()))
  execute function refuse_change();

create table photos (
  id uuid,
  like record_columns,
  owner_type text not null check (owner_type in ('report', 'quality', 'request')),
  owner_id uuid not null,
  added_by uuid not null,
  status text not null check (status in ('pending', 'uploaded')),
  object_key text check ((object_key is null) = (status = 'pending')),
  width integer,
  height integer,
  uploaded_at timestamptz,
  foreign key (org_id, added_by) references users
);
call sync_table('photos', deleters => '{agent,supervisor,manager}');
call create_org_index('photos', 'owner_id');
