import { isLead } from '@tidyround/domain/people/roles';
import { uuid } from '@tidyround/domain/records/fields';
import { parsePeriod, periodFields } from '@tidyround/domain/time/period';
import { sendPdf } from '../documents/pdf.js';
import { sitePdf } from '../documents/sitePdf.js';
import { readClientSummary } from './readClientSummary.js';
import { readInsights } from './readInsights.js';
import { readSiteHistory } from './readSiteHistory.js';

const getSiteScope = ({ query, params }) => ({
  ...parsePeriod(query),
  siteId: params.id,
});

export const insightRoutes = context => [
  {
    method: 'GET',
    path: '/insights',
    allows: isLead,
    query: {
      ...periodFields,
      teamId: uuid.optional(),
      siteId: uuid.optional(),
    },
    handle: async ({ caller, query }, res) => {
      const scope = { ...query, ...parsePeriod(query) };
      res.json(await readInsights(context, caller, scope));
    },
  },
  {
    method: 'GET',
    path: '/sites/:id/history',
    allows: isLead,
    query: periodFields,
    handle: async (input, res) => {
      const scope = getSiteScope(input);
      res.json(await readSiteHistory(context, input.caller, scope));
    },
  },
  {
    method: 'GET',
    path: '/sites/:id/pdf',
    allows: isLead,
    query: periodFields,
    handle: async (input, res) => {
      const scope = getSiteScope(input);
      const summary = await readClientSummary(context, input.caller, scope);
      await sendPdf(res, sitePdf(summary, input.caller.actor));
    },
  },
];
