alter table site_instructions
  add photo_ids jsonb not null default '[]',
  add translations jsonb not null default '[]',
  add revision integer not null default 0;

alter policy inserts on site_instructions with check (
  org_id = (select request_org())
  and (select request_setting('writing') is not null
    and request_role() in ('supervisor', 'manager')));

-- Anyone's work can change who reads them, but only a lead what they say.
drop trigger managers_write_instructions on site_instructions;
create trigger leads_write_instructions before update on site_instructions for each row
  when (request_role() = 'agent'
    and (old.id, old.text, old.photo_ids, old.translations, old.revision)
      is distinct from (new.id, new.text, new.photo_ids, new.translations, new.revision))
  execute function refuse_change();

create table instruction_reads (
  id text check (id = site_id || '_' || user_id),
  like record_columns,
  site_id uuid not null,
  user_id uuid not null,
  revision integer not null,
  foreign key (org_id, site_id) references sites,
  foreign key (org_id, user_id) references users
);
call sync_table('instruction_reads', readers => 'owner');
create policy only_own_reads on instruction_reads as restrictive for all using (true)
  with check (user_id = row_writer(id));

alter table photos
  drop constraint photos_owner_type_check,
  add check (owner_type in ('report', 'quality', 'request', 'instructions', 'announcement'));

-- Every lead reads site instructions, and so their photos.
do $$ begin
  execute format('alter policy reads on photos using (%s)',
    can_read($sql$(case owner_type when 'instructions' then 'leads' else 'audience' end)$sql$));
end $$;

update clocks set epoch = default;
