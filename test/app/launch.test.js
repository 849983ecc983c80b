import { createReport, editReport } from '@tidyround/domain/reports/reports';
import { expect, onTestFinished, vi } from 'vitest';
import { offline } from '../support/device.js';
import { test as baseTest } from '../support/fixtures.js';

const test = baseTest.extend({
  report: async ({ company }, provide) =>
    provide(await company.agent.create('reports', { title: 'Leak' })),

  /** An offline device with a queued edit of `report`'s body. */
  device: async ({ company, report, deviceOf }, provide) => {
    const device = await deviceOf(company.agent);
    await device.connect(offline);
    await device.submit(editReport, {
      id: report.id,
      body: 'Queued',
      base: { body: '' },
    });
    await device.sync();
    await provide(device);
  },
});

const deliverPullsOnly = (request, deliver) =>
  request.method === 'get' ? deliver() : offline();

const spyOnCommand = command => {
  const spy = vi.spyOn(command, 'apply');
  onTestFinished(() => spy.mockRestore());
  return spy;
};

const restartOffline = device => {
  device.network = offline;
  device.onStep = () => {};
  return device.restart();
};

const getReport = (device, { id }) => device.records().get('reports', id);

const copyStoredEffects = ({ disk }) =>
  [...disk.values].filter(([key]) => key.includes('|effects'));

/** Restarts as after a crash just before `staleEffects` were replaced in storage. */
const restartWithEffects = (device, staleEffects) => {
  device.kill();
  staleEffects.forEach(([key, value]) => device.disk.values.set(key, value));
  return restartOffline(device);
};

test('a launch shows the queue without running its commands', async ({
  device,
}) => {
  for (let number = 1; number <= 12; number++) {
    await device.submit(createReport, { title: `Report ${number}` });
  }
  await device.sync();
  const expectedReports = device.records().all('reports');
  const apply = spyOnCommand(createReport);

  await restartOffline(device);

  expect(device.records().all('reports')).toEqual(expectedReports);
  expect(apply).not.toHaveBeenCalled();
});

test('a save runs its command once', async ({ device }) => {
  const apply = spyOnCommand(createReport);
  await device.submit(createReport, { title: 'Broken lock' });
  expect(apply).toHaveBeenCalledOnce();
});

test('a launch after an upgrade runs the queue under the new rules', async ({
  device,
  report,
}) => {
  spyOnCommand(editReport).mockImplementation(({ record }) => ({
    save: { reports: [{ ...record, body: 'New rule' }] },
  }));
  device.appVersion = '99.0.0';

  await restartOffline(device);

  expect(getReport(device, report).body).toBe('New rule');
});

test('a launch ignores effects that were stored before a pull', async ({
  company,
  device,
  report,
}) => {
  const staleEffects = copyStoredEffects(device);
  await company.agent.edit('reports', report.id, { title: 'Flood' });
  await device.connect(deliverPullsOnly);

  await restartWithEffects(device, staleEffects);

  expect(getReport(device, report)).toMatchObject({
    title: 'Flood',
    body: 'Queued',
  });
});

test('a launch ignores effects that were built on a discarded write', async ({
  device,
  report,
}) => {
  await device.submit(editReport, { id: report.id, title: 'Flood' });
  await device.sync();
  const staleEffects = copyStoredEffects(device);
  const [{ id }] = device.outbox().waiting;
  await device.userSession().rejectedWrites.setAside(id);
  await device.userSession().rejectedWrites.discard(id);

  await restartWithEffects(device, staleEffects);

  expect(getReport(device, report)).toMatchObject({ title: 'Flood', body: '' });
});

test('a launch runs a write whose effect was never stored', async ({
  device,
  report,
}) => {
  const staleEffects = copyStoredEffects(device);
  await device.submit(editReport, { id: report.id, title: 'Flood' });

  await restartWithEffects(device, staleEffects);

  expect(getReport(device, report)).toMatchObject({
    title: 'Flood',
    body: 'Queued',
  });
});

test('a sign-out leaves no cached record in the stored effects', async ({
  device,
}) => {
  const getStoredText = () => [...device.disk.values.values()].join();
  expect(copyStoredEffects(device).join()).toContain('Leak');

  await device.engine.signOut();

  expect(getStoredText()).not.toContain('Leak');
});
