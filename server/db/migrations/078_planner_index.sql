-- With this, a supervisor's pull also skips other teams' interventions.
-- The expression must match PLANNER in server/sync/syncQueries.js.

create index interventions_planner_idx on interventions (org_id, (lead_audience[1]), stamp)
  where stamp is not null;
