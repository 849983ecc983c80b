import { expect } from '@playwright/test';
import { WEEK } from '../support/figures.js';
import { readPdf } from '../support/pdf.js';
import { downloadFile, test } from './support.js';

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

  const { text } = await readPdf(await downloadFile(page, 'Share PDF'));
  expect(text).toContain('Carpet cleaned');
  expect(text).not.toContain('vase');
});
