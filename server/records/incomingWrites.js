import { inferCommandName } from '@tidyround/domain/commands/inferCommandName';
import { resolveCommand } from '@tidyround/domain/commands/routing';
import {
  ENVELOPE_FIELDS,
  isPlainObject,
} from '@tidyround/domain/records/input';
import { randomUUID } from 'node:crypto';
import { getFingerprint } from './idempotencyKeys.js';

const FIELDS_IGNORED_IN_EDITS = new Set([
  'orgId',
  'createdAt',
  'updatedBy',
  'authorId',
  'score',
]);

/** Adds the values that must stay the same each time that `write` is executed. */
export const prepareWrite = write => ({
  ...write,
  fingerprint: write.key && getFingerprint(write),
  defaultId: randomUUID(),
  defaultKey: randomUUID(),
});

// A REST caller may send back a record that it read, with the fields that the server set.
const omitServerSetFields = (body, { method, entity, schema }, tables) => {
  const serverSetFields =
    method === 'POST'
      ? tables.get(entity).recordFields
      : FIELDS_IGNORED_IN_EDITS;
  const isServerSet = name =>
    serverSetFields.has(name) &&
    !Object.hasOwn(schema.shape, name) &&
    !ENVELOPE_FIELDS.includes(name);
  return Object.fromEntries(
    Object.entries(body).filter(([name]) => !isServerSet(name)),
  );
};

/** Returns a prepared `write` as the app sends it: with its command's name, a key and a new record's id. */
export const normalizeWrite = (write, tables) => {
  const { method, path, body, defaultId, key = write.defaultKey } = write;
  const commandName = write.command ?? inferCommandName(write);
  const namedWrite = { command: commandName, method, path, key, body };
  if (!isPlainObject(body)) return namedWrite;

  const { command } = resolveCommand(namedWrite);
  const fields = omitServerSetFields(body, command, tables);
  return {
    ...namedWrite,
    body: method === 'POST' ? { id: defaultId, ...fields } : fields,
  };
};
