import { isLead, isManager } from '@tidyround/domain/people/roles';
import { EVERYONE } from '@tidyround/domain/records/audience';

/**
 * Says who may read what a commit changed, so that other devices keep waiting.
 * A row is public when the whole organisation reads it, and otherwise restricted.
 *
 * @typedef {object} ChangeEvent
 * @property {string} orgId
 * @property {number} stamp The organisation's clock after the commit.
 * @property {boolean} hasPublicRows
 * @property {boolean} hasRestrictedRows
 * @property {string[] | null} userIds The audiences of the restricted rows, or null for too many.
 * @property {boolean} forLeads Whether every lead reads one of the restricted rows.
 */

export const CHANNEL = 'tidyround_changes';

// A NOTIFY payload holds under 8,000 bytes.
const MAX_USER_COUNT = 180;

/** @returns {ChangeEvent} */
export const buildChangeEvent = (orgId, stamp, readerships) => {
  const restricted = readerships.filter(
    ({ audience }) => audience !== EVERYONE,
  );
  const userIds = new Set(restricted.flatMap(({ audience }) => audience));
  return {
    orgId,
    stamp,
    hasPublicRows: restricted.length < readerships.length,
    hasRestrictedRows: restricted.length > 0,
    userIds: userIds.size > MAX_USER_COUNT ? EVERYONE : [...userIds],
    forLeads: restricted.some(({ readers }) => readers === 'leads'),
  };
};

/** Whether `caller` may read a restricted row of `event`. */
export const hasRestrictedChanges = (event, { actor, reach }) =>
  event.hasRestrictedRows &&
  (event.userIds === EVERYONE ||
    isManager(actor) ||
    (event.forLeads && isLead(actor)) ||
    event.userIds.some(userId => reach.includes(userId)));

export const isRelevant = (event, caller) =>
  event.hasPublicRows || hasRestrictedChanges(event, caller);
