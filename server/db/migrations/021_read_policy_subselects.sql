-- The same read policy with four sub-selects in place of six. A pull reads every
-- table, and spends most of its time in PostgreSQL setting up these sub-selects.

create or replace function can_read(readers text) returns text language sql immutable
  return format($sql$
    org_id = (select request_org()) and case %s
      when 'owner' then (select request_setting('writing') is not null)
        or audience && (select request_users())
      when 'private' then (select request_setting('writing') is not null or request_role() = 'manager')
        or audience && (select request_users())
      else (select request_setting('writing') is not null or request_role() = 'manager')
        or audience is null
        or audience && (select request_setting('reach')::uuid[])
        or lead_audience && (select request_users() where request_role() = 'supervisor')
        or (%1$s = 'leads' and (select request_role() = 'supervisor'))
    end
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
    execute format('alter policy reads on %I using (%s)', target, can_read(readers));
  end loop;
end $$;
