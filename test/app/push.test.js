import { expect, vi } from 'vitest';
import { createPollingPush } from '../../dev/standIns/pollingPush.js';
import { offline, online } from '../support/device.js';
import { test } from '../support/fixtures.js';

const tokensOf = user => async () =>
  (await user.read(`/users/${user.id}`)).pushTokens;

const channelGiving = token => ({
  register: vi.fn(async () => token),
  onMessage: vi.fn(() => () => {}),
  unregister: vi.fn(async () => {}),
});

test('a device’s new token replaces its old one, and signing out unregisters', async ({
  company: { agent },
  deviceOf,
}) => {
  await agent.edit('users', agent.id, { pushTokens: ['tablet'] });
  const pushChannel = channelGiving('first');
  const phone = await deviceOf(agent, { services: { pushChannel } });
  await expect.poll(tokensOf(agent)).toEqual(['tablet', 'first']);

  pushChannel.register.mockResolvedValue('second');
  await phone.restart();
  await expect.poll(tokensOf(agent)).toEqual(['tablet', 'second']);
  expect(pushChannel.unregister).not.toHaveBeenCalled();

  await phone.engine.signOut();
  expect(pushChannel.unregister).toHaveBeenCalledOnce();
  expect(phone.errors).toEqual([]);
});

test('a message makes a resting device sync', async ({ company, deviceOf }) => {
  const pushChannel = channelGiving(null);
  const phone = await deviceOf(company.agent, { services: { pushChannel } });
  await phone.connect(offline);
  await company.plan();
  phone.network = online;
  expect(phone.records().all('notifications')).toEqual([]);

  const [listener] = pushChannel.onMessage.mock.lastCall;
  await listener({});
  expect(phone.records().all('notifications')).toHaveLength(1);
  expect(await tokensOf(company.agent)()).toEqual([]);
});

test('the polling channel stores a token and delivers new notifications', async ({
  server,
  company: { agent, plan },
  deviceOf,
}) => {
  const pushChannel = createPollingPush();
  const messages = [];
  pushChannel.onMessage(message => messages.push(message));
  const phone = await deviceOf(agent, { services: { pushChannel } });
  await expect.poll(tokensOf(agent)).toEqual([`polling:${agent.id}`]);

  server.clock.advance(1);
  await plan();
  phone.passTime(1);
  await expect.poll(() => messages).toMatchObject([{ category: 'assignment' }]);
});
