import { expect } from 'vitest';
import { accepted } from '../support/client.js';
import { PASSWORD } from '../support/company.js';
import { offline, online } from '../support/device.js';
import { test } from '../support/fixtures.js';

const NEW_PASSWORD = 'a password of my own';
const WEEK_MINUTES = 7 * 24 * 60;

const losePasswordResponse = (request, deliver) =>
  request.line === 'POST /auth/password' ? deliver().then(offline) : deliver();

/** Returns a signed-out phone, and the `slip` from a reset of the agent's password. */
const issueSlip = async ({ manager, agent }, deviceOf) => {
  const phone = await deviceOf(agent);
  await phone.engine.signOut();
  const { login, temporaryPassword } = await accepted(
    manager.post(`/users/${agent.id}/reset-password`),
  );
  return { phone, slip: { login, password: temporaryPassword } };
};

test('a temporary password is accepted with a capital and a trailing space', async ({
  company,
  deviceOf,
}) => {
  const { phone, slip } = await issueSlip(company, deviceOf);
  await phone.engine.signIn({
    ...slip,
    password: `${slip.password.toUpperCase()} `,
  });
  await phone.engine.choosePassword(NEW_PASSWORD);

  expect(phone.state().session.status).toBe('signedIn');
});

test('a chosen password is not trimmed', async ({
  company: { agent },
  deviceOf,
}) => {
  const phone = await deviceOf(agent);
  await phone.engine.signOut();

  await expect(phone.signIn(agent, `${PASSWORD} `)).rejects.toMatchObject({
    code: 'bad_credentials',
  });
});

test('an expiry is reported only for the correct temporary password', async ({
  server,
  company,
  deviceOf,
}) => {
  const { phone, slip } = await issueSlip(company, deviceOf);
  server.clock.advance(WEEK_MINUTES);
  const getReason = password =>
    phone.engine
      .signIn({ ...slip, password })
      .catch(({ code, reason }) => reason ?? code);

  expect(await getReason(slip.password)).toBe('password_expired');
  expect(await getReason('a-wrong-one')).toBe('bad_credentials');
});

test.for([NEW_PASSWORD, 'a different password'])(
  'after a lost response, saving "%s" signs in with it',
  async (password, { company, deviceOf }) => {
    const { phone, slip } = await issueSlip(company, deviceOf);
    await phone.engine.signIn(slip);
    phone.network = losePasswordResponse;
    await expect(phone.engine.choosePassword(NEW_PASSWORD)).rejects.toThrow();
    phone.network = online;
    await phone.engine.choosePassword(password);
    await phone.engine.signOut();

    await phone.signIn(slip, password);
    expect(phone.state().session.status).toBe('signedIn');
  },
);

test('a password change whose response is lost signs out, with the new password marked unconfirmed', async ({
  company,
  deviceOf,
}) => {
  const phone = await deviceOf(company.agent);
  phone.network = losePasswordResponse;
  await expect(
    phone.engine.changePassword({
      currentPassword: PASSWORD,
      newPassword: NEW_PASSWORD,
    }),
  ).rejects.toThrow();
  await phone.until(() => phone.state().session.status === 'signedOut');

  expect(phone.engine.hasUnconfirmedPassword()).toBe(true);
});
