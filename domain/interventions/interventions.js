import { audienceOf } from '../records/audience.js';

export const isClosed = ({ status }) =>
  status === 'done' || status === 'cancelled';

export const interventions = {
  name: 'interventions',
  audience: ({ agentIds, createdBy }) => audienceOf(agentIds, createdBy),
  settledOn: intervention =>
    isClosed(intervention) ? intervention.date : null,
  busy: true,
  datedBy: 'date',
  sets: ['agentIds', 'doneTasks'],
};
