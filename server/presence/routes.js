import { isManager } from '@tidyround/domain/people/roles';
import { setOf, uuid } from '@tidyround/domain/records/fields';
import { z } from 'zod';
import { createJobHandler } from '../workers/jobHandler.js';
import { replaceSiteCode } from './replaceSiteCode.js';

const LABELS_JOB = new URL('./labelsPdf.js', import.meta.url);

// More ids would not fit in a request line.
const MAX_SITE_IDS = 300;

const siteIds = z
  .string()
  .transform(text => text.split(','))
  .pipe(setOf(uuid, { min: 1, max: MAX_SITE_IDS }));

export const createPresenceRoutes = context => [
  {
    method: 'POST',
    path: '/sites/:id/code',
    allows: isManager,
    handle: async ({ caller, params }, res) => {
      const code = await replaceSiteCode(context, caller, params.id);
      res.status(201).json({ code });
    },
  },
  {
    method: 'GET',
    path: '/site-labels',
    allows: isManager,
    query: { siteIds: siteIds.optional() },
    handle: createJobHandler(context, LABELS_JOB),
  },
];
