import { expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { WEEK } from '../support/figures.js';
import { readPdf } from '../support/pdf.js';
import { button, test } from './support.js';

test('a supervisor ticks one report, and the client’s PDF has only that one', async ({
  company,
  deviceOf,
}) => {
  const { supervisor, agent, site, place } = company;
  const job = await agent.create('interventions', {
    ...place,
    description: 'Spill',
  });
  for (const title of ['Carpet cleaned', 'I broke a vase']) {
    await agent.create('reports', { interventionId: job.id, title });
  }
  const page = await deviceOf(supervisor);
  await page.goto(`/app/sites/${site.id}/client-report?${WEEK}`);

  await page.getByRole('checkbox', { name: /Carpet cleaned/ }).click();
  const download = page.waitForEvent('download');
  await button(page, 'Share PDF').click();

  const { text } = await readPdf(await readFile(await (await download).path()));
  expect(text).toContain('Carpet cleaned');
  expect(text).not.toContain('vase');
});
