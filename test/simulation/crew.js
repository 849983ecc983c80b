import { getVisitIntervention } from '@tidyround/domain/interventions/visitInterventions';
import {
  STEP_STATUSES,
  buildStepWrite,
  getSteps,
} from '@tidyround/domain/interventions/steps';
import { findVisit } from '@tidyround/domain/planning/visits';
import { addDays } from '@tidyround/domain/time/dates';
import { dateAt, instantOf } from '@tidyround/domain/time/zone';
import assert from 'node:assert/strict';
import { TIME_ZONE } from '../support/company.js';
import { activateUser } from './devices.js';
import { heal } from './faults.js';
import { recordSavedWrites } from './witness.js';
import { START_HOURS, generateDay } from './workModel.js';

const WRONG_CLOCK_MS = 60_000;

const STEPS_BY_ACTION = {
  work: ['start', 'resume'],
  break: ['pause'],
  leave: ['complete', 'finish'],
};

/** Hires two agents for a site of their own, whose records no random action touches. */
export const hireCrew = async ({ manager, north, hire }) => {
  const site = await manager.create('sites', { name: 'Town Library' });
  const sector = await manager.create('sectors', {
    siteId: site.id,
    name: 'Reading room',
  });
  const people = await Promise.all(
    ['Rita Mendes', 'Pavel Horak'].map(name =>
      hire(name, 'agent', { teamId: north.id }),
    ),
  );
  return { people, siteId: site.id, sectorId: sector.id };
};

const formatHour = hour => `${String(hour).padStart(2, '0')}:00`;

/** Plans the crew's visits for tomorrow, and returns that work day. */
export const planWorkDay = async ({ server, company, crew, random }) => {
  const date = addDays(dateAt(server.clock.now(), TIME_ZONE), 1);
  const agentIds = crew.people.map(({ id }) => id);
  const assignmentIds = new Map();
  for (const startHour of START_HOURS) {
    const { siteId, sectorId } = crew;
    const start = formatHour(startHour);
    const end = formatHour(startHour + 2);
    const fields = { siteId, sectorId, agentIds, date, start, end };
    assignmentIds.set(startHour, (await company.plan(fields)).id);
  }
  const pendingActions = generateDay(random, agentIds);
  return { date, assignmentIds, pendingActions, pastActions: [] };
};

/** Taps the button for `action`, or else one that leads to it. Returns whether it was the former. */
const tapButton = async (device, action, { date, assignmentIds }, world) => {
  const context = {
    records: device.records(),
    actor: device.person,
    now: device.userSession().now(),
    timeZone: TIME_ZONE,
  };
  const assignmentId = assignmentIds.get(action.startHour);
  const visit = findVisit(context.records, assignmentId, date);
  const intervention = visit && getVisitIntervention(visit, context);
  const offeredSteps = visit ? getSteps(intervention, context) : [];
  const intendedStep = STEPS_BY_ACTION[action.type].find(step =>
    offeredSteps.includes(step),
  );
  const step =
    intendedStep ??
    offeredSteps.find(offered => !STEPS_BY_ACTION.leave.includes(offered));
  if (!step) {
    // A wrong clock, or a failed first pull after a sign-in, hides "Start" until the next sync.
    await heal(device, world);
    return false;
  }
  await device.submit(
    ...buildStepWrite(intervention, STEP_STATUSES[step], context),
  );
  recordSavedWrites(device);
  return step === intendedStep;
};

const hasWrongClock = device =>
  Math.abs(device.clockErrorMs + device.state().device.clockOffset) >
  WRONG_CLOCK_MS;

// A device that missed the other device's taps needs a Start before it offers Pause.
const MAX_TAPS_PER_ACTION = 4;

const recordAction = async (device, action, workDay, world) => {
  for (let count = 0; count < MAX_TAPS_PER_ACTION; count++) {
    if (await tapButton(device, action, workDay, world)) return;
  }
  assert.fail(`No button records ${JSON.stringify(action)}`);
};

/** Moves the clock to the day's next action, and taps it on one of that person's devices. */
export const runNextAction = async (workDay, devices, world) => {
  const { server, random, crew } = world;
  const action = workDay.pendingActions.shift();
  const midnightMs = Date.parse(instantOf(workDay.date, '00:00', TIME_ZONE));
  const elapsedMin = (Date.parse(server.clock.now()) - midnightMs) / 60_000;
  server.clock.advance(Math.max(1, action.minute - elapsedMin));

  const person = crew.people.find(({ id }) => id === action.userId);
  const device = random.oneOf(devices.filter(({ getUser }) => getUser(person)));
  device.loss = random.oneOf([0, 1]);
  device.disk.isFull = false;
  device.onStep = () => {};
  if (device.isDead) await device.revive();
  // A sign-in that a restore has ended is found out, and renewed, before the tap.
  if (
    (device.loss === 0 && device.hasEndedSignIn) ||
    !(await activateUser(device, person))
  )
    await heal(device, world, person);

  workDay.pastActions.push({
    ...action,
    timeMs: Date.parse(server.clock.now()),
    hasWrongClock: hasWrongClock(device),
  });
  if (!action.isForgotten) await recordAction(device, action, workDay, world);
  await device.sync();
};
