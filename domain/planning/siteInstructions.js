import { z } from 'zod';
import { OPEN_STATUSES, isClosed } from '../interventions/interventions.js';
import { managersOnly } from '../people/roles.js';
import { audienceOf } from '../records/audience.js';
import { someOf, text, uuid } from '../records/fields.js';
import { mergeEdit } from '../records/mergeEdit.js';
import { refuseFields } from '../records/refusal.js';
import { expandVisits, isRepeating, lastDayOf } from './visits.js';

export const INSTRUCTIONS_LENGTH = 2000;

const hasWorkLeft = (assignment, records, today) => {
  const { date, repeatUntil } = assignment;
  if (repeatUntil !== null && repeatUntil < date) return false;
  const last = isRepeating(assignment) ? repeatUntil : date;
  if (last && lastDayOf({ date: last, assignment }) < today) return false;
  if (isRepeating(assignment)) return true;

  const [visit] = expandVisits([assignment], date, date);
  const intervention = records.get('interventions', visit.id);
  return !intervention || !isClosed(intervention);
};

// Work that agents give themselves opens no door.
const sentByLead = ({ agentIds, createdBy }) =>
  agentIds.filter(id => id !== createdBy);

const audience = ({ siteId }, records, today) =>
  audienceOf(
    records
      .where('assignments', { siteId, cancelled: false })
      .filter(assignment => hasWorkLeft(assignment, records, today))
      .flatMap(({ agentIds }) => agentIds),
    OPEN_STATUSES.flatMap(status =>
      records.where('interventions', { siteId, status, adHoc: true }, [
        'agentIds',
        'createdBy',
      ]),
    ).flatMap(sentByLead),
  );

const ofSite = ({ siteId }, records) => [
  records.get('site-instructions', siteId),
];

const endsOneDayWork = (intervention, records) => {
  if (!isClosed(intervention)) return false;
  const assignment = records.get('assignments', intervention.assignmentId);
  return Boolean(assignment) && !isRepeating(assignment);
};

/** Door codes and the like. A site has one such record, under the site's own id. */
export const siteInstructions = {
  name: 'site-instructions',
  readers: 'leads',
  audience,
  audienceDependencies: {
    assignments: ofSite,
    interventions: (intervention, records) =>
      intervention.adHoc || endsOneDayWork(intervention, records)
        ? ofSite(intervention, records)
        : [],
  },
};

const fields = { text: text(INSTRUCTIONS_LENGTH) };

export const createSiteInstructions = {
  name: 'createSiteInstructions',
  method: 'POST',
  entity: 'site-instructions',
  schema: z.object({ siteId: uuid, ...fields }),
  allows: managersOnly,
  apply: ({ records, input, time }) => {
    const id = input.siteId;
    const record = records.get('site-instructions', id);
    refuseFields({ siteId: !records.get('sites', id) && 'unknown' });
    // Two managers may each write a site's first instructions: the later wins.
    if (record) mergeEdit({ record, input, time });
    return { id, save: { 'site-instructions': [{ id, ...input }] } };
  },
};

export const editSiteInstructions = {
  name: 'editSiteInstructions',
  method: 'PATCH',
  entity: 'site-instructions',
  schema: someOf(fields),
  allows: managersOnly,
  apply: ({ record, input }) => ({
    save: { 'site-instructions': [{ ...record, ...input }] },
  }),
};
