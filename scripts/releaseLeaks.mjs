import path from 'node:path';
import { DEMO_LOGINS, DEMO_PASSWORD } from '../dev/demo/logins.js';

const PROJECT_ROOT = path.join(import.meta.dirname, '..');
const APP_MODULE = path.normalize('src/App.js');
const DEVELOPMENT_PATH = /^(dev|test|bench)[\\/]/;
const DEMO_CREDENTIALS = [DEMO_PASSWORD, ...Object.values(DEMO_LOGINS)];

/** Returns the development modules in `sources` and the demo credentials in `code`. */
export const findLeaks = ({ sources, code }) => {
  const modulePaths = sources.map(source =>
    path.relative(PROJECT_ROOT, source),
  );
  // Otherwise a change in a bundler's path format would make every build pass.
  if (!modulePaths.includes(APP_MODULE))
    throw new Error(`sources does not include ${APP_MODULE}`);
  return [
    ...modulePaths.filter(modulePath => DEVELOPMENT_PATH.test(modulePath)),
    ...DEMO_CREDENTIALS.filter(credential => code.includes(credential)),
  ];
};
