import { Refusal, refuseFields } from '../records/refusal.js';
import { isLead, leads } from './roles.js';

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

/** The permission rule for a record that is about one agent. */
export const leadsItsAgent = ({ records, actor, record }) =>
  leads(records, actor, record.agentId);
