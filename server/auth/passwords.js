import argon2 from 'argon2';
import { randomInt } from 'node:crypto';

// OWASP's setting for argon2id: 19 MiB, two passes.
const COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

// It is typed from a paper slip, so no character looks like another.
const SLIP_ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789';

// Keyboards differ in how they compose an accent.
export const hashPassword = password => argon2.hash(password.normalize(), COST);

/** Takes as long with no account as with one, so timing tells nothing. */
export const verifyPassword = (hash, password) =>
  hash
    ? argon2.verify(hash, password.normalize())
    : hashPassword(password).then(() => false);

export const newTemporaryPassword = async () => {
  const password = 'xxxx-xxxx-xxxx'.replace(
    /x/g,
    () => SLIP_ALPHABET[randomInt(SLIP_ALPHABET.length)],
  );
  return { password, hash: await hashPassword(password) };
};
