import path from 'node:path';
import { DEMO_LOGINS, DEMO_PASSWORD } from '../dev/demo/logins.js';

const root = path.join(import.meta.dirname, '..');

const TOOLING = /^(dev|test|bench)[\\/]/;

/** The tooling files among a build's `sources`, and the demo's logins in its `code`. */
export const leaksIn = ({ sources, code }) => [
  ...sources
    .map(source => path.relative(root, source))
    .filter(file => TOOLING.test(file)),
  ...[DEMO_PASSWORD, ...Object.values(DEMO_LOGINS)].filter(secret =>
    code.includes(secret),
  ),
];
