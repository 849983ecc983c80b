import { fold } from '../text/search.js';
import { listNationalNumbers } from './mentionPatterns.js';

// A key is equal for the spellings of one name, login or phone number. Unlike a
// pattern, it is only compared for equality, so a digest can stand in for it.

const MAX_PHRASE_WORD_COUNT = 8;

const WORDS = /\+?[\p{L}\p{N}\p{M}]+/gu;

const getNameKey = name => `name:${fold(name).match(WORDS)?.sort()}`;

const getLoginKey = login => `login:${fold(login)}`;

const listPhoneKeys = phone =>
  listNationalNumbers(phone).map(digits => `phone:${digits}`);

export const listPersonKeys = ({ displayName, login, email, phone }) => [
  getNameKey(displayName),
  ...[login, email].filter(Boolean).map(getLoginKey),
  ...listPhoneKeys(phone ?? ''),
];

function* iteratePhrases(text) {
  const words = [...text.matchAll(WORDS)];
  for (const [index, first] of words.entries()) {
    for (const last of words.slice(index, index + MAX_PHRASE_WORD_COUNT)) {
      yield text.slice(first.index, last.index + last[0].length);
    }
  }
}

/**
 * Yields `{ key, person }` for each way in which a phrase of `text` could name
 * someone. `person` holds the phrase, as `buildPersonPatterns` takes it.
 */
export function* iteratePossibleMentions(text) {
  for (const phrase of iteratePhrases(text)) {
    yield { key: getNameKey(phrase), person: { displayName: phrase } };
    if (!/\s/.test(phrase)) {
      yield {
        key: getLoginKey(phrase),
        person: { login: phrase.toLowerCase() },
      };
    }
    for (const key of listPhoneKeys(phrase)) {
      yield { key, person: { phone: phrase } };
    }
  }
}
