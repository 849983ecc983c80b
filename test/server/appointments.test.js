import { findClashes } from '@tidyround/domain/appointments/clashes';
import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { writeTransaction } from '../../server/db/transaction.js';
import { createCompany } from '../support/company.js';
import { test } from '../support/fixtures.js';
import {
  TOMORROW_AT_TWO,
  appointmentFields,
  book,
  noticesOf,
} from '../support/quality.js';
import { START } from '../support/server.js';

const CONFIRMATION = { confirmed: true, confirmedFor: TOMORROW_AT_TWO };
const MONDAY_AT_TEN = '2027-03-08T09:00:00.000Z';

test('a new appointment lasts 30 minutes and tells the agent, whose confirmation tells the organiser once', async ({
  company,
}) => {
  const { supervisor, agent } = company;
  const { id, ...booked } = await book(company, {
    confirmed: true,
    status: 'done',
  });
  expect(booked).toMatchObject({
    durationMin: 30,
    status: 'scheduled',
    confirmed: false,
    organiserId: supervisor.id,
  });
  expect(await agent.list('notifications')).toMatchObject([
    {
      category: 'appointment',
      targetId: id,
      body: 'Friday 5 March at 14:00. Please confirm it.',
    },
  ]);

  await agent.edit('appointments', id, CONFIRMATION);
  expect(await agent.edit('appointments', id, CONFIRMATION)).toMatchObject({
    confirmed: true,
  });
  expect(await noticesOf(supervisor)).toEqual(['Appointment confirmed']);
});

describe('an edit of a confirmed appointment', () => {
  let agent, isConfirmedAfter;

  test.beforeAll(async ({ server }) => {
    server.clock.set(START);
    const company = await createCompany(server);
    const { supervisor } = company;
    agent = company.agent;
    const { id } = await book(company);
    const staysConfirmed = async change => {
      await agent.edit('appointments', id, CONFIRMATION);
      return (await supervisor.edit('appointments', id, change)).confirmed;
    };

    isConfirmedAfter = {
      details: await staysConfirmed({
        notes: 'Bring your badge',
        type: 'review',
      }),
      place: await staysConfirmed({ place: 'Depot' }),
      time: await staysConfirmed({ at: MONDAY_AT_TEN }),
    };
  });

  test('clears the confirmation only for a new time or place', () => {
    expect(isConfirmedAfter).toEqual({
      details: true,
      place: false,
      time: false,
    });
  });

  test('tells the agent which kind of change it is', async () => {
    expect(await noticesOf(agent)).toEqual([
      'New appointment',
      'Appointment details updated',
      'Appointment changed',
      'Appointment changed',
    ]);
  });
});

test('a confirmation made for the old time does not count', async ({
  company,
}) => {
  const { id } = await book(company);
  await company.supervisor.edit('appointments', id, { at: MONDAY_AT_TEN });

  expect(
    await company.agent.patch(`/appointments/${id}`, CONFIRMATION),
  ).toMatchObject({
    status: 409,
    body: { current: { at: MONDAY_AT_TEN, confirmed: false } },
  });
});

test('asking for another time tells the organiser, and moving the appointment answers it', async ({
  company,
}) => {
  const { supervisor, agent } = company;
  const { id } = await book(company);
  const request = { timeRequest: 'Any morning', insteadOf: TOMORROW_AT_TWO };

  expect(await agent.edit('appointments', id, request)).toMatchObject({
    timeRequest: 'Any morning',
  });
  expect(await noticesOf(supervisor)).toEqual(['Another time requested']);
  expect(
    await supervisor.edit('appointments', id, { at: MONDAY_AT_TEN }),
  ).toMatchObject({ timeRequest: null });
});

test('done needs an outcome, and nothing that comes later undoes it', async ({
  company,
}) => {
  const { supervisor, agent } = company;
  const path = `/appointments/${(await book(company)).id}`;
  const noOutcome = {
    status: 400,
    body: { error: { fields: { outcome: 'required' } } },
  };

  expect(await supervisor.patch(path, { status: 'done' })).toMatchObject(
    noOutcome,
  );
  expect(
    await supervisor.patch(path, { status: 'done', outcome: '  ' }),
  ).toMatchObject(noOutcome);
  expect(
    (await supervisor.patch(path, { status: 'done', outcome: 'Passed' }))
      .status,
  ).toBe(200);
  expect(await supervisor.patch(path, { outcome: '' })).toMatchObject(
    noOutcome,
  );
  for (const late of [
    { status: 'cancelled' },
    { status: 'scheduled' },
    { at: MONDAY_AT_TEN },
  ]) {
    expect((await supervisor.patch(path, late)).status).toBe(409);
  }
  expect(await agent.read(path)).toMatchObject({
    status: 'done',
    outcome: 'Passed',
  });
});

test('cancelling tells the agent, who can no longer confirm', async ({
  company,
}) => {
  const { supervisor, agent } = company;
  const { id } = await book(company);
  await supervisor.edit('appointments', id, { status: 'cancelled' });

  expect(await noticesOf(agent)).toEqual([
    'New appointment',
    'Appointment cancelled',
  ]);
  expect((await agent.patch(`/appointments/${id}`, CONFIRMATION)).status).toBe(
    409,
  );
});

test('bad input is refused under its field', async ({ company }) => {
  const cases = [
    [{ at: 'tomorrow' }, { at: 'invalid' }],
    [{ at: '0001-01-01T00:00:00Z' }, { at: 'out_of_range' }],
    [{ type: 'party' }, { type: 'invalid' }],
    [{ durationMin: 0 }, { durationMin: 'out_of_range' }],
    [{ agentId: null }, { agentId: 'required' }],
    [{ agentId: company.outsider.id }, { agentId: 'not_in_team' }],
    [
      { checkId: randomUUID(), previousId: randomUUID() },
      { checkId: 'unknown', previousId: 'unknown' },
    ],
  ];
  for (const [input, fields] of cases) {
    const { body } = await company.supervisor.post(
      '/appointments',
      appointmentFields(company, input),
    );
    expect(body.error.fields).toEqual(fields);
  }
});

test('only the agent answers, and only their leads run it', async ({
  server,
  company,
}) => {
  const { supervisor, otherSupervisor, agent, colleague } = company;
  const path = `/appointments/${(await book(company)).id}`;
  const answers = await Promise.all([
    agent.post('/appointments', appointmentFields(company)),
    agent.patch(path, { at: MONDAY_AT_TEN }),
    agent.patch(path, { status: 'cancelled' }),
    agent.patch(path, { followUp: 'All fine' }),
    supervisor.patch(path, CONFIRMATION),
    agent.patch(path, { ...CONFIRMATION, outcome: 'Passed' }),
    colleague.patch(path, CONFIRMATION),
    otherSupervisor.patch(path, { status: 'cancelled' }),
  ]);
  expect(answers.map(({ status }) => status)).toEqual([
    403, 403, 403, 403, 403, 400, 404, 404,
  ]);

  const inDatabase = db =>
    db.query(`update appointments set outcome = 'Passed'`);
  await expect(
    writeTransaction(server.pool, [agent], inDatabase),
  ).rejects.toThrow('agents_only_answer');
});

test('a clash names the agent’s night shift and appointment, but not slots that only touch', async ({
  company,
  deviceOf,
}) => {
  const night = await company.plan({
    start: '22:00',
    end: '06:15',
    endsNextDay: true,
  });
  await company.plan({ date: '2027-03-05', start: '07:00', end: '09:00' });
  await company.plan({
    date: '2027-03-05',
    start: '06:00',
    agentIds: [company.colleague.id],
  });
  const overlapping = await book(company, { at: '2027-03-05T05:45:00Z' });
  await book(company, { at: '2027-03-05T04:30:00Z' });
  const sixToSeven = await book(company, {
    at: '2027-03-05T05:00:00Z',
    durationMin: 60,
  });

  const records = (await deviceOf(company.supervisor)).records();
  expect(
    findClashes(sixToSeven, { records, timeZone: 'Europe/Paris' }),
  ).toMatchObject({
    visits: [{ assignment: { id: night.id } }],
    appointments: [{ id: overlapping.id }],
  });
});
