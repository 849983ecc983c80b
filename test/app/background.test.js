import { createReport } from '@tidyround/domain/reports/reports';
import { expect } from 'vitest';
import { test } from '../support/fixtures.js';

test('an app in the background sends its queue without long-polling', async ({
  company: { agent },
  deviceOf,
}) => {
  const appState = { isInBackground: () => true, getChangeCount: () => 0 };
  const phone = await deviceOf(agent, { services: { appState } });
  let longPollCount = 0;
  await phone.connect((request, deliver) => {
    if (request.params?.wait) longPollCount += 1;
    return deliver();
  });

  await phone.submit(createReport, { title: 'Leak' });
  await phone.until(() => phone.state().outbox.writes.length === 0);

  expect(longPollCount).toBe(0);
});
