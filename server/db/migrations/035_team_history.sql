-- The teams that a user was in before `team_id`, as { teamId, lastDay }, oldest first.
alter table users add former_teams jsonb not null default '[]';

create trigger only_managers_edit_team_history before update on users for each row
  when (request_role() <> 'manager' and old.former_teams <> new.former_teams)
  execute function refuse_change();

update clocks set epoch = default;
