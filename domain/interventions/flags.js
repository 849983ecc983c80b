import { addDays, addMinutes } from '../time/dates.js';
import { dateAt, instantOf } from '../time/zone.js';
import { clockState, workedMinutes } from './clock.js';

const EARLY_START_MIN = 120;
const OVER_PLAN_MIN = 120;
const LEFT_RUNNING_MIN = 60;

// Ad-hoc work has no slot, so it is measured against a working day.
const WORKING_DAY_MIN = 480;

/** Whether a visit with this slot may start at an instant. */
export const isStartTime = ({ startsAt, endsAt }, at, timeZone) => {
  const midnightOf = date => instantOf(date, '00:00', timeZone);
  const hasOpened =
    at >= midnightOf(dateAt(startsAt, timeZone)) ||
    at >= addMinutes(startsAt, -EARLY_START_MIN);
  return hasOpened && at < midnightOf(addDays(dateAt(endsAt, timeZone), 1));
};

const raised = flags => Object.keys(flags).filter(name => flags[name]);

/** Why this person's work on an intervention was not expected, if it was not. */
export const standingFlags = ({ agentIds, status }, userId) =>
  raised({
    off_crew: !agentIds.includes(userId),
    cancelled: status === 'cancelled',
  });

const minutesOverPlan = ({ events, plannedMin }, now) =>
  workedMinutes(events, now) - (plannedMin ?? WORKING_DAY_MIN);

/** The flags that are stored on a work time. */
export const flagsOf = (workTime, intervention, timeZone) => {
  const { plannedStart: startsAt, plannedEnd: endsAt } = intervention;
  const [start] = workTime.events;
  return [
    ...standingFlags(intervention, workTime.userId),
    ...raised({
      outside_times:
        start &&
        startsAt &&
        !isStartTime({ startsAt, endsAt }, start.at, timeZone),
      stopped_by_other: workTime.events.some(({ by }) => by),
      over_plan: minutesOverPlan(workTime) > OVER_PLAN_MIN,
    }),
  ];
};

/** This flag comes with time alone, so it is never stored. */
export const isLeftRunning = (workTime, now) =>
  clockState(workTime.events) === 'running' &&
  minutesOverPlan(workTime, now) > LEFT_RUNNING_MIN;
