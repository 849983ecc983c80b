import { NO_START_MINUTES } from '../planning/attendance.js';
import { isBackdated } from '../planning/history.js';
import { getVisitState } from '../planning/visitState.js';
import { readSnapshot } from '../records/snapshot.js';
import { dateAt } from '../time/zone.js';

const OUTCOMES_BY_STATE = {
  done: 'done',
  missed: 'missed',
  cancelled: 'cancelled',
  in_progress: 'unfinished',
  paused: 'unfinished',
};

// A visit is 'unrecorded' when it was entered after it ended and never started.
const getOutcome = (visit, context) =>
  OUTCOMES_BY_STATE[getVisitState(visit, context)] ??
  (visit.date <= context.today && isBackdated(visit, context.timeZone)
    ? 'unrecorded'
    : 'open');

const indexById = records =>
  new Map(records.map(record => [record.id, record]));

/**
 * Returns each visit's `outcome`, and `isOnTime`, which is null without a start.
 * `interventions` need only `{ id, status, minutesLate }`. `seriesParts` are the
 * assignments of the edited series among `visits`. Absences are never read.
 */
export const getVisitOutcomes = (
  { visits, interventions, seriesParts },
  { now, timeZone },
) => {
  const records = readSnapshot({
    interventions: indexById(interventions),
    assignments: indexById(seriesParts),
  });
  const context = { records, now, today: dateAt(now, timeZone), timeZone };

  return visits.map(visit => {
    const {
      id: assignmentId,
      siteId,
      sectorId,
      agentIds,
      start,
      end,
    } = visit.assignment;
    const minutesLate =
      records.get('interventions', visit.id)?.minutesLate ?? null;
    return {
      id: visit.id,
      date: visit.date,
      assignmentId,
      siteId,
      sectorId,
      agentIds,
      start,
      end,
      outcome: getOutcome(visit, context),
      isOnTime: minutesLate === null ? null : minutesLate < NO_START_MINUTES,
    };
  });
};
