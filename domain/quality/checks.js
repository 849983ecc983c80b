import { z } from 'zod';
import { findNotificationIds } from '../notifications/targets.js';
import { leadsItsAgent, leadsNamedAgent } from '../people/ledAgent.js';
import { getCurrentLeadIds, isManager } from '../people/roles.js';
import { photoIds } from '../photos/attachments.js';
import {
  date,
  optionalText,
  parse,
  requiredText,
  someOf,
  text,
  uuid,
  withDefaults,
} from '../records/fields.js';
import { linkProblem } from '../records/links.js';
import { Refusal, refuseFields } from '../records/refusal.js';
import { resetSharingOnEdit } from '../sharing/content.js';
import { placeProblems } from '../sites/sectors.js';
import { changesBetween, sinceLastHandover } from './history.js';
import { addSiteInspections } from './inspections.js';
import { TOP_RATING, scoreOf } from './score.js';
import { buildSignature, signatureField } from './signature.js';
import { awaitsSignature, isSigned } from './signedVersion.js';
import { ITEM_LIMIT, itemLabel } from './templates.js';

export const COMMENT_LENGTH = 1000;
export const NOTE_LENGTH = 500;

// What was written while it was about a colleague is not for this agent.
const presentToAgent = check => ({
  ...check,
  history: sinceLastHandover(check.history),
  signature:
    check.signature?.version.agentId === check.agentId ? check.signature : null,
  earlierSignatures: [],
});

export const checks = {
  name: 'quality-checks',
  audience: ({ agentId }) => [agentId],
  getRetentionDate: check =>
    [check.date, check.updatedAt.slice(0, 10)].sort()[1],
  datedBy: 'date',
  sets: ['photoIds'],
  filters: ['siteId', 'sectorId', 'agentId'],
  verbatimFields: ['path'],
  present: (check, { actor }) =>
    actor.id === check.agentId && !isManager(actor)
      ? presentToAgent(check)
      : check,
  subjectField: 'agentId',
};

const item = withDefaults(
  {
    label: itemLabel,
    rating: z.int().min(0).max(TOP_RATING),
    note: optionalText(NOTE_LENGTH),
  },
  { note: null },
);

const fields = {
  siteId: uuid,
  sectorId: uuid,
  agentId: uuid,
  date,
  items: z.array(item).min(1).max(ITEM_LIMIT),
  comment: text(COMMENT_LENGTH),
  photoIds,
};

const buildCheckNotice = (
  code,
  { id, agentId, siteId, score, date: day, voided },
) => ({
  to: [agentId],
  code,
  params: { siteId, score, date: day },
  target: [checks.name, id],
  holds: records => {
    const current = records.get(checks.name, id);
    return current.agentId === agentId && current.voided === voided;
  },
});

/** The records to save for `check`. `record` is its stored version, which may be at another site. */
const buildSave = (check, { records, record = check }) =>
  addSiteInspections(records, { [checks.name]: [check] }, [
    check.siteId,
    record.siteId,
  ]);

export const createCheck = {
  name: 'createCheck',
  method: 'POST',
  entity: checks.name,
  schema: withDefaults(
    {
      id: uuid,
      ...fields,
      recheckOf: uuid.nullable(),
      signature: signatureField.nullable(),
    },
    { comment: '', photoIds: [], recheckOf: null, signature: null },
  ),
  sourceLinks: ['recheckOf'],
  allows: leadsNamedAgent,
  apply: context => {
    const { records, actor, input, today } = context;
    refuseFields({
      ...placeProblems(records, input),
      date: input.date > today && 'in_future',
      recheckOf: linkProblem(checks, input.recheckOf, context),
    });

    const check = {
      ...input,
      score: scoreOf(input.items),
      inspectorId: actor.id,
      voided: false,
      voidReason: null,
      sharedWithClient: false,
      signature: input.signature && buildSignature(input, context),
      earlierSignatures: [],
      history: [],
    };
    return {
      save: buildSave(check, context),
      notices: [buildCheckNotice('quality.new', check)],
    };
  },
};

const getEditCode = changes => {
  if (changes.agentId) return 'quality.new';
  return changes.score ? 'quality.changed' : 'quality.edited';
};

const buildInspectorNotice = (code, check, records) => ({
  ...buildCheckNotice(code, check),
  to: getCurrentLeadIds(records, check.inspectorId, check.agentId),
});

const findAgentNotificationIds = (records, { id, agentId }) =>
  records
    .where('notifications', { targetId: id, userId: agentId })
    .map(notification => notification.id);

export const requireNotVoided = check => {
  if (!check.voided) return;
  throw new Refusal('changed', { reason: 'check_voided', current: check });
};

export const editCheck = {
  name: 'editCheck',
  method: 'PATCH',
  entity: checks.name,
  schema: someOf(fields),
  allows: context => leadsItsAgent(context) && leadsNamedAgent(context),
  apply: context => {
    const { records, record, input, actor, key, time, today } = context;
    requireNotVoided(record);
    const edited = { ...record, ...input };
    const check = resetSharingOnEdit(checks.name, record, edited, actor);
    check.score = scoreOf(check.items);
    refuseFields({
      ...placeProblems(records, check),
      // A check that was stored with a future date stays editable.
      date: check.date !== record.date && check.date > today && 'in_future',
    });

    const changes = changesBetween(record, check);
    const isReplay = record.history.some(({ id }) => id === key);
    if (isReplay || Object.keys(changes).length === 0) return {};
    const entry = { id: key, at: time, by: actor.id, changes };
    check.history = [...record.history, entry];

    const notifications = changes.agentId
      ? findAgentNotificationIds(records, record)
      : [];
    return {
      save: buildSave(check, context),
      remove: { notifications },
      notices: [
        buildCheckNotice(getEditCode(changes), check),
        buildInspectorNotice('quality.edited', check, records),
      ],
    };
  },
};

export const voidCheck = {
  name: 'voidCheck',
  method: 'PATCH',
  entity: checks.name,
  schema: z.object({
    voided: z.literal(true),
    voidReason: requiredText(NOTE_LENGTH),
  }),
  skipsConflictCheck: true,
  allows: leadsItsAgent,
  apply: ({ records, record, input, actor, key, time }) => {
    if (record.voided) return {};
    const changes = { voided: { from: false, to: true } };
    const entry = { id: key, at: time, by: actor.id, changes };
    const check = { ...record, ...input, history: [...record.history, entry] };
    return {
      save: buildSave(check, { records }),
      // The earlier notifications quote the score.
      remove: {
        notifications: findNotificationIds(records, checks.name, check.id),
      },
      notices: [
        buildCheckNotice('quality.voided', check),
        buildInspectorNotice('quality.voided', check, records),
      ],
    };
  },
};

const shownContentSchema = someOf(fields);

/** Its `base` is the content that the client saw, which another lead may have edited since. */
export const signCheck = {
  name: 'signCheck',
  method: 'PATCH',
  entity: checks.name,
  schema: z.object({ signature: signatureField }),
  skipsConflictCheck: true,
  allows: leadsItsAgent,
  apply: context => {
    const { record, input, base = {}, key } = context;
    const earlierSignatures = record.earlierSignatures.concat(
      record.signature ?? [],
    );
    if (earlierSignatures.some(({ id }) => id === key)) return {};

    requireNotVoided(record);
    const shownContent = { ...record, ...parse(shownContentSchema, base) };
    const signature = buildSignature(shownContent, context);
    if (
      input.signature.declined ? isSigned(record) : !awaitsSignature(record)
    ) {
      throw new Refusal('changed', { reason: 'check_signed', current: record });
    }
    return {
      save: { [checks.name]: [{ ...record, signature, earlierSignatures }] },
    };
  },
};
