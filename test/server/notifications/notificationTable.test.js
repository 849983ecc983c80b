import { commands } from '@tidyround/domain/commands/registry';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { accepted } from '../../support/client.js';
import { test } from '../security/fixtures.js';
import { findCommand } from '../security/inspection.js';
import { sendRequest } from '../security/operations.js';
import { WRITE_OPERATIONS } from '../security/writeOperations.js';
import { NOTIFICATION_ROWS } from './notificationTable.js';
import { SCENARIOS } from './scenarios.js';

const REQUEST_BUILDERS = { ...WRITE_OPERATIONS, ...SCENARIOS };

const buildRequest = async (name, subject) => {
  const [method, pattern] = name.split(' ');
  return { method, pattern, ...(await REQUEST_BUILDERS[name](subject)) };
};

// A new agent for each row, so that no row depends on the records of another.
const createSubject = async tenant => {
  const agent = await tenant.hire(randomUUID(), 'agent', {
    teamId: tenant.north.id,
  });
  return { ...tenant, agent, user: agent };
};

const listNotifications = async ({ pool }, excluded = []) => {
  const { rows } = await pool.query(
    'select id, user_id as "userId", code from notifications where id <> all ($1)',
    [excluded.map(({ id }) => id)],
  );
  return rows;
};

const formatNotification = ({ userId, code }, subject) =>
  `${Object.keys(subject).find(name => subject[name].id === userId)} ${code}`;

test.for(NOTIFICATION_ROWS)(
  '$name sent by $sender notifies exactly the recipients of its row',
  async ({ name, sender, expected }, { server, tenant }) => {
    const subject = await createSubject(tenant);
    const request = await buildRequest(name, subject);
    const earlier = await listNotifications(server);

    await accepted(sendRequest(subject[sender], request));

    const created = await listNotifications(server, earlier);
    expect(
      created.map(each => formatNotification(each, subject)).sort(),
    ).toEqual(expected);
  },
);

test('every command has a row', async ({ tenant }) => {
  const subject = await createSubject(tenant);
  const uncovered = new Set(commands);
  for (const name of new Set(NOTIFICATION_ROWS.map(row => row.name))) {
    uncovered.delete(findCommand(await buildRequest(name, subject)));
  }

  expect([...uncovered].map(command => command.name)).toEqual([]);
});
