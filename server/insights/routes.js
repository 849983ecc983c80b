import { isLead } from '@tidyround/domain/people/roles';
import { parse, someOf, uuid } from '@tidyround/domain/records/fields';
import { Refusal } from '@tidyround/domain/records/refusal';
import { parsePeriod } from '@tidyround/domain/time/period';
import { Router } from 'express';
import { sendPdf } from '../documents/pdf.js';
import { sitePdf } from '../documents/sitePdf.js';
import { readClientSummary } from './readClientSummary.js';
import { readInsights } from './readInsights.js';
import { readSiteHistory } from './readSiteHistory.js';
import { readInScope } from './scope.js';

const filters = someOf({ teamId: uuid, siteId: uuid });

const requireLead = ({ caller }, res, next) => {
  if (!isLead(caller.actor)) throw new Refusal('forbidden');
  next();
};

const siteScope = ({ query, params }) => ({
  ...parsePeriod(query),
  siteId: params.id.toLowerCase(),
});

export const insightRoutes = context =>
  Router()
    .get('/insights', requireLead, async ({ caller, query }, res) => {
      const scope = { ...parsePeriod(query), ...parse(filters, query) };
      res.json(await readInsights(context, caller, scope));
    })
    .get('/sites/:id/history', requireLead, async (req, res) => {
      res.json(
        await readInScope(context, req.caller, siteScope(req), readSiteHistory),
      );
    })
    .get('/sites/:id/pdf', requireLead, async (req, res) => {
      const summary = await readClientSummary(
        context,
        req.caller,
        siteScope(req),
      );
      await sendPdf(res, sitePdf(summary, req.caller.actor));
    });
