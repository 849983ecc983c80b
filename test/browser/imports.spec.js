import { expect } from '@playwright/test';
import { unzipSync } from 'fflate';
import { createFirstManager } from '../support/company.js';
import { csv, importFile } from '../support/imports.js';
import { button, chooseFile, downloadFile, shown, test } from './support.js';

const mapColumn = async (page, heading, field) => {
  await button(page, new RegExp(`^${heading}`)).click();
  await page.getByRole('radio', { name: field, exact: true }).click();
};

test('a manager maps a file with unknown headings, and skips a row', async ({
  company: { manager },
  deviceOf,
}) => {
  const page = await deviceOf(manager);
  await page.goto('/app/admin/import?kind=sites');
  await chooseFile(
    page,
    'list.csv',
    csv(
      'Premises,Road,Where',
      'Depot,1 Mill Lane,Leeds',
      'Yard,2 High Road,York',
    ),
  );
  await expect(shown(page, 'Choose the column that holds: Site')).toBeVisible();

  await mapColumn(page, 'Road', 'Address');
  await mapColumn(page, 'Where', 'Address');
  await mapColumn(page, 'Premises', 'Site');
  await button(page, 'Skip row 3').click();
  await button(page, 'Import 1 row').click();

  await expect(shown(page, 'Import finished')).toBeVisible();
  const sites = await manager.list('sites');
  expect(sites.map(({ addressText }) => addressText).sort()).toEqual([
    '1 Mill Lane, Leeds',
    '14 Quay Street',
  ]);
});

test('a company’s export imports into an empty organisation', async ({
  server,
  company: { manager },
  deviceOf,
}) => {
  await importFile(
    manager,
    'planning',
    csv(
      'site,agents,date,time,days',
      'Harbour Point,Awa Diallo,2027-03-08,6-8,Mon-Fri',
    ),
  );
  const page = await deviceOf(manager);
  await page.goto('/app/admin/export');
  const files = unzipSync(await downloadFile(page, 'Download the ZIP'));

  const owner = await createFirstManager(server);
  const ownerPage = await deviceOf(owner);
  for (const [kind, name, rowCount] of [
    ['people', '1 People.xlsx', '5 rows'],
    ['sites', '2 Sites.xlsx', '2 rows'],
    ['planning', '4 Planning.xlsx', '1 row'],
  ]) {
    await ownerPage.goto(`/app/admin/import?kind=${kind}`);
    await chooseFile(ownerPage, name, Buffer.from(files[name]));
    await button(ownerPage, `Import ${rowCount}`).click();
    await expect(shown(ownerPage, 'Import finished')).toBeVisible();
  }

  const { items } = await owner.read('/visits?from=2027-03-08&to=2027-03-14');
  expect(items).toHaveLength(5);
});
