import { healthAnswer, recordAnswer } from '../../API/answers.js';
import { observeState } from '../../Redux/listeners.js';
import { selectOutbox } from '../../Redux/selectors.js';
import { createWakeSignal } from '../Sync/wakeSignal.js';

const RETRY_AFTER_MS = [2000, 10_000, 30_000];
const MAX_RETRY_DELAY_MS = Math.max(...RETRY_AFTER_MS);
const OFFLINE_PAUSE_MS = 5000;
const IDLE_MS = 60_000;
const UPLOAD_TIMEOUT_MS = 120_000;

const NO_PHOTOS = [];

const selectUploadablePhotos = state =>
  state.sync.isReachable && state.outbox.photos.length > 0
    ? selectOutbox(state).waitingPhotos
    : NO_PHOTOS;

/** Uploads photos one at a time, beside the sync loop, once their record has gone. */
export const createUploads = (context, { api, outbox }) => {
  const { services, store, signal, reportError } = context;
  const { clock, photos: files } = services;
  const wakeSignal = createWakeSignal(signal);
  const retryTimes = new Map();

  const isServerReachable = () =>
    api({ path: '/health', answer: healthAnswer }).then(
      () => true,
      () => false,
    );

  const post = ({ id, ownerType, ownerId }, file) => {
    const body = new FormData();
    Object.entries({ id, ownerType, ownerId, file }).forEach(part =>
      body.append(...part),
    );
    return api({
      method: 'POST',
      path: '/photos',
      body,
      answer: recordAnswer,
      timeout: UPLOAD_TIMEOUT_MS,
    });
  };

  const update = async (photo, changes) => {
    if (outbox.getPhotos().includes(photo))
      await outbox.put({ photos: [{ ...photo, ...changes }] });
  };

  const countFailure = photo => {
    const delay = RETRY_AFTER_MS[photo.failures];
    retryTimes.set(photo.id, delay ? clock.now() + delay : 0);
    return update(photo, {
      failures: photo.failures + 1,
      state: delay ? 'waiting' : 'failed',
    });
  };

  const upload = async photo => {
    const file = await files.uploadPart(photo.id);
    if (!file) return update(photo, { state: 'missing' });

    const error = await post(photo, file).then(
      () => undefined,
      failure => failure,
    );
    const wasTakenOut = error?.fields?.id === 'not_listed';
    if (!error || wasTakenOut) {
      await outbox.remove({ photos: [photo] });
      return wasTakenOut ? files.remove(photo.id) : files.release(photo.id);
    }
    // Time offline uses up no try.
    if (await isServerReachable()) return countFailure(photo);
    return retryTimes.set(photo.id, clock.now() + OFFLINE_PAUSE_MS);
  };

  const getRetryDelay = ({ id }) => {
    if (!retryTimes.has(id)) return 0;
    const delayMs = retryTimes.get(id) - clock.now();
    // A delay above the maximum means that the device's clock was set back.
    return delayMs > MAX_RETRY_DELAY_MS ? 0 : delayMs;
  };

  return {
    run: async () => {
      observeState(store, selectUploadablePhotos, wakeSignal.wake);
      while (!signal.aborted) {
        const woken = wakeSignal.reset();
        const waiting = selectUploadablePhotos(store.getState());
        const next = waiting.find(photo => getRetryDelay(photo) <= 0);
        if (next) {
          await upload(next).catch(error => {
            retryTimes.set(next.id, clock.now() + OFFLINE_PAUSE_MS);
            reportError(error);
          });
        } else {
          await clock.sleep(
            Math.min(IDLE_MS, ...waiting.map(getRetryDelay)),
            woken,
          );
        }
      }
    },
  };
};
