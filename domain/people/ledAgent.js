import { Refusal, refuseFields } from '../records/refusal.js';
import { isLead, leads, reaches } from './roles.js';

/** The permission rule for a lead who may name an agent in `input.agentId`. */
export const leadsNamedAgent = ({ records, actor, input: { agentId } }) => {
  if (!isLead(actor)) return false;
  if (!agentId) return true;

  refuseFields({ agentId: !records.get('users', agentId) && 'unknown' });
  if (!leads(records, actor, agentId)) {
    throw new Refusal('forbidden', { fields: { agentId: 'not_in_team' } });
  }
  return true;
};

/** Refuses, on `fieldName`, any of `userIds` that the actor does not reach. Validation reports unknown ids. */
export const requireTeamMembers = (
  { records, actor },
  userIds,
  fieldName = 'agentIds',
) => {
  const unreachedIds = userIds.filter(
    id => !reaches(records, actor, id) && records.get('users', id),
  );
  if (unreachedIds.length === 0) return true;
  throw new Refusal('forbidden', { fields: { [fieldName]: 'not_in_team' } });
};

/** The permission rule for a record that is about one agent. */
export const leadsItsAgent = ({ records, actor, record }) =>
  leads(records, actor, record.agentId);
