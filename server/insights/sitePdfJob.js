import { parsePeriod } from '@tidyround/domain/time/period';
import { finishPdf } from '../documents/pdf.js';
import { sitePdf } from '../documents/sitePdf.js';
import { readClientSummary } from './readClientSummary.js';

export default async (context, { caller, params, query }) => {
  const scope = { ...parsePeriod(query), siteId: params.id };
  const summary = await readClientSummary(context, caller, scope);
  return finishPdf(sitePdf(summary, caller.actor));
};
