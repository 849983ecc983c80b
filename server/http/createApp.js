import { Refusal } from '@tidyround/domain/records/refusal';
import compression from 'compression';
import express from 'express';
import { authenticate } from '../auth/callers.js';
import { createPeopleRoutes } from '../auth/peopleRoutes.js';
import { createRecoveryRoutes } from '../auth/recoveryRoutes.js';
import { createSignInRoutes } from '../auth/signInRoutes.js';
import { createClientDocumentRoutes } from '../documents/client/routes.js';
import { createLogoRoutes } from '../documents/logoRoutes.js';
import { createDocumentRoutes } from '../documents/routes.js';
import { createMentionRoutes } from '../erasure/mentionRoutes.js';
import { createHoursRoutes } from '../hours/routes.js';
import { createExportRoutes } from '../export/routes.js';
import { createImportRoutes } from '../imports/routes.js';
import { createInsightRoutes } from '../insights/routes.js';
import { createPayrollRoutes } from '../payroll/routes.js';
import { createPhotoRoutes } from '../photos/routes.js';
import { createPlanningRoutes } from '../planning/routes.js';
import { createPresenceRoutes } from '../presence/routes.js';
import { createRecordRoutes } from '../records/routes.js';
import { createListRoutes } from '../sync/listRoutes.js';
import { createSyncRoutes } from '../sync/syncRoutes.js';
import { createErrorHandler } from './errorHandler.js';
import { createHealthRoutes } from './healthRoutes.js';
import { parseQueryString } from './requestQuery.js';
import { mountRoutes } from './routes.js';
import { apiHeaders, pageHeaders } from './securityHeaders.js';

// Each takes the server's context and returns a list of routes: see routes.js.
// `createPhotoRoutes` must precede `createRecordRoutes`, because both match POST /photos.
const ROUTE_GROUPS = [
  createSyncRoutes,
  createPhotoRoutes,
  createRecordRoutes,
  createDocumentRoutes,
  createClientDocumentRoutes,
  createLogoRoutes,
  createInsightRoutes,
  createPeopleRoutes,
  createMentionRoutes,
  createImportRoutes,
  createExportRoutes,
  createPlanningRoutes,
  createPresenceRoutes,
  createHoursRoutes,
  createPayrollRoutes,
  createListRoutes,
  createSignInRoutes,
  createRecoveryRoutes,
  createHealthRoutes,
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
