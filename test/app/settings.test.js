import { editUser } from '@tidyround/domain/people/users';
import { editPreferences } from '@tidyround/domain/preferences/preferences';
import { buildPatch } from '@tidyround/domain/records/mergeEdit';
import { expect } from 'vitest';
import {
  selectLanguage,
  selectPreferences,
} from '../../src/Redux/selectors.js';
import { PASSWORD } from '../support/company.js';
import { offline, online } from '../support/device.js';
import { test } from '../support/fixtures.js';

test('switches and pins changed on two devices all survive', async ({
  server,
  company: { agent },
  deviceOf,
}) => {
  const change = async (device, category, pin) => {
    const seen = selectPreferences(device.state());
    const notifyCategories = { ...seen.notifyCategories, [category]: false };
    const edit = buildPatch(seen, { notifyCategories, sidebarPins: [pin] });
    await device.submit(editPreferences, { id: agent.id, ...edit });
    await device.sync();
  };
  const [phone, tablet] = [await deviceOf(agent), await deviceOf(agent)];
  await phone.connect(offline);
  await change(phone, 'order', 'hours');
  server.clock.advance(5);
  await change(tablet, 'quality', 'orders');
  await phone.connect(online);
  await tablet.sync();

  for (const device of [phone, tablet]) {
    expect(selectPreferences(device.state())).toMatchObject({
      notifyCategories: { order: false, quality: false, request: true },
      sidebarPins: ['orders', 'hours'],
    });
    expect(device.state().outbox.writes).toEqual([]);
  }
});

test('changing the password keeps this device signed in, and no other', async ({
  company: { agent, plan },
  deviceOf,
}) => {
  const [phone, tablet] = [await deviceOf(agent), await deviceOf(agent)];

  // The waiting pull is refused before the new tokens arrive.
  const { pull } = await new Promise(isWaiting => {
    phone.connect(async (request, deliver) => {
      const reply = deliver();
      if (request.params?.wait) isWaiting({ pull: reply });
      if (request.line === 'POST /auth/password') {
        await pull;
        await new Promise(setImmediate);
      }
      return reply;
    });
  });
  await phone.engine.changePassword({
    currentPassword: PASSWORD,
    newPassword: 'a fresh start',
  });
  await plan();
  await Promise.all([phone.sync(), tablet.userSession()?.syncNow()]);

  expect((await pull).status).toBe(401);
  expect(phone.records().all('assignments')).toHaveLength(1);
  expect(tablet.state().session.status).toBe('signedOut');
});

test('a wrong current password changes nothing, even on an expired token', async ({
  server,
  company,
  deviceOf,
}) => {
  const phone = await deviceOf(company.agent);
  server.clock.advance(16);
  await expect(
    phone.engine.changePassword({
      currentPassword: 'not this one',
      newPassword: 'a fresh start',
    }),
  ).rejects.toMatchObject({ fields: { currentPassword: 'wrong_password' } });

  await phone.sync();
  expect(phone.state().session.status).toBe('signedIn');
});

test('the first password can be chosen long after signing in', async ({
  server,
  company: { manager, agent },
  deviceOf,
}) => {
  const phone = await deviceOf(agent);
  await phone.engine.signOut();
  const { body } = await manager.post(`/users/${agent.id}/reset-password`);
  await phone.engine.signIn({ ...body, password: body.temporaryPassword });
  server.clock.advance(45);

  await phone.engine.choosePassword('a fresh start');
  expect(phone.state().session.status).toBe('signedIn');
});

test('a language picked on Sign-in becomes the user’s, and not the next user’s', async ({
  company: { agent, colleague },
  deviceOf,
}) => {
  const localeOf = async user => (await user.read(`/users/${user.id}`)).locale;
  const phone = await deviceOf(colleague);
  await phone.submit(editUser, {
    id: colleague.id,
    locale: 'pt',
    base: { locale: 'en' },
  });
  await phone.sync();
  await phone.engine.signOut();
  await phone.restart();
  expect(selectLanguage(phone.state())).toBe('pt');

  await phone.engine.pickLanguage('fr');
  await phone.signIn(agent);
  await phone.engine.signOut();
  await phone.signIn(colleague);

  expect(await localeOf(agent)).toBe('fr');
  expect(await localeOf(colleague)).toBe('pt');
  expect(selectLanguage(phone.state())).toBe('pt');
});
