import { EventEmitter, once } from 'node:events';
import { rename, rm, writeFile } from 'node:fs/promises';
import { expect, onTestFinished, vi } from 'vitest';
import { createPool } from '../../server/db/pool.js';
import { createLog } from '../../server/log.js';
import { createStore, serverCaller } from '../../server/records/store.js';
import { openChangeFeed } from '../../server/sync/changeFeed.js';
import { request } from '../support/client.js';
import { createCompany } from '../support/company.js';
import { startDatabaseProxy } from '../support/databaseProxy.js';
import { test as base } from '../support/fixtures.js';

const test = base.extend({
  /** A context whose connections pass through `proxy`, and whose timers are fake. */
  proxied: async ({ server, company }, provide) => {
    const proxy = await startDatabaseProxy(server.connection);
    const logMessages = [];
    const log = createLog({
      write: line => logMessages.push(JSON.parse(line).msg),
    });
    const pool = createPool(proxy.connection, log);
    const context = { ...server.context, pool, log };
    const store = createStore(context);
    const writeReport = async title => {
      const [{ status }] = await store.write(
        { actor: company.agent, timeZone: 'UTC' },
        [{ method: 'POST', path: '/reports', body: { title } }],
      );
      return status;
    };

    vi.useFakeTimers({
      toFake: ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'],
      shouldClearNativeTimers: true,
    });
    await provide({ proxy, context, logMessages, writeReport });
    vi.useRealTimers();
    proxy.close();
    await pool.end();
  },
});

test('writes resume 30 seconds after a connection goes silent with their lock', async ({
  proxied: { proxy, logMessages, writeReport },
}) => {
  const silenced = proxy.silenceAt('Unanswered');
  const firstWrite = writeReport('Unanswered');
  await silenced;
  const secondWrite = writeReport('Next');

  vi.advanceTimersByTime(30_000);

  expect([await firstWrite, await secondWrite]).toEqual([503, 201]);
  expect(logMessages).toContain('closed a database connection that timed out');
});

test('a silent change feed reconnects within 26 seconds', async ({
  company,
  proxied: { proxy, context, logMessages, writeReport },
}) => {
  const calls = new EventEmitter();
  const feed = await openChangeFeed(context, {
    onEvent: event => calls.emit('event', event),
    onConnect: () => calls.emit('connect'),
    onDisconnect: () => calls.emit('disconnect'),
  });
  const advanceUntil = (durationMs, promise) => {
    vi.advanceTimersByTime(durationMs);
    return promise;
  };

  await advanceUntil(15_000, proxy.silenceAt('select'));
  await advanceUntil(10_000, once(calls, 'disconnect'));
  await advanceUntil(1000, once(calls, 'connect'));
  const [[event]] = await Promise.all([
    once(calls, 'event'),
    writeReport('Leak'),
  ]);
  await feed.close();

  expect(event.orgId).toBe(company.orgId);
  expect(logMessages).toContain('lost the change feed');
});

test("one organisation's slow reads leave connections for another's sync", async ({
  server,
  company,
}) => {
  const { orgId } = await createCompany(server);
  const gate = new EventEmitter();
  const released = once(gate, 'release');
  const slowReads = Array.from({ length: 20 }, () =>
    server.context.store.read(serverCaller({ id: orgId }), () => released),
  );
  onTestFinished(() => {
    gate.emit('release');
    return Promise.all(slowReads);
  });

  expect((await company.agent.get('/sync')).status).toBe(200);
});

test('/health reports a photo directory that cannot be written, until it can', async ({
  server,
}) => {
  // Permissions would not stop root, so a file takes the directory's path.
  const movedDirectory = `${server.photoDir}-moved`;
  await rename(server.photoDir, movedDirectory);
  await writeFile(server.photoDir, '');
  const failing = await request(server, 'GET', '/health');
  await rm(server.photoDir);
  await rename(movedDirectory, server.photoDir);

  expect(failing).toMatchObject({
    status: 503,
    body: { error: { reason: 'photo_directory_unwritable' } },
  });
  expect((await request(server, 'GET', '/health')).status).toBe(200);
});
