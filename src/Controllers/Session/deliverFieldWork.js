import { isFieldWork } from '@tidyround/domain/commands/durability';
import { deliveryAnswer, emptyAnswer } from '../../API/answers.js';
import { findBlockedWrites } from '../../Redux/writeDependencies.js';
import { buildUploadRequest } from '../Photos/uploads.js';
import { readStoredOutbox } from '../Storage/storedOutbox.js';
import {
  isRefusalStatus,
  takeBatch,
  toRequest,
} from '../Sync/writeRequests.js';

const isAccepted = status => status !== null && status < 300;

const deliverWrites = async ({ api, account, removeDelivered, ...context }) => {
  let pending = (await readStoredOutbox(context)).writes.filter(
    write => write.state === 'waiting' && isFieldWork(write, account.user.id),
  );
  let isComplete = true;

  while (pending.length > 0) {
    const batch = takeBatch(pending);
    const { statuses } = await api({
      method: 'POST',
      path: '/deliveries',
      body: { writes: batch.map(toRequest) },
      answer: deliveryAnswer,
    });
    await removeDelivered({
      writes: batch.filter((_, index) => isAccepted(statuses[index])),
    });

    const stopIndex = statuses.findIndex(
      status => !isAccepted(status) && !isRefusalStatus(status),
    );
    pending = pending.slice(stopIndex < 0 ? batch.length : stopIndex);
    // A write that was not run has a null status, and goes in the next batch.
    const errorStatus = statuses[stopIndex];
    if (!errorStatus && stopIndex !== 0) continue;
    if (errorStatus !== 500) return false;

    const [failedWrite] = pending;
    const blockedWrites = findBlockedWrites(
      pending,
      write => write === failedWrite,
    );
    pending = pending.slice(1).filter(write => !blockedWrites.has(write));
    isComplete = false;
  }
  return isComplete;
};

const deliverPhotos = async ({
  api,
  services,
  removeDelivered,
  ...context
}) => {
  const { writes, photos } = await readStoredOutbox(context);
  const unsentIds = new Set(
    writes.filter(({ state }) => state !== 'replaced').map(({ id }) => id),
  );
  let isComplete = true;

  for (const photo of photos) {
    if (photo.ownerType !== 'report' || unsentIds.has(photo.writeId)) continue;
    const file = await services.photos.uploadPart(photo.id);
    if (!file) continue;
    try {
      await api({
        ...buildUploadRequest(photo, file),
        path: '/deliveries/photos',
        answer: emptyAnswer,
      });
      await removeDelivered({ photos: [photo] });
    } catch (error) {
      if (!error.status) throw error;
      isComplete &&= isRefusalStatus(error.status);
    }
  }
  return isComplete;
};

/**
 * Sends the field work in a signed-out user's stored queue, and returns whether all of it
 * was accepted or refused. What is refused stays queued for their next sign-in.
 *
 * `context.api` sends with their delivery token, and `context.removeDelivered({ writes, photos })`
 * takes accepted entries out of the queue.
 */
export const deliverFieldWork = async context => {
  const areWritesComplete = await deliverWrites(context);
  return (await deliverPhotos(context)) && areWritesComplete;
};
