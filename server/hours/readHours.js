import { listEntries } from '@tidyround/domain/hours/entries';
import { reaches } from '@tidyround/domain/people/roles';
import { checkRowCount, expandWithinLimit } from '../planning/periodLimit.js';
import { loadAbsences, loadAssignments } from './planQueries.js';
import { loadFigureScope } from './scope.js';
import { loadTimes } from './timeQueries.js';

// Review follows the current team, so a former lead gets the figures alone.
const removeReviewFields = entry => ({
  ...entry,
  flags: [],
  needsReview: false,
  correction: entry.correction && { ...entry.correction, reason: undefined },
});

const loadEntries = async (reader, scope) => {
  const countAgents = ({ agentIds }) =>
    agentIds.filter(userId => scope.periodsByUser.has(userId)).length;
  const assignments = (await loadAssignments(reader, scope)).filter(
    assignment => !assignment.cancelled && countAgents(assignment) > 0,
  );
  const visits = expandWithinLimit(assignments, scope, countAgents);
  const times = await loadTimes(reader.db, scope, visits);
  const records = await loadAbsences(reader.db, scope);
  return listEntries({ visits, times }, { ...scope, records });
};

/**
 * The hours that the caller may see for `{ from, to, userId?, teamId?, siteId? }`,
 * as `entries`, with the `records` that name their people, teams and sites.
 */
export const readHours = async (context, caller, query) => {
  const { actor } = caller;
  const scope = await loadFigureScope(context, caller, query);
  const entries = await context.store.read(scope.caller, reader =>
    loadEntries(reader, scope),
  );
  checkRowCount(entries.length);

  const records = scope.directory;
  const presentEntry = entry =>
    reaches(records, actor, entry.userId) ? entry : removeReviewFields(entry);
  return { entries: entries.map(presentEntry), records };
};
