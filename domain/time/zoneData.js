import timeZoneData from 'moment-timezone/data/packed/latest.json' with { type: 'json' };

// A packed zone is "Name|rules", and a link is "Name|Alias".

const getZoneNames = () => [
  ...timeZoneData.zones.map(zone => zone.slice(0, zone.indexOf('|'))),
  ...timeZoneData.links.map(link => link.split('|')[1]),
];

/** Returns the zone's own spelling of `name`, or undefined when there is none. */
export const findZoneName = name =>
  getZoneNames().find(known => known.toLowerCase() === name?.toLowerCase());

/** Returns the rules of the zone or alias `name`, in moment-timezone's packed format. */
export const getPackedZone = name => {
  const suffix = `|${name}`;
  const link = timeZoneData.links.find(each => each.endsWith(suffix));
  const prefix = `${link?.split('|')[0] ?? name}|`;
  const packed = timeZoneData.zones.find(zone => zone.startsWith(prefix));
  if (!packed) throw new RangeError(`Unknown time zone: ${name}`);
  return packed;
};
