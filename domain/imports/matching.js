import { refuseFields } from '../records/refusal.js';
import { fold } from '../text/search.js';

/** Equal for two spellings of one name: case, accents, quotes, dashes and spacing aside. */
export const nameKey = name =>
  fold(name)
    .replace(/[\s'‘’"“”«»\-–—]+/g, ' ')
    .trim();

/** Returns another record that fits `match` and that an import could not tell from `name`. */
export const findSameName = (records, entity, { id, name }, match = {}) => {
  const key = nameKey(name);
  return records
    .where(entity, match)
    .find(other => other.id !== id && nameKey(other.name) === key);
};

/** Finds records by a key of their `field`. `add` takes and returns one that the file makes. */
export const lookupBy = (records, field, keyOf = nameKey) => {
  const groups = new Map();
  const add = record => {
    if (!record[field]) return record;
    const key = keyOf(record[field]);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(record);
    return record;
  };
  records.forEach(add);
  return { add, find: text => (text && groups.get(keyOf(text))) || [] };
};

/** The one match, if any. A record in use hides archived ones; more is refused. */
export const onlyMatch = (matches, column) => {
  const inUse = matches.filter(({ active }) => active !== false);
  const found = inUse.length > 0 ? inUse : matches;
  refuseFields({ [column]: found.length > 1 && 'ambiguous' });
  return found[0];
};

// Site instructions hold door codes, in which case and punctuation matter.
const EXACT_FIELDS = ['text'];

const getComparisonKey = (field, value) =>
  EXACT_FIELDS.includes(field) ? value : nameKey(String(value ?? ''));

/** Returns the defined `fields` whose values differ from those of `record`. */
export const getChangedFields = (record, fields) =>
  Object.fromEntries(
    Object.entries(fields).filter(
      ([name, value]) =>
        value !== undefined &&
        value !== record[name] &&
        getComparisonKey(name, value) !== getComparisonKey(name, record[name]),
    ),
  );

/** Gives `agree(id, values)`, which refuses what contradicts an earlier row on that record. */
export const createAgreement = (code = 'contradicts') => {
  const valuesById = new Map();
  return (id, values) => {
    const earlier = valuesById.get(id) ?? {};
    const changes = getChangedFields(earlier, values);
    refuseFields(
      Object.fromEntries(
        Object.keys(changes).map(column => [column, column in earlier && code]),
      ),
    );
    valuesById.set(id, { ...earlier, ...changes });
  };
};
