import { isLead } from '@tidyround/domain/people/roles';
import { buildPatch } from '@tidyround/domain/records/mergeEdit';
import { addDays } from '@tidyround/domain/time/dates';
import { randomUUID } from 'node:crypto';
import { TODAY } from '../support/server.js';

const create = (entity, fieldsFor) => async scene => [
  { method: 'POST', entity },
  await fieldsFor(scene),
];

// Gives nothing when the device holds no such record.
const change =
  (entity, fieldsFor, method = 'PATCH') =>
  async scene => {
    const record = scene.any(entity);
    return (
      record && [
        { method, entity },
        { id: record.id, ...(await fieldsFor(scene, record)) },
      ]
    );
  };

const edit = (entity, valuesFor) =>
  change(entity, async (scene, record) =>
    buildPatch(record, await valuesFor(scene, record)),
  );

const move = (entity, statuses, extra) =>
  change(entity, ({ random }) => ({
    status: random.oneOf(statuses),
    ...extra,
  }));

const EVERYONES = [
  create('reports', async ({ text, photos, any }) => ({
    title: text,
    photoIds: await photos(),
    interventionId: any('interventions')?.id,
  })),
  edit('reports', ({ random, text }) => ({
    [random.oneOf(['title', 'body'])]: text,
  })),
  edit('reports', async ({ photos }, { photoIds }) => ({
    photoIds: [...photoIds.slice(1), ...(await photos())],
  })),
  create('interventions', ({ any }) => {
    const { id, date } = any('assignments') ?? {};
    return { assignmentId: id, date };
  }),
  create('interventions', ({ place, text }) => ({
    adHoc: true,
    ...place,
    description: text,
  })),
  move('interventions', ['in_progress', 'paused', 'done']),
  move('interventions', ['in_progress', 'paused', 'cancelled'], {
    cancelReason: 'No access',
  }),
  create('orders', ({ place, any }) => ({
    siteId: place.siteId,
    lines: [{ itemId: any('catalogue-items')?.id, qty: 2 }],
  })),
  change('orders', () => ({}), 'DELETE'),
  create('requests', ({ text }) => ({ type: 'incident', subject: text })),
  change('requests', ({ text }) => ({ comment: text })),
  change('appointments', (scene, { at }) => ({
    confirmed: true,
    confirmedFor: at,
  })),
  change('notifications', () => ({ read: true })),
];

const LEADS = [
  create('assignments', ({ place, random, agentId }) => ({
    ...place,
    agentIds: [agentId],
    date: addDays(TODAY, random.between(0, 1)),
    start: '08:00',
    end: '10:00',
    weeklyRepeat: random.chance(0.5),
  })),
  change('assignments', ({ random, agentId }, assignment) => ({
    ...buildPatch(assignment, { agentIds: [agentId] }),
    scope: random.oneOf(['day', 'following']),
    on: assignment.date,
    newId: randomUUID(),
  })),
  create('quality-checks', async ({ place, agentId, photos }) => ({
    ...place,
    agentId,
    date: TODAY,
    items: [{ label: 'Floors', rating: 4 }],
    photoIds: await photos(),
  })),
  edit('quality-checks', ({ agentId }) => ({ agentId })),
  edit('quality-checks', ({ text }) => ({ comment: text })),
  move('orders', ['approved', 'rejected'], { rejectReason: 'Ordered twice' }),
  move('requests', ['in_progress', 'resolved', 'closed']),
  create('appointments', ({ agentId }) => ({
    agentId,
    at: '2027-03-12T09:00:00Z',
    type: 'review',
  })),
  change('appointments', ({ text }) => ({ followUp: text })),
];

/** A `[command, fields]` that this device's user might tap now. Its rules may still refuse it. */
export const chooseAction = (device, { random, company }) => {
  const { person } = device;
  const action = random.oneOf(
    isLead(person) && random.chance(0.7) ? LEADS : EVERYONES,
  );
  return action({
    random,
    place: company.place,
    text: `Note ${random.between(1, 1e9)}`,
    agentId: random.oneOf([company.agent, company.colleague, company.outsider])
      .id,
    // Among the latest few, so that devices often meet on one record.
    any: entity => random.oneOf(device.records().all(entity).slice(-4)),
    photos: async () => (random.chance(0.2) ? [await device.takePhoto()] : []),
  });
};
