import { expect } from '@playwright/test';
import { START } from '../support/server.js';
import { at, tapsOnVisit } from '../support/taps.js';
import {
  DESK,
  button,
  goOffline,
  goOnline,
  shown,
  signIn,
  tab,
  test as baseTest,
} from './support.js';

// The server and every device share one stopped clock, so durations are exact.
const test = baseTest.extend({
  frozenPages: ({}, provide) => provide([]),

  setTime: async ({ server, frozenPages }, provide) => {
    await provide(async time => {
      for (const page of frozenPages) await page.clock.setFixedTime(at(time));
      server.clock.freeze(at(time));
    });
    server.clock.set(START);
  },

  /** Signs each person in on a device of their own at 08:00, then disconnects them. */
  openOfflineDevices: async ({ deviceOf, frozenPages, setTime }, provide) => {
    await provide(async (...people) => {
      // Playwright cannot give a page its real clock back.
      const pages = await Promise.all(
        people.map(() => deviceOf(null, { isReusable: false })),
      );
      frozenPages.push(...pages);
      await setTime('08:00');
      for (const [index, page] of pages.entries()) {
        await signIn(page, people[index]);
        await expect(button(page, 'Start intervention')).toBeVisible();
        await goOffline(page);
      }
      return pages;
    });
  },
});

const openIntervention = async page => {
  await tab(page, 'Interventions').click();
  await page.getByRole('button', { name: /Floor 2 offices/ }).click();
};

const startVisit = async page => {
  await button(page, 'Start intervention').click();
  await expect(button(page, 'Pause')).toBeVisible();
};

test('a start that syncs after the completion on another phone still counts', async ({
  company,
  openOfflineDevices,
  setTime,
}) => {
  const { agent, plan } = company;
  await plan();
  const [firstPhone, secondPhone] = await openOfflineDevices(agent, agent);

  await startVisit(firstPhone);
  await setTime('09:00');
  await startVisit(secondPhone);
  await setTime('09:10');
  await button(secondPhone, 'Complete').click();
  await button(secondPhone, 'Yes, complete').click();
  await openIntervention(secondPhone);
  await goOnline(secondPhone);
  await expect(shown(secondPhone, 'Synced')).toBeVisible();
  await expect(secondPhone.getByRole('timer')).toHaveText('0:10:00');

  await goOnline(firstPhone);
  await expect(secondPhone.getByRole('timer')).toHaveText('1:10:00');
  await openIntervention(firstPhone);
  await expect(firstPhone.getByRole('timer')).toHaveText('1:10:00');
});

test('an agent can finish their time after a colleague’s offline cancellation', async ({
  company,
  openOfflineDevices,
  setTime,
}) => {
  const { agent, colleague, plan } = company;
  await plan({ agentIds: [agent.id, colleague.id] });
  const [page, colleaguePage] = await openOfflineDevices(agent, colleague);

  await startVisit(page);
  await startVisit(colleaguePage);
  await setTime('08:05');
  await openIntervention(colleaguePage);
  await button(colleaguePage, 'More actions').click();
  await button(colleaguePage, 'Cancel intervention').click();
  await button(colleaguePage, 'Site closed').click();
  await button(colleaguePage, 'Cancel intervention').click();
  await expect(shown(colleaguePage, 'Cancelled: Site closed')).toBeVisible();

  await setTime('09:00');
  await openIntervention(page);
  await goOnline(page);
  await goOnline(colleaguePage);
  await button(page, 'Finish my time').click();
  await expect(shown(page, '08:00–09:00')).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText('1:00:00');
});

test('an agent records time on a visit that a colleague has already completed', async ({
  company,
  openOfflineDevices,
  setTime,
}) => {
  const { agent, colleague, plan } = company;
  const assignment = await plan({ agentIds: [agent.id, colleague.id] });
  const colleagueTaps = tapsOnVisit(colleague, assignment);
  await colleagueTaps.start('06:30');
  await colleagueTaps.complete('07:45');
  const [page] = await openOfflineDevices(agent);

  await openIntervention(page);
  await button(page, 'Start intervention').click();
  await expect(button(page, 'Finish my time')).toBeVisible();
  await setTime('09:15');
  await button(page, 'Finish my time').click();
  await expect(shown(page, '08:00–09:15')).toBeVisible();
});

test('after a forgotten clock is corrected, the agent’s Home offers to start today’s visit', async ({
  company,
  deviceOf,
}) => {
  const { agent, supervisor, plan } = company;
  const date = '2027-03-03';
  const taps = tapsOnVisit(agent, await plan({ date }), date);
  await taps.start('08:00');
  await plan();
  const agentPage = await deviceOf(agent);
  await expect(button(agentPage, 'Complete')).toBeVisible();

  const leadPage = await deviceOf(supervisor, DESK);
  await leadPage.goto(`/app/interventions/${taps.id}`);
  await button(leadPage, 'Correct the hours of Awa Diallo').click();
  await leadPage.getByLabel('End', { exact: true }).fill('09:20');
  await button(leadPage, 'Forgot to complete').click();
  await button(leadPage, 'Save').click();

  await expect(leadPage.getByRole('timer')).toHaveText('1:20:00');
  await expect(button(agentPage, 'Start intervention')).toBeVisible();
});
