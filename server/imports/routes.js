import { DATE_ORDERS } from '@tidyround/domain/imports/dates';
import { MOST_BYTES, isImportKind } from '@tidyround/domain/imports/kinds';
import { importOptions } from '@tidyround/domain/imports/options';
import { isManager } from '@tidyround/domain/people/roles';
import { Refusal } from '@tidyround/domain/records/refusal';
import { translatorFor } from '@tidyround/domain/translations/translator';
import { z } from 'zod';
import {
  SPREADSHEET_FORMATS,
  buildSpreadsheet,
} from '../documents/spreadsheet.js';
import { createProgressTracker } from '../workers/progressTracker.js';
import { listTemplateColumns } from './templateColumns.js';

const IMPORT_JOB = new URL('./importJob.js', import.meta.url);
const TEMPLATE_ROW_COUNT = 500;
const MAX_OPTIONS_BYTES = 128 * 1024;

const requireKind = ({ kind }) => {
  if (!isImportKind(kind)) throw new Refusal('not_found');
  return kind;
};

// Headings alone: an example row would be imported by whoever forgot to delete it.
const sendTemplate = async ({ caller, params, query: { format } }, res) => {
  const kind = requireKind(params);
  const { locale } = caller.actor;
  const t = translatorFor(locale);
  const name = t(`imports.kinds.${kind}`);
  const columns = listTemplateColumns(kind, t);
  const { fileName, content } = await buildSpreadsheet({
    name,
    format,
    locale,
    sheets: [{ name, columns, rows: [], blankRowCount: TEMPLATE_ROW_COUNT }],
  });
  res.attachment(fileName).send(content);
};

export const createImportRoutes = context => {
  const { respondWithTrackedJob, sendProgress } =
    createProgressTracker(context);

  const importFile = (
    { caller, params, query, body: { options = {} }, file },
    res,
  ) =>
    respondWithTrackedJob(res, {
      url: IMPORT_JOB,
      input: {
        caller,
        kind: requireKind(params),
        query,
        options,
        bytes: file.buffer,
      },
    });

  return [
    {
      method: 'GET',
      path: '/imports/progress',
      allows: isManager,
      handle: sendProgress,
    },
    {
      method: 'GET',
      path: '/imports/:kind/template',
      allows: isManager,
      query: { format: z.enum(SPREADSHEET_FORMATS).default('xlsx') },
      handle: sendTemplate,
    },
    {
      method: 'POST',
      path: '/imports/:kind',
      allows: isManager,
      query: {
        commit: z.stringbool().default(false),
        dateOrder: z.enum(DATE_ORDERS).optional(),
      },
      body: { options: importOptions.optional() },
      maxFileBytes: MOST_BYTES,
      maxFieldBytes: MAX_OPTIONS_BYTES,
      handle: importFile,
    },
  ];
};
