-- Insights find the few work times whose minutes can still change without a second
-- scan of the period. The predicate negates IS_FINAL in server/hours/timeQueries.js.
create index work_times_not_final_idx on work_times (org_id, date)
  where settled_on is null or worked_min <= 0;
