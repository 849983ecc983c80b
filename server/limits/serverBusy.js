import { Refusal } from '@tidyround/domain/records/refusal';

/** The 429 for a rate or concurrency limit. Nothing of the request has been applied. */
export const buildBusyRefusal = (retryAfterSeconds = 5) =>
  new Refusal('too_many_requests', {
    reason: 'server_busy',
    retryAfterSeconds,
  });
