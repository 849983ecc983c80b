import { date as dateSchema } from '../records/fields.js';
import { createTable } from '../records/table.js';
import { getWeekday } from '../time/dates.js';
import { getPartId, isOneOff } from './parts.js';
import { isRepeating } from './visits.js';

// Upgrades what a device stored in format 1. Migrations 025 and 058 do the same in SQL.

const PLAN_FIELDS = [
  'siteId',
  'sectorId',
  'agentIds',
  'date',
  'start',
  'end',
  'endsNextDay',
];

// Format 1 did not record which fields an exception changed, so it keeps all.
const getOverriddenFields = part => {
  if (isRepeating(part) || isOneOff(part)) return [];
  return part.cancelled
    ? [...PLAN_FIELDS, 'cancelled', 'cancelReason']
    : PLAN_FIELDS;
};

// A split moved visits that were already scheduled into a newer part.
const getScheduledAt = (part, seriesParts) => {
  const weekday = getWeekday(part.originalDate ?? part.date);
  const creationTimes = seriesParts
    .filter(({ weekdays }) => weekdays.includes(weekday))
    .map(({ createdAt }) => createdAt);
  return [part.createdAt, ...creationTimes].sort()[0];
};

export const upgradeAssignments = parts => {
  const table = createTable(new Map(parts.map(part => [part.id, part])));
  return parts.map(part => ({
    ...part,
    scheduledAt: getScheduledAt(part, table.where({ seriesId: part.seriesId })),
    overriddenFields: getOverriddenFields(part),
    formerSlots: [],
    revertedAgentIds: [],
    monthlyRepeat: null,
    replacesMonthly: false,
    coverLeadIds: [],
    crewChangeTimes: Object.fromEntries(
      part.formerAgentIds.map(userId => [userId, part.updatedAt]),
    ),
  }));
};

const parsePrefix = id => parseInt(id.slice(0, 8), 16);

/**
 * A queued write may name a part that an earlier queued write creates. Format 1
 * derived its id by XOR of the series id's first 8 digits with the date's.
 */
export const upgradePartId = (id, assignmentIds) => {
  if (assignmentIds.includes(id)) return id;
  for (const seriesId of assignmentIds) {
    if (seriesId.slice(8) !== id.slice(8)) continue;
    const digits = (parsePrefix(id) ^ parsePrefix(seriesId)).toString(16);
    const date = digits.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
    if (dateSchema.safeParse(date).success) return getPartId(seriesId, date);
  }
  return id;
};
