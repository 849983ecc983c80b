import { createRequire } from 'node:module';
import { expect, test } from 'vitest';
import { findInSource, textsOf } from './source.js';

const glyphs = createRequire(import.meta.url)(
  '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json',
);

// An object under `icon` is a style.
const iconsIn = ({ name }, value) =>
  (value?.type === 'ObjectExpression'
    ? /ICONS$/
    : /^icon$|^inputIcon$|ICONS?$/
  ).test(name) && textsOf(value);

test('every icon is in the font', () => {
  const icons = findInSource({
    JSXAttribute: ({ name, value }) => iconsIn(name, value),
    Property: ({ key, value }) => iconsIn(key, value),
    VariableDeclarator: ({ id, init }) => iconsIn(id, init),
    AssignmentPattern: ({ left, right }) => iconsIn(left, right),
    JSXOpeningElement: ({ name, attributes }) =>
      name.name === 'Icon' &&
      textsOf(attributes.find(each => each.name?.name === 'name')?.value),
  });

  expect(icons.map(({ text }) => text)).toEqual(
    expect.arrayContaining(['broom', 'pin-outline', 'radiobox-marked']),
  );
  expect(icons.filter(({ text }) => !(text in glyphs))).toEqual([]);
});
