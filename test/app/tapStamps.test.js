import { startVisit } from '@tidyround/domain/interventions/startVisit';
import { changeStatus } from '@tidyround/domain/interventions/status';
import { expect } from 'vitest';
import { offline } from '../support/device.js';
import { test as baseTest } from '../support/fixtures.js';
import { TODAY } from '../support/server.js';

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

test('taps keep their device id and count on after a restart', async ({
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

test('a tap keeps the time of a clock that fell back', async ({ device }) => {
  device.clockErrorMs = -24 * 3_600_000;
  await tapPause(device);
  expect(getBodies(device)[1].updatedAt).toMatch(/^2027-03-03T/);
});
