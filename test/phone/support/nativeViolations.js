import { readFileSync } from 'node:fs';

// React Native declares its roles only as a Flow type.
const ROLE_TYPE = readFileSync(
  require.resolve('react-native/Libraries/Components/View/ViewAccessibility'),
  'utf8',
).match(/export type Role =([^;]+)/)[1];

const ALLOWED_STYLES = [
  // Text and Image convert these in JavaScript.
  'userSelect',
  'verticalAlign',
  'objectFit',
  // The stack navigator sets this on its cards, and the native side ignores it.
  'visibility',
];

const CSS_ONLY_VALUE =
  /^(fixed|sticky|grid|block|calc\(.*|[\d.]+(px|r?em|v[hw]))$/;

/** Lists the text, roles, styles and nesting in a rendered `tree` that only a browser accepts. */
export const findNativeViolations = tree => {
  const { StyleSheet } = require('react-native');
  const nativeStyles =
    require('react-native/Libraries/Components/View/ReactNativeStyleAttributes').default;
  const violations = new Set();

  const isValidStyle = (name, value) =>
    (name in nativeStyles || ALLOWED_STYLES.includes(name)) &&
    !Number.isNaN(value) &&
    !(typeof value === 'string' && CSS_ONLY_VALUE.test(value));

  const checkNode = (node, parent, isInKeyboardArea) => {
    if (typeof node === 'string') {
      if (parent?.type !== 'Text') violations.add(`"${node}" outside <Text>`);
      return;
    }
    const { role, style, avoidsKeyboard } = node.props;
    if (avoidsKeyboard && isInKeyboardArea)
      violations.add('the keyboard’s height is added twice');
    if (role && !ROLE_TYPE.includes(`'${role}'`))
      violations.add(`role: ${role}`);
    for (const [name, value] of Object.entries(
      StyleSheet.flatten(style) ?? {},
    )) {
      if (!isValidStyle(name, value)) violations.add(`${name}: ${value}`);
    }
    const isKeyboardArea =
      node.type !== 'Modal' && (avoidsKeyboard || isInKeyboardArea);
    node.children?.forEach(child => checkNode(child, node, isKeyboardArea));
  };

  [tree].flat().forEach(root => checkNode(root));
  return [...violations];
};
