import { Mutex } from 'async-mutex';
import {
  ACCESSIBLE,
  getGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const ENTRY = { service: 'com.tidyround.tokens' };

// Readable by a background sync while the phone is locked, and never restored elsewhere.
const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;

// iOS writes by deleting and then adding, and a read in between would find nothing.
const mutex = new Mutex();

// An Android that has lost its key fails this way for ever, which would bar
// signing in again. Any other failure may pass, and must not sign the user out.
const emptyIfKeyIsLost = error => {
  if (error.message.includes('Decryption failed')) return false;
  throw error;
};

export const secrets = {
  get: () =>
    mutex.runExclusive(async () => {
      const entry = await getGenericPassword(ENTRY).catch(emptyIfKeyIsLost);
      return entry ? entry.password : null;
    }),

  set: value =>
    mutex.runExclusive(async () => {
      const options = { ...ENTRY, accessible };
      if (!(await setGenericPassword('tokens', value, options)))
        throw new Error('The keychain refused the tokens');
    }),
};
