import { getCommand } from '@tidyround/domain/commands/registry';
import { isLead, isManager } from '@tidyround/domain/people/roles';
import { buildPatch } from '@tidyround/domain/records/mergeEdit';
import { buildSharingBody } from '@tidyround/domain/sharing/content';
import { addDays, addMinutes } from '@tidyround/domain/time/dates';
import { dateAt } from '@tidyround/domain/time/zone';
import { randomUUID } from 'node:crypto';
import { TIME_ZONE } from '../support/company.js';
import { ANNOUNCING_ACTIONS, READING_ACTIONS } from './announcements.js';
import { COMPLAINT_ACTIONS } from './complaints.js';
import { PLAN_ACTIONS, answerAnyCover } from './planChanges.js';

const create = (commandName, fieldsFor) => async scene => [
  getCommand(commandName),
  await fieldsFor(scene),
];

// Gives nothing when the device holds no such record.
const change = (commandName, fieldsFor) => async scene => {
  const command = getCommand(commandName);
  const record = scene.any(command.entity);
  return (
    record && [command, { id: record.id, ...(await fieldsFor(scene, record)) }]
  );
};

const edit = (commandName, valuesFor) =>
  change(commandName, async (scene, record) =>
    buildPatch(record, await valuesFor(scene, record)),
  );

const move = (commandName, statuses, extra) =>
  change(commandName, ({ random }) => ({
    status: random.oneOf(statuses),
    ...extra,
  }));

const toggleSharing = commandName =>
  change(commandName, (scene, record) =>
    buildSharingBody(
      getCommand(commandName).entity,
      record,
      !record.sharedWithClient,
    ),
  );

const EVERYONES = [
  answerAnyCover,
  ...READING_ACTIONS,
  create('createReport', async ({ random, text, photos, any }) => ({
    title: text,
    photoIds: await photos(),
    interventionId: random.chance(0.7) ? any('interventions')?.id : undefined,
  })),
  edit('editReport', ({ random, text }) => ({
    [random.oneOf(['title', 'body'])]: text,
  })),
  edit('editReport', async ({ photos }, { photoIds }) => ({
    photoIds: [...photoIds.slice(1), ...(await photos())],
  })),
  create('startVisit', ({ any }) => {
    const { id, date } = any('assignments') ?? {};
    return { assignmentId: id, date };
  }),
  create('cancelVisit', ({ any }) => {
    const { id, date } = any('assignments') ?? {};
    return {
      assignmentId: id,
      date,
      status: 'cancelled',
      cancelReason: 'No access',
    };
  }),
  create('createAdHoc', ({ place, text }) => ({
    adHoc: true,
    ...place,
    description: text,
  })),
  move('changeStatus', ['in_progress', 'paused', 'done']),
  move('changeStatus', ['in_progress', 'paused', 'cancelled'], {
    cancelReason: 'No access',
  }),
  create('createOrder', ({ place, any }) => ({
    siteId: place.siteId,
    lines: [{ itemId: any('catalogue-items')?.id, qty: 2 }],
  })),
  change('deleteOrder', () => ({})),
  create('createRequest', ({ text }) => ({ type: 'incident', subject: text })),
  change('commentOnRequest', ({ text }) => ({ comment: text })),
  change('confirmAppointment', (scene, { at }) => ({
    confirmed: true,
    confirmedFor: at,
  })),
  change('withdrawRequest', () => ({})),
  change('askAnotherTime', ({ text }, { at }) => ({
    timeRequest: text,
    insteadOf: at,
  })),
  change('markRead', () => ({ read: true })),
];

const LEADS = [
  ...PLAN_ACTIONS,
  ...COMPLAINT_ACTIONS,
  ...ANNOUNCING_ACTIONS,
  create('createAssignment', ({ place, random, agentId, today }) => ({
    ...place,
    agentIds: [agentId],
    date: addDays(today, random.between(0, 1)),
    start: '08:00',
    end: '10:00',
    weeklyRepeat: random.chance(0.5),
  })),
  change('editAssignment', ({ random, agentId }, assignment) => ({
    ...buildPatch(assignment, { agentIds: [agentId] }),
    scope: random.oneOf(['day', 'following']),
    on: assignment.date,
    newId: randomUUID(),
  })),
  change('acceptHours', () => ({ reviewed: true })),
  change('correctHours', ({ random, text, now }) => ({
    startedAt: addMinutes(now, -random.between(30, 90)),
    endedAt: addMinutes(now, -5),
    breakMin: random.oneOf([0, 10]),
    reason: text,
  })),
  create('createCheck', async ({ place, agentId, photos, today }) => ({
    ...place,
    agentId,
    date: today,
    items: [{ label: 'Floors', rating: 4 }],
    photoIds: await photos(),
  })),
  edit('editCheck', ({ agentId }) => ({ agentId })),
  edit('editCheck', ({ text }) => ({ comment: text })),
  change('voidCheck', ({ text }) => ({ voided: true, voidReason: text })),
  ...['shareReport', 'shareCheck', 'shareComplaint', 'shareAdHoc'].map(
    toggleSharing,
  ),
  move('decideOrder', ['approved', 'rejected'], {
    rejectReason: 'Ordered twice',
  }),
  move('moveRequest', ['in_progress', 'resolved', 'closed']),
  create('createAppointment', ({ agentId }) => ({
    agentId,
    at: '2027-03-12T09:00:00Z',
    type: 'review',
  })),
  change('keepAppointmentTime', ({ text }, { at }) => ({
    timeReply: text,
    keptAt: at,
  })),
  change('addFollowUp', ({ text }) => ({ followUp: text })),
];

const CONTRACT_ACTIONS = [
  create('createWorkContract', ({ random, agentId, today }) => ({
    userId: agentId,
    from: addDays(today, random.between(0, 2)),
    weeklyMin: 1200,
  })),
  edit('editWorkContract', ({ random }) => ({
    weeklyMin: random.between(0, 2100),
  })),
  change('deleteWorkContract', () => ({})),
  create('createSiteContract', ({ random, place, today }) => ({
    siteId: place.siteId,
    from: addDays(today, random.between(0, 2)),
    soldMinPerMonth: 5100,
    monthlyPriceCents: 212_500,
    hourlyCostCents: 2100,
  })),
  edit('editSiteContract', ({ random }) => ({
    hourlyCostCents: random.between(1500, 2500),
  })),
  change('deleteSiteContract', () => ({})),
  edit('editOrganization', ({ random }) => ({
    travelGapMin: random.between(0, 60),
  })),
];

const chooseActions = (person, random) => {
  if (isManager(person) && random.chance(0.3)) return CONTRACT_ACTIONS;
  return isLead(person) && random.chance(0.7) ? LEADS : EVERYONES;
};

/** A `[command, fields]` that this device's user might tap now. Its rules may still refuse it. */
export const chooseAction = (device, { random, company, crew, server }) => {
  const action = random.oneOf(chooseActions(device.person, random));
  return action({
    random,
    place: company.place,
    now: server.clock.now(),
    today: dateAt(server.clock.now(), TIME_ZONE),
    text: `Note ${random.between(1, 1e9)}`,
    agentId: random.oneOf([company.agent, company.colleague, company.outsider])
      .id,
    // Among the latest few, so that devices often meet on one record.
    any: entity =>
      random.oneOf(
        device
          .records()
          .all(entity)
          .filter(({ siteId }) => siteId !== crew.siteId)
          .slice(-4),
      ),
    photos: async () => (random.chance(0.2) ? [await device.takePhoto()] : []),
  });
};
