import { z } from 'zod';
import { leadsItsAgent } from '../people/ledAgent.js';
import { isLead, leadsOnly } from '../people/roles.js';
import { requireNotVoided } from '../quality/checks.js';
import { Refusal } from '../records/refusal.js';
import { isComplaint } from '../requests/requests.js';
import { minutesBetween } from '../time/dates.js';
import { hasChangedSince } from './content.js';

// Corrected device clocks can still differ by some seconds.
const CLOCK_TOLERANCE_MINUTES = 1;

const hasLaterLeadWrite = ({ records, record, claimedTime }) =>
  minutesBetween(claimedTime, record.updatedAt) >= CLOCK_TOLERANCE_MINUTES &&
  isLead(records.get('users', record.updatedBy) ?? {});

const createShareCommand = ({ name, entity, allows }) => ({
  name,
  method: 'PATCH',
  entity,
  schema: z.object({ sharedWithClient: z.boolean() }),
  skipsConflictCheck: true,
  allows,
  apply: context => {
    const { record, input, base } = context;
    // Making a record private is always saved, so that it outranks a share that arrives late.
    if (input.sharedWithClient) {
      if (record.sharedWithClient) return {};
      requireNotVoided(record);
      if (hasChangedSince(entity, record, base) || hasLaterLeadWrite(context)) {
        const reason = 'edited_before_sharing';
        throw new Refusal('changed', { reason, current: record });
      }
    }
    return { save: { [entity]: [{ ...record, ...input }] } };
  },
});

export const shareReport = createShareCommand({
  name: 'shareReport',
  entity: 'reports',
  allows: leadsOnly,
});

export const shareCheck = createShareCommand({
  name: 'shareCheck',
  entity: 'quality-checks',
  allows: leadsItsAgent,
});

export const shareComplaint = createShareCommand({
  name: 'shareComplaint',
  entity: 'requests',
  allows: ({ actor, record }) => isLead(actor) && isComplaint(record),
});

export const shareAdHoc = createShareCommand({
  name: 'shareAdHoc',
  entity: 'interventions',
  allows: ({ actor, record }) => isLead(actor) && record.adHoc,
});

const shareCommands = [shareReport, shareCheck, shareComplaint, shareAdHoc];

export const getShareCommand = entityName =>
  shareCommands.find(({ entity }) => entity === entityName);
