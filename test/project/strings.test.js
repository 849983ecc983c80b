import { CATEGORIES } from '@tidyround/domain/notifications/categories';
import { LANGUAGES } from '@tidyround/domain/translations/languages';
import { describe, expect, test } from 'vitest';
import { findInSource, textsOf } from './source.js';

const flatten = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flatten(value, `${prefix}${name}.`),
  );

/** `[key, text]` pairs, from each of a language's files in turn. */
const stringsIn = async language => {
  const files = await import(`../../domain/translations/${language}/index.js`);
  return files.strings.flatMap(tree => flatten(tree));
};

// A form for a single number may spell that number out.
const getPlaceholders = (key, text) =>
  (text.match(/{{.+?}}/g) ?? []).filter(
    placeholder => placeholder !== '{{count}}' || !/_(zero|one|two)$/.test(key),
  );

const shapesOf = strings =>
  strings
    .map(([key, text]) => [key, ...new Set(getPlaceholders(key, text).sort())])
    .map(parts => parts.join(' '))
    .sort();

const english = await stringsIn('en');
const defined = new Map(english);

// A plural's forms share one key.
const keys = [...defined.keys()].map(key => {
  const stem = key.replace(/_(zero|one|other)$/, '');
  return defined.has(`${stem}_one`) ? stem : key;
});

const EXTRA_PLURAL_FORMS = { ar: ['zero', 'two', 'few', 'many'] };

/** The English strings, with a copy of `_other` for each plural form that `language` adds. */
const getExpectedStrings = language => [
  ...english,
  ...[...new Set(keys)]
    .filter(key => defined.has(`${key}_other`))
    .flatMap(key =>
      (EXTRA_PLURAL_FORMS[language] ?? []).map(form => [
        `${key}_${form}`,
        defined.get(`${key}_other`),
      ]),
    )
    .filter(([key]) => !defined.has(key)),
];

describe.each(LANGUAGES)('the strings in %s', language => {
  test('have the keys and placeholders of English, and none is blank', async () => {
    const filled = (await stringsIn(language)).filter(([, text]) => text);
    expect(shapesOf(filled)).toEqual(shapesOf(getExpectedStrings(language)));
  });

  test('define no key twice', async () => {
    const paths = (await stringsIn(language)).map(([key]) => `${key}.`).sort();
    expect(paths.filter((key, at) => paths[at + 1]?.startsWith(key))).toEqual(
      [],
    );
  });
});

const KEY = /^[a-z]\w*(\.[\w*-]+)+$/i;
const everyText = findInSource({
  Literal: textsOf,
  TemplateLiteral: textsOf,
  Property: ({ key }) => key.name && [key.name],
});
const words = new Set(everyText.map(({ text }) => text));
const sections = new Set(keys.map(key => key.split('.')[0]));

// A group such as `a.presets` may be read whole, but never a section.
const namesOf = key => [key, key.replace(/(\..+)\.[^.]+$/, '$1')];
const names = keys.flatMap(namesOf);

const patternOf = text =>
  new RegExp(`^${text.replaceAll('.', '\\.').replaceAll('*', '(.+)')}$`);

const unknownAmong = (found, keyOf = text => text) =>
  found.filter(({ text }) => {
    const pattern = patternOf(keyOf(text));
    return !names.some(name => pattern.test(name));
  });

test('the code uses no unknown key', () => {
  const used = findInSource({
    // Of a list of keys, only the last must exist.
    CallExpression: ({ callee, arguments: [key] }) =>
      callee.name === 't' && textsOf(key.elements?.at(-1) ?? key),
    Literal: ({ value }) =>
      KEY.test(value) && sections.has(value.split('.')[0]) && [value],
  });
  const isNotice = ({ text }) => keys.includes(`notices.${text}.title`);

  expect(used.map(({ text }) => text)).toContain('menu.*');
  expect(unknownAmong(used).filter(each => !isNotice(each))).toEqual([]);
});

test('every notice has a title and a body', () => {
  const codes = findInSource({
    Property: ({ key, value }) => key.name === 'code' && textsOf(value),
  }).filter(({ text }) => CATEGORIES.includes(text.split('.')[0]));

  expect(codes).not.toEqual([]);
  expect(unknownAmong(codes, code => `notices.${code}.title`)).toEqual([]);
  expect(unknownAmong(codes, code => `notices.${code}.body`)).toEqual([]);
});

test('every key is used', () => {
  const templates = [...words]
    .filter(text => /^[\w.*-]+$/.test(text) && /\w\w/.test(text))
    .filter(text => text.includes('*'))
    .map(patternOf);

  // As it stands, or through a template whose holes the code can fill.
  const isWritten = text =>
    words.has(text) ||
    templates.some(template => template.exec(text)?.slice(1).every(isWritten));

  expect(isWritten('menu.Nowhere')).toBe(false);
  expect(keys.filter(key => !namesOf(key).some(isWritten))).toEqual([]);
});
