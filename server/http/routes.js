import { Refusal } from '@tidyround/domain/records/refusal';
import { authenticate } from '../auth/callers.js';
import { waitForLoopTurn } from '../limits/eventLoop.js';
import { createWriteLimits } from '../limits/writeLimits.js';
import { createAppVersionLogger } from './appVersion.js';
import { createBodyReader } from './requestBody.js';
import { createQueryReader } from './requestQuery.js';

/**
 * A route declares all of its input. Whatever it does not declare is refused
 * before `handle` runs.
 *
 * @typedef {object} Route
 * @property {'GET' | 'POST' | 'PATCH' | 'DELETE'} method
 * @property {string | string[]} path
 * @property {boolean} [isPublic] Takes no token, and has no `caller`.
 * @property {boolean} [allowsTemporaryPassword]
 * @property {boolean} [takesDeliveryToken] Takes that token in place of an access token.
 * @property {(actor: object) => boolean} [allows] Any signed-in user by default.
 * @property {object} [query] A zod schema for each query parameter.
 * @property {string[]} [allowsEmpty] The parameters for which an empty value means none.
 * @property {object} [body] A zod schema for each field of the body.
 * @property {boolean} [hasCommandBody] Leaves the body's fields for its command to check.
 * @property {number} [maxFileBytes] Makes the body multipart, with one `file`.
 * @property {number} [maxFieldBytes] The limit on each other field of a multipart body.
 * @property {(caller: object, fields: object) => Promise<void>} [checkBeforeFile]
 *   Can refuse before the file is buffered, from the unparsed fields that precede it.
 * @property {(body: object) => number} [getWriteCount] For the rate limit. A request that is not a GET counts 1 by default.
 * @property {(input: RouteInput, res: import('express').Response) => unknown} handle
 *
 * @typedef {object} RouteInput
 * @property {object} [caller]
 * @property {object} params The path's parameters, with `id` in lower case.
 * @property {object} query
 * @property {object} body
 * @property {{ buffer: Buffer }} [file]
 * @property {import('express').Request} req
 */

const getParams = ({ params }) => ({ ...params, id: params.id?.toLowerCase() });

const createHandler = (context, route, { logAppVersion, writeLimits }) => {
  const readQuery = createQueryReader(route);
  const readBody = createBodyReader(route, writeLimits);

  const authorize = async req => {
    req.caller = await authenticate(context, req, route);
    logAppVersion(req);
    if (route.allows && !route.allows(req.caller.actor)) {
      throw new Refusal('forbidden');
    }
  };

  return async (req, res) => {
    if (!route.isPublic) await authorize(req);
    const isUserWrite = !route.isPublic && route.method !== 'GET';
    if (isUserWrite) await waitForLoopTurn(req.caller.actor.orgId);
    const query = readQuery(req);
    const body = await readBody(req, res);
    const { caller, file } = req;
    if (isUserWrite) {
      await writeLimits.countWrites(caller, route.getWriteCount?.(body) ?? 1);
    }
    const params = getParams(req);
    await route.handle({ caller, params, query, body, file, req }, res);
  };
};

/**
 * Adds `routes` to the Express `app`. The first one that matches a request handles it.
 *
 * @param {Route[]} routes
 */
export const mountRoutes = (app, context, routes) => {
  const logAppVersion = createAppVersionLogger(context.log);
  const writeLimits = createWriteLimits();
  for (const route of routes) {
    const handler = createHandler(context, route, {
      logAppVersion,
      writeLimits,
    });
    app[route.method.toLowerCase()](route.path, handler);
  }
};
