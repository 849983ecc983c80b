import { addDays } from '../time/dates.js';

const HISTORY_DAYS = 60;
const MANAGER_HIGH_VOLUME_DAYS = 14;

/**
 * The first day of history that a device holds. Records with no `getRetentionDate`
 * (reference data, and whatever is open or still to come) are always held.
 */
export const windowStart = (entity, role, today) =>
  addDays(
    today,
    entity.isHighVolume && role === 'manager'
      ? -MANAGER_HIGH_VOLUME_DAYS
      : -HISTORY_DAYS,
  );

/** Whether every device holds `date`, whatever the entity and the role. */
export const isInEveryWindow = (date, today) =>
  date >= addDays(today, -MANAGER_HIGH_VOLUME_DAYS);

export const getRetentionDate = (entity, record, records) =>
  entity.getRetentionDate?.(record, records) ?? null;
