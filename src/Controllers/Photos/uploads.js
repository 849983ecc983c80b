import { recordAnswer } from '../../API/answers.js';
import { requestHealth } from '../../API/health.js';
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

export const buildUploadRequest = ({ id, ownerType, ownerId }, file) => {
  const body = new FormData();
  Object.entries({ id, ownerType, ownerId, file }).forEach(part =>
    body.append(...part),
  );
  return {
    method: 'POST',
    path: '/photos',
    body,
    answer: recordAnswer,
    timeout: UPLOAD_TIMEOUT_MS,
  };
};

/** Uploads photos one at a time, beside the sync loop, once their record has gone. */
export const createUploads = (context, { api, outbox, journal }) => {
  const { services, store, device, signal, reportError } = context;
  const { appState, clock, photos: files } = services;
  const wakeSignal = createWakeSignal(signal);
  const retryTimes = new Map();
  // On a full disk an uploaded photo stays queued until the journal can take it.
  const uploadedIds = new Set();

  const isServerReachable = () =>
    requestHealth(api).then(
      () => true,
      () => false,
    );

  const updatePhoto = async (photo, changes) => {
    if (outbox.getPhotos().includes(photo))
      await outbox.put({ photos: [{ ...photo, ...changes }] });
  };

  const countFailure = photo => {
    const delay = RETRY_AFTER_MS[photo.failures];
    retryTimes.set(photo.id, delay ? clock.now() + delay : 0);
    return updatePhoto(photo, {
      failures: photo.failures + 1,
      state: delay ? 'waiting' : 'failed',
    });
  };

  const isUploaded = ({ id }) =>
    uploadedIds.has(id) ||
    store.getState().records.snapshot.photos?.get(id)?.status === 'uploaded';

  const completeUpload = async photo => {
    await journal.addPhoto(photo, device.now());
    await outbox.remove({ photos: [photo] });
  };

  // A restore can also unlist a photo. This may be its only copy, so the user decides.
  const handleUnlisted = async photo => {
    if (!photo.mayBeUnlisted) return updatePhoto(photo, { state: 'unlisted' });
    await outbox.remove({ photos: [photo] });
    return files.remove(photo.id);
  };

  const uploadPhoto = async photo => {
    if (isUploaded(photo)) return completeUpload(photo);
    const file = await files.uploadPart(photo.id);
    if (!file) return updatePhoto(photo, { state: 'missing' });

    const changeCount = appState.getChangeCount();
    const error = await api(buildUploadRequest(photo, file)).then(
      () => undefined,
      failure => failure,
    );
    if (!error) {
      uploadedIds.add(photo.id);
      return completeUpload(photo);
    }
    const isOwnerDeleted = error.code === 'not_found' && photo.mayBeUnlisted;
    if (error.fields?.id === 'not_listed' || isOwnerDeleted)
      return handleUnlisted(photo);
    const hasResponse = Boolean(error.status ?? error.responseStatus);
    const mayHaveBeenSuspended =
      !hasResponse &&
      (appState.isInBackground() || appState.getChangeCount() !== changeCount);
    // A suspension, a busy server and time offline use up no try.
    if (
      !mayHaveBeenSuspended &&
      error.status !== 429 &&
      (await isServerReachable())
    )
      return countFailure(photo);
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
        const wakeUp = wakeSignal.reset();
        const waiting = selectUploadablePhotos(store.getState());
        const next = waiting.find(photo => getRetryDelay(photo) <= 0);
        if (next) {
          await uploadPhoto(next).catch(error => {
            retryTimes.set(next.id, clock.now() + OFFLINE_PAUSE_MS);
            reportError(error);
          });
        } else {
          await clock.sleep(
            Math.min(IDLE_MS, ...waiting.map(getRetryDelay)),
            wakeUp,
          );
        }
      }
    },
  };
};
