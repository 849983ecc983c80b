import moment from 'moment-timezone';
import { MINUTE_MS } from './dates.js';

/** The zone's own spelling of its name, or undefined when there is none. */
export const timeZoneNamed = name => moment.tz.zone(name)?.name;

const wallClock = (instant, timeZone) => {
  const ms = Date.parse(instant);
  const minutesWest = moment.tz.zone(timeZone).utcOffset(ms);
  return new Date(ms - minutesWest * MINUTE_MS).toISOString();
};

export const dateAt = (instant, timeZone) =>
  wallClock(instant, timeZone).slice(0, 10);

export const timeAt = (instant, timeZone) =>
  wallClock(instant, timeZone).slice(11, 16);

/** The instant at which the zone's clocks show this date and time. */
export const instantOf = (date, time, timeZone) => {
  const wallMs = Date.parse(`${date}T${time}:00Z`);
  const minutesWest = moment.tz.zone(timeZone).parse(wallMs);
  return new Date(wallMs + minutesWest * MINUTE_MS).toISOString();
};
