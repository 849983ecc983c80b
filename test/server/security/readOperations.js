import { entities } from '@tidyround/domain/commands/registry';
import readExcelFile from 'read-excel-file/node';
import { START, TODAY } from '../../support/server.js';
import {
  buildBody,
  createRecord,
  createUploadedPhoto,
  moveToNewSite,
} from './factories.js';

const PERIOD = { from: TODAY, to: TODAY };
const MONTH = TODAY.slice(0, 7);

const containsId = id => body => JSON.stringify(body).includes(id);

const buildGet = entity => async subject => ({
  id: (await createRecord(entity, subject)).id,
});

const buildList =
  ({ name, filters = [], datedBy }) =>
  async subject => {
    const record = await createRecord(name, subject);
    const filterValues = filters
      .filter(field => record[field])
      .map(field => [field, record[field]]);
    return {
      query: {
        ...(datedBy &&
          (name === 'holidays'
            ? { from: record.date, to: record.date }
            : PERIOD)),
        updatedSince: START,
        ...Object.fromEntries(filterValues),
      },
    };
  };

const buildDownload = (ownerType, size) => async subject => ({
  id: (await createUploadedPhoto(subject, ownerType)).id,
  query: { size },
});

/** A view of a new site, which holds only what `createContent` adds. */
const buildSiteView =
  (createContent, getQuery, hasContent) => async subject => {
    const movedSubject = await moveToNewSite(subject);
    await createContent(movedSubject);
    const { id } = movedSubject.site;
    return { id, query: { ...PERIOD, ...getQuery(id) }, hasContent };
  };

const buildHoursView = (query, hasContent) =>
  buildSiteView(
    subject => createRecord('interventions', subject),
    siteId => ({ siteId, ...query }),
    hasContent,
  );

const buildQualityView = (hasContent, getQuery = () => ({})) =>
  buildSiteView(
    subject => createUploadedPhoto(subject, 'quality'),
    getQuery,
    hasContent,
  );

/** The routes that return records, which the read table covers by entity. */
export const RECORD_READ_OPERATIONS = {
  ...Object.fromEntries(
    entities.flatMap(entity => [
      [`GET /${entity.name}`, buildList(entity)],
      [`GET /${entity.name}/:id`, buildGet(entity.name)],
    ]),
  ),
  'GET /sync': async ({ user }) => ({
    query: { cursor: (await user.read('/teams')).updatedSince },
  }),
};

/** `hasContent(body)` tells whether a filtered view includes the subject's data. */
export const VIEW_OPERATIONS = {
  'GET /photos/:id/file report': buildDownload('report', 'full'),
  'GET /photos/:id/file quality': buildDownload('quality', 'thumb'),
  'GET /photos/:id/file request': buildDownload('request', 'full'),
  'GET /photos/:id/file instructions': buildDownload('instructions', 'full'),
  'GET /photos/:id/file announcement': buildDownload('announcement', 'thumb'),
  'GET /reports/:id/pdf': buildGet('reports'),
  'GET /quality-checks/:id/pdf': buildGet('quality-checks'),
  'GET /interventions/:id/pdf': buildGet('interventions'),
  'GET /requests/:id/pdf': async subject => {
    const body = await buildBody('requests', subject, {
      type: 'incident',
      complainant: 'A tenant',
      onBehalfOf: subject.user.id,
    });
    return { id: (await subject.admin.create('requests', body)).id };
  },
  'GET /visits': async subject => ({
    query: PERIOD,
    hasContent: containsId((await createRecord('assignments', subject)).id),
  }),
  'GET /hours json': buildHoursView({}, ({ items }) => items.length > 0),
  'GET /hours csv': buildHoursView({ format: 'csv' }, file =>
    file.includes(TODAY),
  ),
  'GET /hours xlsx': buildHoursView({ format: 'xlsx' }, async file =>
    (await readExcelFile(file)).some(({ data }) => data.length > 1),
  ),
  'GET /payroll json': async subject => ({
    query: { month: (await createRecord('payroll-approvals', subject)).month },
    hasContent: containsId(subject.user.id),
  }),
  'GET /payroll csv': ({ user }) => ({
    query: { month: MONTH, userId: user.id, format: 'csv', by: 'week' },
    hasContent: file => file.includes(MONTH),
  }),
  'GET /payroll closed': async subject => {
    const { month } = await buildBody('payroll-periods', subject);
    await createRecord('payroll-approvals', subject, { month });
    await createRecord('payroll-periods', subject);
    return { query: { month }, hasContent: containsId(subject.user.id) };
  },
  'GET /timesheets': ({ user }) => ({
    query: { month: MONTH, userId: user.id },
  }),
  'GET /margins': async subject => {
    const { siteId } = await createRecord('site-contracts', subject);
    return { query: { month: MONTH, siteId }, hasContent: containsId(siteId) };
  },
  'GET /insights': buildQualityView(
    ({ quality }) => quality.count > 0,
    siteId => ({ siteId }),
  ),
  'GET /insights/records': buildQualityView(
    ({ items }) => items.length > 0,
    siteId => ({ siteId, kind: 'checks' }),
  ),
  'GET /sites/:id/history': buildQualityView(({ checks }) => checks.length > 0),
  'GET /sites/:id/pdf': buildSiteView(
    async subject => {
      const { ownerId } = await createUploadedPhoto(subject, 'quality');
      await subject.admin.edit('quality-checks', ownerId, {
        sharedWithClient: true,
      });
    },
    () => ({}),
    file => file.includes('/Subtype /Image'),
  ),
  'GET /site-labels': async subject => ({
    query: { siteIds: (await createRecord('site-codes', subject)).siteId },
  }),
  'POST /sites/:id/code': async subject => ({
    id: (await createRecord('sites', subject)).id,
  }),
  'GET /sites/:id/client-report': buildQualityView(
    ({ checks }) => checks.length > 0,
  ),
  'GET /client-reports': () => ({ query: { month: MONTH } }),
  'GET /client-reports/progress': () => ({}),
  'GET /logo': () => ({}),
  'GET /last-contacts': async ({ user }) => {
    await user.read('/teams');
    return { hasContent: containsId(user.id) };
  },
  'GET /public-holidays': () => ({
    query: { year: 2027, country: 'FR', region: '57' },
  }),
  'GET /export': () => ({}),
  'GET /export/progress': () => ({}),
  'GET /imports/progress': () => ({}),
  'GET /imports/:kind/template': () => ({
    id: 'people',
    query: { format: 'csv' },
  }),
  'POST /login-slips': () => ({
    body: {
      address: 'https://example.com',
      slips: [{ displayName: 'Ana', login: 'ana', temporaryPassword: 'abcd' }],
    },
  }),
};
