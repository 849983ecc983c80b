import { standingFlags } from '../interventions/flags.js';
import { interventions } from '../interventions/interventions.js';
import { photoIds } from '../photos/attachments.js';
import { audienceOf, canRead } from '../records/audience.js';
import {
  optionalText,
  requiredText,
  someOf,
  text,
  uuid,
  withDefaults,
} from '../records/fields.js';
import { refuseFields } from '../records/refusal.js';

export const TITLE_LENGTH = 120;
export const BODY_LENGTH = 2000;

export const reports = {
  name: 'reports',
  audience: ({ authorId, interventionId }, records) =>
    audienceOf(
      authorId,
      records.get('interventions', interventionId)?.agentIds,
    ),
  follows: {
    interventions: ({ id }, records) =>
      records.where('reports', { interventionId: id }),
  },
  settledOn: ({ updatedAt }) => updatedAt.slice(0, 10),
  busy: true,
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

const refuseUnknownLink = context => {
  const { records, actor, input } = context;
  const intervention = records.get('interventions', input.interventionId);
  const isKnown =
    intervention &&
    (canRead(interventions, intervention, context) ||
      intervention.formerAgentIds.includes(actor.id));
  refuseFields({
    interventionId: input.interventionId && !isKnown && 'unknown',
  });
};

// Written by someone who was taken off the work, or after it was called off.
const flagsOf = ({ records, actor, input }) => {
  const work = records.get('interventions', input.interventionId);
  const crew = work ? [...work.agentIds, ...work.formerAgentIds] : [];
  return crew.includes(actor.id) ? standingFlags(work, actor.id) : [];
};

export const createReport = {
  method: 'POST',
  entity: 'reports',
  schema: withDefaults(
    { id: uuid, ...fields },
    { body: '', photoIds: [], interventionId: null },
  ),
  allows: () => true,
  apply: context => {
    refuseUnknownLink(context);
    const { actor, input } = context;
    const report = { ...input, authorId: actor.id, flags: flagsOf(context) };
    return { save: { reports: [report] } };
  },
};

export const editReport = {
  method: 'PATCH',
  entity: 'reports',
  schema: someOf(fields),
  allows: ({ actor, record }) => record.authorId === actor.id,
  apply: context => {
    refuseUnknownLink(context);
    const { record, input } = context;
    return { save: { reports: [{ ...record, ...input }] } };
  },
};
