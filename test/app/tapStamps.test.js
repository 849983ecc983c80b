import { startVisit } from '@tidyround/domain/interventions/startVisit';
import { changeStatus } from '@tidyround/domain/interventions/status';
import { expect } from 'vitest';
import { offline, online } from '../support/device.js';
import { test as baseTest } from '../support/fixtures.js';
import { TODAY } from '../support/server.js';

const TWO_MONTHS_MS = 60 * 24 * 3_600_000;

const test = baseTest.extend({
  /** An offline device with a queued start. */
  device: async ({ company, deviceOf }, provide) => {
    const { id } = await company.plan();
    const device = await deviceOf(company.agent);
    await device.connect(offline);
    await device.submit(startVisit, { assignmentId: id, date: TODAY });
    await provide(device);
  },
});

const tapPause = device => {
  const [{ id }] = device.records().all('interventions');
  return device.submit(changeStatus, { id, status: 'paused' });
};

const getBodies = device => device.outbox().waiting.map(({ body }) => body);

test('taps keep their device id and continue their sequence after a restart', async ({
  device,
}) => {
  await device.restart();
  await tapPause(device);

  const [start, pause] = getBodies(device);
  expect(start).toMatchObject({ deviceId: expect.any(String), sequence: 1 });
  expect(pause).toMatchObject({ deviceId: start.deviceId, sequence: 2 });
});

test('a pause of a paused clock is queued too', async ({ device }) => {
  await tapPause(device);
  await tapPause(device);
  expect(getBodies(device).map(({ sequence }) => sequence)).toEqual([1, 2, 3]);
});

test('a start works offline on a clock that fell back two months', async ({
  company,
  deviceOf,
}) => {
  const { id } = await company.plan();
  const device = await deviceOf(company.agent);
  await device.connect(offline);
  device.clockErrorMs = -TWO_MONTHS_MS;
  await device.submit(startVisit, { assignmentId: id, date: TODAY });

  expect(getBodies(device)).toMatchObject([
    { updatedAt: expect.stringContaining(TODAY), clockWasSetBack: true },
  ]);
});

test('a clock that falls back during a visit is flagged', async ({
  server,
  company,
  device,
}) => {
  // After this sync, the pause cannot be dated before the start.
  server.clock.advance(30);
  await device.connect(online);
  await device.connect(offline);
  device.clockErrorMs = -TWO_MONTHS_MS;
  await tapPause(device);
  await device.connect(online);

  expect(await company.agent.list('work-times')).toMatchObject([
    { flags: ['clock_error'] },
  ]);
});
