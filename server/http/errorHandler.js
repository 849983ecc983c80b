import { Refusal } from '@tidyround/domain/records/refusal';
import { LANGUAGES } from '@tidyround/domain/translations/languages';
import { toRefusal } from '../db/failures.js';
import { waitForLoopTurn } from '../limits/eventLoop.js';
import { buildErrorResponse } from '../records/responses.js';
import { getAppVersion } from './appVersion.js';

// Express and its body parser mark a request that they cannot read with a 4xx.
const refuseUnreadableRequest = error => {
  if (error instanceof Refusal || !(error.status < 500)) return undefined;
  if (error.status === 413) return new Refusal('too_large');
  if (error.status === 415) return new Refusal('unsupported_media_type');
  if (error.status === 404) return new Refusal('not_found');
  const part = error instanceof URIError ? 'path' : 'body';
  return new Refusal('invalid', { fields: { [part]: 'invalid' } });
};

// Node would discard refused bodies as fast as they arrive, which crowds out other
// requests. Closing the connection instead could lose the response.
const discardBodyInTurns = req =>
  req.forEach(() => waitForLoopTurn('refused bodies')).catch(() => {});

export const createErrorHandler = log => (error, req, res, next) => {
  if (res.headersSent) return next(error);

  if (!req.complete && req.readableFlowing === null) discardBodyInTurns(req);
  const refusal = refuseUnreadableRequest(error) ?? toRefusal(error);
  if (refusal.status >= 500) {
    const { method, path } = req;
    const appVersion = getAppVersion(req);
    log.error({ err: error, method, path, appVersion }, 'request failed');
  }
  if (refusal.retryAfterSeconds) {
    res.set('Retry-After', refusal.retryAfterSeconds);
  }
  const locale =
    req.caller?.actor.locale ?? (req.acceptsLanguages(LANGUAGES) || 'en');
  const { status, body } = buildErrorResponse(refusal, locale);
  return res.status(status).json(body);
};
