import { EVERYONE } from '../records/audience.js';
import { requiredText, someOf, uuid, withDefaults } from '../records/fields.js';
import { refuseFields } from '../records/refusal.js';
import { isLead, managersOnly } from './roles.js';

export const teams = { name: 'teams', audience: () => EVERYONE };

const fields = { name: requiredText(120), supervisorId: uuid.nullable() };

const supervisorProblem = (records, supervisorId) => {
  const supervisor = records.get('users', supervisorId);
  return supervisor ? !isLead(supervisor) && 'not_a_lead' : 'unknown';
};

const saveTeam = ({ records, record, input }) => {
  const { supervisorId } = input;
  refuseFields({
    supervisorId: supervisorId && supervisorProblem(records, supervisorId),
  });
  return { save: { teams: [{ ...record, ...input }] } };
};

export const createTeam = {
  name: 'createTeam',
  method: 'POST',
  entity: 'teams',
  schema: withDefaults({ id: uuid, ...fields }, { supervisorId: null }),
  allows: managersOnly,
  apply: saveTeam,
};

export const editTeam = {
  name: 'editTeam',
  method: 'PATCH',
  entity: 'teams',
  schema: someOf(fields),
  allows: managersOnly,
  apply: saveTeam,
};
