import { isLead, isManager, reaches } from '../people/roles.js';

/** The audience of a record that the whole organisation reads. */
export const EVERYONE = null;

export const audienceOf = (...userIds) =>
  [...new Set([].concat(...userIds).filter(Boolean))].sort();

export const getReaders = (entity, record) =>
  entity.getReaders?.(record) ?? entity.readers ?? 'audience';

/**
 * A record is read by its audience, their supervisors and the managers. An
 * entity's `readers` narrows that to the 'owner', keeps it 'private' from
 * supervisors, or widens it to all 'leads'. Its `leadAudience` reads it only while
 * they are leads, so a demotion rewrites no record. `can_read` says the same in SQL.
 */
export const canRead = (entity, record, { records, actor, today }) => {
  const readers = getReaders(entity, record);
  if (readers === 'leads' && isLead(actor)) return true;
  if (readers !== 'owner' && isManager(actor)) return true;

  const audience = entity.audience(record, records, today);
  if (audience === EVERYONE || audience.includes(actor.id)) return true;
  if (
    isLead(actor) &&
    entity.leadAudience?.(record, records)?.includes(actor.id)
  ) {
    return true;
  }
  return (
    !['owner', 'private'].includes(readers) &&
    audience.some(userId => reaches(records, actor, userId))
  );
};
