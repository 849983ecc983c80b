import { isLead, reaches } from '../people/roles.js';
import {
  date,
  requiredText,
  setOf,
  someOf,
  uuid,
  withDefaults,
} from '../records/fields.js';
import { mergeSet } from '../records/mergeEdit.js';
import { Refusal, refuseFields } from '../records/refusal.js';
import { resetReportSharing, resetSharingOnEdit } from '../sharing/content.js';
import { placeProblems } from '../sites/sectors.js';
import { dateAt } from '../time/zone.js';
import {
  isClosed,
  newIntervention,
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

const ANNOUNCED_FIELDS = [...FIXED_ONCE_STARTED, 'description'];

const without = (ids, others) => ids.filter(id => !others.includes(id));

const getUnknownUserProblem = (records, userIds) =>
  userIds.map(id => records.get('users', id)).includes(undefined) && 'unknown';

/** Refuses `userIds` that the actor does not reach. Validation reports unknown ones. */
const requireTeamMembers = ({ records, actor }, userIds) => {
  const strangerIds = userIds.filter(
    id => !reaches(records, actor, id) && records.get('users', id),
  );
  if (strangerIds.length > 0) {
    throw new Refusal('forbidden', { fields: { agentIds: 'not_in_team' } });
  }
  return true;
};

const saved = (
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

    const intervention = newIntervention(records, {
      ...input,
      adHoc: true,
      agentIds,
      date: input.date ?? dateAt(time, timeZone),
      createdBy: actor.id,
    });
    const { save, notices } = saved(intervention, { added: agentIds });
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
const listCrewChanges = ({ record, input, base }) => {
  if (!input.agentIds) return [];
  const agentIds = Array.isArray(base?.agentIds)
    ? mergeSet(record.agentIds, base.agentIds, input.agentIds)
    : input.agentIds;
  return [
    ...without(agentIds, record.agentIds),
    ...without(record.agentIds, agentIds),
  ];
};

const canEdit = context => {
  const { actor, record, input } = context;
  if (Object.keys(input).join() === 'description') {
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
    const added = without(edited.agentIds, record.agentIds);
    const removed = without(record.agentIds, edited.agentIds);
    refuseFixedFields(record, edited);
    refuseFields({
      ...placeProblems(records, edited),
      agentIds:
        (edited.agentIds.length === 0 && 'required') ||
        getUnknownUserProblem(records, added),
    });

    const formerAgentIds = [
      ...without(record.formerAgentIds, added),
      ...removed,
    ];
    const newTasks = edited.sectorId !== record.sectorId && {
      tasks: records.get('sectors', edited.sectorId).tasks,
      doneTasks: [],
    };
    const hasChanged = ANNOUNCED_FIELDS.some(
      name => edited[name] !== record[name],
    );
    const affected = hasChanged ? without(edited.agentIds, added) : [];
    return saved(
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
