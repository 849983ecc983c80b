import { expect, vi } from 'vitest';
import { test as base } from '../support/fixtures.js';
import { csv, sendFile } from '../support/imports.js';

/** `send` is the push channel's method. The agent has two tokens, and the colleague one. */
const test = base.extend({
  send: async ({ server, company: { agent, colleague } }, provide) => {
    await agent.edit('users', agent.id, { pushTokens: ['phone', 'tablet'] });
    await colleague.edit('users', colleague.id, { pushTokens: ['other'] });
    const send = vi.fn();
    server.context.channels.push = { send };
    await provide(send);
    delete server.context.channels.push;
  },
});

const waitForPush = send => expect.poll(() => send).toHaveBeenCalled();

test('the channel gets only the tokens of those who were notified', async ({
  company,
  send,
}) => {
  await company.plan();

  await waitForPush(send);
  expect(send.mock.calls).toEqual([[{ tokens: ['phone', 'tablet'] }]]);
});

test('a transaction that rolls back pushes nothing', async ({
  server,
  company,
  send,
}) => {
  const { manager, colleague, site } = company;
  const caller = { actor: manager, timeZone: 'Europe/Paris' };
  const failure = server.context.store.transact(
    caller,
    async ({ notify, saveRecord }) => {
      notify([
        {
          to: [colleague.id],
          code: 'assignment.announced',
          target: ['sites', site.id],
        },
      ]);
      await saveRecord('sites', { ...site, name: null });
    },
  );
  await expect(failure).rejects.toThrow('not-null');

  await company.plan();

  await waitForPush(send);
  expect(send.mock.calls).toEqual([[{ tokens: ['phone', 'tablet'] }]]);
});

test('an import, which runs in a worker thread, pushes too', async ({
  company,
  send,
}) => {
  const { manager, agent } = company;
  await sendFile(
    manager,
    'planning',
    csv(
      'Site,Agents,Date,Start,End',
      `Harbour Point,${agent.login},2027-03-08,08:00,10:00`,
    ),
  );

  await waitForPush(send);
  expect(send.mock.calls).toEqual([[{ tokens: ['phone', 'tablet'] }]]);
});

test('a token that the channel reports dead is dropped', async ({
  company,
  send,
}) => {
  const { agent } = company;
  send.mockResolvedValue({ deadTokens: ['tablet'] });

  await company.plan();

  await expect
    .poll(() => agent.read(`/users/${agent.id}`))
    .toMatchObject({ pushTokens: ['phone'] });
});

test('a channel that never answers delays no write', async ({
  company,
  send,
}) => {
  send.mockReturnValue(new Promise(() => {}));
  await company.plan();
  await waitForPush(send);

  const { status } = await company.manager.post('/sites', { name: 'Bank' });

  expect(status).toBe(201);
});

test('a channel that throws is logged, and the write stays', async ({
  server,
  company,
  send,
}) => {
  const logError = vi.spyOn(server.context.log, 'error').mockReturnValue();
  const error = new Error('Vendor is down');
  send.mockRejectedValue(error);

  await company.plan();

  await expect
    .poll(() => logError)
    .toHaveBeenCalledWith({ err: error }, 'push failed');
  expect(await company.agent.list('assignments')).toHaveLength(1);
  logError.mockRestore();
});
