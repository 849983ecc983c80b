import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { accepted } from '../support/client.js';
import { createCompany } from '../support/company.js';
import {
  MONDAY,
  THURSDAY,
  TUESDAY,
  WEDNESDAY,
  WEEK,
  workVisit,
} from '../support/figures.js';
import { readPdf } from '../support/pdf.js';
import { jpeg } from '../support/pictures.js';
import { stockUp } from '../support/supplies.js';
import { at, tapsOn } from '../support/taps.js';
import { test as base } from '../support/work.js';

const check = (lead, place, { id: agentId }, floors, bins) =>
  lead.create('quality-checks', {
    ...place,
    agentId,
    date: TUESDAY,
    items: [
      { label: 'Floors', rating: floors },
      { label: 'Bins', rating: bins },
    ],
  });

/**
 * By Thursday night. Awa, at Harbour Point from 08:00 to 10:00, Monday to Saturday:
 * 14 minutes late, 15 minutes late, missed, early, to come, cancelled; and a
 * 30-minute extra job. Tom, of the other team, did his one hour at the depot.
 */
const liveAWeek = async (server, company) => {
  const { manager, supervisor, agent, outsider, place, plan } = company;
  server.clock.set(at('06:00', MONDAY));
  const { id: depotId } = await manager.create('sites', { name: 'Depot' });
  const depot = { siteId: depotId, sectorId: depotId };
  const round = await plan({
    date: MONDAY,
    weeklyRepeat: true,
    weekdays: [1, 2, 3, 4, 5, 6],
  });
  const once = await plan(
    { ...depot, agentIds: [outsider.id], end: '09:00' },
    manager,
  );
  await supervisor.edit('assignments', round.id, {
    scope: 'day',
    on: '2027-03-06',
    newId: randomUUID(),
    cancelled: true,
    cancelReason: 'Awa is on leave',
  });

  server.clock.set(at('22:00'));
  await workVisit(agent, round, MONDAY, '08:14', '10:14');
  await workVisit(agent, round, TUESDAY, '08:15', '10:00');
  const interventionId = await workVisit(
    agent,
    round,
    THURSDAY,
    '07:50',
    '10:00',
  );
  await workVisit(outsider, once, THURSDAY, '08:00', '09:00');
  const extra = await agent.create('interventions', {
    ...place,
    adHoc: true,
    description: 'Spill in the lift',
  });
  await accepted(tapsOn(agent, extra.id).resume('11:00'));
  await accepted(tapsOn(agent, extra.id).complete('11:30'));

  await check(supervisor, place, agent, 5, 4);
  await check(supervisor, place, agent, 4, 3);
  const worst = await check(manager, depot, outsider, 3, 1);
  return { depotId, worst, interventionId };
};

const test = base.extend({
  /** A company after `liveAWeek`, for tests that only read. */
  companyAfterWeek: [
    async ({ server }, provide) => {
      server.clock.set(at('22:00'));
      const company = await createCompany(server);
      await liveAWeek(server, company);
      await provide(company);
    },
    { scope: 'file' },
  ],
});

test('a week’s visits, hours and quality match a count by hand', async ({
  server,
  company,
}) => {
  const { manager, agent, outsider, site } = company;
  const { depotId, worst } = await liveAWeek(server, company);
  const { totals, days, sites, missedVisits, quality } = await manager.read(
    `/insights?${WEEK}`,
  );

  expect(totals).toEqual({
    ...{ planned: 6, done: 4, missed: 1, cancelled: 1, unrecorded: 0 },
    ...{ started: 4, onTime: 3, extra: 1 },
    plannedMin: 5 * 120 + 60,
    workedMin: 120 + 105 + 130 + 60 + 30,
    differenceMin: 0 - 15 - 120 + 10 + 0 + 30,
  });
  expect(days.map(({ done }) => done)).toEqual([1, 1, 0, 2, 0, 0, 0]);
  expect(sites.find(({ id }) => id === depotId)).toMatchObject({
    planned: 1,
    done: 1,
    workedMin: 60,
  });
  expect(missedVisits).toMatchObject([
    { date: WEDNESDAY, agentIds: [agent.id] },
  ]);
  expect(quality).toEqual({
    count: 3,
    score: 67,
    sites: [
      { id: depotId, count: 1, score: 40 },
      { id: site.id, count: 2, score: 80 },
    ],
    agents: [
      { id: outsider.id, count: 1, score: 40 },
      { id: agent.id, count: 2, score: 80 },
    ],
    items: [
      { label: 'Bins', count: 3, rating: 2.7, worstCheckId: worst.id },
      { label: 'Floors', count: 3, rating: 4, worstCheckId: worst.id },
    ],
  });

  // The first of this period's slices ends on the Tuesday.
  const longer = await manager.read('/insights?from=2027-01-31&to=2027-03-07');
  expect(longer.totals).toEqual(totals);
});

test('a visit that a lead marks as done afterwards is neither late nor on time', async ({
  company: { supervisor, plan },
}) => {
  await workVisit(supervisor, await plan(), THURSDAY, '21:00', '21:00');

  const { totals } = await supervisor.read(`/insights?${WEEK}`);
  expect(totals).toMatchObject({ done: 1, started: 0, onTime: 0 });
});

test('a visit entered after it ended counts as unrecorded', async ({
  company: { supervisor, plan },
}) => {
  await plan({ date: MONDAY });

  const { totals } = await supervisor.read(`/insights?${WEEK}`);
  expect(totals).toMatchObject({ planned: 0, missed: 0, unrecorded: 1 });
});

test('a missed visit still counts after its series is edited', async ({
  server,
  company: { supervisor, plan },
}) => {
  server.clock.set(at('06:00', MONDAY));
  const series = await plan({
    date: WEDNESDAY,
    weeklyRepeat: true,
    weekdays: [3, 4],
  });
  server.clock.set(at('22:00'));
  await supervisor.edit('assignments', series.id, {
    scope: 'following',
    on: THURSDAY,
    newId: randomUUID(),
    end: '11:00',
  });

  const { totals } = await supervisor.read(`/insights?${WEEK}`);
  expect(totals).toMatchObject({ planned: 2, missed: 2 });
});

test('a supervisor’s figures are their team’s, which a manager gets by team or by site', async ({
  server,
  company,
}) => {
  const { manager, supervisor, north, south, site } = company;
  await liveAWeek(server, company);
  const own = await supervisor.read(`/insights?${WEEK}`);

  expect(own).toMatchObject({
    totals: { planned: 5, done: 3, workedMin: 385 },
    quality: { count: 2, score: 80 },
  });
  expect(await manager.read(`/insights?${WEEK}&teamId=${north.id}`)).toEqual(
    own,
  );
  expect(await manager.read(`/insights?${WEEK}&siteId=${site.id}`)).toEqual(
    own,
  );
  expect(
    await supervisor.read(`/insights?${WEEK}&teamId=${south.id}`),
  ).toMatchObject({
    totals: { planned: 0, workedMin: 0 },
    quality: { count: 0, score: null },
  });
});

test('the time that orders and requests take is a median of those that got that far', async ({
  company,
}) => {
  const { manager, supervisor, otherSupervisor, agent, site } = company;
  const item = await manager.create('catalogue-items', { name: 'Bin bags' });
  const file = async (entity, fields, steps) => {
    const { id } = await agent.create(entity, {
      ...fields,
      updatedAt: at('08:00'),
    });
    for (const [status, time] of Object.entries(steps)) {
      await manager.edit(entity, id, { status, updatedAt: at(time) });
    }
  };
  const order = { siteId: site.id, lines: [{ itemId: item.id, qty: 1 }] };
  await file('orders', order, { approved: '08:10', delivered: '12:00' });
  await file('orders', order, { approved: '08:30' });
  await file('orders', order, { approved: '20:00' });
  await file('orders', order, {});
  const request = { type: 'equipment', subject: 'Vacuum' };
  await file('requests', request, {
    in_progress: '08:45',
    resolved: '11:00',
    closed: '15:00',
  });
  await file('requests', request, {});
  await supervisor.create('requests', {
    ...{
      type: 'absence',
      subject: 'Away',
      firstDay: THURSDAY,
      lastDay: THURSDAY,
    },
    ...{ onBehalfOf: agent.id, outcome: 'accepted' },
  });

  expect(await supervisor.read(`/insights?${WEEK}`)).toMatchObject({
    orders: { count: 4, open: 3, decisionMin: 30, deliveryMin: 240 },
    requests: { count: 3, open: 1, answerMin: 45, resolutionMin: 180 },
  });
  expect(await otherSupervisor.read(`/insights?${WEEK}`)).toMatchObject({
    orders: { count: 0, decisionMin: null },
    requests: { count: 0, answerMin: null },
  });
});

describe('the client PDF', () => {
  let unsharedPdf, sharedPdf, supervisorPdf;

  test.beforeAll(async ({ server }) => {
    server.clock.set(at('22:00'));
    const company = await createCompany(server);
    const { manager, supervisor, agent, site } = company;
    const { interventionId } = await liveAWeek(server, company);
    const [id, stillOnPhone] = [randomUUID(), randomUUID()];
    const report = await agent.create('reports', {
      title: 'Carpet cleaned',
      interventionId,
      photoIds: [id, stillOnPhone],
    });
    await accepted(
      agent.upload(
        '/photos',
        { id, ownerType: 'report', ownerId: report.id },
        await jpeg(),
      ),
    );

    const path = `/sites/${site.id}/pdf?${WEEK}`;
    unsharedPdf = await readPdf(await manager.read(path));

    for (const entity of ['reports', 'quality-checks', 'interventions']) {
      for (const record of await manager.list(entity)) {
        if (record.adHoc === false) continue;
        await manager.edit(entity, record.id, { sharedWithClient: true });
      }
    }
    sharedPdf = await readPdf(await manager.read(path));
    supervisorPdf = await readPdf(await supervisor.read(path));
  });

  test('leaves out what no lead has shared', () => {
    expect(unsharedPdf.text).not.toMatch(/Carpet|Spill|\/ 100/);
    expect(unsharedPdf.pictureSizes).toEqual([]);
  });

  test.for([
    [
      'the site’s totals',
      '5 Visits planned 3 Visits done 1 Visits missed 1 Extra work 80 Average score',
    ],
    ['a missed visit', 'Wed 3 Mar Floor 2 offices 08:00–10:00 Missed'],
    ['shared extra work', 'Thu 4 Mar Floor 2 offices Spill in the lift'],
    ['a shared check', 'Tue 2 Mar Floor 2 offices 90 / 100'],
    ['a shared report', '4 Mar · Carpet cleaned'],
  ])('holds %s', ([, expected]) => {
    expect(sharedPdf.text).toContain(expected);
  });

  test('holds only the uploaded photo of a shared report', () => {
    expect(sharedPdf.pictureSizes).toHaveLength(1);
  });

  test('holds nothing about people or other sites', () => {
    expect(sharedPdf.text).not.toMatch(/Awa|leave|Depot/);
  });

  test('is marked as partial only when a supervisor makes it', () => {
    expect(supervisorPdf.text).toContain('one supervisor');
    expect(sharedPdf.text).not.toContain('one supervisor');
  });
});

test('a site’s history holds only what its reader may see', async ({
  server,
  company,
}) => {
  await liveAWeek(server, company);
  const path = `/sites/${company.site.id}/history?${WEEK}`;
  const { visits, checks } = await company.supervisor.read(path);

  expect(visits.map(({ outcome }) => outcome).join()).toBe(
    'done,done,missed,done,open,cancelled',
  );
  expect(checks).toMatchObject([{ score: 90 }, { score: 70 }]);
  expect(await company.otherSupervisor.read(path)).toMatchObject({
    visits: [],
    extraJobs: [],
    checks: [],
  });
});

test('agents, unknown sites and bad periods are refused', async ({
  company: { manager, agent, site },
}) => {
  const fieldsOf = async path => (await manager.get(path)).body.error.fields;

  for (const path of [
    '/insights',
    `/sites/${site.id}/history`,
    `/sites/${site.id}/pdf`,
  ]) {
    expect((await agent.get(`${path}?${WEEK}`)).status).toBe(403);
    expect(await fieldsOf(`${path}?to=soon`)).toEqual({
      from: 'required',
      to: 'invalid',
    });
    expect(await fieldsOf(`${path}?from=2020-01-01&to=2027-01-01`)).toEqual({
      to: 'period_too_long',
    });
  }
  expect(await fieldsOf(`/insights?${WEEK}&teamId=north`)).toEqual({
    teamId: 'invalid',
  });
  for (const id of [randomUUID(), 'nowhere']) {
    expect((await manager.get(`/sites/${id}/pdf?${WEEK}`)).status).toBe(404);
  }
});

const readFigureRecords = async (lead, query) =>
  (await lead.read(`/insights/records?${query}`)).items;

test('a bar’s visits span its whole period, and leave out cancelled ones and other teams', async ({
  companyAfterWeek: { manager, north },
}) => {
  const query = `kind=visits&from=2027-03-02&to=2027-03-10&teamId=${north.id}`;
  const visits = await readFigureRecords(manager, query);

  expect(
    visits.map(({ date, outcome }) => `${date.slice(8)} ${outcome}`),
  ).toEqual([
    ...['10 open', '09 open', '08 open'],
    ...['05 open', '04 done', '03 missed', '02 done'],
  ]);
});

test('an agent’s figure opens only their checks of its period', async ({
  server,
  company,
}) => {
  const { supervisor, agent, colleague, place } = company;
  await liveAWeek(server, company);
  await check(supervisor, place, colleague, 1, 1);
  const earlier = await check(supervisor, place, agent, 2, 2);
  await supervisor.edit('quality-checks', earlier.id, { date: '2027-02-26' });

  const checks = await readFigureRecords(
    supervisor,
    `kind=checks&${WEEK}&userId=${agent.id}`,
  );
  expect(checks.map(({ score }) => score).sort()).toEqual([70, 90]);
});

test('a weak item’s figure opens the checks that rated it', async ({
  company,
}) => {
  const { supervisor, agent, place } = company;
  await check(supervisor, place, agent, 2, 2);
  const { id } = await supervisor.create('quality-checks', {
    ...place,
    agentId: agent.id,
    date: TUESDAY,
    items: [{ label: 'Windows', rating: 2 }],
  });

  expect(
    await readFigureRecords(supervisor, `kind=checks&${WEEK}&label=Windows`),
  ).toMatchObject([{ id }]);
});

test('the orders filed include those that are no longer pending', async ({
  company,
}) => {
  const { id } = await (await stockUp(company)).order();
  await company.supervisor.edit('orders', id, { status: 'approved' });

  expect(
    await readFigureRecords(company.supervisor, `kind=orders&${WEEK}`),
  ).toMatchObject([{ id, status: 'approved', date: THURSDAY }]);
});

test('the requests filed come without their text', async ({
  company: { agent, supervisor },
}) => {
  const { id } = await agent.create('requests', {
    type: 'other',
    subject: 'Private',
  });

  expect(await readFigureRecords(supervisor, `kind=requests&${WEEK}`)).toEqual([
    { id, status: 'open', date: THURSDAY, authorId: agent.id, siteId: null },
  ]);
});

test('a site’s history keeps to the chosen team', async ({
  companyAfterWeek: { manager, site, north, south },
}) => {
  const countRecords = async team => {
    const { visits, checks } = await manager.read(
      `/sites/${site.id}/history?${WEEK}&teamId=${team.id}`,
    );
    return [visits.length, checks.length];
  };

  expect(await countRecords(north)).toEqual([6, 2]);
  expect(await countRecords(south)).toEqual([0, 0]);
});
