import iconv from 'iconv-lite';
import { expect } from 'vitest';
import { test } from '../support/fixtures.js';
import {
  csv,
  errorsOf,
  importFile,
  importWithOptions,
  listOutcomes,
  workbook,
} from '../support/imports.js';

test('a chosen mapping is remembered for the same headings', async ({
  company: { manager },
}) => {
  const mapping = { site: [0], address: [1, 2] };
  await importWithOptions(
    manager,
    'sites',
    csv('What,Road,Where', 'Depot,1 Mill Lane,Leeds'),
    { mapping },
  );

  expect(
    await importFile(
      manager,
      'sites',
      csv('WHAT;Road;Where', 'Yard;2 High Road;York'),
    ),
  ).toMatchObject({
    mapping,
    rows: [{ values: { site: 'Yard', address: '2 High Road, York' } }],
  });
});

test('a chosen encoding replaces the detected one', async ({
  company: { manager },
}) => {
  const file = iconv.encode('Site\rCafé José', 'macintosh');
  const { rows } = await importWithOptions(manager, 'sites', file, {
    encoding: 'macintosh',
  });
  expect(rows[0].values).toEqual({ site: 'Café José' });
});

test('a chosen sheet is read, and the others are named', async ({
  company: { manager },
}) => {
  const file = await workbook([['site'], ['Depot']], [['site'], ['Yard']]);
  expect(
    await importWithOptions(manager, 'sites', file, { sheet: 'Sheet 2' }),
  ).toMatchObject({
    rows: [{ values: { site: 'Yard' } }],
    ignoredSheets: ['Sheet 1'],
  });
});

test('a file saves once its faulty line is skipped', async ({
  company: { manager },
}) => {
  const file = csv('site,client', 'Depot,Acme', ',Acme');
  const result = await importWithOptions(manager, 'sites', file, {
    skipLines: [3],
  });
  expect([result.saved, listOutcomes(result)]).toEqual([
    true,
    ['create', 'chosen'],
  ]);
});

test('a line with an unclosed quote cannot be skipped', async ({
  company: { manager },
}) => {
  const result = await importWithOptions(
    manager,
    'sites',
    csv('site', '"Depot', 'Yard'),
    { skipLines: [2] },
  );
  expect(errorsOf(result)).toEqual(['2 null bad_quotes']);
});

test('a mapping to an unknown field is refused', async ({
  company: { manager },
}) => {
  const { error } = await importWithOptions(
    manager,
    'sites',
    csv('site', 'Depot'),
    { mapping: { role: [0] } },
  );
  expect(error.fields).toEqual({ options: 'invalid' });
});

test('new contract hours start a contract, and keep the earlier one', async ({
  company: { manager },
}) => {
  const importHours = (hours, applyFrom) =>
    importWithOptions(
      manager,
      'people',
      csv('name,contract hours', `Awa Diallo,${hours}`),
      { applyFrom },
    );
  await importHours('35', '2027-03-10');
  await importHours('35', '2027-03-20');
  await importHours('17:30', '2027-04-01');

  const contracts = await manager.list('work-contracts');
  expect(
    contracts.map(({ from, weeklyMin }) => [from, weeklyMin]).sort(),
  ).toEqual([
    ['2027-03-08', 2100],
    ['2027-04-01', 1050],
  ]);
});

test('a site’s terms are imported once', async ({ company: { manager } }) => {
  const file = csv(
    'site;hours sold;monthly price;hourly cost',
    'Depot;86;2 150,00 €;18,5',
  );
  await importFile(manager, 'sites', file);

  expect(listOutcomes(await importFile(manager, 'sites', file))).toEqual([
    'unchanged',
  ]);
  expect(await manager.list('site-contracts')).toMatchObject([
    { soldMinPerMonth: 5160, monthlyPriceCents: 215000, hourlyCostCents: 1850 },
  ]);
});

test('a site’s first terms need all three figures', async ({
  company: { manager },
}) => {
  const result = await importFile(
    manager,
    'sites',
    csv('site,hours sold,monthly price', 'Depot,86,2150'),
  );
  expect(errorsOf(result)).toEqual(['2 hourlyCost required']);
});
