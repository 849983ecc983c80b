import isEqual from 'fast-deep-equal';
import { isLead, supervisorIdOf } from '../people/roles.js';
import { audienceOf } from '../records/audience.js';
import { refuseFields } from '../records/refusal.js';
import { getFormerAgentIds } from './visits.js';

/**
 * @typedef {object} PlanEdit
 * @property {{ before: object, after: object }[]} revisions Changed parts, whose crews are notified.
 * @property {object[]} [otherParts] Parts that a split rewrites without changing a visit.
 * @property {object[]} [interventions] Interventions whose crew changed.
 */

/** Returns `agentIds` with `toUserId` in place of `userId`. A null `toUserId` only removes. */
export const replaceInCrew = (agentIds, userId, toUserId) =>
  [...new Set(agentIds.map(id => (id === userId ? toUserId : id)))].filter(
    Boolean,
  );

/** Returns `intervention` with the crew `agentIds`, and anyone removed among its former agents. */
export const setInterventionCrew = (intervention, agentIds) => ({
  ...intervention,
  agentIds,
  formerAgentIds: getFormerAgentIds([intervention], agentIds),
});

const getLeadId = (records, userId) => {
  const user = records.get('users', userId);
  return user && isLead(user) ? userId : supervisorIdOf(records, user);
};

// A supervisor reads a part through its crew, and must not lose one that needs a new crew.
const getCoverLeadIds = (records, { before, after }) =>
  after.agentIds.length > 0
    ? []
    : audienceOf(
        before.coverLeadIds,
        before.agentIds.map(userId => getLeadId(records, userId)),
      );

const listParts = (records, { revisions, otherParts = [] }) => {
  const revisedParts = revisions.map(revision => ({
    ...revision.after,
    coverLeadIds: getCoverLeadIds(records, revision),
  }));
  const parts = [...otherParts, ...revisedParts];
  // `getPartId` is predictable, so another assignment may have been given that id.
  const isIdTaken = parts
    .map(({ id }) => records.get('assignments', id))
    .some(stored => stored && stored.seriesId !== parts[0].seriesId);
  refuseFields({ id: isIdTaken && 'taken' });
  return parts;
};

/** Returns the records that `planEdits`, each of one series, change: a command's `save`. */
export const getChangedRecords = (records, planEdits) => ({
  assignments: planEdits
    .flatMap(planEdit => listParts(records, planEdit))
    .filter(part => !isEqual(part, records.get('assignments', part.id))),
  interventions: planEdits.flatMap(({ interventions = [] }) => interventions),
});
