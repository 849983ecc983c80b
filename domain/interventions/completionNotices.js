import { getCurrentLeadIds } from '../people/roles.js';
import { isRework, noticeAbout } from './interventions.js';

/** Notifies the lead who planned a rework when `after` completes it. */
export const buildCompletionNotices = (before, after, { records, actor }) => {
  const isCompleted = after?.status === 'done' && before.status !== 'done';
  if (!isCompleted || !isRework(after)) return [];

  const leadIds = after.agentIds.flatMap(agentId =>
    getCurrentLeadIds(records, after.createdBy, agentId),
  );
  return [noticeAbout(after, 'reworkDone', leadIds, actor.id)];
};
