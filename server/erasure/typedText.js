import { commands } from '@tidyround/domain/commands/registry';
import { compilePatterns } from '@tidyround/domain/erasure/mentionPatterns';
import { memoize } from '@tidyround/domain/time/memoize';
import { z } from 'zod';

// Every string of every record counts as typed text, unless it is recognisably an
// id, a date or a code. A new entity or field is therefore covered with no declaration.

const ID_FIELD = /^(id|by)$|(Id|Ids|By)$/;
const ID_OR_DATE = /^([0-9a-f]{8}-[0-9a-f]{4}-|\d{4}-\d\d(-|$)|\d\d:\d\d$)\S*$/;
const CODE = /^[a-z][A-Za-z_-]*$/;

// For a text that a replacement would take past its field's maximum length.
const SHORT_REPLACEMENT = '…';

const collectTextLimits = (schema, fieldName, limits) => {
  if (schema.maxLength) {
    limits.set(
      fieldName,
      Math.min(schema.maxLength, limits.get(fieldName) ?? Infinity),
    );
  }
  for (const [name, property] of Object.entries(schema.properties ?? {})) {
    collectTextLimits(property, name, limits);
  }
  for (const part of [schema.items, schema.anyOf, schema.oneOf]
    .flat()
    .filter(Boolean)) {
    collectTextLimits(part, fieldName, limits);
  }
};

/** By field name, the maximum length of each text that the entity's commands take. */
const getTextLimits = memoize(entityName => {
  const limits = new Map();
  for (const { schema } of commands.filter(
    ({ entity }) => entity === entityName,
  )) {
    const jsonSchema = z.toJSONSchema(schema, {
      io: 'input',
      unrepresentable: 'any',
    });
    collectTextLimits(jsonSchema, null, limits);
  }
  return limits;
});

export const isVerbatim = (entity, fieldName) =>
  ID_FIELD.test(fieldName) ||
  Boolean(entity.verbatimFields?.includes(fieldName));

/** Returns `record` with `transform(text, maxLength)` applied to its typed text, at any depth. */
export const mapTypedText = (entity, record, transform) => {
  const limits = getTextLimits(entity.name);

  const mapValue = (value, maxLength) => {
    if (typeof value === 'string') {
      const isCode = !maxLength && (CODE.test(value) || ID_OR_DATE.test(value));
      return isCode ? value : transform(value, maxLength ?? Infinity);
    }
    if (Array.isArray(value))
      return value.map(item => mapValue(item, maxLength));
    if (value === null || typeof value !== 'object') return value;
    return Object.fromEntries(
      Object.entries(value).map(([name, child]) => [
        name,
        isVerbatim(entity, name)
          ? child
          : mapValue(child, limits.get(name) ?? maxLength),
      ]),
    );
  };
  return mapValue(record);
};

/** Returns a `transform` for `mapTypedText` that replaces `patterns`. */
export const createTextReplacer = (patterns, replacement) => {
  const regex = compilePatterns(patterns);
  return (text, maxLength) => {
    const replaced = text.replace(regex, replacement);
    return replaced.length > maxLength
      ? text.replace(regex, SHORT_REPLACEMENT)
      : replaced;
  };
};
