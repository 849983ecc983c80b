import { randomUUID } from 'node:crypto';
import { book, rated } from '../../support/quality.js';
import {
  buildBody,
  createRecord,
  moveToNewSite,
} from '../security/factories.js';

const buildPatch = (entity, getBody) => async subject => ({
  id: (await createRecord(entity, subject)).id,
  body: await getBody(subject),
});

const buildPlannedClosure = async subject => {
  const body = await buildBody('closures', subject);
  const [siteId] = body.siteIds;
  await createRecord('assignments', subject, {
    siteId,
    sectorId: siteId,
    weeklyRepeat: true,
  });
  return body;
};

/** Requests that notify other people than their command's request in WRITE_OPERATIONS. */
export const SCENARIOS = {
  'PATCH /users/:id team': async subject => {
    const { user, supervisor, south } = subject;
    const request = await createRecord('requests', subject);
    await supervisor.edit('requests', request.id, { status: 'in_progress' });
    await book(subject);
    return { id: user.id, body: { teamId: south.id } };
  },

  'POST /closures planned': async subject => ({
    body: await buildPlannedClosure(subject),
  }),
  'DELETE /closures/:id planned': async subject => {
    const body = await buildPlannedClosure(subject);
    return { id: (await subject.admin.create('closures', body)).id };
  },
  'POST /handovers colleague': async subject => {
    await createRecord('assignments', subject, { weeklyRepeat: true });
    return {
      body: await buildBody('handovers', subject, {
        toUserId: subject.colleague.id,
      }),
    };
  },
  'PATCH /assignments/:id move': buildPatch('assignments', () => ({
    date: '2027-03-05',
  })),
  'PATCH /assignments/:id replace': buildPatch(
    'assignments',
    ({ colleague }) => ({ agentIds: [colleague.id] }),
  ),

  'PATCH /interventions/:id rework': async subject => {
    const { admin, user, place } = subject;
    const { id } = await admin.create('interventions', {
      ...place,
      description: 'Mop the hall again',
      agentIds: [user.id],
      checkId: (await createRecord('quality-checks', subject)).id,
    });
    await user.edit('interventions', id, { status: 'in_progress' });
    return { id, body: { status: 'done' } };
  },

  'PATCH /quality-checks/:id photos': buildPatch('quality-checks', () => ({
    photoIds: [randomUUID()],
  })),
  'PATCH /quality-checks/:id site': buildPatch(
    'quality-checks',
    async subject => (await moveToNewSite(subject)).place,
  ),
  'PATCH /quality-checks/:id date': buildPatch('quality-checks', () => ({
    date: '2027-03-03',
  })),
  'PATCH /quality-checks/:id ratings': buildPatch('quality-checks', () => ({
    items: rated(5, 5),
  })),
  'PATCH /quality-checks/:id agent': buildPatch(
    'quality-checks',
    ({ colleague }) => ({ agentId: colleague.id }),
  ),

  'PATCH /appointments/:id notes': buildPatch('appointments', () => ({
    notes: 'Bring your badge',
  })),
  'PATCH /appointments/:id outcome': buildPatch('appointments', () => ({
    status: 'done',
    outcome: 'Trained',
  })),
  'PATCH /appointments/:id due-date': buildPatch('appointments', () => ({
    followUpDue: '2027-03-12',
  })),

  'PATCH /orders/:id reject': buildPatch('orders', () => ({
    status: 'rejected',
    rejectReason: 'In stock',
  })),

  'PATCH /requests/:id accept': async subject => {
    const { id } = await createRecord('requests', subject);
    await subject.manager.edit('requests', id, { status: 'in_progress' });
    return { id, body: { status: 'resolved', outcome: 'accepted' } };
  },
  'PATCH /requests/:id shorten': async ({ admin, user }) => {
    const { id } = await admin.create('requests', {
      type: 'absence',
      subject: 'Leave',
      firstDay: '2027-04-01',
      lastDay: '2027-04-09',
      onBehalfOf: user.id,
      outcome: 'accepted',
    });
    return { id, body: { lastDay: '2027-04-02' } };
  },
};
