const METHODS = ['POST', 'PATCH', 'DELETE'];
const PHOTO_STATES = ['waiting', 'failed', 'missing', 'unlisted'];

// A name, then a JSON string that may have lost its closing quote.
const STRING_FIELD = /"(\w+)":"((?:[^"\\]|\\["\\/bfnrt]|\\u[\da-f]{4})*)/g;

const isText = value => typeof value === 'string' && value.trim() !== '';

const isObject = value => typeof value === 'object' && value !== null;

// Checked by hand, because a launch does this for every queued write.
const isValidWrite = write =>
  [write.key, write.path, write.entity].every(isText) &&
  METHODS.includes(write.method) &&
  write.path.split('/')[1] === write.entity &&
  isObject(write.body) &&
  (write.state === 'waiting' ||
    (write.state === 'refused' && isText(write.error?.code)) ||
    (write.state === 'replaced' && isObject(write.replaced)));

const isValidPhoto = ({ ownerType, ownerId, state, failures }) =>
  isText(ownerType) &&
  isText(ownerId) &&
  PHOTO_STATES.includes(state) &&
  Number.isInteger(failures);

const unescapeJson = text => {
  try {
    return JSON.parse(`"${text}"`);
  } catch {
    return text;
  }
};

/** Returns the string fields that can still be read in damaged JSON `text`, by name. */
const salvageFields = text =>
  Object.fromEntries(
    [...text.matchAll(STRING_FIELD)].map(([, name, value]) => [
      name,
      unescapeJson(value),
    ]),
  );

const readQueue = async ({ keyValueStorage, keyOf }, kind, isValid) => {
  const prefix = keyOf(kind);
  const valid = [];
  const damaged = [];
  for (const { key, text, value } of await keyValueStorage.getEntries(prefix)) {
    const id = key.slice(prefix.length);
    if (value?.id === id && Number.isFinite(value.position) && isValid(value)) {
      valid.push(value);
    } else {
      damaged.push({ id, kind, fields: salvageFields(text) });
    }
  }
  return { valid: valid.sort((a, b) => a.position - b.position), damaged };
};

/** Reads one user's queued `writes` and `photos`, in order, and the `damaged` entries of both. */
export const readStoredOutbox = async context => {
  const writes = await readQueue(context, 'write', isValidWrite);
  const photos = await readQueue(context, 'photo', isValidPhoto);
  return {
    writes: writes.valid,
    photos: photos.valid,
    damaged: writes.damaged.concat(photos.damaged),
  };
};
