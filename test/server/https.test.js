import axios from 'axios';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import { describe, expect, onTestFinished } from 'vitest';
import { createServer } from '../../server/createServer.js';
import { createCertificate } from '../support/certificate.js';
import { PASSWORD } from '../support/company.js';
import { test as baseTest } from '../support/fixtures.js';
import { jpeg } from '../support/pictures.js';

const test = baseTest.extend({
  tls: [
    ({ server }, provide) => {
      const { keyPath, certificatePath } = createCertificate(server.photoDir);
      return provide({
        key: readFileSync(keyPath),
        cert: readFileSync(certificatePath),
      });
    },
    { scope: 'file' },
  ],
});

/** Starts another server on the database of `server`, and returns its URL. */
const startReplica = async ({ context }, settings) => {
  const { pool, photoStore, accountLog, clock, log } = context;
  const services = { pool, photoStore, accountLog, clock, log };
  const replica = await createServer({ ...services, ...settings });
  onTestFinished(() => replica.close(0));
  return replica.listen(0, '127.0.0.1');
};

/** Starts a reverse proxy that terminates TLS, and sees every client at `clientAddress`. */
const startProxy = async (upstreamUrl, tls, clientAddress = '192.0.2.1') => {
  const proxy = https.createServer(tls, (request, response) => {
    const forwardedFor = [request.headers['x-forwarded-for'], clientAddress];
    const headers = {
      ...request.headers,
      'x-forwarded-for': forwardedFor.filter(Boolean).join(', '),
      'x-forwarded-proto': 'https',
    };
    const upstreamRequest = http.request(
      upstreamUrl + request.url,
      { method: request.method, headers },
      upstream =>
        upstream.pipe(
          response.writeHead(upstream.statusCode, upstream.headers),
        ),
    );
    request.pipe(upstreamRequest);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => once(proxy.close(), 'close'));
  return `https://127.0.0.1:${proxy.address().port}`;
};

const createClient = (baseURL, tls, user) =>
  axios.create({
    baseURL,
    headers: user && { Authorization: `Bearer ${user.tokens.accessToken}` },
    httpsAgent: new https.Agent({ ca: tls.cert }),
    proxy: false,
    validateStatus: null,
  });

const signIn = (client, { login }, password, headers) =>
  client.post('/auth/login', { login, password }, { headers });

const exhaustGuesses = (client, user) =>
  Promise.all(Array.from({ length: 5 }, () => signIn(client, user, 'a guess')));

describe.for([
  ['with a certificate', (server, tls) => startReplica(server, { tls })],
  [
    'behind an HTTPS proxy',
    async (server, tls) =>
      startProxy(await startReplica(server, { trustProxy: 1 }), tls),
  ],
])('%s', ([, deploy]) => {
  test('a long poll ends with the next change', async ({
    server,
    tls,
    company: { agent },
  }) => {
    const client = createClient(await deploy(server, tls), tls, agent);
    const { cursor } = (await client.get('/sync')).data;

    const longPoll = client.get('/sync', { params: { cursor, wait: 25 } });
    await client.post('/reports', { title: 'Leak' });

    const { changes } = (await longPoll).data;
    expect(changes.reports).toMatchObject([{ title: 'Leak' }]);
  });

  test('a photo is uploaded', async ({ server, tls, company: { agent } }) => {
    const client = createClient(await deploy(server, tls), tls, agent);
    const id = randomUUID();
    const report = await agent.create('reports', {
      title: 'Leak',
      photoIds: [id],
    });
    const fields = { id, ownerType: 'report', ownerId: report.id };
    const form = axios.toFormData(fields, new FormData());
    form.append('file', new Blob([await jpeg(640, 480)]), 'photo.jpg');

    const { data } = await client.post('/photos', form);

    expect(data).toMatchObject({ status: 'uploaded', width: 640, height: 480 });
  });

  test('a client’s own X-Forwarded-For does not lift its throttle', async ({
    server,
    tls,
    company: { agent },
  }) => {
    const client = createClient(await deploy(server, tls), tls);
    await exhaustGuesses(client, agent);

    const headers = { 'X-Forwarded-For': '192.0.2.99' };
    expect((await signIn(client, agent, PASSWORD, headers)).status).toBe(429);
  });
});

test('behind a proxy, one client’s guesses do not throttle another client', async ({
  server,
  tls,
  company: { agent },
}) => {
  const upstreamUrl = await startReplica(server, { trustProxy: 1 });
  const connectFrom = async address =>
    createClient(await startProxy(upstreamUrl, tls, address), tls);
  await exhaustGuesses(await connectFrom('192.0.2.1'), agent);

  const response = await signIn(
    await connectFrom('192.0.2.2'),
    agent,
    PASSWORD,
  );

  expect(response.data.user).toMatchObject({ id: agent.id });
});
