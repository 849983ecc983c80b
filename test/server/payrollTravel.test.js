import { expect } from 'vitest';
import { test } from '../support/fixtures.js';
import {
  FEBRUARY,
  JANUARY,
  MARCH,
  closeMonth,
  readItem,
} from '../support/payroll.js';
import { at } from '../support/taps.js';

const [JANUARY_20, FEBRUARY_10] = ['2027-01-20', '2027-02-10'];

/** Creates a job for the agent at a new site, and returns a function that records one stretch on it. */
const createJob = async ({ agent, manager }, siteName) => {
  const site = await manager.create('sites', { name: siteName });
  const { id } = await agent.create('interventions', {
    siteId: site.id,
    sectorId: site.id,
    description: 'Spill',
  });
  const sendTap = (status, updatedAt) =>
    agent.edit('interventions', id, { status, updatedAt });
  return async (date, start, end, endStatus = 'done') => {
    await sendTap('in_progress', at(start, date));
    await sendTap(endStatus, at(end, date));
  };
};

test('travel counts to and from a job that was begun in another month', async ({
  company,
}) => {
  const { agent, manager, orgId } = company;
  await manager.edit('organizations', orgId, { travelGapMin: 60 });
  const workAtBank = await createJob(company, 'Bank');
  const workAtDepot = await createJob(company, 'Depot');
  const workAtSchool = await createJob(company, 'School');

  await workAtDepot(JANUARY_20, '09:00', '09:20', 'paused');
  await workAtBank(FEBRUARY_10, '08:00', '10:00');
  await workAtDepot(FEBRUARY_10, '10:10', '10:40');
  await workAtSchool(FEBRUARY_10, '10:55', '11:55');

  expect([
    await readItem(manager, JANUARY, agent),
    await readItem(manager, FEBRUARY, agent),
  ]).toMatchObject([
    { workedMin: 50, travelMin: 10 },
    { workedMin: 180, travelMin: 15 },
  ]);
});

/** Accepts the agent's entries, which arrived late, and closes January and February. */
const closeBothMonths = async ({ manager }) => {
  for (const { id } of await manager.list('work-times')) {
    await manager.edit('work-times', id, { reviewed: true });
  }
  await closeMonth(manager, JANUARY);
  await closeMonth(manager, FEBRUARY);
};

const readAdjustments = async ({ manager, agent }) =>
  (await readItem(manager, MARCH, agent)).adjustments;

test('late work adjusts the travel to a job that was begun in another closed month', async ({
  company,
}) => {
  const workAtBank = await createJob(company, 'Bank');
  const workAtDepot = await createJob(company, 'Depot');
  await workAtDepot(JANUARY_20, '09:00', '09:20', 'paused');
  await workAtDepot(FEBRUARY_10, '10:10', '10:40');
  await closeBothMonths(company);

  await workAtBank(FEBRUARY_10, '08:00', '10:00');

  expect(await readAdjustments(company)).toMatchObject([
    { month: JANUARY, workedMin: 0, travelMin: 10 },
    { month: FEBRUARY, workedMin: 120, travelMin: 0 },
  ]);
});

test('a late job that was begun in another closed month adjusts the travel from it', async ({
  company,
}) => {
  const workAtDepot = await createJob(company, 'Depot');
  const workAtSchool = await createJob(company, 'School');
  await workAtSchool(FEBRUARY_10, '10:55', '11:55');
  await closeBothMonths(company);

  await workAtDepot(JANUARY_20, '09:00', '09:20', 'paused');
  await workAtDepot(FEBRUARY_10, '10:10', '10:40');

  expect(await readAdjustments(company)).toMatchObject([
    { month: JANUARY, workedMin: 50, travelMin: 0 },
    { month: FEBRUARY, workedMin: 0, travelMin: 15 },
  ]);
});
