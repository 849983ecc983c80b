import { isLead, reaches } from '../people/roles.js';
import { audienceOf } from '../records/audience.js';
import { minutesBetween } from '../time/dates.js';
import { interventions, workTimesOf } from './interventions.js';

/** Returns `event` without the fields from which flags are derived. */
const removeFlagSources = ({
  receivedAt,
  claimedAt,
  clockWasSetBack,
  planChanged,
  afterDisabling,
  ...event
}) => event;

/** Returns `workTime` without what only its owner and their leads may read. */
const removePrivateFields = workTime => ({
  ...workTime,
  events: workTime.events.map(removeFlagSources),
  corrections: workTime.corrections.map(
    ({ reason, ...correction }) => correction,
  ),
  flags: [],
  review: null,
  excludedIntervals: [],
});

export const workTimes = {
  name: 'work-times',
  verbatimFields: ['events', 'flags'],
  // No `leadAudience`: a planner does not read the time of people outside their team.
  audience: ({ interventionId, userId }, records) =>
    audienceOf(userId, records.get('interventions', interventionId)?.agentIds),
  audienceDependencies: {
    interventions: (intervention, records) =>
      workTimesOf(records, intervention),
  },
  getRetentionDate: ({ interventionId, date }, records) => {
    const intervention = records.get('interventions', interventionId);
    return intervention
      ? interventions.getRetentionDate(intervention, records)
      : date;
  },
  isHighVolume: true,
  datedBy: 'date',
  filters: ['interventionId'],
  present: (workTime, { records, actor }) =>
    reaches(records, actor, workTime.userId)
      ? workTime
      : removePrivateFields(workTime),
  subjectField: 'userId',
};

/** The time of someone who has recorded none. */
export const EMPTY_WORK_TIME = {
  events: [],
  corrections: [],
  review: null,
  flags: [],
  workedMin: 0,
  excludedIntervals: [],
  isOffDate: false,
  lateTasks: [],
};

export const workTimeId = (interventionId, userId) =>
  `${interventionId}_${userId}`;

export const plannedMinutes = ({ plannedStart, plannedEnd }) =>
  plannedStart && Math.max(0, minutesBetween(plannedStart, plannedEnd));

/** Returns the fields that a work time copies from `intervention`. */
export const getWorkTimePlan = intervention => ({
  siteId: intervention.siteId,
  date: intervention.date,
  plannedMin: plannedMinutes(intervention),
  plannedEnd: intervention.plannedEnd,
});

/** This person's time on an intervention, which is empty before they start. */
export const getUserWorkTime = (records, intervention, userId) =>
  workTimesOf(records, intervention).find(time => time.userId === userId) ?? {
    id: workTimeId(intervention.id, userId),
    interventionId: intervention.id,
    userId,
    ...getWorkTimePlan(intervention),
    ...EMPTY_WORK_TIME,
  };

/** Whether the actor's tap for `status` moves their own clock, and not the crew's. */
export const recordsOwnTime = (intervention, status, { records, actor }) =>
  !isLead(actor) ||
  intervention.agentIds.includes(actor.id) ||
  getUserWorkTime(records, intervention, actor.id).events.length > 0 ||
  (intervention.formerAgentIds.includes(actor.id) && status === 'in_progress');
