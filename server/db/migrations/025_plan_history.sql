alter table assignments
  -- When its dates and end time were set. A visit that had ended by then is backdated.
  add scheduled_at timestamptz,
  -- The fields that a one-day change set. The others follow edits of the series.
  add overridden_fields jsonb not null default '[]',
  -- The places and times that it had before, which an offline phone may still show.
  add former_slots jsonb not null default '[]',
  -- The former agents whose assignment was undone, so that nobody replaced them.
  add reverted_agent_ids jsonb not null default '[]',
  -- By user id, when an edit last added or removed that person.
  add crew_change_times jsonb not null default '{}';

update assignments part set
  -- A split moved visits that were already scheduled into a newer part.
  scheduled_at = least(created_at, (
    select min(other.created_at) from assignments other
    where other.org_id = part.org_id and other.series_id = part.series_id
      and other.weekdays @> to_jsonb(extract(isodow from coalesce(part.original_date, part.date))))),
  -- Which fields a one-day change set was not recorded, so it keeps all of them.
  overridden_fields = case when weekly_repeat or id = series_id then '[]'
    else '["siteId", "sectorId", "agentIds", "date", "start", "end", "endsNextDay"]'::jsonb
      || case when cancelled then '["cancelled", "cancelReason"]' else '[]' end::jsonb end,
  crew_change_times = (
    select coalesce(jsonb_object_agg(user_id,
      to_char(part.updated_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')), '{}')
    from jsonb_array_elements_text(part.former_agent_ids) user_id);

alter table assignments alter scheduled_at set not null;

-- A missing start is reported once per person. An existing row covers its whole series.
alter table no_start_alerts drop constraint no_start_alerts_pkey, add user_id uuid;

with alerts as (delete from no_start_alerts returning *)
insert into no_start_alerts
select distinct alerts.org_id, alerts.visit_id, alerts.date, agent_id::uuid
from alerts
  join assignments part on part.org_id = alerts.org_id
    and part.series_id = split_part(alerts.visit_id, '_', 1)::uuid,
  jsonb_array_elements_text(part.agent_ids) agent_id;

alter table no_start_alerts add primary key (org_id, visit_id, date, user_id);
