import { randomUUID } from 'node:crypto';
import { accepted } from '../support/client.js';
import { csv, importWithOptions } from '../support/imports.js';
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

const seedFieldWork = async company => {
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

const seedPlanning = async company => {
  const { manager, supervisor, agent, colleague, site } = company;
  const series = await company.plan({
    agentIds: [],
    date: '2027-04-06',
    start: '14:00',
    end: '16:00',
    monthlyRepeat: { everyMonths: 1, weekday: 2, ordinal: 1 },
  });
  await supervisor.create('cover-requests', {
    userId: colleague.id,
    visits: [{ assignmentId: series.id, date: series.date }],
  });
  await supervisor.create('handovers', {
    userId: agent.id,
    from: '2027-06-01',
    toUserId: colleague.id,
  });
  await supervisor.create('unavailabilities', {
    userId: colleague.id,
    weekdays: [6, 7],
  });
  await manager.create('closures', {
    siteIds: [site.id],
    firstDay: '2027-08-02',
    lastDay: '2027-08-22',
    reason: 'Summer closure',
  });
  await manager.create('holidays', { date: '2027-05-01', name: 'May Day' });

  // A deletion leaves a row in `removals`.
  const { id } = await manager.create('holidays', {
    date: '2027-05-02',
    name: 'Entered by mistake',
  });
  await accepted(manager.send('DELETE', `/holidays/${id}`));
};

const seedAnnouncements = async ({ manager, agent, site }) => {
  const { id: announcementId } = await manager.create('announcements', {
    text: 'The lift is out of order',
    until: '2027-03-31',
  });
  await agent.create('announcement-reads', { announcementId });
  const { revision } = await manager.edit('site-instructions', site.id, {
    translations: [{ language: 'fr', text: 'Porte latérale' }],
  });
  await agent.create('instruction-reads', { siteId: site.id, revision });
};

/** Closes February, then corrects its one entry, which gives March an adjustment. */
const seedPayroll = async company => {
  const { manager, supervisor, colleague, site } = company;
  const from = '2027-02-01';
  await manager.create('work-contracts', {
    userId: colleague.id,
    from,
    weeklyMin: 1200,
  });
  await manager.create('site-contracts', {
    siteId: site.id,
    from,
    soldMinPerMonth: 5100,
    monthlyPriceCents: 212_500,
    hourlyCostCents: 2100,
  });
  const { id: assignmentId, date } = await company.plan({
    agentIds: [colleague.id],
    date: '2027-02-10',
  });
  const workTime = await supervisor.create('work-times', {
    assignmentId,
    date,
    userId: colleague.id,
    workedMin: 120,
    reason: 'Flat battery',
  });
  await manager.create('payroll-periods', { month: '2027-02' });
  await supervisor.edit('work-times', workTime.id, {
    workedMin: 150,
    reason: 'Stayed longer',
  });
};

const seedAdministration = async ({ manager, site, hire }) => {
  await manager.edit('sites', site.id, { inspectEveryDays: 30 });
  await accepted(manager.upload('/logo', {}, await jpeg(40, 40)));
  await importWithOptions(manager, 'sites', csv('Building', 'Town Library'), {
    mapping: { site: [0] },
  });

  const { id: userId } = await hire('Hugo Lambert', 'agent');
  const { id } = await manager.create('deletion-requests', { userId });
  await manager.edit('deletion-requests', id, { status: 'done' });
};

/** Creates a record of every entity, and returns the `siteCode`, which no route reads back. */
export const seedDatabase = async company => {
  await seedFieldWork(company);
  await seedPlanning(company);
  await seedAnnouncements(company);
  await seedPayroll(company);
  await seedAdministration(company);

  const { manager, site } = company;
  const { code } = await accepted(manager.post(`/sites/${site.id}/code`));
  return { siteCode: code };
};
