import { expect } from '@playwright/test';
import { shown, test } from './support.js';

test('the app can be installed, and opens with no network', async ({
  company,
  deviceOf,
}) => {
  await company.agent.create('reports', { title: 'Leak under the sink' });
  const page = await deviceOf(company.agent, { serviceWorkers: 'allow' });
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  const devTools = await page.context().newCDPSession(page);
  const { installabilityErrors } = await devTools.send(
    'Page.getInstallabilityErrors',
  );
  expect(
    installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito'),
  ).toEqual([]);
  const { data, errors } = await devTools.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  expect(JSON.parse(data)).toMatchObject({
    start_url: '/app/',
    display: 'standalone',
  });

  await page.context().setOffline(true);
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Awa Diallo' })).toBeVisible();
  await page.goto('/app/reports');
  await expect(shown(page, 'Leak under the sink')).toBeVisible();
  await expect(shown(page, 'Offline')).toBeVisible();
});
