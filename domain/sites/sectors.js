import { z } from 'zod';
import { managersOnly } from '../people/roles.js';
import { EVERYONE } from '../records/audience.js';
import {
  requiredText,
  setOf,
  someOf,
  uuid,
  withDefaults,
} from '../records/fields.js';
import { refuseFields } from '../records/refusal.js';

export const sectors = {
  name: 'sectors',
  audience: () => EVERYONE,
  filters: ['siteId'],
};

const fields = {
  name: requiredText(120),
  tasks: setOf(requiredText(200), { max: 100 }),
  active: z.boolean(),
};

export const createSector = {
  name: 'createSector',
  method: 'POST',
  entity: 'sectors',
  schema: withDefaults(
    { id: uuid, siteId: uuid, ...fields },
    { tasks: [], active: true },
  ),
  allows: managersOnly,
  apply: ({ records, input }) => {
    refuseFields({ siteId: !records.get('sites', input.siteId) && 'unknown' });
    return { save: { sectors: [input] } };
  },
};

export const editSector = {
  name: 'editSector',
  method: 'PATCH',
  entity: 'sectors',
  schema: someOf(fields),
  allows: managersOnly,
  apply: ({ record, input }) => ({
    save: { sectors: [{ ...record, ...input }] },
  }),
};

/** Field codes for a site and sector. Archived ones pass: work may be queued. */
export const placeProblems = (records, { siteId, sectorId }) => {
  const site = records.get('sites', siteId);
  const sector = records.get('sectors', sectorId);
  return {
    siteId: !site && 'unknown',
    sectorId: sector
      ? site && sector.siteId !== siteId && 'not_in_site'
      : 'unknown',
  };
};
