import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import net from 'node:net';
import { TLSSocket } from 'node:tls';
import { expect, onTestFinished } from 'vitest';
import { createCertificate } from '../support/certificate.js';
import { request } from '../support/client.js';
import { test } from '../support/fixtures.js';
import { admin, startProcess, urlOf } from '../support/processes.js';

const NEW_ORG = [
  'create-org',
  '--name',
  'Nordic Clean',
  '--display-name',
  'Nora Lind',
  '--json',
];

test('a faulty set-up ends with one sentence that says what to do', async ({
  server,
}) => {
  const database = changes => ({
    DATABASE_URL: urlOf({ ...server.connection, ...changes }),
  });
  const cases = [
    [{ DATABASE_URL: '' }, /^Set DATABASE_URL/],
    [database({ host: server.photoDir }), /^PostgreSQL does not answer/],
    [
      database({ user: 'tidyround_nobody', password: 'wrong' }),
      /^PostgreSQL refused the user or password/,
    ],
    [database({ database: 'tidyround_absent' }), /does not exist: create it/],
    [{ PORT: new URL(server.url).port }, /^Port \d+ is busy/],
    [{ HOST: '0.0.0.0' }, /set TLS_CERT and TLS_KEY, or TRUST_PROXY/],
  ];

  for (const [env, sentence] of cases) {
    const started = await startProcess(server, env);
    onTestFinished(started.kill);
    expect(started.url).toBeUndefined();
    const { code, stderr } = await started.ended;
    expect([code, ...stderr.trim().split('\n')]).toEqual([
      1,
      expect.stringMatching(sentence),
    ]);
  }
});

test('a database certificate from a private authority stops the server, and the error names the setting', async ({
  server,
}) => {
  const { keyPath, certificatePath } = createCertificate(server.photoDir);
  const credentials = {
    key: readFileSync(keyPath),
    cert: readFileSync(certificatePath),
  };
  // PostgreSQL accepts a request for TLS with the byte S, and then starts the handshake.
  const database = net.createServer(socket =>
    socket.once('data', () => {
      socket.write('S');
      new TLSSocket(socket, { isServer: true, ...credentials }).on(
        'error',
        () => {},
      );
    }),
  );
  await once(database.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => database.close());

  const { ended } = await startProcess(server, {
    DATABASE_URL: `postgres://127.0.0.1:${database.address().port}/any?sslmode=require`,
  });

  expect(await ended).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('set sslmode=verify-full&sslrootcert='),
  });
});

test('the operator creates an organisation, and resets its manager’s password', async ({
  server,
}) => {
  // The command runs on the real clock, and its password expires by it.
  server.clock.set(new Date().toISOString());
  const signIn = async ({ stdout }) => {
    const { login, temporaryPassword: password } = JSON.parse(stdout);
    return (await request(server, 'POST', '/auth/login', { login, password }))
      .body;
  };

  const created = await admin(
    server,
    ...NEW_ORG,
    '--login',
    ' Nora ',
    '--time-zone',
    'europe/oslo',
  );
  expect(await signIn(created)).toMatchObject({
    user: { login: 'nora', role: 'manager', mustChangePassword: true },
    timeZone: 'Europe/Oslo',
  });

  const reset = await admin(server, 'reset-password', 'NORA', '--json');
  expect((await signIn(reset)).user.login).toBe('nora');
  expect((await signIn(created)).error.code).toBe('bad_credentials');
});

test('a bad option is named, and creates nothing', async ({
  server,
  company,
}) => {
  const count = async () =>
    (await server.pool.query('select from organizations')).rowCount;
  const before = await count();

  const badZone = await admin(
    server,
    ...NEW_ORG,
    '--login',
    'new',
    '--time-zone',
    'Paris',
  );
  const taken = await admin(
    server,
    ...NEW_ORG,
    '--login',
    company.agent.login,
    '--time-zone',
    'UTC',
  );

  expect(badZone.stderr).toBe(
    '--time-zone: Use a time zone name such as Europe/Paris.\n',
  );
  expect(taken.stderr).toBe('--login: This is already in use.\n');
  expect(await count()).toBe(before);
});
