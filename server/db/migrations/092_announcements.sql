create table announcements (
  id uuid,
  like record_columns,
  author_id uuid not null,
  text text not null,
  photo_id uuid,
  site_id uuid,
  team_id uuid,
  -- The teams that it is limited to: `team_id`, or else a supervisor's own. Null is no limit.
  team_ids jsonb,
  first_day date not null,
  until date not null,
  active boolean not null,
  foreign key (org_id, author_id) references users,
  foreign key (org_id, site_id) references sites,
  foreign key (org_id, team_id) references teams
);
call sync_table('announcements', inserters => '{supervisor,manager}');
call create_org_index('announcements', 'active');

-- An agent who declines a visit changes who reads it, and nothing else.
create trigger leads_write_announcements before update on announcements for each row
  when (request_role() = 'agent'
    and (old.author_id, old.text, old.photo_id, old.site_id, old.team_ids, old.until, old.active)
      is distinct from
      (new.author_id, new.text, new.photo_id, new.site_id, new.team_ids, new.until, new.active))
  execute function refuse_change();

create table announcement_reads (
  id text check (id = announcement_id || '_' || user_id),
  like record_columns,
  announcement_id uuid not null,
  user_id uuid not null,
  foreign key (org_id, announcement_id) references announcements,
  foreign key (org_id, user_id) references users
);
call sync_table('announcement_reads', updaters => '{supervisor,manager}');
call create_org_index('announcement_reads', 'announcement_id');
create policy only_own_reads on announcement_reads as restrictive for insert
  with check (user_id = row_writer(id));
