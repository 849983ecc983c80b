import { z } from 'zod';
import { isMember, leadsOnly } from '../people/roles.js';
import { photoIds } from '../photos/attachments.js';
import { audienceOf } from '../records/audience.js';
import {
  date,
  optionalText,
  requiredText,
  someOf,
  text,
  uuid,
  withDefaults,
} from '../records/fields.js';
import { resetSharingOnEdit } from '../sharing/content.js';
import { UNHANDLED, awaitsAction, buildActionNotice } from './action.js';
import { addRevision } from './history.js';
import { resolveInterventionLink, resolvePlace } from './link.js';

export const TITLE_LENGTH = 120;
export const BODY_LENGTH = 2000;

export const reports = {
  name: 'reports',
  audience: ({ authorId, interventionId }, records) =>
    audienceOf(
      authorId,
      records.get('interventions', interventionId)?.agentIds,
    ),
  audienceDependencies: {
    interventions: ({ id }, records) =>
      records.where('reports', { interventionId: id }),
  },
  getRetentionDate: report =>
    awaitsAction(report) ? null : report.updatedAt.slice(0, 10),
  isHighVolume: true,
  datedBy: 'createdAt',
  sets: ['photoIds'],
  filters: ['interventionId'],
};

const fields = {
  title: requiredText(TITLE_LENGTH),
  body: text(BODY_LENGTH),
  photoIds,
  interventionId: optionalText(100),
  siteId: uuid.nullable(),
  visit: z.object({ assignmentId: uuid, date }).nullable(),
  needsAction: z.boolean(),
};

/** Returns the effects of saving `draft`. `context.record` is its stored version, if any. */
const saveReport = (draft, context) => {
  const { records, record, actor } = context;
  const located = { ...draft, ...resolvePlace(context) };
  const report = record
    ? resetSharingOnEdit('reports', record, located, actor)
    : located;
  const { flags, notices } =
    report.interventionId === record?.interventionId
      ? { flags: record.flags, notices: [] }
      : resolveInterventionLink(report, context);
  if (!report.needsAction || record?.needsAction) {
    return { save: { reports: [{ ...report, flags }] }, notices };
  }
  return {
    save: { reports: [{ ...report, flags, ...UNHANDLED }] },
    notices: [...notices, buildActionNotice(records, report)],
  };
};

export const createReport = {
  name: 'createReport',
  method: 'POST',
  entity: 'reports',
  schema: withDefaults(
    { id: uuid, ...fields },
    {
      body: '',
      photoIds: [],
      interventionId: null,
      siteId: null,
      visit: null,
      needsAction: false,
    },
  ),
  allows: isMember,
  apply: context => {
    const { input, actor } = context;
    // `syncState` is for API readers. A device derives 'local' from its queue.
    const report = {
      ...input,
      ...UNHANDLED,
      authorId: actor.id,
      history: [],
      sharedWithClient: false,
      syncState: 'synced',
    };
    return saveReport(report, context);
  },
};

export const editReport = {
  name: 'editReport',
  method: 'PATCH',
  entity: 'reports',
  schema: someOf(fields),
  allows: ({ actor, record }) => record.authorId === actor.id,
  apply: context => {
    const { record, input, time } = context;
    const report = addRevision(record, { ...record, ...input }, time);
    return saveReport(report, context);
  },
};

/** Takes a report that needs action off the leads' list, or puts it back. */
export const handleReport = {
  name: 'handleReport',
  method: 'PATCH',
  entity: 'reports',
  schema: z.object({ handled: z.boolean() }),
  skipsConflictCheck: true,
  allows: leadsOnly,
  apply: ({ record, input: { handled }, actor, time }) => {
    if (handled !== awaitsAction(record)) return {};
    const state = handled
      ? { handledAt: time, handledBy: actor.id }
      : { ...UNHANDLED, needsAction: true };
    return { save: { reports: [{ ...record, ...state }] } };
  },
};
