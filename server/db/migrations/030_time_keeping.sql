alter table interventions
  -- How the work ended. Unlike `status`, it does not depend on the order of arrival.
  add outcome text check (outcome in ('done', 'cancelled')),
  -- The crew's earliest tapped start.
  add arrived_at timestamptz;

alter table work_times
  add planned_end timestamptz,
  -- What a lead accepted or corrected: `{ at, by, flags, eventIds }`.
  add review jsonb,
  -- The minutes that count, without a stretch that is still running.
  add worked_min integer not null default 0,
  -- The intervals that count on another entry of the same person.
  add excluded_intervals jsonb not null default '[]',
  -- Whether it has time more than a day from `date`, in UTC.
  add is_off_date boolean not null default false;

-- Only a lead's tap moves other people's clocks, but stops that were already
-- imposed stay, so that no stored minutes change.
update interventions set
  outcome = case when status in ('done', 'cancelled') then status end,
  arrived_at = (
    select min((events -> 0 ->> 'at')::timestamptz) from work_times
    where (org_id, intervention_id) = (interventions.org_id, interventions.id)),
  history = (
    select coalesce(jsonb_agg(
      entry || case when entry @> '{"stopsClocks": true}'
        then '{"movesClocks": true}'::jsonb else '{}' end
      order by position), '[]')
    from jsonb_array_elements(history) with ordinality as entries (entry, position));

update interventions set started_at = arrived_at
where arrived_at is not null and started_at is distinct from arrived_at;

create function pg_temp.format_instant(instant timestamptz) returns text language sql
  return to_char(instant at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

update interventions
set history = history || jsonb_build_object(
  'id', 'plan', 'status', 'cancelled', 'at', pg_temp.format_instant(created_at),
  'by', null, 'inPlan', true)
where status = 'cancelled' and not history @> '[{"status": "cancelled"}]';

update work_times w set
  planned_end = i.planned_end,
  -- The planner no longer reads the time of people outside their team.
  lead_audience = null,
  -- A corrected duration runs from the recorded start, or else from the planned one.
  corrections = (
    select coalesce(jsonb_agg(
      correction || jsonb_build_object(
        'startedAt', pg_temp.format_instant(start),
        'endedAt', pg_temp.format_instant(
          start + make_interval(mins => (correction ->> 'workedMin')::integer)),
        'breakMin', 0)
      order by position), '[]')
    from jsonb_array_elements(w.corrections) with ordinality as c (correction, position),
      coalesce((w.events -> 0 ->> 'at')::timestamptz, i.planned_start) as start)
from interventions i
where (i.org_id, i.id) = (w.org_id, w.intervention_id);

create temporary table stretches as
  select * from (
    select org_id, user_id, id, true as is_corrected,
      tstzrange((corrections -> -1 ->> 'startedAt')::timestamptz,
                (corrections -> -1 ->> 'endedAt')::timestamptz) as span
    from work_times
    where corrections -> -1 ->> 'startedAt' is not null
    union all
    -- `position` counts from 1, so it is the index of the next event.
    select org_id, user_id, id, false,
      tstzrange((event ->> 'at')::timestamptz,
                (events -> position::integer ->> 'at')::timestamptz)
    from work_times, jsonb_array_elements(events) with ordinality as e (event, position)
    where corrections = '[]' and event ->> 'type' in ('start', 'resume')
      and position < jsonb_array_length(events)) candidates
  where not isempty(span);

-- Joining on the day keeps the cost linear in the length of a person's history.
create temporary table stretch_days as
  select * from stretches,
    generate_series(date_trunc('day', lower(span), 'UTC'), upper(span), '24 hours') as day;
analyze stretches, stretch_days;

-- Shared time goes to a corrected entry, then to the later start, then to the greater id.
create temporary table shared_times as
  select own.org_id, own.id, other.id as other_id, own.span * other.span as span,
    (other.is_corrected, lower(other.span), other.id collate "C")
      > (own.is_corrected, lower(own.span), own.id collate "C") as is_lost
  from stretch_days own join stretch_days other using (org_id, user_id, day)
  where own.span && other.span and own.id <> other.id
    and day = date_trunc('day', lower(own.span * other.span), 'UTC');

with claimed as (
  select org_id, id, sum(upper(span) - lower(span)) as duration,
    (min(lower(span)) at time zone 'UTC')::date as first_date,
    (max(upper(span)) at time zone 'UTC')::date as last_date
  from stretches group by org_id, id
), lost as (
  select org_id, id, sum(upper(span) - lower(span)) as duration,
    jsonb_agg(jsonb_build_object(
      'start', pg_temp.format_instant(lower(span)),
      'end', pg_temp.format_instant(upper(span))) order by span) as intervals
  from (
    select org_id, id, unnest(range_agg(span)) as span
    from shared_times where is_lost group by org_id, id) merged
  group by org_id, id
)
update work_times w set
  worked_min = round(extract(epoch from claimed.duration - coalesce(lost.duration, '0')) / 60),
  excluded_intervals = coalesce(lost.intervals, '[]'),
  is_off_date = first_date < w.date - 1 or last_date > w.date + 1
from claimed left join lost using (org_id, id)
where (w.org_id, w.id) = (claimed.org_id, claimed.id);

-- Hours entered on unstarted ad-hoc work have no times, so they overlap nothing.
update work_times set worked_min = (corrections -> -1 ->> 'workedMin')::integer
where corrections <> '[]' and corrections -> -1 ->> 'startedAt' is null;

update work_times set flags = flags || '["overlap"]'
where (org_id, id) in (
  select org_id, id from shared_times group by org_id, id, other_id
  having sum(upper(span) - lower(span)) > interval '5 minutes');

update work_times
set review = jsonb_build_object(
  'at', corrections -> -1 -> 'at',
  'by', corrections -> -1 -> 'by',
  'flags', flags,
  'eventIds', jsonb_path_query_array(events, '$[*].id'))
where corrections <> '[]';

-- A correction now stops a forgotten clock, which ends work that nobody else is on.
create temporary view crew_states as
  select org_id, intervention_id as id,
    bool_or(review is null and flags <> '[]') as has_open_flag,
    bool_or(review is null and events -> -1 ->> 'type' <> 'stop') as has_open_clock,
    max(coalesce(corrections -> -1 ->> 'endedAt', corrections -> -1 ->> 'at')::timestamptz)
      filter (where (corrections -> -1 ->> 'workedMin')::integer > 0) as corrected_end
  from work_times group by org_id, intervention_id;

update interventions i
set status = 'done', outcome = 'done', ended_at = corrected_end,
  settled_on = greatest(i.date, (corrected_end at time zone 'UTC')::date)
from crew_states crew
where (i.org_id, i.id) = (crew.org_id, crew.id)
  and outcome is null and corrected_end is not null and not has_open_clock;

-- Devices keep work with an open flag or clock, however old it is.
update interventions i set settled_on = null
from crew_states crew
where (i.org_id, i.id) = (crew.org_id, crew.id) and (has_open_flag or has_open_clock);

update work_times w set settled_on = i.settled_on
from interventions i
where (i.org_id, i.id) = (w.org_id, w.intervention_id)
  and w.settled_on is distinct from i.settled_on;

drop view crew_states;
drop table stretches, stretch_days, shared_times;
drop function pg_temp.format_instant;

call create_org_index('work_times', 'user_id', 'date');
call create_org_index('work_times', 'is_off_date', 'user_id');

create policy agents_insert_no_review on work_times as restrictive for insert
  with check ((select request_role() <> 'agent') or review is null);
create trigger only_leads_review_hours before update on work_times for each row
  when (request_role() = 'agent' and old.review is distinct from new.review)
  execute function refuse_change();

update clocks set epoch = default;
