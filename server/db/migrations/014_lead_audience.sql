-- `lead_audience` lists the users who read a row only while they are a lead.

alter type record_columns add attribute lead_audience uuid[];

create or replace function can_read(readers text) returns text language sql immutable
  return format($sql$
    org_id = (select request_org()) and (
      (select request_setting('writing') is not null)
      or case %s
        when 'owner' then audience && (select request_users())
        when 'private' then audience && (select request_users())
          or (select request_role() = 'manager')
        else (select request_role() = 'manager')
          or audience is null
          or audience && (select request_setting('reach')::uuid[])
          or ((select request_role() = 'supervisor')
            and (%1$s = 'leads' or lead_audience && (select request_users())))
      end)
  $sql$, readers);

do $$
declare
  target text;
  readers text;
begin
  for target in
    select tablename from pg_policies
    where schemaname = current_schema() and policyname = 'reads'
  loop
    readers := case
      when target = 'removals' then quote_ident('readers')
      when target in ('preferences', 'notifications') then quote_literal('owner')
      when target = 'deletion_requests' then quote_literal('private')
      when target = 'site_instructions' then quote_literal('leads')
      else quote_literal('audience')
    end;
    execute format('alter table %I add lead_audience uuid[]', target);
    execute format('alter policy reads on %I using (%s)', target, can_read(readers));
  end loop;

  -- Version 1.0 listed such a user in `audience`, by their id with its UUID version set to 0.
  foreach target in array array['assignments', 'interventions', 'work_times', 'removals']
  loop
    execute format($sql$
      update %1$I t
      set audience = array_remove(t.audience, found.alias), lead_audience = array[found.user_id]
      from (
        select stored.ctid as row_id, alias, users.id as user_id
        from %1$I stored, unnest(stored.audience) alias, users
        where users.org_id = stored.org_id and users.id <> alias
          and overlay(users.id::text placing '0' from 15)::uuid = alias) found
      where t.ctid = found.row_id
    $sql$, target);
  end loop;
end $$;
