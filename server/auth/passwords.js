import argon2 from 'argon2';
import { randomInt } from 'node:crypto';
import { runNativeWork } from '../workers/nativeWork.js';

// OWASP's setting for argon2id: 19 MiB, two passes.
const COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

// It is typed from a paper slip, so no character looks like another.
const SLIP_ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789';

// Sign-ins share one queue, as their organisation is not known yet.
const SIGN_IN_QUEUE_KEY = 'sign-in';

// Keyboards differ in how they compose an accent.
export const hashPassword = (password, queueKey = SIGN_IN_QUEUE_KEY) =>
  runNativeWork(queueKey, () => argon2.hash(password.normalize(), COST));

/** Takes as long with no account as with one, so timing tells nothing. */
export const verifyPassword = (hash, password) =>
  hash
    ? runNativeWork(SIGN_IN_QUEUE_KEY, () =>
        argon2.verify(hash, password.normalize()),
      )
    : hashPassword(password).then(() => false);

export const createTemporaryPassword = async orgId => {
  const password = 'xxxx-xxxx-xxxx'.replace(
    /x/g,
    () => SLIP_ALPHABET[randomInt(SLIP_ALPHABET.length)],
  );
  return { password, hash: await hashPassword(password, `passwords ${orgId}`) };
};
