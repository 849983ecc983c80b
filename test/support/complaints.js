import { TODAY } from './server.js';

export const buildComplaintFields = ({ site }, fields) => ({
  type: 'incident',
  siteId: site.id,
  subject: 'Reception floor left sticky',
  complainant: 'The practice manager',
  dueOn: TODAY,
  ...fields,
});

export const logComplaint = (company, fields, lead = company.supervisor) =>
  lead.create('requests', buildComplaintFields(company, fields));

/** Plans rework for `agent`. `fields` link it to a check, a request or a report. */
export const planRework = ({ supervisor, place, agent }, fields) =>
  supervisor.create('interventions', {
    ...place,
    agentIds: [agent.id],
    description: 'Mop the reception again',
    ...fields,
  });

export const completeWork = async (agent, { id }) => {
  await agent.edit('interventions', id, { status: 'in_progress' });
  return agent.edit('interventions', id, { status: 'done' });
};
