import { z } from 'zod';
import { EVERYONE } from '../records/audience.js';
import { requiredText, someOf, timeOfDay } from '../records/fields.js';
import { refuseFields } from '../records/refusal.js';
import { WEEK_MINUTES } from '../time/dates.js';
import { managersOnly } from './roles.js';

const MAX_TRAVEL_GAP_MIN = 8 * 60;

export const organizations = {
  name: 'organizations',
  audience: () => EVERYONE,
  verbatimFields: ['timeZone'],
};

export const organizationName = requiredText(120);

export const DEFAULT_SETTINGS = {
  nightStart: '21:00',
  nightEnd: '06:00',
  fullTimeWeeklyMin: 2100,
  travelGapMin: 30,
  currency: 'EUR',
};

export const editOrganization = {
  name: 'editOrganization',
  method: 'PATCH',
  entity: 'organizations',
  schema: someOf({
    name: organizationName,
    nightStart: timeOfDay,
    nightEnd: timeOfDay,
    fullTimeWeeklyMin: z.int().min(1).max(WEEK_MINUTES),
    travelGapMin: z.int().min(0).max(MAX_TRAVEL_GAP_MIN),
    currency: z
      .string()
      .trim()
      .toUpperCase()
      .regex(/^[A-Z]{3}$/, 'not_a_currency'),
  }),
  allows: managersOnly,
  apply: ({ record, input }) => {
    const organization = { ...record, ...input };
    const { nightStart, nightEnd } = organization;
    refuseFields({ nightEnd: nightEnd === nightStart && 'same_as_start' });
    return { save: { organizations: [organization] } };
  },
};
