import { isLead, reaches } from '../people/roles.js';
import { checks } from '../quality/checks.js';
import {
  date,
  requiredText,
  setOf,
  someOf,
  uuid,
  withDefaults,
} from '../records/fields.js';
import { linkProblem } from '../records/links.js';
import { Refusal, refuseFields } from '../records/refusal.js';
import { placeProblems } from '../sites/sectors.js';
import { dateAt } from '../time/zone.js';
import {
  isClosed,
  newIntervention,
  noticeAbout,
  ruledOut,
} from './interventions.js';

export const DESCRIPTION_LENGTH = 2000;

const fields = {
  siteId: uuid,
  sectorId: uuid,
  description: requiredText(DESCRIPTION_LENGTH),
  agentIds: setOf(uuid, { max: 50 }),
  date,
};

const FIXED_ONCE_STARTED = ['siteId', 'sectorId', 'date'];

const without = (ids, others) => ids.filter(id => !others.includes(id));

const refuseStrangers = ({ records, actor }, userIds) => {
  const users = userIds.map(id => records.get('users', id));
  refuseFields({ agentIds: users.includes(undefined) && 'unknown' });
  if (!userIds.every(id => reaches(records, actor, id))) {
    throw new Refusal('forbidden', { fields: { agentIds: 'not_in_team' } });
  }
};

const saved = (intervention, added, removed = []) => ({
  save: { interventions: [intervention] },
  notices: [
    { ...noticeAbout(intervention, 'given', added), bulk: true },
    { ...noticeAbout(intervention, 'withdrawn', removed), bulk: true },
  ],
});

export const createAdHoc = {
  name: 'createAdHoc',
  method: 'POST',
  entity: 'interventions',
  schema: withDefaults(
    { id: uuid, ...fields, date: date.nullable(), checkId: uuid.nullable() },
    { agentIds: [], date: null, checkId: null },
  ),
  allows: () => true,
  apply: context => {
    const { records, actor, input, time, timeZone } = context;
    const agentIds = input.agentIds.length > 0 ? input.agentIds : [actor.id];
    refuseFields({
      ...placeProblems(records, input),
      checkId: linkProblem(checks, input.checkId, context),
    });
    refuseStrangers(context, agentIds);

    const intervention = newIntervention(records, {
      ...input,
      adHoc: true,
      agentIds,
      date: input.date ?? dateAt(time, timeZone),
      createdBy: actor.id,
    });
    return saved(intervention, agentIds);
  },
};

const refuseFixedFields = (record, edited) => {
  const fixed = record.status === 'planned' ? [] : FIXED_ONCE_STARTED;
  const changed = fixed.filter(name => edited[name] !== record[name]);
  refuseFields(Object.fromEntries(changed.map(name => [name, 'work_begun'])));
};

const isSelfAssigned = ({ createdBy, agentIds }, actor) =>
  [createdBy, ...agentIds].every(userId => userId === actor.id);

export const editIntervention = {
  name: 'editIntervention',
  method: 'PATCH',
  entity: 'interventions',
  schema: someOf(fields),
  // Moving work that a lead assigned would give its crew another site's instructions.
  allows: ({ actor, record, input }) =>
    (record.adHoc && (isLead(actor) || isSelfAssigned(record, actor))) ||
    Object.keys(input).join() === 'description',
  apply: context => {
    const { records, record, input } = context;
    if (isClosed(record)) throw ruledOut(record);

    const edited = { ...record, ...input };
    const added = without(edited.agentIds, record.agentIds);
    const removed = without(record.agentIds, edited.agentIds);
    refuseFixedFields(record, edited);
    refuseFields({
      ...placeProblems(records, edited),
      agentIds: edited.agentIds.length === 0 && 'required',
    });
    refuseStrangers(context, [...added, ...removed]);

    const formerAgentIds = [
      ...without(record.formerAgentIds, added),
      ...removed,
    ];
    const newTasks = edited.sectorId !== record.sectorId && {
      tasks: records.get('sectors', edited.sectorId).tasks,
      doneTasks: [],
    };
    return saved({ ...edited, ...newTasks, formerAgentIds }, added, removed);
  },
};
