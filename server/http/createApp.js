import { Refusal } from '@tidyround/domain/records/refusal';
import compression from 'compression';
import express from 'express';
import { requireCaller } from '../auth/callers.js';
import { peopleRoutes } from '../auth/peopleRoutes.js';
import { recoveryRoutes } from '../auth/recoveryRoutes.js';
import { signInRoutes } from '../auth/signInRoutes.js';
import { checkPdfRoute } from '../documents/checkPdf.js';
import { reportPdfRoute } from '../documents/reportPdf.js';
import { hoursRoutes } from '../hours/routes.js';
import { importRoutes } from '../imports/routes.js';
import { insightRoutes } from '../insights/routes.js';
import { photoRoutes } from '../photos/routes.js';
import { planningRoutes } from '../planning/routes.js';
import { recordRoutes } from '../records/routes.js';
import { listRoutes } from '../sync/listRoutes.js';
import { syncRoute } from '../sync/syncRoute.js';
import { answerErrors } from './answerErrors.js';
import { readJson } from './readJson.js';
import { apiHeaders, pageHeaders } from './securityHeaders.js';

const PUBLIC_ROUTES = [signInRoutes, recoveryRoutes];

// Each router that a request passes costs a turn of the event loop, so the busiest
// come first. `photoRoutes` must precede `recordRoutes`: both match POST /photos.
const SIGNED_IN_ROUTES = [
  syncRoute,
  photoRoutes,
  recordRoutes,
  reportPdfRoute,
  insightRoutes,
  checkPdfRoute,
  peopleRoutes,
  importRoutes,
  planningRoutes,
  hoursRoutes,
  listRoutes,
];

// `?cursor=` means the same as leaving it out.
const parseQuery = text =>
  Object.fromEntries(
    [...new URLSearchParams(text)].filter(([, value]) => value),
  );

export const createApp = (context, browserApp) => {
  const app = express()
    .disable('x-powered-by')
    .disable('etag')
    .set('query parser', parseQuery)
    .set('trust proxy', context.trustProxy)
    .use(compression());

  if (browserApp) {
    app.get('/', (req, res) => res.redirect('/app/'));
    app.all('/app{/*path}', pageHeaders, browserApp);
  }

  return app
    .use(apiHeaders)
    .get('/health', async (req, res) => {
      await context.pool.query('select');
      res.json({ status: 'ok' });
    })
    .use('/auth', readJson('4kb'))
    .use(PUBLIC_ROUTES.map(routes => routes(context)))
    .use(requireCaller(context), readJson('4mb'))
    .use(SIGNED_IN_ROUTES.map(routes => routes(context)))
    .use(() => {
      throw new Refusal('not_found');
    })
    .use(answerErrors(context.log));
};
