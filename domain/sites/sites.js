import { z } from 'zod';
import { endTermsWithMonth } from '../contracts/siteContracts.js';
import { managersOnly } from '../people/roles.js';
import { endSiteSeries } from '../planning/endSiteSeries.js';
import {
  MAX_INSPECTION_DAYS,
  addSiteInspections,
} from '../quality/inspections.js';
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
  inspectEveryDays: z.int().min(1).max(MAX_INSPECTION_DAYS).nullable(),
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
      inspectEveryDays: null,
      active: true,
    },
  ),
  allows: managersOnly,
  apply: ({ records, actor, input }) => {
    refuseFields({ id: records.get('sectors', input.id) && 'taken' });
    const sector = wholeSiteSector(input, actor.locale);
    const site = {
      ...input,
      closedOnHolidaysSince: null,
      closedOnHolidaysUntil: null,
      hasCode: false,
    };
    const save = { sites: [site], sectors: [sector] };
    return { save: addSiteInspections(records, save, [site.id]) };
  },
};

/**
 * Switching `closedOnHolidays` off keeps past holidays closed, or their visits would
 * become missed. If none has passed since it was switched on, that is undone instead.
 */
const getHolidayHistory = ({ records, record, input, today }) => {
  const { closedOnHolidays = record.closedOnHolidays } = input;
  if (closedOnHolidays === record.closedOnHolidays) return {};
  if (closedOnHolidays) return { closedOnHolidaysSince: today };

  const since = record.closedOnHolidaysSince;
  const isUndone =
    since &&
    !records.all('holidays').some(({ date }) => since <= date && date < today);
  return isUndone ? {} : { closedOnHolidaysUntil: addDays(today, -1) };
};

export const editSite = {
  name: 'editSite',
  method: 'PATCH',
  entity: 'sites',
  schema: someOf(fields),
  allows: managersOnly,
  apply: context => {
    const { records, record, input, today } = context;
    const site = { ...record, ...input, ...getHolidayHistory(context) };
    const isArchiving = record.active && !site.active;
    const seriesEnds = isArchiving ? endSiteSeries(context, site.id) : {};
    const termsEnds = isArchiving
      ? endTermsWithMonth(records, site.id, today)
      : {};
    const save = { ...seriesEnds.save, ...termsEnds.save, sites: [site] };
    return {
      remove: termsEnds.remove,
      // While a site has `inspectEveryDays`, its checks keep its inspection record current.
      save: record.inspectEveryDays
        ? save
        : addSiteInspections(records, save, [site.id]),
      notices: seriesEnds.notices,
    };
  },
};
