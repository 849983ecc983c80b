import { unzipSync } from 'fflate';
import Papa from 'papaparse';
import { describe, expect } from 'vitest';
import { createWithPhoto } from '../support/clientDocuments.js';
import { createCompany, createFirstManager } from '../support/company.js';
import { test } from '../support/fixtures.js';
import { csv, importFile } from '../support/imports.js';
import { START } from '../support/server.js';

const downloadExport = async manager =>
  unzipSync(await manager.read('/export'));

const readText = bytes => Buffer.from(bytes).toString();

const readCsv = bytes =>
  Papa.parse(readText(bytes), { header: true, skipEmptyLines: true }).data;

describe('an export that is imported into an empty organisation', () => {
  const importErrors = [];
  let owner;

  test.beforeAll(async ({ server }) => {
    server.clock.set(START);
    const { manager, supervisor, south } = await createCompany(server);
    await manager.edit('teams', south.id, { supervisorId: supervisor.id });
    await importFile(
      manager,
      'people',
      csv('name,hours a week', 'Awa Diallo,17.5'),
    );
    await importFile(manager, 'catalogue', csv('item,unit', '=Bleach,can'));
    await importFile(
      manager,
      'planning',
      csv(
        'site,sector,agents,date,start,end,days,weeks apart,week of the month',
        'Harbour Point,Floor 2 offices,Awa Diallo;Jo Okafor,2027-02-22,6,8,Mon Tue,2,',
        'Harbour Point,,,2027-02-01,9,10,Fri,,last',
      ),
    );
    const series = (await manager.list('assignments')).find(
      ({ weeklyRepeat }) => weeklyRepeat,
    );
    await manager.edit('assignments', series.id, {
      scope: 'day',
      on: '2027-03-09',
      newId: crypto.randomUUID(),
      start: '07:00',
    });
    const files = await downloadExport(manager);
    owner = await createFirstManager(server);

    for (const [index, name] of [
      'People',
      'Sites',
      'Catalogue',
      'Planning',
    ].entries()) {
      const { errors } = await importFile(
        owner,
        name.toLowerCase(),
        files[`${index + 1} ${name}.xlsx`],
      );
      importErrors.push(...errors);
    }
  });

  test('has no errors', () => {
    expect(importErrors).toEqual([]);
  });

  test('plans the same visits', async () => {
    const { items } = await owner.read('/visits?from=2027-03-01&to=2027-03-31');
    expect(
      items.map(({ startsAt, agentIds }) => [
        startsAt.slice(5, 13),
        agentIds.length,
      ]),
    ).toEqual([
      ['03-08T05', 2],
      ['03-09T06', 2],
      ['03-22T05', 2],
      ['03-23T05', 2],
      ['03-26T08', 0],
    ]);
  });

  test('keeps one supervisor for two teams', async () => {
    const [firstTeam, secondTeam] = await owner.list('teams');
    expect([firstTeam.supervisorId, secondTeam.supervisorId]).toEqual([
      expect.any(String),
      firstTeam.supervisorId,
    ]);
  });

  test('keeps contract hours', async () => {
    expect(await owner.list('work-contracts')).toMatchObject([
      { weeklyMin: 1050 },
    ]);
  });

  test('keeps a catalogue item whose name looks like a formula', async () => {
    expect(await owner.list('catalogue-items')).toMatchObject([
      { name: '=Bleach', unit: 'can' },
    ]);
  });
});

test('two sites with one name import as two, each with its own tasks', async ({
  server,
  company: { manager, site },
}) => {
  const { id } = await manager.create('sites', {
    name: site.name,
    addressText: '9 Mill Lane',
  });
  await manager.edit('sectors', id, { tasks: ['Mop; then dry'] });
  const files = await downloadExport(manager);
  const owner = await createFirstManager(server);

  await importFile(owner, 'sites', files['2 Sites.xlsx']);

  const namesake = (await owner.list('sites')).find(
    ({ name }) => name === 'Harbour Point (2)',
  );
  expect((await owner.read(`/sectors/${namesake.id}`)).tasks).toEqual([
    'Mop, then dry',
  ]);
});

test('photos are filed by the site of their report’s work, and by date', async ({
  company: { manager, agent, site },
}) => {
  const job = await agent.create('interventions', {
    siteId: site.id,
    sectorId: site.id,
    description: 'Mop the hall',
  });
  await createWithPhoto(agent, 'reports', {
    interventionId: job.id,
    title: 'Leak',
  });
  const [photo] = await manager.list('photos');
  const paths = Object.keys(await downloadExport(manager));
  expect(paths.filter(path => path.startsWith('photos/'))).toEqual([
    `photos/Harbour Point/2027-03-04/${photo.id}.jpg`,
  ]);
});

describe('the CSV file of a kind of record', () => {
  const NAMES = Array.from({ length: 1001 }, (_, index) => `=Item ${index}`);
  let cells;

  test.beforeAll(async ({ server }) => {
    const manager = await createFirstManager(server);
    await importFile(manager, 'catalogue', csv('item', ...NAMES));
    const files = await downloadExport(manager);
    cells = readCsv(files['records/catalogue_items.csv']).map(
      ({ name }) => name,
    );
  });

  test('holds the records of every page', () => {
    expect(cells.map(cell => cell.replace(/^'/, '')).sort()).toEqual(
      NAMES.toSorted(),
    );
  });

  test('has no cell that is a formula', () => {
    expect(cells.filter(cell => !cell.startsWith("'="))).toEqual([]);
  });
});

test('no push token, password hash or site code is exported', async ({
  company: { manager, agent },
}) => {
  await agent.edit('users', agent.id, { pushTokens: ['device-token'] });
  const files = await downloadExport(manager);
  const text = Object.values(files).map(readText).join();
  expect(text).toContain(agent.login);
  expect(text).not.toMatch(/device-token|argon2/);
  expect(Object.keys(files)).not.toContain('records/site_codes.csv');
});
