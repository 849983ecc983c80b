import { OPEN_STATUSES, isClosed } from '../interventions/interventions.js';
import { audienceOf } from '../records/audience.js';
import { expandVisits, isRepeating, lastDayOf } from './visits.js';

/** Whether the dates of `assignment` extend to `day` or beyond. */
export const lastsUntil = (assignment, day) => {
  const { date, repeatUntil } = assignment;
  if (repeatUntil !== null && repeatUntil < date) return false;
  const lastDate = isRepeating(assignment) ? repeatUntil : date;
  return !lastDate || lastDayOf({ date: lastDate, assignment }) >= day;
};

const hasWorkLeft = (assignment, records, today) => {
  if (!lastsUntil(assignment, today)) return false;
  if (isRepeating(assignment)) return true;

  const [visit] = expandVisits([assignment], assignment.date, assignment.date);
  const intervention = records.get('interventions', visit.id);
  return !intervention || !isClosed(intervention);
};

/** The crew of ad-hoc work without its creator, because self-assigned work grants no access. */
export const getAssignedIds = ({ agentIds, createdBy }) =>
  agentIds.filter(id => id !== createdBy);

/** The users to whom a lead has given unfinished work at `siteId`. */
export const findDueUserIds = (records, siteId, today) =>
  audienceOf(
    records
      .where('assignments', { siteId, cancelled: false })
      .filter(assignment => hasWorkLeft(assignment, records, today))
      .flatMap(({ agentIds }) => agentIds),
    OPEN_STATUSES.flatMap(status =>
      records.where('interventions', { siteId, status, adHoc: true }, [
        'agentIds',
        'createdBy',
      ]),
    ).flatMap(getAssignedIds),
  );
