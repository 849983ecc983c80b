import { memoizeByIdentity } from '../time/memoize.js';
import { Refusal } from './refusal.js';

// A phone stores a record in one value of at most 2 MB, at up to 3 bytes a character.
const MAX_LIST_CHARACTERS = 250_000;

// Kept free for these statuses, so that a full record's clock can still be stopped.
const RESERVED_CHARACTERS = 50_000;
const CLOSING_STATUSES = ['done', 'cancelled', 'resolved', 'closed'];

const getJsonLength = value => JSON.stringify(value).length;

// A list grows by one entry a write, so the earlier entries are measured once.
const getEntryLength = memoizeByIdentity(getJsonLength);

const getListLength = list =>
  list.reduce(
    (length, item) =>
      length +
      (item instanceof Object ? getEntryLength(item) : getJsonLength(item)) +
      ','.length,
    '['.length,
  );

const findOvergrownList = (record, storedRecord, maxCharacters) =>
  Object.keys(record).find(
    name =>
      Array.isArray(record[name]) &&
      record[name].length > storedRecord[name]?.length &&
      getListLength(record[name]) > maxCharacters,
  );

/**
 * Refuses a command whose effects lengthen a list in a record past its limit. Nothing
 * is ever cut, and a stored list that is already longer blocks no other change.
 */
export const checkListLimits = ({ save = {} }, { records, input }) => {
  const maxCharacters =
    MAX_LIST_CHARACTERS +
    (CLOSING_STATUSES.includes(input.status) ? RESERVED_CHARACTERS : 0);

  for (const [entity, savedRecords] of Object.entries(save)) {
    for (const record of savedRecords) {
      const storedRecord = records.get(entity, record.id);
      const name =
        storedRecord && findOvergrownList(record, storedRecord, maxCharacters);
      if (name) {
        const fields = { [name]: 'too_many' };
        throw new Refusal('invalid', { reason: 'list_full', fields });
      }
    }
  }
};
