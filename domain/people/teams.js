import { z } from 'zod';
import { EVERYONE } from '../records/audience.js';
import { requiredText, someOf, uuid, withDefaults } from '../records/fields.js';
import { refuseFields } from '../records/refusal.js';
import { addReassignments } from './leadChanges.js';
import { isLead, managersOnly } from './roles.js';

export const teams = { name: 'teams', audience: () => EVERYONE };

const fields = {
  name: requiredText(120),
  supervisorId: uuid.nullable(),
  active: z.boolean(),
};

const supervisorProblem = (records, supervisorId) => {
  const supervisor = records.get('users', supervisorId);
  return supervisor ? !isLead(supervisor) && 'not_a_lead' : 'unknown';
};

const saveTeam = context => {
  const { records, record, input } = context;
  const { supervisorId } = input;
  refuseFields({
    supervisorId: supervisorId && supervisorProblem(records, supervisorId),
  });
  const team = { ...record, ...input };
  const save = { teams: [team] };
  if (!record || team.supervisorId === record.supervisorId) return { save };

  const members = records.where('users', { teamId: team.id });
  return addReassignments(
    save,
    members.map(({ id }) => id),
    context,
  );
};

export const createTeam = {
  name: 'createTeam',
  method: 'POST',
  entity: 'teams',
  schema: withDefaults(
    { id: uuid, ...fields },
    { supervisorId: null, active: true },
  ),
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
