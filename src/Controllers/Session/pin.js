import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

export const PIN_LENGTH = 4;

const MAX_PIN_FAILURES = 5;

// No key stretching can protect 10,000 values: the keychain and the failure count do.
const hashPin = (digits, salt) =>
  bytesToHex(sha256(utf8ToBytes(`${salt}:${digits}`)));

/** Returns the stored form of a PIN: `{ salt, hash, failureCount }`. */
export const createStoredPin = (digits, salt) => ({
  salt,
  hash: hashPin(digits, salt),
  failureCount: 0,
});

export const countAttemptsLeft = pin => MAX_PIN_FAILURES - pin.failureCount;

/** Returns `pin` after an attempt with `digits`. Its `failureCount` is 0 only if they were accepted. */
export const applyPinAttempt = (pin, digits) => {
  if (countAttemptsLeft(pin) === 0) return pin;
  const isCorrect = hashPin(digits, pin.salt) === pin.hash;
  return { ...pin, failureCount: isCorrect ? 0 : pin.failureCount + 1 };
};
