import { minutesBetween } from '@tidyround/domain/time/dates';
import { expect } from 'vitest';
import { offline } from '../support/device.js';
import { test } from '../support/fixtures.js';

const HOUR_MS = 3_600_000;

const getErrorMinutes = (phone, server) =>
  Math.abs(minutesBetween(phone.userSession().now(), server.clock.now()));

test('a response read after a 30-minute suspension does not shift the clock', async ({
  server,
  company: { agent },
  deviceOf,
}) => {
  const phone = await deviceOf(agent);
  await phone.connect(offline);

  await phone.connect(async (request, deliver) => {
    const response = await deliver();
    server.clock.advance(30);
    phone.network = offline;
    return response;
  });

  expect(getErrorMinutes(phone, server)).toBeLessThan(1);
});

test.for([HOUR_MS, -HOUR_MS])(
  'a device clock that jumps by %i ms is corrected at the next pull',
  async (jumpMs, { server, company: { agent }, deviceOf }) => {
    const phone = await deviceOf(agent);

    phone.clockErrorMs = jumpMs;
    await phone.sync();

    expect(getErrorMinutes(phone, server)).toBeLessThan(1);
  },
);
