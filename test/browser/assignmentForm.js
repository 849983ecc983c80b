import { button, tab } from './support.js';

export const fillSlot = async (page, start, end) => {
  await page.getByLabel('Start', { exact: true }).fill(start);
  await page.getByLabel('End', { exact: true }).fill(end);
};

export const chooseSite = async page => {
  await button(page, /^Site:/).click();
  await page.getByRole('radio', { name: /Harbour Point/ }).click();
};

export const chooseAgent = async (page, name) => {
  await button(page, /^Agents:/).click();
  await page.getByRole('checkbox', { name }).click();
  await button(page, 'Done').click();
};

/** Plans Awa at Harbour Point today, from 08:00 to 10:00. */
export const planMorning = async page => {
  await tab(page, 'Planning').click();
  await button(page, 'New assignment').click();
  await chooseSite(page);
  await chooseAgent(page, 'Awa Diallo');
  await fillSlot(page, '08:00', '10:00');
  await button(page, 'Save assignment').click();
};
