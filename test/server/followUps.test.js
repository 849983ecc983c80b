import { buildFollowUpToggle } from '@tidyround/domain/appointments/followUp';
import { expect } from 'vitest';
import { dueFollowUps } from '../../server/jobs/dueFollowUps.js';
import { test } from '../support/fixtures.js';
import { appointmentFields, book, noticesOf } from '../support/quality.js';
import { START } from '../support/server.js';

const holdWithFollowUp = async company =>
  company.supervisor.edit('appointments', (await book(company)).id, {
    status: 'done',
    outcome: 'Agreed',
    followUp: 'Check arrival times',
    followUpDue: '2027-03-10',
  });

const runJobAt = (server, instant) => {
  server.clock.set(instant);
  return dueFollowUps.run(server.context);
};

test('notes are signed and append in the order they were written, however late they arrive', async ({
  server,
  company,
}) => {
  const { manager, supervisor, agent } = company;
  const { id } = await book(company);
  server.clock.set('2027-03-06T09:00:00Z');
  await manager.edit('appointments', id, {
    followUp: 'Second',
    followUpDue: '2027-03-10',
  });
  await supervisor.edit('appointments', id, {
    followUp: 'First',
    updatedAt: '2027-03-05T14:00:00Z',
  });

  expect(await agent.read(`/appointments/${id}`)).toMatchObject({
    followUp: 'Second',
    followUpDue: '2027-03-10',
    followUpNotes: [
      { text: 'First', by: supervisor.id, at: '2027-03-05T14:00:00.000Z' },
      { text: 'Second', by: manager.id },
    ],
  });
  const blank = await supervisor.patch(`/appointments/${id}`, {
    followUp: ' ',
  });
  expect(blank.body.error.fields).toEqual({ followUp: 'required' });
});

test('the organiser is told once, on the morning of each due date', async ({
  server,
  company,
}) => {
  const { supervisor } = company;
  const { id, updatedAt } = await holdWithFollowUp(company);
  const toldBy = async instant => {
    await runJobAt(server, instant);
    return noticesOf(supervisor);
  };

  expect(await toldBy('2027-03-09T20:00:00Z')).toEqual([]);
  expect(await toldBy('2027-03-10T05:45:00Z')).toEqual([]);
  expect(await toldBy('2027-03-10T06:00:00Z')).toEqual(['Follow-up due']);
  expect(await toldBy('2027-03-11T09:00:00Z')).toHaveLength(1);
  expect(await supervisor.read(`/appointments/${id}`)).toMatchObject({
    updatedAt,
  });

  await supervisor.edit('appointments', id, { followUpDone: true });
  await supervisor.edit('appointments', id, {
    followUp: 'Once more',
    followUpDue: '2027-03-17',
  });
  expect(await toldBy('2027-03-18T09:00:00Z')).toHaveLength(2);
});

test('after a change of team the new supervisor is told instead', async ({
  server,
  company,
}) => {
  const { manager, supervisor, otherSupervisor, agent, south } = company;
  await holdWithFollowUp(company);
  await manager.edit('users', agent.id, { teamId: south.id });
  await runJobAt(server, '2027-03-10T09:00:00Z');

  expect(await noticesOf(supervisor)).toEqual([
    'Appointment passed to someone else',
  ]);
  expect(await noticesOf(otherSupervisor)).toEqual([
    'Appointment passed to you',
    'Follow-up due',
  ]);
});

test('an open follow-up stays on devices for months, and a ticked one neither stays nor notifies', async ({
  server,
  company,
  deviceOf,
}) => {
  const { supervisor } = company;
  const open = await holdWithFollowUp(company);
  const ticked = await holdWithFollowUp(company);
  await supervisor.edit('appointments', ticked.id, { followUpDone: true });
  await runJobAt(server, '2027-07-01T09:00:00Z');

  const records = (await deviceOf(supervisor)).records();
  expect(records.all('appointments')).toMatchObject([{ id: open.id }]);
  expect(records.all('notifications')).toMatchObject([{ targetId: open.id }]);
});

test('notes that arrive after the agent was erased are refused', async ({
  company,
}) => {
  const { manager, supervisor, agent } = company;
  const { id } = await holdWithFollowUp(company);
  const request = await agent.create('deletion-requests');
  await manager.edit('deletion-requests', request.id, { status: 'done' });

  await supervisor.patch(`/appointments/${id}`, {
    followUp: 'Written offline',
  });
  await supervisor.post(
    '/appointments',
    appointmentFields(company, { notes: 'Booked offline' }),
  );
  expect(await manager.list('appointments')).toMatchObject([
    { id, followUp: null, followUpNotes: [] },
  ]);
});

test('a completion queued offline does not close a follow-up that was set later', async ({
  company,
}) => {
  const { supervisor, manager } = company;
  const { id } = await book(company);
  const original = await supervisor.edit('appointments', id, {
    followUpDue: '2027-03-08',
  });
  const queuedToggle = { ...buildFollowUpToggle(original), updatedAt: START };
  await manager.edit('appointments', id, { followUpDue: '2027-03-22' });
  await supervisor.patch(`/appointments/${id}`, queuedToggle);

  expect(await manager.read(`/appointments/${id}`)).toMatchObject({
    followUpDue: '2027-03-22',
    followUpDone: false,
  });
});
