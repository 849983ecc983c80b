import { isMember } from '../people/roles.js';
import { photoIds } from '../photos/attachments.js';
import { audienceOf } from '../records/audience.js';
import {
  optionalText,
  requiredText,
  someOf,
  text,
  uuid,
  withDefaults,
} from '../records/fields.js';
import { resetSharingOnEdit } from '../sharing/content.js';
import { withRevision } from './history.js';
import { judgeLink } from './link.js';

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
  getRetentionDate: ({ updatedAt }) => updatedAt.slice(0, 10),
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
};

const saveLinked = (report, context) => {
  const { flags, notices } = judgeLink(report, context);
  return { save: { reports: [{ ...report, flags }] }, notices };
};

export const createReport = {
  name: 'createReport',
  method: 'POST',
  entity: 'reports',
  schema: withDefaults(
    { id: uuid, ...fields },
    { body: '', photoIds: [], interventionId: null },
  ),
  allows: isMember,
  apply: context => {
    const { input, actor } = context;
    // `syncState` is for API readers. A device derives 'local' from its queue.
    const report = {
      ...input,
      authorId: actor.id,
      history: [],
      sharedWithClient: false,
      syncState: 'synced',
    };
    return saveLinked(report, context);
  },
};

export const editReport = {
  name: 'editReport',
  method: 'PATCH',
  entity: 'reports',
  schema: someOf(fields),
  allows: ({ actor, record }) => record.authorId === actor.id,
  apply: context => {
    const { record, input, actor, time } = context;
    const edited = withRevision(record, { ...record, ...input }, time);
    const report = resetSharingOnEdit('reports', record, edited, actor);
    return report.interventionId === record.interventionId
      ? { save: { reports: [report] } }
      : saveLinked(report, context);
  },
};
