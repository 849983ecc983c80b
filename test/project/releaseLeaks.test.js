import path from 'node:path';
import { expect, test } from 'vitest';
import { DEMO_LOGINS, DEMO_PASSWORD } from '../../dev/demo/logins.js';
import { findLeaks } from '../../scripts/releaseLeaks.mjs';

const createBuild = ({ modules = [], code = '' }) => ({
  sources: ['src/App.js', ...modules].map(file => path.resolve(file)),
  code,
});

test('a module from dev/ is a leak', () => {
  const build = createBuild({ modules: ['dev/standIns/index.js'] });
  expect(findLeaks(build)).toEqual([path.normalize('dev/standIns/index.js')]);
});

test('a module from a library’s own dev directory is not a leak', () => {
  const build = createBuild({ modules: ['node_modules/library/dev/index.js'] });
  expect(findLeaks(build)).toEqual([]);
});

test.each([DEMO_LOGINS.agent, DEMO_PASSWORD])(
  'the demo credential %s is a leak',
  credential => {
    const build = createBuild({ code: `signIn("${credential}")` });
    expect(findLeaks(build)).toEqual([credential]);
  },
);

test('a source list without the app module throws', () => {
  expect(() => findLeaks({ sources: [], code: '' })).toThrow('App.js');
});
