import { randomUUID } from 'node:crypto';
import { csv } from '../../support/imports.js';
import { TOMORROW_AT_TWO } from '../../support/quality.js';
import { TODAY } from '../../support/server.js';
import {
  RECORD_TEXT,
  buildBody,
  createJpeg,
  createPendingPhoto,
  createRecord,
} from './factories.js';

const buildPost = entity => async subject => ({
  body: await buildBody(entity, subject),
});

const buildPatch = (entity, body) => async subject => ({
  id: (await createRecord(entity, subject)).id,
  body,
});

const buildDelete = entity => buildPatch(entity, undefined);

const buildRename = entity => buildPatch(entity, { name: 'Renamed' });

const buildAdHocBody = ({ place, user }) => ({
  id: randomUUID(),
  ...place,
  adHoc: true,
  description: RECORD_TEXT,
  agentIds: [user.id],
});

const buildRequestOnBehalf = fields => async subject => ({
  body: await buildBody('requests', subject, {
    onBehalfOf: subject.user.id,
    ...fields,
  }),
});

const buildAnnouncement = fields => ({
  body: { text: RECORD_TEXT, until: '2027-03-31', ...fields },
});

const SHARED = { sharedWithClient: true };

export const WRITE_OPERATIONS = {
  'PATCH /organizations/:id': buildRename('organizations'),
  'POST /logo': async () => ({ body: {}, file: await createJpeg() }),
  'DELETE /logo': () => ({}),
  'POST /users': buildPost('users'),
  'PATCH /users/:id locale': buildPatch('users', { locale: 'en' }),
  'PATCH /users/:id pushTokens': buildPatch('users', { pushTokens: ['abc'] }),
  'PATCH /users/:id phone': buildPatch('users', { phone: '06 39 98 00 09' }),
  'PATCH /users/:id lastDay': buildPatch('users', { lastDay: '2028-06-30' }),
  'PATCH /users/:id role': buildPatch('users', { role: 'manager' }),
  'POST /users/:id/reset-password': ({ user }) => ({ id: user.id }),
  'POST /deletion-requests': buildPost('deletion-requests'),
  'PATCH /deletion-requests/:id': buildPatch('deletion-requests', {
    status: 'done',
  }),
  'DELETE /deletion-requests/:id': async ({ user }) => ({
    id: (await user.create('deletion-requests')).id,
  }),
  'POST /mentions/search': () => ({ body: { text: 'Zenobia' } }),
  'POST /mentions/replace': async subject => {
    const { id } = await createRecord('reports', subject, { title: 'Zenobia' });
    return {
      body: { text: 'Zenobia', records: [{ entity: 'reports', id }] },
      hasContent: ({ count }) => count === 1,
    };
  },
  'POST /preferences': () => ({ body: { theme: 'dark' } }),
  'PATCH /preferences/:id': buildPatch('preferences', {
    notifyCategories: { order: true },
  }),
  'PATCH /notifications/:id': buildPatch('notifications', { read: true }),

  'POST /teams': buildPost('teams'),
  'PATCH /teams/:id': buildRename('teams'),
  'POST /sites': buildPost('sites'),
  'PATCH /sites/:id': buildRename('sites'),
  'POST /sectors': buildPost('sectors'),
  'PATCH /sectors/:id': buildRename('sectors'),
  'POST /site-instructions': buildPost('site-instructions'),
  'PATCH /site-instructions/:id': buildPatch('site-instructions', {
    text: 'Code 4711',
  }),
  'POST /instruction-reads': buildPost('instruction-reads'),
  'POST /announcements site': buildPost('announcements'),
  'POST /announcements team': ({ user, north }) =>
    buildAnnouncement({ teamId: user.teamId ?? north.id }),
  'POST /announcements everyone': () => buildAnnouncement(),
  'PATCH /announcements/:id': buildPatch('announcements', { active: false }),
  'POST /announcement-reads': buildPost('announcement-reads'),
  'POST /payroll-approvals': buildPost('payroll-approvals'),
  'POST /payroll-periods': buildPost('payroll-periods'),
  'PATCH /payroll-periods/:id': buildPatch('payroll-periods', {
    status: 'open',
    reason: RECORD_TEXT,
  }),
  'POST /work-contracts': buildPost('work-contracts'),
  'PATCH /work-contracts/:id': buildPatch('work-contracts', { weeklyMin: 900 }),
  'DELETE /work-contracts/:id': buildDelete('work-contracts'),
  'POST /site-contracts': buildPost('site-contracts'),
  'PATCH /site-contracts/:id': buildPatch('site-contracts', { until: null }),
  'DELETE /site-contracts/:id': buildDelete('site-contracts'),
  'POST /catalogue-items': buildPost('catalogue-items'),
  'PATCH /catalogue-items/:id': buildRename('catalogue-items'),
  'POST /checklist-templates': buildPost('checklist-templates'),
  'PATCH /checklist-templates/:id': buildPatch('checklist-templates', {
    labels: ['Floors'],
  }),
  'DELETE /checklist-templates/:id': buildDelete('checklist-templates'),
  'POST /imports/:kind': () => ({
    id: 'sites',
    query: { commit: true, dateOrder: 'dmy' },
    file: csv('site,sector', 'Depot,Hall'),
  }),

  'POST /assignments': buildPost('assignments'),
  'PATCH /assignments/:id one-off': buildPatch('assignments', { end: '11:00' }),
  'PATCH /assignments/:id series': async subject => ({
    id: (await createRecord('assignments', subject, { weeklyRepeat: true })).id,
    body: {
      scope: 'following',
      on: '2027-03-11',
      newId: randomUUID(),
      end: '11:00',
    },
  }),
  'POST /closures': buildPost('closures'),
  'DELETE /closures/:id': buildDelete('closures'),
  'POST /holidays': buildPost('holidays'),
  'PATCH /holidays/:id': buildRename('holidays'),
  'DELETE /holidays/:id': buildDelete('holidays'),
  'POST /handovers': buildPost('handovers'),
  'POST /handovers successor': async subject => {
    const leaver = { ...subject, user: subject.agent };
    const { id } = await createRecord('assignments', leaver, {
      weeklyRepeat: true,
    });
    const toUserId = subject.user.id;
    const exceptions = [{ assignmentId: id, toUserId }];
    return {
      body: await buildBody('handovers', leaver, { toUserId, exceptions }),
    };
  },
  'POST /unavailabilities': buildPost('unavailabilities'),
  'DELETE /unavailabilities/:id': buildDelete('unavailabilities'),
  'POST /cover-requests': buildPost('cover-requests'),
  'PATCH /cover-requests/:id accept': buildPatch('cover-requests', {
    status: 'accepted',
  }),
  'PATCH /cover-requests/:id decline': buildPatch('cover-requests', {
    status: 'declined',
  }),
  'POST /interventions visit': buildPost('interventions'),
  'POST /interventions cancel': async subject => ({
    body: await buildBody('interventions', subject, {
      status: 'cancelled',
      cancelReason: 'No access',
    }),
  }),
  'POST /interventions ad-hoc': subject => ({ body: buildAdHocBody(subject) }),
  'PATCH /interventions/:id ad-hoc': async subject => ({
    id: (await subject.user.create('interventions', buildAdHocBody(subject)))
      .id,
    body: { description: 'Edited', date: TODAY },
  }),
  'PATCH /interventions/:id share': async subject => ({
    id: (await subject.user.create('interventions', buildAdHocBody(subject)))
      .id,
    body: SHARED,
  }),
  'PATCH /interventions/:id status': buildPatch('interventions', {
    status: 'done',
  }),
  'PATCH /interventions/:id tasks': buildPatch('interventions', {
    doneTasks: ['Empty the bins'],
  }),
  'POST /work-times': buildPost('work-times'),
  'PATCH /work-times/:id': buildPatch('work-times', {
    workedMin: 60,
    reason: 'Left early',
  }),
  'PATCH /work-times/:id accept': buildPatch('work-times', { reviewed: true }),

  'POST /reports linked': async subject => ({
    body: await buildBody('reports', subject, {
      interventionId: (await createRecord('interventions', subject)).id,
    }),
  }),
  'PATCH /reports/:id': buildPatch('reports', { title: 'Edited' }),
  'PATCH /reports/:id share': buildPatch('reports', SHARED),
  'PATCH /reports/:id handle': async subject => ({
    id: (await createRecord('reports', subject, { needsAction: true })).id,
    body: { handled: true },
  }),
  'POST /photos': async subject => ({
    body: await createPendingPhoto(subject),
    file: await createJpeg(),
  }),
  'DELETE /photos/:id': async subject => ({
    id: (await createPendingPhoto(subject)).id,
  }),
  'POST /quality-checks': buildPost('quality-checks'),
  'PATCH /quality-checks/:id': buildPatch('quality-checks', {
    comment: 'Edited',
  }),
  'PATCH /quality-checks/:id share': buildPatch('quality-checks', SHARED),
  'PATCH /quality-checks/:id sign': buildPatch('quality-checks', {
    signature: { name: RECORD_TEXT, path: 'M10 40L60 10L90 45' },
  }),
  'PATCH /quality-checks/:id void': buildPatch('quality-checks', {
    voided: true,
    voidReason: 'Wrong site',
  }),

  'POST /appointments': buildPost('appointments'),
  'PATCH /appointments/:id edit': buildPatch('appointments', {
    place: 'Depot',
  }),
  'PATCH /appointments/:id follow-up': buildPatch('appointments', {
    followUp: 'Called',
  }),
  'PATCH /appointments/:id close': buildPatch('appointments', {
    status: 'cancelled',
  }),
  'PATCH /appointments/:id confirm': buildPatch('appointments', {
    confirmed: true,
    confirmedFor: TOMORROW_AT_TWO,
  }),
  'PATCH /appointments/:id reschedule': buildPatch('appointments', {
    timeRequest: 'Monday',
    insteadOf: TOMORROW_AT_TWO,
  }),
  'PATCH /appointments/:id keep-time': async subject => {
    const { id, at } = await createRecord('appointments', subject);
    await subject.user.edit('appointments', id, {
      timeRequest: 'Monday',
      insteadOf: at,
    });
    return { id, body: { timeReply: 'No other slot', keptAt: at } };
  },

  'POST /orders': buildPost('orders'),
  'PATCH /orders/:id decide': buildPatch('orders', { status: 'approved' }),
  'PATCH /orders/:id deliver': async subject => {
    const { id } = await createRecord('orders', subject);
    await subject.admin.edit('orders', id, { status: 'approved' });
    return { id, body: { status: 'delivered' } };
  },
  'DELETE /orders/:id': buildDelete('orders'),

  'POST /requests file': buildRequestOnBehalf(),
  'POST /requests accepted-absence': buildRequestOnBehalf({
    outcome: 'accepted',
  }),
  'POST /requests complaint': buildRequestOnBehalf({
    type: 'incident',
    complainant: RECORD_TEXT,
    dueOn: TODAY,
  }),
  'PATCH /requests/:id comment': buildPatch('requests', { comment: 'Noted' }),
  'PATCH /requests/:id status': buildPatch('requests', {
    status: 'in_progress',
  }),
  'PATCH /requests/:id amend': buildPatch('requests', {
    lastDay: '2027-04-03',
  }),
  'PATCH /requests/:id share': async subject => {
    const { body } =
      await WRITE_OPERATIONS['POST /requests complaint'](subject);
    const { id } = await subject.admin.create('requests', body);
    return { id, body: SHARED };
  },
  'DELETE /requests/:id': buildDelete('requests'),

  'POST /batch decide-order': async subject => {
    const { id } = await createRecord('orders', subject);
    const body = { status: 'approved' };
    const write = {
      key: randomUUID(),
      method: 'PATCH',
      path: `/orders/${id}`,
      body,
    };
    return { body: { writes: [write] } };
  },
};
