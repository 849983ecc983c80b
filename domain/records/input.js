import { z } from 'zod';
import { anyInstant, parse } from './fields.js';
import { Refusal } from './refusal.js';

const MAX_REPORTED_FIELD_COUNT = 20;

/** The fields that the body of any write may hold beside its command's input. */
export const ENVELOPE_FIELDS = ['id', 'updatedAt', 'base'];

const envelopeSchema = z.object({
  updatedAt: anyInstant.optional(),
  base: z.looseObject({}).optional(),
});

const isContainer = value => typeof value === 'object' && value !== null;

export const isPlainObject = value =>
  isContainer(value) && !Array.isArray(value);

/** Returns the paths of the object keys that `sent` has and `parsed` lacks. */
const findDroppedPaths = (sent, parsed, path) => {
  if (!isContainer(sent) || !isContainer(parsed)) return [];
  return Object.keys(sent).flatMap(key => {
    if (Object.hasOwn(parsed, key)) {
      return findDroppedPaths(sent[key], parsed[key], `${path}.${key}`);
    }
    // A list gets shorter when its duplicates are removed.
    return Array.isArray(sent) ? [] : `${path}.${key}`;
  });
};

const findUnknownFields = ({ method, schema }, body, input = {}) => {
  const code = method === 'POST' ? 'unknown_field' : 'not_editable';
  const entries = Object.keys(body)
    .filter(name => !ENVELOPE_FIELDS.includes(name))
    .flatMap(name =>
      Object.hasOwn(schema.shape, name)
        ? findDroppedPaths(body[name], input[name], name).map(path => [
            path,
            'unknown_field',
          ])
        : [[name, code]],
    );
  return Object.fromEntries(entries.slice(0, MAX_REPORTED_FIELD_COUNT));
};

const parseInput = (command, body) => {
  try {
    return parse(command.schema, body);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    // A misspelt name is the usual reason for a missing field.
    const fields = { ...findUnknownFields(command, body), ...error.fields };
    throw new Refusal('invalid', { fields });
  }
};

/**
 * Splits a write's `body` into `updatedAt`, `base` and the command's `input`.
 * `unknownFields` has a field code for everything else, at any depth.
 */
export const parseBody = (command, body) => {
  const { updatedAt, base } = parse(envelopeSchema, body);
  const input = parseInput(command, body);
  const unknownFields = findUnknownFields(command, body, input);
  return { updatedAt, base, input, unknownFields };
};
