import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { Visitor, parseSync } from 'vite';

const ROOT = path.resolve(import.meta.dirname, '../..');
const FOLDERS = ['domain', 'server', 'src', 'web', 'phone'];
const LEFT_OUT = /node_modules|translations[\\/]\w\w[\\/]/;

const files = FOLDERS.flatMap(folder =>
  readdirSync(path.join(ROOT, folder), { recursive: true }).map(name =>
    path.join(folder, name),
  ),
)
  .filter(name => name.endsWith('.js') && !LEFT_OUT.test(name))
  .map(name => {
    const text = readFileSync(path.join(ROOT, name), 'utf8');
    return { name, tree: parseSync(name, text, { lang: 'jsx' }).program };
  });

/** The texts that an expression may give. A template's holes become `*`. */
export const textsOf = node => {
  switch (node?.type) {
    case 'Literal':
      return typeof node.value === 'string' ? [node.value] : [];
    case 'TemplateLiteral':
      return [node.quasis.map(({ value }) => value.cooked).join('*')];
    case 'ConditionalExpression':
      return [node.consequent, node.alternate].flatMap(textsOf);
    case 'LogicalExpression':
      return [node.left, node.right].flatMap(textsOf);
    case 'ArrayExpression':
      return node.elements.flatMap(textsOf);
    case 'ObjectExpression':
      return node.properties.flatMap(({ value }) => textsOf(value));
    case 'JSXExpressionContainer':
      return textsOf(node.expression);
    default:
      return [];
  }
};

/** `{ file, text }` for each text that `pickers`, by node type, find in the product. */
export const findInSource = pickers =>
  files.flatMap(({ name, tree }) => {
    const texts = [];
    const visits = Object.entries(pickers).map(([type, pick]) => [
      type,
      node => texts.push(...(pick(node) || [])),
    ]);
    new Visitor(Object.fromEntries(visits)).visit(tree);
    return texts.map(text => ({ file: name, text }));
  });
