import { describe, expect, vi } from 'vitest';
import { sendCode } from '../../server/auth/codes.js';
import { request } from '../support/client.js';
import { PASSWORD, createCompany } from '../support/company.js';
import { test as withNoChannel } from '../support/fixtures.js';
import { startServer } from '../support/server.js';

const sent = [];
const channel = kind => ({
  send: async message => sent.push({ kind, ...message }),
});
const channels = { mail: channel('mail'), sms: channel('sms') };
const lastCode = () => /\d{8}/.exec(sent.at(-1).text)[0];

const test = withNoChannel.extend({
  server: [
    async ({}, provide) => {
      const server = await startServer({ channels });
      await provide(server);
      await server.stop();
    },
    { scope: 'file' },
  ],
  company: async ({ server }, provide) => {
    sent.length = 0;
    await provide(await createCompany(server));
  },
});

const ask = (server, login) =>
  request(server, 'POST', '/auth/forgot', { login });

const codeFor = async (server, { login }) => {
  const count = sent.length;
  await ask(server, login);
  await expect.poll(() => sent.length).toBe(count + 1);
  return lastCode();
};

const reset = (server, { login }, code, newPassword = 'a fresh start') =>
  request(server, 'POST', '/auth/reset', { login, code, newPassword });

const signIn = (server, { login }, password) =>
  request(server, 'POST', '/auth/login', { login, password });

const WRONG_CODE = {
  status: 400,
  body: { error: { fields: { code: 'wrong_code' } } },
};

test('a code sets a new password once, and ends the earlier sign-ins', async ({
  server,
  company: { agent },
}) => {
  const code = await codeFor(server, agent);
  expect(sent).toMatchObject([{ kind: 'sms', to: '06 39 98 00 03' }]);
  const stored = await server.pool.query(
    'select code_hash from sign_in_codes where user_id = $1',
    [agent.id],
  );
  expect(stored.rows[0].code_hash).toMatch(/^\$argon2id\$/);

  const short = await reset(server, agent, code, 'short');
  expect(short.body.error.fields).toEqual({
    newPassword: 'password_too_short',
  });
  const spaced = `${code.slice(0, 4)} ${code.slice(4)}`;
  const answers = await Promise.all([
    reset(server, agent, spaced),
    reset(server, agent, spaced),
  ]);

  expect(answers.map(({ status }) => status).sort()).toEqual([200, 400]);
  expect((await agent.get('/sites')).status).toBe(401);
  expect((await signIn(server, agent, PASSWORD)).status).toBe(401);
  expect((await signIn(server, agent, 'a fresh start')).status).toBe(200);
});

test('a code goes by mail where there is an address, in the reader’s language', async ({
  server,
  company,
}) => {
  const fields = { email: 'lena@example.org', phone: '0639', locale: 'fr' };
  await codeFor(server, await company.hire('Lena Petit', 'agent', fields));
  expect(sent).toMatchObject([
    { kind: 'mail', to: 'lena@example.org', subject: 'Votre code Tidyround' },
  ]);
});

test('answers are the same whether or not the account exists', async ({
  server,
  company: { agent },
}) => {
  const answersFor = async login =>
    [await ask(server, login), await reset(server, { login }, 'guess')].map(
      ({ status, body }) => ({ status, body }),
    );
  const known = await answersFor(agent.login);
  await expect.poll(() => sent.length).toBe(1);

  expect(known).toMatchObject([
    { status: 202, body: { sendsCodes: true } },
    WRONG_CODE,
  ]);
  expect(await answersFor('nobody')).toEqual(known);
});

test('the answer does not wait for the channel', async ({ onTestFinished }) => {
  const sms = { send: () => new Promise(() => (sms.isStuck = true)) };
  const server = await startServer({ channels: { sms } });
  onTestFinished(server.stop);
  const { agent } = await createCompany(server);

  expect((await ask(server, agent.login)).status).toBe(202);
  await expect.poll(() => sms.isStuck).toBe(true);
});

describe('when the channel fails', () => {
  const gatewayError = new Error('The gateway is down');

  /** Returns the response, and the arguments with which the failure was logged. */
  const requestCodeDuringOutage = async (server, { login }) => {
    vi.spyOn(channels.sms, 'send').mockRejectedValueOnce(gatewayError);
    const logCall = new Promise(resolve =>
      vi
        .spyOn(server.context.log, 'error')
        .mockImplementationOnce((...args) => resolve(args)),
    );
    return { response: await ask(server, login), logArguments: await logCall };
  };

  test('the response does not reveal the failure', async ({
    server,
    company,
  }) => {
    const { response } = await requestCodeDuringOutage(server, company.agent);
    expect(response).toMatchObject({ status: 202, body: { sendsCodes: true } });
  });

  test('the error is logged, without the code', async ({ server, company }) => {
    const { logArguments } = await requestCodeDuringOutage(
      server,
      company.agent,
    );
    expect(logArguments).toEqual([
      { err: gatewayError },
      'sending a code failed',
    ]);
  });

  test('a code requested a minute later works', async ({
    server,
    company: { agent },
  }) => {
    await requestCodeDuringOutage(server, agent);
    server.clock.advance(1);
    const response = await reset(server, agent, await codeFor(server, agent));
    expect(response.body.user).toMatchObject({ id: agent.id });
  });
});

test('no code goes to a disabled account, nor two within a minute', async ({
  server,
  company: { manager, agent, colleague },
}) => {
  await manager.edit('users', colleague.id, { active: false });
  for (const { login } of [colleague, agent, agent])
    await sendCode(server.context, login);
  expect(sent).toMatchObject([{ to: '06 39 98 00 03' }]);
});

test.for([
  ['after 15 minutes', server => server.clock.advance(15)],
  [
    'once another is sent',
    (server, { agent }) => {
      server.clock.advance(1);
      return codeFor(server, agent);
    },
  ],
  [
    'once a manager resets the password',
    (server, { manager, agent }) =>
      manager.post(`/users/${agent.id}/reset-password`),
  ],
  [
    'after five wrong tries, from however many addresses',
    async (server, { agent }) => {
      for (let tries = 0; tries < 5; tries++) await reset(server, agent, '1');
      await server.pool.query('delete from throttle');
    },
  ],
])('a code is void %s', async ([, happen], { server, company }) => {
  const code = await codeFor(server, company.agent);
  await happen(server, company);
  expect(await reset(server, company.agent, code)).toMatchObject(WRONG_CODE);
});

test('a code opens no other account', async ({ server, company }) => {
  await codeFor(server, company.supervisor);
  const code = await codeFor(server, company.agent);
  expect(await reset(server, company.supervisor, code)).toMatchObject(
    WRONG_CODE,
  );
});

test('a code helps someone whom wrong passwords have locked out', async ({
  server,
  company: { agent },
}) => {
  for (let tries = 0; tries < 5; tries++) await signIn(server, agent, 'wrong');
  expect((await signIn(server, agent, PASSWORD)).status).toBe(429);

  const answer = await reset(server, agent, await codeFor(server, agent));
  expect(answer.body.user).toMatchObject({ id: agent.id });
});

test('asking and guessing stop after five tries', async ({ server }) => {
  const statuses = [];
  for (let tries = 0; tries < 6; tries++) {
    statuses.push([
      (await ask(server, 'stranger')).status,
      (await reset(server, { login: 'stranger' }, '1')).status,
    ]);
  }
  expect(statuses).toEqual([...Array(5).fill([202, 400]), [429, 429]]);
});

withNoChannel('a server with no channel says so', async ({ server }) => {
  const answer = await request(server, 'GET', '/auth/forgot');
  expect(answer.body).toEqual({ sendsCodes: false });
  expect((await ask(server, 'anyone')).body).toEqual({ sendsCodes: false });
});
