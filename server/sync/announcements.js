import { isLead, isManager } from '@tidyround/domain/people/roles';
import { EVERYONE } from '@tidyround/domain/records/audience';

export const CHANNEL = 'tidyround_changes';

// A NOTIFY payload holds under 8,000 bytes.
const MOST_NAMED_USERS = 180;

/** Says whom a commit concerns, so that other waiting devices sleep on. */
export const announcementOf = (orgId, stamp, readerships) => {
  const userIds = new Set(readerships.flatMap(({ audience }) => audience));
  const isForAll = userIds.has(EVERYONE) || userIds.size > MOST_NAMED_USERS;
  return JSON.stringify({
    orgId,
    stamp,
    userIds: isForAll ? EVERYONE : [...userIds],
    forLeads: readerships.some(({ readers }) => readers === 'leads'),
  });
};

export const concerns = ({ userIds, forLeads }, { actor, reach }) =>
  userIds === EVERYONE ||
  isManager(actor) ||
  (forLeads && isLead(actor)) ||
  userIds.some(userId => reach.includes(userId));
