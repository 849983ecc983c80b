import { isFieldWork } from '@tidyround/domain/commands/durability';
import { anyInstant } from '@tidyround/domain/records/fields';
import { Refusal } from '@tidyround/domain/records/refusal';
import { minutesBetween } from '@tidyround/domain/time/dates';
import { z } from 'zod';
import { createCloseSignal } from '../http/closeSignal.js';
import { MAX_FILE_BYTES } from '../photos/routes.js';
import {
  checkUploadFields,
  uploadFields,
  uploadPhoto,
} from '../photos/upload.js';
import { batchInput, parseBatch } from '../records/routes.js';
import { SIGN_IN_MINUTES } from './tokens.js';

const FORBIDDEN = new Refusal('forbidden').status;

// The lower bound matters: a command dates a write that is over a year old at its arrival.
const isDatedBefore = ({ updatedAt }, disabledAt) => {
  const { success, data: time } = anyInstant.safeParse(updatedAt);
  const ageMin =
    success && minutesBetween(time, new Date(disabledAt).toISOString());
  return ageMin > 0 && ageMin < SIGN_IN_MINUTES;
};

const canDeliver = (write, { actor, disabledAt }) =>
  isFieldWork(write, actor.id) &&
  (!disabledAt ||
    (write.body.status !== 'cancelled' &&
      isDatedBefore(write.body, disabledAt)));

// A refusal's fields would tell which records exist.
const throwWithoutDetails = error => {
  throw error instanceof Refusal && error.fields
    ? new Refusal(error.code)
    : error;
};

/** All that a delivery token can do: send field work, and revoke itself. It reads nothing. */
export const createDeliveryRoutes = context => {
  const { pool, store } = context;

  const deliverWrites = async ({ caller, body }, res) => {
    const writes = parseBatch(body);
    const deliverableWrites = writes.filter(write => canDeliver(write, caller));
    // A refusal is not final: the author sends the write again at their next sign-in.
    const results = await store.write(
      caller,
      deliverableWrites.map(write => ({ ...write, isProvisional: true })),
    );
    const getStatus = write => {
      const index = deliverableWrites.indexOf(write);
      // A write that `store.write` did not run has no result.
      return index < 0 ? FORBIDDEN : (results[index]?.status ?? null);
    };
    res.json({ statuses: writes.map(getStatus) });
  };

  const deliverPhoto = async (input, res) => {
    await uploadPhoto(context, input, createCloseSignal(res)).catch(
      throwWithoutDetails,
    );
    res.sendStatus(204);
  };

  const revokeToken = async ({ caller }, res) => {
    await pool.query('delete from sign_ins where id = $1', [caller.signInId]);
    res.sendStatus(204);
  };

  return [
    {
      method: 'POST',
      path: '/deliveries',
      ...batchInput,
      handle: deliverWrites,
    },
    {
      method: 'POST',
      path: '/deliveries/photos',
      body: { ...uploadFields, ownerType: z.literal('report') },
      maxFileBytes: MAX_FILE_BYTES,
      checkBeforeFile: (caller, fields) =>
        checkUploadFields(context, caller, fields).catch(throwWithoutDetails),
      handle: deliverPhoto,
    },
    { method: 'DELETE', path: '/deliveries', handle: revokeToken },
  ].map(route => ({ ...route, takesDeliveryToken: true }));
};
