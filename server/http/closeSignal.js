import { Refusal } from '@tidyround/domain/records/refusal';

/** Aborts when the client disconnects before its response is complete. */
export const createCloseSignal = res => {
  const controller = new AbortController();
  const abortIfUnfinished = () => {
    if (!res.writableFinished) controller.abort(new Refusal('invalid'));
  };
  if (res.closed) abortIfUnfinished();
  else res.once('close', abortIfUnfinished);
  return controller.signal;
};
