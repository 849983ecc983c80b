import { parse, uuid } from '@tidyround/domain/records/fields';
import { parsePeriod } from '@tidyround/domain/time/period';
import { translatorFor } from '@tidyround/domain/translations/translator';
import { Router } from 'express';
import { z } from 'zod';
import {
  SPREADSHEET_FORMATS,
  sendSpreadsheet,
} from '../documents/spreadsheet.js';
import { hoursSheets } from './hoursSheets.js';
import { readHours } from './readHours.js';

const options = z
  .object({
    userId: uuid,
    siteId: uuid,
    teamId: uuid,
    format: z.enum(SPREADSHEET_FORMATS),
  })
  .partial();

export const hoursRoutes = context =>
  Router().get('/hours', async ({ caller, query }, res) => {
    const { from, to } = parsePeriod(query);
    const { format, ...filters } = parse(options, query);
    const { entries, records } = await readHours(context, caller, {
      from,
      to,
      ...filters,
    });
    if (!format) return res.json({ items: entries });

    const { locale } = caller.actor;
    const t = translatorFor(locale);
    return sendSpreadsheet(res, {
      name: `${t('menu.Hours')} ${from} ${to}`,
      format,
      locale,
      sheets: hoursSheets(entries, { t, records, timeZone: caller.timeZone }),
    });
  });
