import { expect } from 'vitest';
import { offline, online } from '../support/device.js';
import { test as base } from '../support/fixtures.js';

const test = base.extend({
  /** A device whose only report is on the last day of its window. */
  phone: async ({ company: { agent }, deviceOf }, provide) => {
    await agent.create('reports', {
      title: 'Leak',
      updatedAt: '2027-01-03T10:00:00Z',
    });
    await provide(await deviceOf(agent));
  },
});

const syncNextDay = async phone => {
  await phone.connect(offline);
  phone.passTime(24 * 60);
  await phone.connect(online);
};

test('a record leaves the cache after 60 days', async ({ phone }) => {
  expect(phone.records().all('reports')).toHaveLength(1);

  await syncNextDay(phone);

  expect(phone.records().all('reports')).toEqual([]);
});

test('pruning counts as an eviction, so that screens fetch history again', async ({
  phone,
}) => {
  const { evictionCount } = phone.state().records;

  await syncNextDay(phone);

  expect(phone.state().records.evictionCount).toBe(evictionCount + 1);
});
