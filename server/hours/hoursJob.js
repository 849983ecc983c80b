import { parsePeriod } from '@tidyround/domain/time/period';
import { translatorFor } from '@tidyround/domain/translations/translator';
import { buildSpreadsheet } from '../documents/spreadsheet.js';
import { buildHoursSheets } from './hoursSheets.js';
import { readHours } from './readHours.js';

export default async (context, { caller, query }) => {
  const { from, to } = parsePeriod(query);
  const { format, ...filters } = query;
  const { entries, records } = await readHours(context, caller, filters);
  if (!format) return { json: { items: entries } };

  const { locale } = caller.actor;
  const t = translatorFor(locale);
  return buildSpreadsheet({
    name: `${t('menu.Hours')} ${from} ${to}`,
    format,
    locale,
    sheets: buildHoursSheets(entries, {
      t,
      records,
      timeZone: caller.timeZone,
    }),
  });
};
