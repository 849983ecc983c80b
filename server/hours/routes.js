import { uuid } from '@tidyround/domain/records/fields';
import { parsePeriod, periodFields } from '@tidyround/domain/time/period';
import { translatorFor } from '@tidyround/domain/translations/translator';
import { z } from 'zod';
import {
  SPREADSHEET_FORMATS,
  sendSpreadsheet,
} from '../documents/spreadsheet.js';
import { hoursSheets } from './hoursSheets.js';
import { readHours } from './readHours.js';

export const hoursRoutes = context => {
  const sendHours = async ({ caller, query }, res) => {
    const { from, to } = parsePeriod(query);
    const { format, ...filters } = query;
    const { entries, records } = await readHours(context, caller, filters);
    if (!format) return res.json({ items: entries });

    const { locale } = caller.actor;
    const t = translatorFor(locale);
    return sendSpreadsheet(res, {
      name: `${t('menu.Hours')} ${from} ${to}`,
      format,
      locale,
      sheets: hoursSheets(entries, { t, records, timeZone: caller.timeZone }),
    });
  };

  return [
    {
      method: 'GET',
      path: '/hours',
      query: {
        ...periodFields,
        userId: uuid.optional(),
        siteId: uuid.optional(),
        teamId: uuid.optional(),
        format: z.enum(SPREADSHEET_FORMATS).optional(),
      },
      handle: sendHours,
    },
  ];
};
