import { randomUUID } from 'node:crypto';
import { accepted } from '../support/client.js';
import { jpeg } from '../support/pictures.js';
import { TODAY } from '../support/server.js';

const createReportWithPhoto = async (author, interventionId) => {
  const photoId = randomUUID();
  const report = await author.create('reports', {
    title: 'Leak under the sink',
    interventionId,
    photoIds: [photoId],
  });
  const photoFields = { id: photoId, ownerType: 'report', ownerId: report.id };
  await accepted(author.upload('/photos', photoFields, await jpeg()));
};

/** Creates a record of every entity that the company's manager can read. */
export const seedDatabase = async company => {
  const { manager, supervisor, agent, colleague, site, sector } = company;
  const siteId = site.id;

  await manager.create('site-instructions', { siteId, text: 'Side door' });
  await manager.create('checklist-templates', { labels: ['Floors', 'Bins'] });
  await manager.edit('preferences', manager.id, { sidebarPins: ['orders'] });
  await colleague.create('deletion-requests');

  const assignment = await company.plan({ weeklyRepeat: true });
  const intervention = await agent.create('interventions', {
    assignmentId: assignment.id,
    date: TODAY,
  });
  await createReportWithPhoto(agent, intervention.id);

  await supervisor.create('quality-checks', {
    siteId,
    sectorId: sector.id,
    agentId: agent.id,
    date: TODAY,
    items: [{ label: 'Floors', rating: 4, note: 'Dust in the corners' }],
  });
  await supervisor.create('appointments', {
    agentId: agent.id,
    at: `${TODAY}T17:00:00.000Z`,
    type: 'review',
  });
  // A supervisor's request notifies the manager.
  await supervisor.create('requests', { type: 'other', subject: 'New badge' });

  const item = await manager.create('catalogue-items', {
    name: 'Mop',
    unit: 'piece',
  });
  await agent.create('orders', {
    siteId,
    lines: [{ itemId: item.id, qty: 2 }],
  });
};
