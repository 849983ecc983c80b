import { getNextMonthToClose } from '@tidyround/domain/payroll/closingOrder';
import { OWNER_ENTITIES } from '@tidyround/domain/photos/attachments';
import { addDays } from '@tidyround/domain/time/dates';
import { getMonth } from '@tidyround/domain/time/months';
import { randomUUID } from 'node:crypto';
import { accepted } from '../../support/client.js';
import { createCompany } from '../../support/company.js';
import { jpeg } from '../../support/pictures.js';
import { TOMORROW_AT_TWO, rated } from '../../support/quality.js';
import { TODAY } from '../../support/server.js';

// A subject is a company plus the `user` whom a record is about.

/** The text of every record, so that a response can be searched for a leak. */
export const RECORD_TEXT = 'Confidential';

/** A company with a second manager, `admin`, who creates the records under test. */
export const createTenant = async server => {
  const company = await createCompany(server);
  const admin = await company.hire('Ada Lang', 'manager');
  const item = await admin.create('catalogue-items', { name: RECORD_TEXT });
  return { ...company, server, admin, item };
};

// A contract replaces one that starts on the same day.
let contractCount = 0;
const createContractDate = () => addDays('2001-01-01', contractCount++);

export const createJpeg = () => jpeg(16, 16);

const createSiteId = async subject => (await createRecord('sites', subject)).id;

const createPlannedSiteId = async subject => {
  const siteId = await createSiteId(subject);
  await createRecord('assignments', subject, { siteId, sectorId: siteId });
  return siteId;
};

// An organisation has one holiday per date.
let holidayCount = 0;

const BODY_BUILDERS = {
  users: ({ north }) => ({
    login: randomUUID(),
    displayName: RECORD_TEXT,
    role: 'agent',
    teamId: north.id,
  }),
  teams: ({ admin }) => ({ name: RECORD_TEXT, supervisorId: admin.id }),
  sites: () => ({ name: RECORD_TEXT }),
  sectors: ({ site }) => ({ siteId: site.id, name: RECORD_TEXT }),
  'site-instructions': async subject => ({
    siteId: await createPlannedSiteId(subject),
    text: RECORD_TEXT,
    translations: [{ language: 'fr', text: RECORD_TEXT }],
  }),
  'instruction-reads': ({ site }) => ({ siteId: site.id, revision: 0 }),
  announcements: async subject => ({
    siteId: await createPlannedSiteId(subject),
    text: RECORD_TEXT,
    until: '2027-03-31',
  }),
  'announcement-reads': async subject => ({
    announcementId: (await createRecord('announcements', subject)).id,
  }),
  'work-contracts': ({ user }) => ({
    userId: user.id,
    from: createContractDate(),
    weeklyMin: 1200,
  }),
  'site-contracts': ({ site }) => ({
    siteId: site.id,
    from: createContractDate(),
    until: '2030-12-31',
    soldMinPerMonth: 5100,
    monthlyPriceCents: 212_500,
    hourlyCostCents: 2100,
  }),
  'payroll-approvals': ({ user }) => ({
    userId: user.id,
    month: getMonth(TODAY),
  }),
  'payroll-periods': async ({ admin }) => ({
    month:
      getNextMonthToClose(await admin.list('payroll-periods')) ?? '2001-01',
  }),
  'catalogue-items': () => ({ name: RECORD_TEXT }),
  'checklist-templates': async subject => ({
    siteId: await createSiteId(subject),
    labels: [RECORD_TEXT],
  }),
  assignments: ({ place, user }) => ({
    ...place,
    agentIds: [user.id],
    date: TODAY,
    start: '08:00',
    end: '10:00',
  }),
  closures: async subject => ({
    siteIds: [await createSiteId(subject)],
    firstDay: TODAY,
    lastDay: TODAY,
    reason: RECORD_TEXT,
  }),
  holidays: () => ({ date: addDays(TODAY, holidayCount++), name: RECORD_TEXT }),
  handovers: ({ user }) => ({
    userId: user.id,
    from: '2028-01-03',
    toUserId: null,
  }),
  unavailabilities: ({ user }) => ({
    userId: user.id,
    weekdays: [6],
    start: '08:00',
    end: '12:00',
    note: RECORD_TEXT,
  }),
  'cover-requests': async subject => {
    const body = await buildBody('assignments', subject, { agentIds: [] });
    const { id } = await subject.supervisor.create('assignments', body);
    return {
      userId: subject.user.id,
      visits: [{ assignmentId: id, date: TODAY }],
    };
  },
  interventions: async subject => ({
    assignmentId: (await createRecord('assignments', subject)).id,
    date: TODAY,
  }),
  'work-times': async subject => ({
    interventionId: (await createRecord('interventions', subject)).id,
    userId: subject.user.id,
    workedMin: 90,
    reason: RECORD_TEXT,
  }),
  reports: () => ({ title: RECORD_TEXT }),
  'quality-checks': ({ place, user }) => ({
    ...place,
    agentId: user.id,
    date: TODAY,
    items: rated(5, 3),
    comment: RECORD_TEXT,
  }),
  appointments: ({ user }) => ({
    agentId: user.id,
    at: TOMORROW_AT_TWO,
    type: 'review',
    notes: RECORD_TEXT,
  }),
  orders: ({ site, item }) => ({
    siteId: site.id,
    lines: [{ itemId: item.id, qty: 2 }],
  }),
  requests: ({ site }) => ({
    type: 'absence',
    subject: RECORD_TEXT,
    siteId: site.id,
    firstDay: '2027-04-01',
    lastDay: '2027-04-02',
  }),
  'deletion-requests': ({ user }) => ({ userId: user.id }),
};

/** A valid body for `POST /<entity>`. */
export const buildBody = async (entity, subject, fields) => ({
  id: randomUUID(),
  ...(await BODY_BUILDERS[entity](subject)),
  ...fields,
});

const CREATED_BY_SUBJECT = [
  'interventions',
  'reports',
  'orders',
  'requests',
  'announcement-reads',
  'instruction-reads',
];

const postRecord = async (entity, subject, fields) => {
  const { user, admin } = subject;
  const author = CREATED_BY_SUBJECT.includes(entity) ? user : admin;
  return author.create(entity, await buildBody(entity, subject, fields));
};

/** The subject with a new site, so that views of that site hold no other records. */
export const moveToNewSite = async subject => {
  const site = await createRecord('sites', subject);
  return { ...subject, site, place: { siteId: site.id, sectorId: site.id } };
};

const PHOTO_OWNER_FACTORIES = {
  report: (subject, id) => postRecord('reports', subject, { photoIds: [id] }),
  quality: (subject, id) =>
    postRecord('quality-checks', subject, { photoIds: [id] }),
  request: (subject, id) => postRecord('requests', subject, { photoId: id }),
  instructions: (subject, id) =>
    postRecord('site-instructions', subject, { photoIds: [id] }),
  announcement: (subject, id) =>
    postRecord('announcements', subject, { photoId: id }),
};

/** Returns the multipart fields of a photo that is listed but not uploaded. */
export const createPendingPhoto = async (subject, ownerType = 'report') => {
  const id = randomUUID();
  const owner = await PHOTO_OWNER_FACTORIES[ownerType](subject, id);
  return { id, ownerType, ownerId: owner.id };
};

export const createUploadedPhoto = async (subject, ownerType) => {
  const fields = await createPendingPhoto(subject, ownerType);
  const uploader = CREATED_BY_SUBJECT.includes(OWNER_ENTITIES[fields.ownerType])
    ? subject.user
    : subject.admin;
  return accepted(uploader.upload('/photos', fields, await createJpeg()));
};

const CUSTOM_FACTORIES = {
  organizations: ({ orgId }) => ({ id: orgId }),
  users: ({ user }) => user,
  preferences: ({ user }) => user,
  photos: subject => createUploadedPhoto(subject),
  'site-codes': async subject => {
    const siteId = await createSiteId(subject);
    await accepted(subject.admin.post(`/sites/${siteId}/code`));
    const { rows } = await subject.server.pool.query(
      'select id from site_codes where site_id = $1',
      [siteId],
    );
    return { id: rows[0].id, siteId };
  },
  'site-inspections': subject =>
    postRecord('sites', subject, { inspectEveryDays: 30 }),
  notifications: async subject => {
    await postRecord('appointments', subject);
    return (await subject.user.list('notifications')).at(-1);
  },
};

/** Returns a stored record of `entity` that is about `subject.user`. */
export const createRecord = async (entity, subject, fields) =>
  CUSTOM_FACTORIES[entity]
    ? CUSTOM_FACTORIES[entity](subject)
    : postRecord(entity, subject, fields);
