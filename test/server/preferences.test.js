import {
  widgetsOf,
  withPinToggled,
} from '@tidyround/domain/preferences/layout';
import { expect } from 'vitest';
import { test } from '../support/fixtures.js';

test('names come back as they were spelt, and mean the same to the app', async ({
  company: { agent },
}) => {
  const layout = {
    dashboardWidgets: [
      'pending_orders',
      'latestQualityScores',
      'today',
      'Orders',
      'reports',
    ],
    sidebarPins: ['Orders', 'requests'],
  };
  expect(await agent.edit('preferences', agent.id, layout)).toMatchObject(
    layout,
  );
  expect(widgetsOf(agent, layout.dashboardWidgets)).toEqual([
    'orders',
    'quality',
    'assignments',
  ]);
  expect(withPinToggled(layout.sidebarPins, 'Requests')).toEqual(['Orders']);
});

test('a name that means nothing is refused under its field', async ({
  company: { agent },
}) => {
  const { status, body } = await agent.patch(`/preferences/${agent.id}`, {
    dashboardWidgets: ['orders', 'weather'],
    sidebarPins: [7],
    notifyCategories: { gossip: true },
  });
  expect(status).toBe(400);
  expect(body.error.fields).toMatchObject({
    'dashboardWidgets.1': 'unknown',
    sidebarPins: 'invalid',
    notifyCategories: 'unknown_field',
  });
});

test('a category that is switched off creates nothing', async ({
  company: { agent, colleague, plan },
}) => {
  await agent.edit('preferences', agent.id, {
    notifyCategories: { assignment: false },
  });
  await plan({ agentIds: [agent.id, colleague.id] });

  expect(await agent.list('notifications')).toEqual([]);
  expect(await colleague.list('notifications')).toHaveLength(1);
});

test('not even a manager reads or changes another’s preferences', async ({
  company: { agent, manager },
}) => {
  const path = `/preferences/${agent.id}`;
  expect((await manager.get(path)).status).toBe(404);
  expect((await manager.patch(path, { theme: 'dark' })).status).toBe(404);
});
