import { expect } from '@playwright/test';
import { button, tab, test } from './support.js';

const REPORT_COUNT = 30;

test('a list keeps its scroll position while a row is open', async ({
  company: { agent },
  deviceOf,
}) => {
  for (let index = 0; index < REPORT_COUNT; index++) {
    await agent.create('reports', { title: `Leak ${index}.` });
  }
  const page = await deviceOf(agent);
  await tab(page, 'Reports').click();
  await button(page, /^Leak/).first().hover();
  await page.mouse.wheel(0, 1800);
  const row = button(page, /^Leak 10\./);
  await row.hover();
  const expectedBox = await row.boundingBox();

  await row.click();
  await button(page, 'Back').click();
  await expect.poll(() => row.boundingBox()).toEqual(expectedBox);
});
