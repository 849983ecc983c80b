import { expect } from 'vitest';
import { request } from '../support/client.js';
import { test } from '../support/fixtures.js';
import { postLogin } from '../support/signIn.js';

const refresh = (server, { refreshToken }) =>
  request(server, 'POST', '/auth/refresh', { refreshToken });

const bearer = ({ accessToken }) => ({
  Authorization: `Bearer ${accessToken}`,
});

const verdict = async answer => {
  const { status, body } = await answer;
  return [status, body.error?.code];
};

test('a login ignores case and outer spaces', async ({
  server,
  company: { agent },
}) => {
  const { body } = await postLogin(server, `  ${agent.login.toUpperCase()} `);
  expect(body.user).toMatchObject({ id: agent.id, role: 'agent' });
});

test('only the right password learns that an account is not authorised', async ({
  server,
  company,
}) => {
  const { manager, agent, colleague } = company;
  await manager.edit('users', agent.id, { role: null });
  await manager.edit('users', colleague.id, { active: false });

  for (const { login } of [agent, colleague]) {
    expect(await verdict(postLogin(server, login))).toEqual([
      403,
      'not_authorised',
    ]);
    expect(await verdict(postLogin(server, login, 'wrong'))).toEqual([
      401,
      'bad_credentials',
    ]);
  }
  expect(await verdict(postLogin(server, 'nobody'))).toEqual([
    401,
    'bad_credentials',
  ]);
});

test('a password reset lifts a lock-out', async ({
  server,
  company: { manager, agent },
}) => {
  for (let count = 0; count < 5; count++)
    await postLogin(server, agent.login, 'wrong');
  expect((await postLogin(server, agent.login)).status).toBe(429);

  const { body } = await manager.post(`/users/${agent.id}/reset-password`);
  expect(
    (await postLogin(server, agent.login, body.temporaryPassword)).status,
  ).toBe(200);
});

test('a temporary password opens only the password step', async ({
  server,
  company,
}) => {
  const { login, temporaryPassword } = await company.manager.create('users', {
    login: 'lena',
    displayName: 'Lena Petit',
    role: 'agent',
  });
  const { body: first } = await postLogin(server, login, temporaryPassword);
  const sync = tokens =>
    verdict(request(server, 'GET', '/sync', undefined, bearer(tokens)));
  const choose = newPassword =>
    request(
      server,
      'POST',
      '/auth/password',
      { currentPassword: temporaryPassword, newPassword },
      bearer(first),
    );

  expect(first.user.mustChangePassword).toBe(true);
  expect(await sync(first)).toEqual([403, 'password_change_required']);
  expect((await choose('short')).body.error.fields).toEqual({
    newPassword: 'password_too_short',
  });

  const { body: second } = await choose('long enough');
  expect(await sync(second)).toEqual([200, undefined]);
  expect(await sync(first)).toEqual([401, 'unauthenticated']);
});

test('a temporary password expires after 7 days', async ({
  server,
  company: { manager, agent },
}) => {
  const { body } = await manager.post(`/users/${agent.id}/reset-password`);
  server.clock.advance(7 * 24 * 60 - 5);
  expect(
    (await postLogin(server, agent.login, body.temporaryPassword)).status,
  ).toBe(200);
  server.clock.advance(10);
  expect(
    (await postLogin(server, agent.login, body.temporaryPassword)).status,
  ).toBe(401);
});

test('a refresh token is good until its successor is used', async ({
  server,
  company: { agent },
}) => {
  await refresh(server, agent.tokens);
  const { body: successor } = await refresh(server, agent.tokens);
  expect((await refresh(server, successor)).status).toBe(200);
  expect(await verdict(refresh(server, agent.tokens))).toEqual([
    401,
    'unauthenticated',
  ]);
});

test('signing out ends both tokens', async ({ server, company: { agent } }) => {
  expect(
    (
      await request(server, 'POST', '/auth/logout', {
        refreshToken: agent.tokens.refreshToken,
      })
    ).status,
  ).toBe(204);
  expect((await agent.get('/sync')).status).toBe(401);
});
