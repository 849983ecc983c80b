import { inferCommandName } from '@tidyround/domain/commands/inferCommandName';
import { resolveCommand } from '@tidyround/domain/commands/routing';
import { uuid } from '@tidyround/domain/records/fields';
import {
  ENVELOPE_FIELDS,
  isPlainObject,
} from '@tidyround/domain/records/input';
import { Refusal } from '@tidyround/domain/records/refusal';
import { randomUUID } from 'node:crypto';
import { getFingerprint } from './idempotencyKeys.js';

const FIELDS_IGNORED_IN_EDITS = new Set([
  'orgId',
  'createdAt',
  'updatedBy',
  'authorId',
  'score',
]);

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

const normalizeWrite = (write, tables) => {
  const { method, path, body, key = randomUUID() } = write;
  const commandName = write.command ?? inferCommandName(write);
  const normalized = { command: commandName, method, path, key, body };
  const { command, id } = resolveCommand(normalized);
  if (isPlainObject(body)) {
    normalized.body = omitServerSetFields(body, command, tables);
    if (method === 'POST' && !('id' in body)) normalized.body.id = randomUUID();
  }
  return {
    normalized,
    entity: command.entity,
    recordId: id ?? uuid.safeParse(normalized.body?.id).data,
  };
};

/**
 * Does what `write` needs once, before its transaction. `normalized` is the write
 * as the app sends it: with its command's name, a key and a new record's id.
 * One that matches no command has a `refusal` instead.
 */
export const prepareWrite = (write, tables) => {
  const { method, path, key, isProvisional } = write;
  const fingerprint = key && getFingerprint(write);
  const prepared = { method, path, key, fingerprint, isProvisional };
  try {
    return { ...prepared, ...normalizeWrite(write, tables) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { ...prepared, refusal: error };
  }
};
