-- The columns that a manager chose for files with the same headings.
create table import_mappings (
  org_id uuid not null references organizations (id),
  kind text not null,
  headings_digest bytea not null,
  mapping jsonb not null,
  primary key (org_id, kind, headings_digest)
);

alter table import_mappings enable row level security;
grant select, insert, update on import_mappings to tidyround_request;
create policy managers_only on import_mappings
  using (org_id = (select request_org()) and (select request_role() = 'manager'));

-- A suppression list, so that an old staff file does not recreate an erased person.
-- A digest has no date and no link to a user.
create table erased_names (
  org_id uuid not null references organizations (id),
  digest bytea not null,
  primary key (org_id, digest)
);

alter table erased_names enable row level security;
grant select on erased_names to tidyround_request;
create policy managers_read on erased_names for select
  using (org_id = (select request_org()) and (select request_role() = 'manager'));

-- Equal for two spellings of a name: case, accents, punctuation and word order aside.
create function name_digest(org_id uuid, full_name text) returns bytea
language sql stable as $$
  select sha256(convert_to(org_id::text || coalesce(string_agg(word, ' ' order by word collate "C"), ''), 'UTF8'))
  from regexp_split_to_table(
    lower(regexp_replace(normalize(full_name, nfkd), '[\u0300-\u036f\u064b-\u065f]', '', 'g')),
    '[\s,.''’-]+') as word
  where word <> ''
$$;

create function list_erased_name() returns trigger
language plpgsql security definer set search_path from current as $$
begin
  insert into erased_names values (old.org_id, name_digest(old.org_id, old.display_name))
    on conflict do nothing;
  return null;
end $$;

create trigger erasure_lists_name after update on users for each row
  when (old.erased_at is null and new.erased_at is not null)
  execute function list_erased_name();
