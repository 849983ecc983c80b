import { z } from 'zod';
import { Refusal } from './refusal.js';

// PostgreSQL stores neither NUL nor half of a surrogate pair.
// eslint-disable-next-line no-control-regex
const UNSTORABLE = /[\u0000\ud800-\udfff]/u;

const inThisCentury = value => value >= '2000' && value < '2100';

export const uuid = z.guid().toLowerCase();

export const date = z.iso.date().refine(inThisCentury, 'out_of_range');

export const timeOfDay = z.iso.time({ precision: -1 });

export const anyInstant = z.iso
  .datetime({ offset: true })
  .transform(value => new Date(value).toISOString());

export const instant = anyInstant.refine(inThisCentury, 'out_of_range');

export const text = max =>
  z
    .string()
    .trim()
    .max(max)
    .refine(value => !UNSTORABLE.test(value), 'bad_characters');

export const requiredText = max => text(max).min(1);

/** Blank text is stored as null. */
export const optionalText = max =>
  text(max)
    .nullable()
    .transform(value => value || null);

export const setOf = (item, { min = 0, max }) =>
  z
    .array(item)
    .min(min)
    .max(max)
    .transform(items => [...new Set(items)]);

/** The schema of a new record: `fields`, of which `defaults` may be left out. */
export const withDefaults = (fields, defaults) =>
  z.object(
    Object.fromEntries(
      Object.entries(fields).map(([name, field]) => [
        name,
        name in defaults ? field.default(defaults[name]) : field,
      ]),
    ),
  );

/** The schema of an edit, which sends only the fields that it changes. */
export const someOf = fields => z.object(fields).partial();

const TOO_BIG = { string: 'too_long', array: 'too_many' };

const codeOf = issue => {
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return 'required';
  }
  if (issue.code === 'too_big') return TOO_BIG[issue.origin] ?? 'out_of_range';
  if (issue.code === 'too_small') {
    return issue.origin === 'array' ? 'required' : 'out_of_range';
  }
  return issue.expected === 'int' ? 'not_whole' : 'invalid';
};

const listProblems = ({ code, keys, path, message }) =>
  code === 'unrecognized_keys'
    ? keys.map(key => ({ path: [...path, key], message: 'unknown_field' }))
    : [{ path, message }];

/** Gives the parsed value, or refuses with a code for each field at fault. */
export const parse = (schema, value) => {
  const result = schema.safeParse(value, { error: codeOf });
  if (result.success) return result.data;

  const problems = result.error.issues.flatMap(listProblems).slice(0, 100);
  const fields = new Map();
  for (const { path, message } of problems) {
    // A fault inside a list is named twice: `lines` and `lines.2.qty`.
    const names = path.length > 0 ? [path[0], path.join('.')] : ['body'];
    for (const name of names) if (!fields.has(name)) fields.set(name, message);
  }
  throw new Refusal('invalid', { fields: Object.fromEntries(fields) });
};
