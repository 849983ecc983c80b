import { isClockOpen } from '../interventions/clock.js';
import {
  OPEN_STATUSES,
  isClosed,
  workTimesOf,
} from '../interventions/interventions.js';
import { audienceOf } from '../records/audience.js';
import { expandVisits, isRepeating, lastDayOf } from './visits.js';

/** Whether the dates of `assignment` extend to `day` or beyond. */
export const lastsUntil = (assignment, day) => {
  const { date, repeatUntil } = assignment;
  if (repeatUntil !== null && repeatUntil < date) return false;
  const lastDate = isRepeating(assignment) ? repeatUntil : date;
  return !lastDate || lastDayOf({ date: lastDate, assignment }) >= day;
};

// A colleague's Complete stops no other clock, and whoever stays must still lock up.
const filterUnfinished = (records, intervention, userIds) =>
  intervention && isClosed(intervention)
    ? workTimesOf(records, intervention)
        .filter(isClockOpen)
        .map(({ userId }) => userId)
        .filter(userId => userIds.includes(userId))
    : userIds;

const findDueCrewIds = (assignment, records, today) => {
  if (!lastsUntil(assignment, today)) return [];
  if (isRepeating(assignment)) return assignment.agentIds;

  const [visit] = expandVisits([assignment], assignment.date, assignment.date);
  const intervention = records.get('interventions', visit.id);
  return filterUnfinished(records, intervention, assignment.agentIds);
};

/** The crew of ad-hoc work without its creator, because self-assigned work grants no access. */
export const getAssignedIds = ({ agentIds, createdBy }) =>
  agentIds.filter(id => id !== createdBy);

/** The users to whom a lead has given unfinished work at `siteId`. */
export const findDueUserIds = (records, siteId, today) =>
  audienceOf(
    records
      .where('assignments', { siteId, cancelled: false })
      .flatMap(assignment => findDueCrewIds(assignment, records, today)),
    [...OPEN_STATUSES.map(status => ({ status })), { date: today }]
      .flatMap(match =>
        records.where('interventions', { siteId, ...match, adHoc: true }, [
          'agentIds',
          'createdBy',
          'status',
        ]),
      )
      .flatMap(work => filterUnfinished(records, work, getAssignedIds(work))),
  );
