import { addDays } from '../time/dates.js';
import { instantOf } from '../time/zone.js';
import { hasLeftBy } from './leaving.js';

// A user's `inactivePeriods` are `{ reason, from, until }`. `reason` is `disabled` or
// `left`, the others are instants, and `until` is null while the account is disabled.
// A user who has none is synced without the field.

/** Returns `user` with their account disabled from `now`. */
export const buildDisabledUser = (user, now) => {
  if (!user.active) return user;
  const { inactivePeriods = [] } = user;
  const period = { reason: 'disabled', from: now, until: null };
  return {
    ...user,
    active: false,
    inactivePeriods: [...inactivePeriods, period],
  };
};

/**
 * Returns `user` with their account enabled from `now`. A past leaving date would
 * disable it again, so it becomes an inactive period.
 */
export const buildEnabledUser = (user, { now, today, timeZone }) => {
  if (user.active) return user;
  const inactivePeriods = (user.inactivePeriods ?? []).map(period => ({
    ...period,
    until: period.until ?? now,
  }));
  const enabledUser = { ...user, active: true, inactivePeriods };
  if (!hasLeftBy(user, today)) return enabledUser;

  const from = instantOf(addDays(user.lastDay, 1), '00:00', timeZone);
  return {
    ...enabledUser,
    lastDay: null,
    inactivePeriods: [...inactivePeriods, { reason: 'left', from, until: now }],
  };
};

/** Why `user` is not expected on a visit of `date` that begins at `startsAt`: `left`, `disabled` or undefined. */
export const getInactiveReason = (user, date, startsAt) =>
  hasLeftBy(user, date)
    ? 'left'
    : user?.inactivePeriods?.findLast(
        ({ from, until }) => from <= startsAt && (!until || startsAt < until),
      )?.reason;
