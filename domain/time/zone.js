import moment from 'moment-timezone/moment-timezone.js';
import { MINUTE_MS, formatUtcDate } from './dates.js';
import { memoize } from './memoize.js';
import { getPackedZone } from './zoneData.js';

// The package's main module would parse every zone as it loads.

const packedZones = new Map();

const getZone = memoize(
  name => new moment.tz.Zone(packedZones.get(name) ?? getPackedZone(name)),
);

/**
 * Loads the zone `name` and returns its rules, for a device to store. It reuses
 * `storedRules` if they are current, so that a phone does not load every zone.
 */
export const loadZoneRules = (name, storedRules) => {
  const { version } = moment.tz;
  const isCurrent =
    storedRules?.name === name && storedRules.version === version;
  const rules = isCurrent
    ? storedRules
    : { name, version, packed: getPackedZone(name) };
  packedZones.set(name, rules.packed);
  return rules;
};

const getWallClockMs = (instant, timeZone) => {
  const ms = Date.parse(instant);
  return ms - getZone(timeZone).utcOffset(ms) * MINUTE_MS;
};

export const dateAt = (instant, timeZone) =>
  formatUtcDate(getWallClockMs(instant, timeZone));

export const timeAt = (instant, timeZone) =>
  new Date(getWallClockMs(instant, timeZone)).toISOString().slice(11, 16);

/** The instant at which the zone's clocks show this date and time. */
export const instantOf = (date, time, timeZone) => {
  const wallMs = Date.parse(`${date}T${time}:00Z`);
  const minutesWest = getZone(timeZone).parse(wallMs);
  return new Date(wallMs + minutesWest * MINUTE_MS).toISOString();
};

/**
 * Converts a span between two epoch times to `[start, end]` pairs of wall-clock
 * milliseconds. A clock change within it gives two pairs, of the same total length.
 */
export const toWallClockSpans = (startMs, endMs, timeZone) => {
  const zone = getZone(timeZone);
  const minutesWest = zone.utcOffset(startMs);
  const toWallClock = ms => ms - minutesWest * MINUTE_MS;
  if (zone.utcOffset(endMs) === minutesWest) {
    return [[toWallClock(startMs), toWallClock(endMs)]];
  }
  const changeMs = zone.untils.find(until => until > startMs);
  return [
    [toWallClock(startMs), toWallClock(changeMs)],
    ...toWallClockSpans(changeMs, endMs, timeZone),
  ];
};
