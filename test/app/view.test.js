import { createReport } from '@tidyround/domain/reports/reports';
import { expect, vi } from 'vitest';
import { outboxChanged } from '../../src/Redux/outbox.js';
import { createPausableStore } from '../../src/Redux/pausableStore.js';
import { selectRecords } from '../../src/Redux/selectors.js';
import { offline } from '../support/device.js';
import { test as baseTest } from '../support/fixtures.js';

const test = baseTest.extend({
  /** An offline device with one queued report, titled "First". */
  device: async ({ company, deviceOf }, provide) => {
    const device = await deviceOf(company.agent);
    await device.connect(offline);
    await device.submit(createReport, { title: 'First' });
    await provide(device);
  },
});

const getReportTitles = store =>
  selectRecords(store.getState())
    .all('reports')
    .map(({ title }) => title);

const markFirstWriteSent = device => {
  const [write] = device.outbox().waiting;
  device
    .userSession()
    .store.dispatch(outboxChanged({ writes: [{ ...write, state: 'sent' }] }));
  return write;
};

test('appending a write does not replay the earlier ones', async ({
  device,
}) => {
  const [firstReport] = device.records().all('reports');
  await device.submit(createReport, { title: 'Second' });
  expect(device.records().get('reports', firstReport.id)).toBe(firstReport);
});

test('acknowledging a write keeps the same records object', ({ device }) => {
  const records = device.records();
  markFirstWriteSent(device);
  expect(device.records()).toBe(records);
});

test('acknowledging a write clears its waiting state', ({ device }) => {
  const { recordId } = markFirstWriteSent(device);
  expect(device.syncStateOf(recordId)).toBe('synced');
});

test('an earlier state keeps its memoised view after the queue grows', async ({
  device,
}) => {
  const earlierState = device.state();
  const earlierRecords = selectRecords(earlierState);
  await device.submit(createReport, { title: 'Second' });
  expect(device.records()).not.toBe(earlierRecords);
  expect(selectRecords(earlierState)).toBe(earlierRecords);
});

test('a paused store ignores changes to its source', async ({ device }) => {
  const store = createPausableStore(device.engine.store);
  const pause = store.resume();
  pause();
  const listener = vi.fn();
  store.subscribe(listener);
  await device.submit(createReport, { title: 'Second' });
  expect(listener).not.toHaveBeenCalled();
  expect(getReportTitles(store)).toEqual(['First']);
});

test('resuming a store applies the changes that it missed', async ({
  device,
}) => {
  const store = createPausableStore(device.engine.store);
  await device.submit(createReport, { title: 'Second' });
  store.resume();
  expect(getReportTitles(store)).toEqual(['First', 'Second']);
});
