import { canRead } from './audience.js';

/** The field code for an optional link to a record that the actor cannot read. */
export const linkProblem = (entity, id, context) => {
  if (!id) return false;
  const linked = context.records.get(entity.name, id);
  return !(linked && canRead(entity, linked, context)) && 'unknown';
};
