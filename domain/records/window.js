import { addDays } from '../time/dates.js';

const HISTORY_DAYS = 60;
const MANAGER_BUSY_HISTORY_DAYS = 14;

/**
 * The first day of history that a device holds. Records with no `settledOn`
 * (reference data, and whatever is open or still to come) are always held.
 */
export const windowStart = (entity, role, today) =>
  addDays(
    today,
    entity.busy && role === 'manager'
      ? -MANAGER_BUSY_HISTORY_DAYS
      : -HISTORY_DAYS,
  );

export const settledOn = (entity, record, records) =>
  entity.settledOn?.(record, records) ?? null;
