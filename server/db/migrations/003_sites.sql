create table sites (
  id uuid,
  like record_columns,
  name text not null,
  client_name text,
  address_text text not null,
  active boolean not null
);
call sync_table('sites', inserters => '{manager}', updaters => '{manager}');

create table sectors (
  id uuid,
  like record_columns,
  site_id uuid not null,
  name text not null,
  tasks jsonb not null,
  active boolean not null,
  -- Lets other tables require that a sector belongs to their site.
  unique (org_id, site_id, id),
  foreign key (org_id, site_id) references sites
);
call sync_table('sectors', inserters => '{manager}', updaters => '{manager}');
