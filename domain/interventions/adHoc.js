import isEqual from 'fast-deep-equal';
import { requireTeamMembers } from '../people/ledAgent.js';
import { isLead } from '../people/roles.js';
import { getFormerAgentIds } from '../planning/visits.js';
import {
  date,
  requiredText,
  setOf,
  someOf,
  uuid,
  withDefaults,
} from '../records/fields.js';
import { hasChanged } from '../records/hasChanged.js';
import { listSetChanges } from '../records/mergeEdit.js';
import { refuseFields } from '../records/refusal.js';
import { resetReportSharing, resetSharingOnEdit } from '../sharing/content.js';
import { placeProblems } from '../sites/sectors.js';
import { dateAt } from '../time/zone.js';
import {
  isClosed,
  buildIntervention,
  noticeAbout,
  ruledOut,
} from './interventions.js';
import { advanceReworkedRequest, getReworkProblems } from './reworkLinks.js';

export const DESCRIPTION_LENGTH = 2000;

const fields = {
  siteId: uuid,
  sectorId: uuid,
  description: requiredText(DESCRIPTION_LENGTH),
  agentIds: setOf(uuid, { max: 50 }),
  date,
};

const FIXED_ONCE_STARTED = ['siteId', 'sectorId', 'date'];

const NOTIFIED_FIELDS = [...FIXED_ONCE_STARTED, 'description'];

const excludeIds = (ids, others) => ids.filter(id => !others.includes(id));

const getUnknownUserProblem = (records, userIds) =>
  userIds.map(id => records.get('users', id)).includes(undefined) && 'unknown';

const buildAdHocEffects = (
  intervention,
  { added, removed = [], affected = [], reports = [] },
) => ({
  save: { interventions: [intervention], reports },
  notices: [
    { ...noticeAbout(intervention, 'given', added), bulk: true },
    { ...noticeAbout(intervention, 'withdrawn', removed), bulk: true },
    { ...noticeAbout(intervention, 'changed', affected), bulk: true },
  ],
});

export const createAdHoc = {
  name: 'createAdHoc',
  method: 'POST',
  entity: 'interventions',
  schema: withDefaults(
    {
      id: uuid,
      ...fields,
      date: date.nullable(),
      checkId: uuid.nullable(),
      requestId: uuid.nullable(),
      reportId: uuid.nullable(),
    },
    {
      agentIds: [],
      date: null,
      checkId: null,
      requestId: null,
      reportId: null,
    },
  ),
  sourceLinks: ['checkId', 'requestId', 'reportId'],
  allows: context => requireTeamMembers(context, context.input.agentIds ?? []),
  apply: context => {
    const { records, actor, input, time, timeZone } = context;
    const agentIds = input.agentIds.length > 0 ? input.agentIds : [actor.id];
    refuseFields({
      ...placeProblems(records, input),
      ...getReworkProblems(context),
      agentIds: getUnknownUserProblem(records, input.agentIds),
    });

    const intervention = buildIntervention(records, {
      ...input,
      adHoc: true,
      agentIds,
      date: input.date ?? dateAt(time, timeZone),
      createdBy: actor.id,
    });
    const { save, notices } = buildAdHocEffects(intervention, {
      added: agentIds,
    });
    const advance = advanceReworkedRequest(context);
    return {
      save: { ...save, requests: advance.requests },
      notices: [...notices, ...advance.notices],
    };
  },
};

const refuseFixedFields = (record, edited) => {
  const fixed = record.status === 'planned' ? [] : FIXED_ONCE_STARTED;
  const changed = fixed.filter(name => edited[name] !== record[name]);
  refuseFields(Object.fromEntries(changed.map(name => [name, 'work_begun'])));
};

const isSelfAssigned = ({ createdBy, agentIds }, actor) =>
  [createdBy, ...agentIds].every(userId => userId === actor.id);

/** Returns the ids that an edit adds to or removes from the crew, once it is merged. */
const listCrewChanges = ({ record, input, base }) =>
  input.agentIds
    ? listSetChanges(record.agentIds, base?.agentIds, input.agentIds)
    : [];

const canEdit = context => {
  const { actor, record, input } = context;
  const isDescriptionEdit = isEqual(Object.keys(input), ['description']);
  if (isDescriptionEdit) {
    return !record.adHoc || isLead(actor) || record.createdBy === actor.id;
  }
  // Moving work that a lead assigned would give its crew another site's instructions.
  return (
    record.adHoc &&
    (isLead(actor) || isSelfAssigned(record, actor)) &&
    requireTeamMembers(context, listCrewChanges(context))
  );
};

export const editIntervention = {
  name: 'editIntervention',
  method: 'PATCH',
  entity: 'interventions',
  schema: someOf(fields),
  allows: canEdit,
  apply: context => {
    const { records, record, input, actor } = context;
    if (isClosed(record)) throw ruledOut(record);

    const edited = resetSharingOnEdit(
      'interventions',
      record,
      { ...record, ...input },
      actor,
    );
    const added = excludeIds(edited.agentIds, record.agentIds);
    const removed = excludeIds(record.agentIds, edited.agentIds);
    refuseFixedFields(record, edited);
    refuseFields({
      ...placeProblems(records, edited),
      agentIds:
        (edited.agentIds.length === 0 && 'required') ||
        getUnknownUserProblem(records, added),
    });

    const formerAgentIds = getFormerAgentIds([record], edited.agentIds);
    const newTasks = edited.sectorId !== record.sectorId && {
      tasks: records.get('sectors', edited.sectorId).tasks,
      doneTasks: [],
    };
    const affected = hasChanged(record, edited, NOTIFIED_FIELDS)
      ? excludeIds(edited.agentIds, added)
      : [];
    return buildAdHocEffects(
      { ...edited, ...newTasks, formerAgentIds },
      {
        added,
        removed,
        affected,
        reports: resetReportSharing(records, record, edited),
      },
    );
  },
};
