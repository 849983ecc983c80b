alter table assignments
  -- { everyMonths, weekday, ordinal } or { everyMonths, day }, counted from `rhythm_from`.
  add monthly_repeat jsonb,
  -- Set on a one-day change of a monthly series, which a closed day leaves to reschedule.
  add replaces_monthly boolean not null default false,
  -- While it has no crew, the leads of its last crew, who keep reading it.
  add cover_lead_ids jsonb not null default '[]',
  add check (not weekly_repeat or monthly_repeat is null);
