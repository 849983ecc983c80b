-- Fills `payroll_changes` from every table that a month's figures depend on. The
-- functions run as the owner, because most writers cannot reach that table.

-- A day affects the journeys of the days around it, and the overtime of its week's
-- Sunday. A null `user_ids` is everyone, and a null `to_day` has no end.
create procedure mark_payroll_changes(org uuid, user_ids jsonb, from_day date, to_day date)
language plpgsql as $$
declare
  latest constant text := (
    select max(month) from payroll_periods
    where org_id = org and status = 'closed' and month >= to_char(from_day - 1, 'YYYY-MM'));
begin
  if latest is null then return; end if;
  insert into payroll_changes
  select org, month, users.id, latest
  from payroll_periods join users using (org_id)
  where org_id = org and status = 'closed'
    and month between to_char(from_day - 1, 'YYYY-MM')
      and coalesce(to_char(to_day + 7, 'YYYY-MM'), latest)
    and (user_ids is null or user_ids ? users.id::text)
  on conflict (org_id, month, user_id) do update set after_month = latest
    where payroll_changes.after_month < latest;
end $$;

create function mark_work_time_change() returns trigger
language plpgsql security definer set search_path from current as $$
declare
  day date;
begin
  if new.flags ? 'plan_changed' or new.is_off_date or old.is_off_date then
    -- Its visit may have been moved to any other date, where it is no longer missed,
    -- and time away from its date takes part in the journeys of other dates.
    call mark_payroll_changes(new.org_id, to_jsonb(new.user_id), '2000-01-01', null);
    return null;
  end if;

  call mark_payroll_changes(new.org_id, to_jsonb(new.user_id),
    least(old.date, new.date), greatest(old.date, new.date));
  -- A journey from this entry counts on the date of the next, which has no time after its `updated_at`.
  for day in
    select date from work_times
    where org_id = new.org_id and is_off_date and user_id = new.user_id
      and updated_at::date >= least(old.date, new.date) - 1
  loop
    call mark_payroll_changes(new.org_id, to_jsonb(new.user_id), day, day);
  end loop;
  return null;
end $$;

create trigger marks_payroll_changes after insert or update on work_times
  for each row execute function mark_work_time_change();

create function mark_absence_change() returns trigger
language plpgsql security definer set search_path from current as $$
begin
  call mark_payroll_changes(new.org_id, to_jsonb(new.author_id),
    least(old.first_day, new.first_day), greatest(old.last_day, new.last_day));
  return null;
end $$;

create trigger marks_payroll_changes after insert or update on requests
  for each row when (new.first_day is not null) execute function mark_absence_change();

create function mark_assignment_change() returns trigger
language plpgsql security definer set search_path from current as $$
declare
  user_ids constant jsonb := new.agent_ids || new.former_agent_ids;
  -- The two ways in which a series loses or regains dates, and what no visit depends on.
  other_columns constant text[] := '{repeat_until, skipped_dates, former_schedules,
    updated_at, updated_by, stamp, audience, lead_audience, settled_on}';
  day date;
begin
  if tg_op = 'INSERT'
    or to_jsonb(old) - other_columns is distinct from to_jsonb(new) - other_columns then
    call mark_payroll_changes(new.org_id, user_ids,
      least(old.date, new.date, new.original_date), null);
    return null;
  end if;

  if old.repeat_until is distinct from new.repeat_until then
    call mark_payroll_changes(new.org_id, user_ids,
      least(old.repeat_until, new.repeat_until) + 1, null);
  end if;
  for day in
    select value from jsonb_array_elements_text(old.skipped_dates || new.skipped_dates)
    where not (old.skipped_dates ? value and new.skipped_dates ? value)
  loop
    call mark_payroll_changes(new.org_id, user_ids, day, day);
  end loop;
  return null;
end $$;

create trigger marks_payroll_changes after insert or update on assignments
  for each row execute function mark_assignment_change();

create function mark_closure_change() returns trigger
language plpgsql security definer set search_path from current as $$
begin
  call mark_payroll_changes(coalesce(new.org_id, old.org_id), null,
    least(old.first_day, new.first_day), greatest(old.last_day, new.last_day));
  return null;
end $$;

create trigger marks_payroll_changes after insert or update or delete on closures
  for each row execute function mark_closure_change();

create function mark_leaving_date_change() returns trigger
language plpgsql security definer set search_path from current as $$
begin
  call mark_payroll_changes(new.org_id, to_jsonb(new.id),
    least(old.last_day, new.last_day) + 1, null);
  return null;
end $$;

create trigger marks_payroll_changes after update on users for each row
  when (old.last_day is distinct from new.last_day)
  execute function mark_leaving_date_change();

create function mark_declined_cover() returns trigger
language plpgsql security definer set search_path from current as $$
begin
  call mark_payroll_changes(new.org_id, to_jsonb(new.user_id), new.created_at::date, new.last_day);
  return null;
end $$;

create trigger marks_payroll_changes after update on cover_requests for each row
  when (new.status = 'declined') execute function mark_declined_cover();
