import { DATE_COLUMNS } from '@tidyround/domain/imports/cells';
import { DATE_ORDERS } from '@tidyround/domain/imports/dates';
import {
  IMPORT_KINDS,
  MOST_BYTES,
  isImportKind,
} from '@tidyround/domain/imports/kinds';
import { headingOf } from '@tidyround/domain/imports/vocabulary';
import { isManager } from '@tidyround/domain/people/roles';
import { parse } from '@tidyround/domain/records/fields';
import { Refusal } from '@tidyround/domain/records/refusal';
import { translatorFor } from '@tidyround/domain/translations/translator';
import { Router } from 'express';
import { z } from 'zod';
import { sendSlips } from '../documents/slipsPdf.js';
import {
  SPREADSHEET_FORMATS,
  sendSpreadsheet,
} from '../documents/spreadsheet.js';
import { receiveFile } from '../http/receiveFile.js';
import { previewRows, saveRows } from './importRows.js';
import { readFile } from './readFile.js';

const TEMPLATE_ROW_COUNT = 500;

const optionsSchema = z.object({
  commit: z.stringbool().default(false),
  dateOrder: z.enum(DATE_ORDERS).optional(),
});

const templateSchema = z.object({
  format: z.enum(SPREADSHEET_FORMATS).default('xlsx'),
});

const requireManager = ({ caller }, res, next) =>
  next(isManager(caller.actor) ? undefined : new Refusal('forbidden'));

const requireKind = (req, res, next, kind) =>
  next(isImportKind(kind) ? undefined : new Refusal('not_found'));

// Headings alone: an example row would be imported by whoever forgot to delete it.
const sendTemplate = ({ caller, params: { kind }, query }, res) => {
  const { format } = parse(templateSchema, query);
  const { locale } = caller.actor;
  const t = translatorFor(locale);
  const name = t(`imports.kinds.${kind}`);
  const columns = IMPORT_KINDS[kind].columns.map(column => ({
    title: headingOf(t, column),
    kind: DATE_COLUMNS.includes(column) ? 'date' : 'text',
    width: 22,
  }));
  return sendSpreadsheet(res, {
    name,
    format,
    locale,
    sheets: [{ name, columns, rows: [], blankRowCount: TEMPLATE_ROW_COUNT }],
  });
};

export const importRoutes = context => {
  const progressByUser = new Map();

  const importFile = async ({ caller, params: { kind }, query, file }, res) => {
    const { commit, dateOrder } = parse(optionsSchema, query);
    const { rows, ...findings } = await readFile(kind, file.buffer, dateOrder);
    const answer = {
      ...findings,
      rows: [],
      added: {},
      saved: false,
    };
    if (answer.errors.length > 0) return res.json(answer);

    const report = (step, done, total) => {
      // With nobody left to take the slips, the accounts could never be opened.
      if (res.closed) throw new Refusal('invalid');
      progressByUser.set(caller.actor.id, { step, done, total });
    };
    try {
      const run = commit ? saveRows : previewRows;
      return res.json({
        ...answer,
        ...(await run(context, { caller, kind, rows, report })),
      });
    } finally {
      progressByUser.delete(caller.actor.id);
    }
  };

  const sendProgress = ({ caller }, res) =>
    res.json({ progress: progressByUser.get(caller.actor.id) ?? null });

  return Router()
    .use(['/imports', '/login-slips'], requireManager)
    .param('kind', requireKind)
    .get('/imports/progress', sendProgress)
    .get('/imports/:kind/template', sendTemplate)
    .post('/imports/:kind', receiveFile(MOST_BYTES), importFile)
    .post('/login-slips', sendSlips(context));
};
