import { countVisit, emptyTally } from '@tidyround/domain/insights/tally';
import { isRework } from '@tidyround/domain/interventions/interventions';
import {
  isAwaitingConfirmation,
  isScannedWork,
} from '@tidyround/domain/sharing/clientWork';
import { loadLastContacts } from '../../auth/lastContacts.js';
import { createRecordScope } from '../../hours/scope.js';
import { loadSiteHistory } from '../../insights/readSiteHistory.js';
import { checkRowCount } from '../../planning/periodLimit.js';
import { loadComplaints } from './loadComplaints.js';
import { loadClientWork } from './loadWork.js';

// A PDF's pages stay in memory until the last one is drawn.
const MAX_VISIT_COUNT = 10_000;

const NO_WORK = { attendances: [], tasks: [], doneTasks: [] };

/** A record scope for `query`, with the `lastContacts` of the organisation's devices. */
export const loadClientScope = async (context, caller, query) => ({
  ...createRecordScope(context, caller, query),
  lastContacts: await loadLastContacts(context.pool, caller.actor.orgId),
});

const loadStoredRecords = async ({ getRecords }, entity, items) => {
  const ids = items.map(({ id }) => id);
  const recordsById = await getRecords(entity, ids);
  return ids.flatMap(id => recordsById.get(id) ?? []);
};

const loadClientVisits = async (reader, visits, scope) => {
  const interventions = await loadStoredRecords(
    reader,
    'interventions',
    visits,
  );
  const work = await loadClientWork(reader, interventions, scope.now);
  const workById = new Map(work.map(item => [item.id, item]));
  // A visit's intervention is stored as planned only after a lead entered 0 minutes.
  const confirmedMissedIds = new Set(
    interventions
      .filter(({ status }) => status === 'planned')
      .map(({ id }) => id),
  );
  return visits.map(visit => {
    const { id, date, sectorId, start, end } = visit;
    const outcome =
      !confirmedMissedIds.has(id) && isAwaitingConfirmation(visit, scope)
        ? 'awaiting'
        : visit.outcome;
    return {
      ...NO_WORK,
      ...workById.get(id),
      date,
      sectorId,
      start,
      end,
      outcome,
    };
  });
};

const countVisits = visits => {
  const { planned, done, missed } = visits.reduce(countVisit, emptyTally());
  return {
    planned,
    done,
    missed,
    scanned: visits.filter(isScannedWork).length,
    awaiting: visits.filter(({ outcome }) => outcome === 'awaiting').length,
  };
};

/**
 * The `site` of `scope`, with its `visits` as a client sees them and their `totals`.
 * `complaints`, `checks`, `reports` and `extraJobs` are whole records, shared or not.
 */
export const loadSiteRecords = async (reader, scope) => {
  const history = await loadSiteHistory(reader, scope);
  checkRowCount(history.visits.length, MAX_VISIT_COUNT);
  const visits = await loadClientVisits(reader, history.visits, scope);
  const jobs = await loadStoredRecords(
    reader,
    'interventions',
    history.extraJobs,
  );
  return {
    site: history.site,
    visits,
    totals: countVisits(visits),
    complaints: await loadComplaints(reader, scope),
    checks: await loadStoredRecords(reader, 'quality-checks', history.checks),
    reports: await loadStoredRecords(reader, 'reports', history.reports),
    extraJobs: jobs.filter(job => !isRework(job)),
  };
};
