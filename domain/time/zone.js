import timeZoneData from 'moment-timezone/data/packed/latest.json' with { type: 'json' };
import moment from 'moment-timezone/moment-timezone.js';
import { MINUTE_MS } from './dates.js';
import { memoize } from './memoize.js';

// moment-timezone's main module parses every zone when it loads. This module
// parses a zone on first use. A packed zone is "Name|rules", a link "Name|Alias".

const getZoneNames = () => [
  ...timeZoneData.zones.map(zone => zone.slice(0, zone.indexOf('|'))),
  ...timeZoneData.links.map(link => link.split('|')[1]),
];

const getZone = memoize(name => {
  const suffix = `|${name}`;
  const link = timeZoneData.links.find(each => each.endsWith(suffix));
  const prefix = `${link?.split('|')[0] ?? name}|`;
  const packed = timeZoneData.zones.find(zone => zone.startsWith(prefix));
  if (!packed) throw new RangeError(`Unknown time zone: ${name}`);
  return new moment.tz.Zone(packed);
});

/** The zone's own spelling of its name, or undefined when there is none. */
export const timeZoneNamed = name =>
  getZoneNames().find(known => known.toLowerCase() === name?.toLowerCase());

const wallClock = (instant, timeZone) => {
  const ms = Date.parse(instant);
  const minutesWest = getZone(timeZone).utcOffset(ms);
  return new Date(ms - minutesWest * MINUTE_MS).toISOString();
};

export const dateAt = (instant, timeZone) =>
  wallClock(instant, timeZone).slice(0, 10);

export const timeAt = (instant, timeZone) =>
  wallClock(instant, timeZone).slice(11, 16);

/** The instant at which the zone's clocks show this date and time. */
export const instantOf = (date, time, timeZone) => {
  const wallMs = Date.parse(`${date}T${time}:00Z`);
  const minutesWest = getZone(timeZone).parse(wallMs);
  return new Date(wallMs + minutesWest * MINUTE_MS).toISOString();
};
