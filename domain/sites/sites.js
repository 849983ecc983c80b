import { z } from 'zod';
import { managersOnly } from '../people/roles.js';
import { endSiteSeries } from '../planning/endSiteSeries.js';
import { EVERYONE } from '../records/audience.js';
import {
  optionalText,
  requiredText,
  someOf,
  text,
  uuid,
  withDefaults,
} from '../records/fields.js';
import { refuseFields } from '../records/refusal.js';
import { addDays } from '../time/dates.js';
import { translatorFor } from '../translations/translator.js';

export const sites = { name: 'sites', audience: () => EVERYONE };

const fields = {
  name: requiredText(120),
  clientName: optionalText(120),
  addressText: text(300),
  closedOnHolidays: z.boolean(),
  active: z.boolean(),
};

// It shares the site's id, so a phone that is offline can already plan on it.
const wholeSiteSector = (site, locale) => ({
  id: site.id,
  siteId: site.id,
  name: translatorFor(locale)('common.wholeSite'),
  tasks: [],
  active: true,
});

export const createSite = {
  name: 'createSite',
  method: 'POST',
  entity: 'sites',
  schema: withDefaults(
    { id: uuid, ...fields },
    {
      clientName: null,
      addressText: '',
      closedOnHolidays: false,
      active: true,
    },
  ),
  allows: managersOnly,
  apply: ({ records, actor, input }) => {
    refuseFields({ id: records.get('sectors', input.id) && 'taken' });
    const sector = wholeSiteSector(input, actor.locale);
    const site = { ...input, closedOnHolidaysUntil: null, hasCode: false };
    return { save: { sites: [site], sectors: [sector] } };
  },
};

export const editSite = {
  name: 'editSite',
  method: 'PATCH',
  entity: 'sites',
  schema: someOf(fields),
  allows: managersOnly,
  apply: context => {
    const { record, input, today } = context;
    const site = { ...record, ...input };
    // Otherwise the visits of past holidays would become missed.
    if (record.closedOnHolidays && !site.closedOnHolidays) {
      site.closedOnHolidaysUntil = addDays(today, -1);
    }
    const isArchiving = record.active && !site.active;
    const { save, notices } = isArchiving
      ? endSiteSeries(context, site.id)
      : {};
    return { save: { ...save, sites: [site] }, notices };
  },
};
