import { Refusal } from '@tidyround/domain/records/refusal';
import { LANGUAGES } from '@tidyround/domain/translations/languages';
import { refusalFor } from '../db/failures.js';
import { buildErrorResponse } from '../records/responses.js';

// Express and its body parser mark a request that they cannot read with a 4xx.
const unreadableRequest = error => {
  if (error instanceof Refusal || !(error.status < 500)) return undefined;
  if (error.status === 413) return new Refusal('too_large');
  if (error.status === 404) return new Refusal('not_found');
  const part = error instanceof URIError ? 'path' : 'body';
  return new Refusal('invalid', { fields: { [part]: 'invalid' } });
};

export const answerErrors = log => (error, req, res, next) => {
  if (res.headersSent) return next(error);

  const refusal = unreadableRequest(error) ?? refusalFor(error);
  if (refusal.status >= 500) {
    log.error(
      { err: error, method: req.method, path: req.path },
      'request failed',
    );
  }
  const locale =
    req.caller?.actor.locale ?? (req.acceptsLanguages(LANGUAGES) || 'en');
  const { status, body } = buildErrorResponse(refusal, locale);
  return res.status(status).json(body);
};
