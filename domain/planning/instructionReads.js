import { z } from 'zod';
import { markTargetRead } from '../notifications/targets.js';
import { isMember } from '../people/roles.js';
import { uuid } from '../records/fields.js';
import { refuseFields } from '../records/refusal.js';
import { getInstructionReadId } from './instructionReading.js';

const MAX_REVISION = 1_000_000;

/** The latest `revision` of a site's instructions that a user has opened. */
export const instructionReads = {
  name: 'instruction-reads',
  readers: 'owner',
  audience: ({ userId }) => [userId],
};

export const markInstructionsRead = {
  name: 'markInstructionsRead',
  method: 'POST',
  entity: 'instruction-reads',
  schema: z.object({
    siteId: uuid,
    revision: z.int().min(0).max(MAX_REVISION),
  }),
  // A queued write can arrive after the work that gave access to the instructions has ended.
  allows: isMember,
  apply: ({ records, actor: { id: userId }, input }) => {
    const { siteId } = input;
    refuseFields({ siteId: !records.get('sites', siteId) && 'unknown' });
    const id = getInstructionReadId(siteId, userId);
    const latestRevision =
      records.get('site-instructions', siteId)?.revision ?? 0;
    const revision = Math.min(input.revision, latestRevision);
    if (records.get('instruction-reads', id)?.revision >= revision) {
      return { id };
    }
    const notifications =
      revision === latestRevision
        ? markTargetRead(records, userId, ['site-instructions', siteId])
        : [];
    const read = { id, siteId, userId, revision };
    return { id, save: { 'instruction-reads': [read], notifications } };
  },
};
