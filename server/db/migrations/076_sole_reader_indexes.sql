-- Most work has one person in its audience. With these, a pull skips other
-- people's. Row security would not use an index for `&&`, which is not leakproof.
-- The expression must match SOLE_READER in server/sync/syncQueries.js.

create index interventions_sole_reader_idx
  on interventions (org_id, (case when audience[2] is null then audience[1] end), stamp)
  where stamp is not null;

create index work_times_sole_reader_idx
  on work_times (org_id, (case when audience[2] is null then audience[1] end), stamp)
  where stamp is not null;
