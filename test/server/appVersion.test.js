import { expect, onTestFinished, test } from 'vitest';
import { createLog } from '../../server/log.js';
import { createCompany } from '../support/company.js';
import { startServer } from '../support/server.js';

test('the server logs each app version of a user once', async () => {
  const entries = [];
  const log = createLog({ write: line => entries.push(JSON.parse(line)) });
  const server = await startServer({ log });
  onTestFinished(server.stop);
  const { agent } = await createCompany(server);

  for (const version of ['1.1.0', '1.1.0', '1.2.0']) {
    await agent.send('GET', '/sync', undefined, { 'X-App-Version': version });
  }

  expect(entries).toMatchObject([
    { userId: agent.id, appVersion: '1.1.0' },
    { userId: agent.id, appVersion: '1.2.0' },
  ]);
});
