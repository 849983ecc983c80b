import { listEntries } from '@tidyround/domain/hours/entries';
import { isManager, reaches } from '@tidyround/domain/people/roles';
import { checkRowCount, expandWithinLimit } from '../planning/periodLimit.js';
import { loadAssignments, loadDaysOff } from './planQueries.js';
import { loadFigureScope } from './scope.js';
import { loadDisplacedTimes, loadTimes } from './timeQueries.js';

// Review follows the current team, so a former lead gets the figures alone.
const removeReviewFields = entry => ({
  ...entry,
  flags: [],
  needsReview: false,
  correction: entry.correction && { ...entry.correction, reason: undefined },
});

const loadPlan = async (db, scope) => {
  const countAgents = ({ agentIds }) =>
    agentIds.filter(userId => scope.periodsByUser.has(userId)).length;
  const assignments = (await loadAssignments(db, scope)).filter(
    assignment => !assignment.cancelled && countAgents(assignment) > 0,
  );
  const visits = expandWithinLimit(assignments, scope, countAgents);
  return {
    visits,
    displacedTimes: await loadDisplacedTimes(db, scope, visits),
    daysOff: await loadDaysOff(db, scope),
  };
};

/**
 * The hours that the caller may see for `{ from, to, userId?, teamId?, siteId? }`,
 * as `entries`, with the `records` that name their people, teams and sites.
 */
export const readHours = async (context, caller, query) => {
  const { actor } = caller;
  const scope = await loadFigureScope(context, caller, query);
  const [{ visits, displacedTimes, daysOff }, times] = await Promise.all([
    context.store.read(scope.caller, ({ db }) => loadPlan(db, scope)),
    context.store.read(scope.caller, ({ db }) => loadTimes(db, scope)),
  ]);
  const entries = listEntries(
    { visits, times: displacedTimes.concat(times) },
    { ...scope, records: daysOff },
  );
  checkRowCount(entries.length);

  const records = scope.directory;
  if (isManager(actor)) return { entries, records };
  const presentEntry = entry =>
    reaches(records, actor, entry.userId) ? entry : removeReviewFields(entry);
  return { entries: entries.map(presentEntry), records };
};
