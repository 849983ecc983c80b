import { closeAppointment } from '@tidyround/domain/appointments/followUp';
import {
  createAppointment,
  editAppointment,
} from '@tidyround/domain/appointments/scheduling';
import { buildFollowUpMove } from '@tidyround/domain/quality/followUpMove';
import { listPreviousDays } from '@tidyround/domain/requests/absences';
import {
  buildReturnFields,
  findReturnableVisits,
} from '@tidyround/domain/requests/coverReturn';
import {
  createRequest,
  withdrawRequest,
} from '@tidyround/domain/requests/filing';
import {
  buildTransitions,
  moveRequest,
} from '@tidyround/domain/requests/processing';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { TIME_ZONE } from '../support/company.js';
import { offline, online } from '../support/device.js';
import { test } from '../support/fixtures.js';
import { appointmentFields, book, inspect } from '../support/quality.js';

const LEAVE = {
  type: 'absence',
  subject: 'Leave',
  firstDay: '2027-03-08',
  lastDay: '2027-03-10',
};

const drainQueue = async device => {
  await device.connect(online);
  await device.until(() => device.outbox().waitingCount === 0);
};

test('the notifications of one batch are dated in the order of its writes', async ({
  company,
  deviceOf,
}) => {
  const device = await deviceOf(company.supervisor);
  const { submit } = device.userSession();
  device.network = offline;
  const id = await submit(createAppointment, appointmentFields(company));
  await submit(editAppointment, { id, at: '2027-03-08T09:00:00.000Z' });
  await submit(editAppointment, { id, at: '2027-03-09T09:00:00.000Z' });
  await submit(closeAppointment, { id, status: 'cancelled' });

  await drainQueue(device);

  const notifications = await company.agent.list('notifications');
  const firstTime = Date.parse(notifications[0].createdAt);
  expect(
    notifications.map(({ code, createdAt }) => [
      code,
      Date.parse(createdAt) - firstTime,
    ]),
  ).toEqual([
    ['appointment.new', 0],
    ['appointment.moved', 1],
    ['appointment.moved', 2],
    ['appointment.cancelled', 3],
  ]);
});

test('accepting and closing a leave that was refused meanwhile are both held back', async ({
  company: { agent, supervisor, manager },
  deviceOf,
}) => {
  const { id } = await agent.create('requests', LEAVE);
  await supervisor.edit('requests', id, { status: 'in_progress' });
  const device = await deviceOf(supervisor);
  device.network = offline;
  for (const state of ['accepted', 'closed']) {
    const [fields] = buildTransitions(
      device.records().get('requests', id),
      state,
      'Enjoy it',
    );
    await device.userSession().submit(moveRequest, fields);
  }
  const { history } = await manager.edit('requests', id, {
    status: 'resolved',
    outcome: 'refused',
  });

  await drainQueue(device);

  expect(device.outbox().refused.map(({ error }) => error.reason)).toEqual([
    'absence_refused',
    'absence_refused',
  ]);
  expect((await agent.read(`/requests/${id}`)).history).toEqual(history);
});

test('a request that is filed and withdrawn offline leaves no photo to upload', async ({
  company,
  deviceOf,
}) => {
  const device = await deviceOf(company.agent);
  const { submit } = device.userSession();
  device.network = offline;
  const id = await submit(createRequest, {
    ...LEAVE,
    photoId: await device.takePhoto(),
  });
  await submit(withdrawRequest, { id });

  await drainQueue(device);

  expect(device.state().outbox.photos).toEqual([]);
});

/** Covers the daily visits of a leave from 8 to 10 March, then ends the leave on the 9th. */
const shortenCoveredLeave = async ({ plan, supervisor, agent, colleague }) => {
  const series = await plan({ weeklyRepeat: true, weekdays: [1, 2, 3] });
  const { id } = await supervisor.create('requests', {
    ...LEAVE,
    onBehalfOf: agent.id,
    outcome: 'accepted',
  });
  for (const on of ['2027-03-08', '2027-03-09', '2027-03-10']) {
    await supervisor.edit('assignments', series.id, {
      scope: 'day',
      on,
      newId: randomUUID(),
      agentIds: [colleague.id],
    });
  }
  return supervisor.edit('requests', id, { lastDay: '2027-03-09' });
};

test('a shortened absence keeps the days first asked for', async ({
  company,
}) => {
  const request = await shortenCoveredLeave(company);

  expect(listPreviousDays(request)).toEqual([
    { firstDay: '2027-03-08', lastDay: '2027-03-10' },
  ]);
});

test('a shortened absence offers back the covered visits that it has freed', async ({
  server,
  company,
  deviceOf,
}) => {
  const { supervisor, agent } = company;
  const request = await shortenCoveredLeave(company);
  const records = (await deviceOf(supervisor)).records();

  const visits = findReturnableVisits(request, {
    records,
    now: server.clock.now(),
    timeZone: TIME_ZONE,
  });

  expect(visits.map(visit => buildReturnFields(visit, agent.id))).toMatchObject(
    [{ on: '2027-03-10', agentIds: [agent.id] }],
  );
});

test('a check’s rework and appointment can follow it to another agent', async ({
  company,
  deviceOf,
}) => {
  const { supervisor, agent, colleague, place } = company;
  const { id: checkId } = await inspect(company);
  await supervisor.create('interventions', {
    ...place,
    checkId,
    description: 'Washrooms 3/5',
    agentIds: [agent.id],
  });
  await book(company, { checkId });
  const check = await supervisor.edit('quality-checks', checkId, {
    agentId: colleague.id,
  });
  const device = await deviceOf(supervisor);

  await device
    .userSession()
    .submitAll(buildFollowUpMove(device.records(), check));
  await drainQueue(device);

  expect(await agent.list('interventions')).toEqual([]);
  expect(await agent.list('appointments')).toMatchObject([
    { status: 'cancelled' },
  ]);
  expect(await colleague.list('interventions')).toMatchObject([{ checkId }]);
  expect(await colleague.list('appointments')).toMatchObject([
    { checkId, status: 'scheduled' },
  ]);
});
