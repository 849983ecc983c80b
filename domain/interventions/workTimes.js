import { audienceOf } from '../records/audience.js';
import { minutesBetween } from '../time/dates.js';
import { isClockOpen, ownEvents } from './clock.js';
import { flagsOf } from './flags.js';
import { interventions, workTimesOf } from './interventions.js';

export const workTimes = {
  name: 'work-times',
  audience: ({ interventionId, userId }, records) =>
    audienceOf(userId, records.get('interventions', interventionId)?.agentIds),
  leadAudience: ({ interventionId }, records) =>
    audienceOf(records.get('interventions', interventionId)?.createdBy),
  audienceDependencies: {
    interventions: (intervention, records) =>
      workTimesOf(records, intervention),
  },
  getRetentionDate: ({ interventionId, date }, records) => {
    const intervention = records.get('interventions', interventionId);
    return intervention ? interventions.getRetentionDate(intervention) : date;
  },
  isHighVolume: true,
  datedBy: 'date',
  filters: ['interventionId'],
};

export const workTimeId = (interventionId, userId) =>
  `${interventionId}_${userId}`;

export const plannedMinutes = ({ plannedStart, plannedEnd }) =>
  plannedStart && Math.max(0, minutesBetween(plannedStart, plannedEnd));

/** This person's time on an intervention, which is empty before they start. */
export const workTimeOf = (records, intervention, userId) =>
  workTimesOf(records, intervention).find(time => time.userId === userId) ?? {
    id: workTimeId(intervention.id, userId),
    interventionId: intervention.id,
    userId,
    events: [],
    flags: [],
    corrections: [],
    lateTasks: [],
  };

/**
 * Brings a work time in line with its intervention. An imposed stop is worked
 * out afresh each time, so the order in which phones sync cannot matter: it
 * stands only while its owner has neither stopped nor tapped anything later.
 */
export const aligned = (workTime, intervention, timeZone) => {
  const own = ownEvents(workTime.events);
  const { id, at, by } =
    intervention.history.find(({ stopsClocks }) => stopsClocks) ?? {};
  const isCutShort = isClockOpen(own) && own.at(-1).at <= at;
  const timed = {
    ...workTime,
    siteId: intervention.siteId,
    date: intervention.date,
    plannedMin: plannedMinutes(intervention),
    events: isCutShort ? [...own, { id, type: 'stop', at, by }] : own,
  };
  return { ...timed, flags: flagsOf(timed, intervention, timeZone) };
};
