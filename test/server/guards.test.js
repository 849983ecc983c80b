import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import https from 'node:https';
import { expect, onTestFinished } from 'vitest';
import { createCertificate } from '../support/certificate.js';
import { accepted, request } from '../support/client.js';
import { PASSWORD } from '../support/company.js';
import { test } from '../support/fixtures.js';
import { picture } from '../support/pictures.js';
import { startProcess } from '../support/processes.js';
import { postLogin, signInClient } from '../support/signIn.js';

const CHANGES_OF_RIGHTS = {
  disabling: [
    (manager, { id }) => manager.edit('users', id, { active: false }),
    { status: 403 },
  ],
  'a password reset': [
    (manager, { id }) => manager.post(`/users/${id}/reset-password`),
    { status: 401 },
  ],
  'a demotion': [
    (manager, { id }) => manager.edit('users', id, { role: 'agent' }),
    { body: { reset: true } },
  ],
};

for (const [name, [change, answer]] of Object.entries(CHANGES_OF_RIGHTS)) {
  test(`${name} ends a waiting pull, and binds the next request`, async ({
    company,
  }) => {
    const { manager, supervisor, agent } = company;
    const report = await agent.create('reports', { title: 'Leak' });
    const waiting = supervisor.get(
      `/sync?wait=25&cursor=${(await supervisor.read('/sync')).cursor}`,
    );
    await supervisor.read(`/reports/${report.id}`);
    await change(manager, supervisor);

    expect(await waiting).toMatchObject(answer);
    expect((await supervisor.get(`/reports/${report.id}`)).status).toBe(
      answer.status ?? 404,
    );
  });
}

test('guesses are throttled, but not a refresh, a colleague or another address', async ({
  host,
  company,
}) => {
  // On loopback, the default settings trust a local proxy's X-Forwarded-For.
  const { agent, colleague } = company;
  const tokens = await accepted(postLogin(host, agent.login));

  const guesses = await Promise.all(
    Array.from({ length: 8 }, () => postLogin(host, agent.login, 'a guess')),
  );
  expect(guesses.map(({ status }) => status).sort()).toEqual([
    401, 401, 401, 401, 401, 429, 429, 429,
  ]);
  expect((await postLogin(host, agent.login)).status).toBe(429);

  expect(
    (
      await request(host, 'POST', '/auth/refresh', {
        refreshToken: tokens.refreshToken,
      })
    ).status,
  ).toBe(200);
  expect((await postLogin(host, colleague.login)).status).toBe(200);
  expect(
    (
      await postLogin(host, agent.login, PASSWORD, {
        'X-Forwarded-For': '127.0.0.2',
      })
    ).status,
  ).toBe(200);
});

test('past each limit a server with a 512 MB heap refuses, and goes on', async ({
  host,
  company,
}) => {
  const agent = await signInClient(host, company.agent);
  const id = randomUUID();
  const { id: ownerId } = await agent.create('reports', {
    title: 'Leak',
    photoIds: [id],
  });
  const upload = bytes =>
    agent.upload('/photos', { id, ownerType: 'report', ownerId }, bytes);
  const write = { method: 'POST', path: '/reports', body: { title: 'Leak' } };
  const nested = '['.repeat(500_000) + ']'.repeat(500_000);

  const answers = {
    body: await agent.post('/reports', { title: 'x'.repeat(5_000_000) }),
    nesting: await agent.patch(
      `/reports/${ownerId}`,
      `{"title":"x","base":{"title":${nested}}}`,
    ),
    batch: await agent.post('/batch', { writes: Array(501).fill(write) }),
    bytes: await upload(Buffer.alloc(16 * 1024 * 1024)),
    pixels: await upload(await picture(9000, 8000).png().toBuffer()),
  };

  for (const [limit, { status, body }] of Object.entries(answers)) {
    expect([status, body.error?.code], limit).toEqual([413, 'too_large']);
  }
  expect(await agent.list('reports')).toMatchObject([{ title: 'Leak' }]);
});

test('with a certificate the server speaks HTTPS, with its security headers', async ({
  server,
}) => {
  const { keyPath: TLS_KEY, certificatePath: TLS_CERT } = createCertificate(
    server.photoDir,
  );
  const host = await startProcess(server, { TLS_KEY, TLS_CERT });
  onTestFinished(host.kill);

  const [response] = await once(
    https.get(`${host.url}/health`, { ca: readFileSync(TLS_CERT) }),
    'response',
  );
  expect(response.resume().statusCode).toBe(200);
  expect(response.headers).toMatchObject({
    'cache-control': 'no-store',
    'content-security-policy': "default-src 'none'",
    'strict-transport-security': 'max-age=31536000',
  });
});

test('no secret or record text reaches the log or a receipt', async ({
  server,
  company,
}) => {
  const host = await startProcess(server);
  onTestFinished(host.kill);
  const manager = await signInClient(host, company.manager);
  const invite = () =>
    manager.post(
      '/users',
      { login: randomUUID(), displayName: 'Lena' },
      { 'Idempotency-Key': 'k' },
    );
  const { temporaryPassword } = (await invite()).body;
  expect((await invite()).body).not.toHaveProperty('temporaryPassword');

  await server.pool.query(
    `alter table reports add constraint fault check (title <> 'Door code 4711')`,
  );
  expect(
    (await manager.post('/reports', { title: 'Door code 4711' })).status,
  ).toBe(500);

  const { stderr: log } = await host.kill();
  const { rows } = await server.pool.query(
    'select t::text from idempotency_keys t union all select t::text from accounts t',
  );
  expect(log).toContain('write failed');
  for (const secret of [
    PASSWORD,
    temporaryPassword,
    manager.tokens.accessToken,
    'Door code',
  ]) {
    expect(log + JSON.stringify(rows)).not.toContain(secret);
  }
});
