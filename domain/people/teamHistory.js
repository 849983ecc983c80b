import { addDays } from '../time/dates.js';

// A user's `formerTeams` are `{ teamId, lastDay }`, oldest first. The first one
// covers every earlier day, and `teamId` is null for a period without a team.

/** Splits the days `from` to `to` into the `{ teamId, from, to }` periods of `user`. */
export const listTeamPeriods = (user, { from, to }) => {
  const { formerTeams = [], teamId: currentTeamId } = user;
  const periods = [];
  let firstDay = from;
  for (const { teamId, lastDay } of formerTeams) {
    if (lastDay >= to) return [...periods, { teamId, from: firstDay, to }];
    if (lastDay < firstDay) continue;
    periods.push({ teamId, from: firstDay, to: lastDay });
    firstDay = addDays(lastDay, 1);
  }
  return [...periods, { teamId: currentTeamId, from: firstDay, to }];
};

/** Returns `formerTeams` for `user` once they are in `teamId` from `date` on. */
export const buildFormerTeams = (user, teamId, date) => {
  const { formerTeams = [] } = user;
  const lastDay = addDays(date, -1);
  const isFirstTeam = user.teamId === null && formerTeams.length === 0;
  const hasMovedSince = formerTeams.at(-1)?.lastDay >= lastDay;
  return teamId === user.teamId || isFirstTeam || hasMovedSince
    ? formerTeams
    : [...formerTeams, { teamId: user.teamId, lastDay }];
};
