import { Refusal, refuseFields } from '../records/refusal.js';
import { leads } from './roles.js';

/** Refuses, under `agentId`, a person whom the actor does not lead. */
export const refuseUnlessLed = ({ records, actor }, agentId) => {
  refuseFields({ agentId: !records.get('users', agentId) && 'unknown' });
  if (!leads(records, actor, agentId)) {
    throw new Refusal('forbidden', { fields: { agentId: 'not_in_team' } });
  }
};

/** A command's rule for a record that is about one agent. */
export const leadsItsAgent = ({ records, actor, record }) =>
  leads(records, actor, record.agentId);
