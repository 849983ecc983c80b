import { Refusal } from '@tidyround/domain/records/refusal';
import { emptyAnswer } from '../../API/answers.js';
import { NetworkFault, createClient } from '../../API/client.js';
import { createJournal } from '../Storage/journal.js';
import { keysOf } from '../Storage/keyValueStorage.js';
import { createWakeSignal } from '../Sync/wakeSignal.js';
import { deliverFieldWork } from './deliverFieldWork.js';

const RETRY_DELAY_MS = 30_000;

/**
 * Finishes the sign-ins that have ended on this device, whoever uses it now: it
 * delivers their field work, then revokes their last token.
 */
export const createEndedSignIns = dependencies => {
  const { services, keyValueStorage, device, tokenStore } = dependencies;
  const { locks, clock, reportError } = services;
  const controller = new AbortController();
  const { signal } = controller;
  const wakeSignal = createWakeSignal(signal);
  let isRetryScheduled = false;

  const createDeliveryContext = ({ serverUrl, user, keepsJournal }, api) => {
    const account = { serverUrl, user };
    const context = { ...dependencies, account, api, keyOf: keysOf(account) };
    const journal = createJournal(context);

    const removeDelivered = ({ writes = [], photos = [] }) =>
      locks.runExclusive('session', async () => {
        // A new session of this user owns the queue, and sends it under the same keys.
        if (await tokenStore.isSignedIn(account)) return;
        if (keepsJournal) {
          await journal.addWrites(writes, device.now());
          for (const photo of photos)
            await journal.addPhoto(photo, device.now());
        }
        await keyValueStorage.remove([
          ...writes.map(({ id }) => context.keyOf('write', id)),
          ...photos.map(({ id }) => context.keyOf('photo', id)),
        ]);
        if (keepsJournal) return;
        for (const { id } of photos) await services.photos.remove(id);
      });
    return { ...context, removeDelivered };
  };

  /** Returns whether `signIn` is revoked. */
  const deliverAndRevoke = async signIn => {
    const { serverUrl, refreshToken, deliveryToken: token } = signIn;
    const call = createClient(services, serverUrl);
    const api = request =>
      call({ answer: emptyAnswer, token, signal, ...request });
    // Version 1.0 stored sign-ins without a delivery token.
    if (!token) {
      await api({
        method: 'POST',
        path: '/auth/logout',
        body: { refreshToken },
      });
      return true;
    }

    const isDelivered =
      (await tokenStore.isSignedIn(signIn)) ||
      (await deliverFieldWork(createDeliveryContext(signIn, api)));
    if (isDelivered) await api({ method: 'DELETE', path: '/deliveries' });
    return isDelivered;
  };

  const finishSignIn = async signIn => {
    const isRevoked = await deliverAndRevoke(signIn).catch(error => {
      if (!(error instanceof Refusal || error instanceof NetworkFault))
        reportError(error);
      return error.code === 'unauthenticated';
    });
    if (isRevoked) await tokenStore.removeEnded(signIn);
    return isRevoked;
  };

  const scheduleRetry = async () => {
    if (isRetryScheduled || signal.aborted) return;
    isRetryScheduled = true;
    await clock.sleep(RETRY_DELAY_MS, wakeSignal.reset());
    isRetryScheduled = false;
    if (!signal.aborted) await finishAll();
  };

  /** Tries each ended sign-in once, and never rejects. */
  const finishAll = () =>
    locks
      .runExclusive('endedSignIns', async () => {
        for (const signIn of await tokenStore.listEnded()) {
          if (!(await finishSignIn(signIn))) scheduleRetry();
        }
      })
      .catch(reportError);

  signal.addEventListener('abort', services.connectivity.subscribe(finishAll));

  return { finishAll, stop: () => controller.abort() };
};
