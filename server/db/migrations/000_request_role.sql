-- Requests run as this role, which owns nothing, so policies always bind them.
-- Roles belong to the whole cluster: another database may have made it already.
do $$
begin
  if not exists (select from pg_roles where rolname = 'tidyround_request') then
    create role tidyround_request nologin;
  end if;
exception when duplicate_object or unique_violation then null;
end $$;

do $$
begin
  set local role tidyround_request;
  reset role;
exception when insufficient_privilege then
  grant tidyround_request to current_user;
end $$;
