import { isLead } from '../people/roles.js';
import { hasChanged } from '../records/hasChanged.js';

/** By entity, the fields that a client can see of a shared record. */
const CONTENT_FIELDS = {
  reports: ['title', 'body', 'photoIds'],
  'quality-checks': ['items', 'comment', 'photoIds'],
  requests: ['subject', 'description', 'photoId'],
  interventions: ['description'],
};

/** The fields that decide which client sees a record. */
const SITE_FIELDS = ['siteId', 'interventionId'];

const listSharedFields = (entity, record) =>
  [...CONTENT_FIELDS[entity], ...SITE_FIELDS].filter(name => name in record);

export const isShared = record => record.sharedWithClient && !record.voided;

/** Returns the body of a share command. Its `base` is the content that the lead saw. */
export const buildSharingBody = (entity, record, sharedWithClient) => ({
  id: record.id,
  sharedWithClient,
  base: Object.fromEntries(
    listSharedFields(entity, record).map(name => [name, record[name]]),
  ),
});

export const hasChangedSince = (entity, record, base = {}) =>
  hasChanged(base, record, listSharedFields(entity, base));

/** Returns `after`, made private if it changed site, or if its new content is not a lead's. */
export const resetSharingOnEdit = (entity, before, after, actor) => {
  const isReviewed = isLead(actor) && actor.active;
  const fields = isReviewed ? SITE_FIELDS : listSharedFields(entity, before);
  return hasChanged(before, after, fields)
    ? { ...after, sharedWithClient: false }
    : after;
};

/** The shared reports on `before`, made private, if `after` moves that intervention to another site. */
export const resetReportSharing = (records, before, after) =>
  before.siteId === after.siteId
    ? []
    : records
        .where('reports', { interventionId: before.id })
        .filter(isShared)
        .map(report => ({ ...report, sharedWithClient: false }));
