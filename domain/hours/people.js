import { isLead, isManager, reaches } from '../people/roles.js';
import { listTeamPeriods } from '../people/teamHistory.js';

/**
 * Whose days count in the figures that `actor` asks for, as a Map from user id to
 * `{ teamId, from, to }` periods. A supervisor gets the days that agents spent in
 * their teams, and every day of a current member whom `userId` names.
 */
export const getPeriodsByUser = (records, actor, query) => {
  const { userId, teamId } = query;
  const isLedTeam = id =>
    isLead(actor) && records.get('teams', id)?.supervisorId === actor.id;
  const isVisible = (user, period) =>
    isManager(actor) ||
    user.id === actor.id ||
    (!isLead(user) && isLedTeam(period.teamId)) ||
    (user.id === userId && reaches(records, actor, userId));

  const periodsByUser = new Map();
  for (const user of records.all('users')) {
    if (userId && user.id !== userId) continue;
    const periods = listTeamPeriods(user, query)
      .filter(period => !teamId || period.teamId === teamId)
      .filter(period => isVisible(user, period));
    if (periods.length > 0) periodsByUser.set(user.id, periods);
  }
  return periodsByUser;
};

/** The period of `userId` that holds `date`, or undefined if that day does not count. */
export const findPeriod = (periodsByUser, userId, date) =>
  periodsByUser.get(userId)?.find(({ from, to }) => from <= date && date <= to);
