import { createReport } from '@tidyround/domain/reports/reports';
import { expect, vi } from 'vitest';
import { offline } from '../support/device.js';
import { test as baseTest } from '../support/fixtures.js';

const test = baseTest.extend({
  notifier: ({}, provide) =>
    provide({
      nameChannels: vi.fn(),
      setBadge: vi.fn(),
      askPermission: vi.fn(),
      show: vi.fn(),
      schedule: vi.fn(),
    }),

  device: async ({ company, notifier, deviceOf }, provide) =>
    provide(await deviceOf(company.agent, { services: { notifier } })),
});

test('a new assignment schedules its reminder', async ({
  company,
  notifier,
  device,
}) => {
  await company.plan({ start: '14:00', end: '15:00' });
  await device.sync();

  expect(notifier.schedule).toHaveBeenLastCalledWith([
    expect.objectContaining({ dueAt: '2027-03-04T12:45:00.000Z' }),
  ]);
});

/** Takes `device` offline, and returns a spy on the reads of a cached assignment's crew. */
const spyOnPlanReads = async ({ company, device }) => {
  await company.plan({ start: '14:00', end: '15:00' });
  await device.sync();
  await device.connect(offline);
  const [assignment] = device.records().all('assignments');
  const get = vi.fn().mockReturnValue(assignment.agentIds);
  Object.defineProperty(assignment, 'agentIds', { get });
  return get;
};

test('saving a report computes no reminders', async ({ company, device }) => {
  const readCrew = await spyOnPlanReads({ company, device });
  await device.submit(createReport, { title: 'Leak' });
  await device.sync();
  expect(readCrew).not.toHaveBeenCalled();
});

test('reminders are computed again in the next hour', async ({
  company,
  device,
}) => {
  const readCrew = await spyOnPlanReads({ company, device });
  device.passTime(60);
  await device.sync();
  expect(readCrew).toHaveBeenCalled();
});
