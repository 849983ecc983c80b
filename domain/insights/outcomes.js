import { NO_START_MINUTES, getVisitState } from '../planning/visitState.js';
import { readSnapshot } from '../records/snapshot.js';

const FINAL_STATES = ['done', 'missed', 'cancelled'];

/**
 * What came of each visit: an `outcome` (done, missed, cancelled or open), and
 * `isOnTime`, which is null with no start. Each of `interventions` needs only
 * `{ id, status, minutesLate }`. Nothing here knows of absences.
 */
export const outcomesOf = (visits, interventions, { now, timeZone }) => {
  const byId = new Map(interventions.map(each => [each.id, each]));
  const context = {
    records: readSnapshot({ interventions: byId }),
    now,
    timeZone,
  };

  return visits.map(visit => {
    const {
      id: assignmentId,
      siteId,
      sectorId,
      agentIds,
      start,
      end,
    } = visit.assignment;
    const state = getVisitState(visit, context);
    const minutesLate = byId.get(visit.id)?.minutesLate ?? null;
    return {
      id: visit.id,
      date: visit.date,
      assignmentId,
      siteId,
      sectorId,
      agentIds,
      start,
      end,
      outcome: FINAL_STATES.includes(state) ? state : 'open',
      isOnTime: minutesLate === null ? null : minutesLate < NO_START_MINUTES,
    };
  });
};
