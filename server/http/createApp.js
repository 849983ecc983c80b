import { Refusal } from '@tidyround/domain/records/refusal';
import compression from 'compression';
import express from 'express';
import { authenticate } from '../auth/callers.js';
import { peopleRoutes } from '../auth/peopleRoutes.js';
import { recoveryRoutes } from '../auth/recoveryRoutes.js';
import { signInRoutes } from '../auth/signInRoutes.js';
import { clientDocumentRoutes } from '../documents/client/routes.js';
import { logoRoutes } from '../documents/logoRoutes.js';
import { documentRoutes } from '../documents/routes.js';
import { mentionRoutes } from '../erasure/mentionRoutes.js';
import { hoursRoutes } from '../hours/routes.js';
import { exportRoutes } from '../export/routes.js';
import { importRoutes } from '../imports/routes.js';
import { insightRoutes } from '../insights/routes.js';
import { payrollRoutes } from '../payroll/routes.js';
import { photoRoutes } from '../photos/routes.js';
import { planningRoutes } from '../planning/routes.js';
import { presenceRoutes } from '../presence/routes.js';
import { recordRoutes } from '../records/routes.js';
import { listRoutes } from '../sync/listRoutes.js';
import { syncRoutes } from '../sync/syncRoutes.js';
import { createErrorHandler } from './errorHandler.js';
import { healthRoutes } from './healthRoutes.js';
import { parseQueryString } from './requestQuery.js';
import { mountRoutes } from './routes.js';
import { apiHeaders, pageHeaders } from './securityHeaders.js';

// Each takes the server's context and returns a list of routes: see routes.js.
// `photoRoutes` must precede `recordRoutes`, because both match POST /photos.
const ROUTE_GROUPS = [
  syncRoutes,
  photoRoutes,
  recordRoutes,
  documentRoutes,
  clientDocumentRoutes,
  logoRoutes,
  insightRoutes,
  peopleRoutes,
  mentionRoutes,
  importRoutes,
  exportRoutes,
  planningRoutes,
  presenceRoutes,
  hoursRoutes,
  payrollRoutes,
  listRoutes,
  signInRoutes,
  recoveryRoutes,
  healthRoutes,
];

export const createApp = (context, browserApp) => {
  const app = express()
    .disable('x-powered-by')
    .disable('etag')
    .set('query parser', parseQueryString)
    .set('trust proxy', context.trustProxy)
    .use(compression());

  if (browserApp) {
    app.get('/', (req, res) => res.redirect('/app/'));
    app.all('/app{/*path}', pageHeaders, browserApp);
  }

  app.use(apiHeaders);
  const routes = ROUTE_GROUPS.flatMap(createRoutes => createRoutes(context));
  mountRoutes(app, context, routes);

  return app
    .use(async req => {
      req.caller = await authenticate(context, req);
      throw new Refusal('not_found');
    })
    .use(createErrorHandler(context.log));
};
