import iconv from 'iconv-lite';
import { expect } from 'vitest';
import { test } from '../support/fixtures.js';
import { actionsOf, csv, errorsOf, importFile } from '../support/imports.js';

const SITES = csv(
  '\ufeffsite,address,client,sector,tasks,instructions',
  '"Tour ""Opale""","3, rue d’Été; bât. A\nEntrée C",Opale,Hall,Mop the floor; Empty the bins,Code 4471',
  'tour "opale",,,Étage 2,,',
  'Harbour Point,,Harbour Ltd,Tout le site,Lock up,',
);

test('sites come with their sectors, tasks and instructions, once', async ({
  company: { manager, site: harbour },
}) => {
  const first = await importFile(manager, 'sites', SITES);
  expect(actionsOf(first)).toEqual(['create', 'create', 'update']);
  expect(actionsOf(await importFile(manager, 'sites', SITES))).toEqual(
    Array(3).fill('unchanged'),
  );

  const tower = (await manager.list('sites')).find(
    ({ id }) => id !== harbour.id,
  );
  const { items: sectors } = await manager.read(`/sectors?siteId=${tower.id}`);
  expect(tower).toMatchObject({
    name: 'Tour "Opale"',
    addressText: '3, rue d’Été; bât. A\nEntrée C',
  });
  expect(
    Object.fromEntries(sectors.map(({ name, tasks }) => [name, tasks])),
  ).toEqual({
    'Whole site': [],
    Hall: ['Mop the floor', 'Empty the bins'],
    'Étage 2': [],
  });
  expect(await manager.read(`/site-instructions/${tower.id}`)).toMatchObject({
    text: 'Code 4471',
  });
  expect(await manager.read(`/sites/${harbour.id}`)).toMatchObject({
    clientName: 'Harbour Ltd',
    addressText: '14 Quay Street',
  });
  expect(await manager.read(`/sectors/${harbour.id}`)).toMatchObject({
    tasks: ['Lock up'],
  });
});

test('a site needs only a name, under any title', async ({
  company: { manager },
}) => {
  const { rows } = await importFile(
    manager,
    'sites',
    csv(
      'Sites',
      '',
      'Nombre',
      'Torre Sol, planta 2',
      '=1+1',
      '-----',
      ';\r\n'.repeat(60_000),
    ),
  );
  expect(rows).toEqual([
    { line: 4, action: 'create', values: { site: 'Torre Sol, planta 2' } },
    { line: 5, action: 'create', values: { site: '=1+1' } },
  ]);
});

test('rows that disagree on a site are an error, as is a quote left open', async ({
  company: { manager },
}) => {
  const file = csv(
    'site;address',
    'Depot;1 Mill Lane',
    'Depot;9 High Road',
    `${'x'.repeat(121)};`,
    '"Annex;2 Mill Lane',
    'Yard;',
  );
  expect(errorsOf(await importFile(manager, 'sites', file))).toEqual([
    '3 address contradicts',
    '4 site too_long',
    '5 null bad_quotes',
  ]);
  expect(await manager.list('sites')).toHaveLength(1);
});

test('the catalogue is read from Unicode text, and a later file changes a unit', async ({
  company: { manager },
}) => {
  await importFile(
    manager,
    'catalogue',
    iconv.encode(
      'Artigo\tUnidade\r\nLixívia 1,5 L\tgarrafa\r\nLixívia 15 L\tbidão\r\n',
      'utf16',
    ),
  );
  await importFile(manager, 'catalogue', csv('name,unit', 'LIXIVIA 15 L,can'));
  const items = await manager.list('catalogue-items');
  expect(items.map(({ name, unit }) => [name, unit])).toEqual([
    ['Lixívia 1,5 L', 'garrafa'],
    ['Lixívia 15 L', 'can'],
  ]);
});

test('a door code that changes only in letter case is updated', async ({
  company: { manager, site },
}) => {
  await importFile(
    manager,
    'sites',
    csv('site,instructions', 'Harbour Point,47ab'),
  );
  await importFile(
    manager,
    'sites',
    csv('site,instructions', 'Harbour Point,47AB'),
  );

  expect((await manager.read(`/site-instructions/${site.id}`)).text).toBe(
    '47AB',
  );
});
