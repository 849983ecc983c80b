alter table sites add has_code boolean not null default false;

-- No audience includes a user, so these rows never leave the server by sync.
create table site_codes (
  id uuid,
  like record_columns,
  site_id uuid not null,
  code text not null,
  valid_from timestamptz not null,
  replaced_at timestamptz,
  first_scanned_at timestamptz,
  foreign key (org_id, site_id) references sites
);
call sync_table('site_codes', readers => 'owner', inserters => '{manager}');
call create_org_index('site_codes', 'site_id');

-- Anyone's scan sets first_scanned_at.
create trigger managers_write_codes before update on site_codes for each row
  when (request_role() <> 'manager'
    and (old.site_id, old.code, old.valid_from, old.replaced_at, old.audience)
      is distinct from (new.site_id, new.code, new.valid_from, new.replaced_at, new.audience))
  execute function refuse_change();

update clocks set epoch = default;
