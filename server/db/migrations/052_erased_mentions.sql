-- An erasure replaces a name in texts that their tables' guards let nobody else change.
create or replace function refuse_change() returns trigger language plpgsql as $$
begin
  if request_setting('erasing') is not null and current_user <> 'tidyround_request' then
    return new;
  end if;
  raise insufficient_privilege using message = format('%s refuses this change', tg_name);
end $$;
