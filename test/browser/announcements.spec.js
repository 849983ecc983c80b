import { expect } from '@playwright/test';
import {
  button,
  goOffline,
  goOnline,
  shown,
  test,
  textbox,
} from './support.js';

const MESSAGE = 'The lift is out of order.';

test('a site’s announcement is understood offline, and its author can call the other agent', async ({
  company,
  deviceOf,
}) => {
  const { supervisor, agent, colleague, site } = company;
  await company.plan({ agentIds: [agent.id, colleague.id] });
  const [leadPhone, phone] = await Promise.all([
    deviceOf(supervisor),
    deviceOf(agent),
  ]);

  await leadPhone.goto(`/app/sites/${site.id}`);
  await button(leadPhone, 'Announce').click();
  await textbox(leadPhone, 'Message').fill(MESSAGE);
  await button(leadPhone, 'Announce').click();
  await expect(shown(phone, MESSAGE)).toBeVisible();

  await goOffline(phone);
  await button(phone, 'Understood').click();
  await expect(shown(phone, MESSAGE)).toBeHidden();
  await goOnline(phone);

  await leadPhone.goto('/app/announcements');
  await shown(leadPhone, '1 of 2 read').click();
  await expect(button(leadPhone, /^Call /)).toHaveAccessibleName(
    'Call Jo Okafor',
  );
});

test('a changed door code is marked on Home until opened, and shows above its old translation', async ({
  company,
  deviceOf,
}) => {
  const { manager, supervisor, agent, site } = company;
  await manager.create('site-instructions', {
    siteId: site.id,
    text: 'Porte latérale, code 4821',
    translations: [{ language: 'en', text: 'Side door, code 4821' }],
  });
  await company.plan();
  const phone = await deviceOf(agent);

  await supervisor.edit('site-instructions', site.id, {
    text: 'Porte latérale, code 5150',
  });
  await shown(phone, 'Instructions changed').click();

  await expect(shown(phone, /code \d{4}/)).toHaveText([
    'Porte latérale, code 5150',
    'Side door, code 4821',
  ]);
  await button(phone, 'Back').click();
  await expect(button(phone, 'Start intervention')).toBeVisible();
  await expect(shown(phone, 'Instructions changed')).toBeHidden();
});
