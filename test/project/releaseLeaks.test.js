import path from 'node:path';
import { expect, test } from 'vitest';
import { DEMO_LOGINS } from '../../dev/demo/logins.js';
import { leaksIn } from '../../scripts/releaseLeaks.mjs';

test('the release check names a stand-in and a demo login, and lets a library’s own dev folder pass', () => {
  const sources = [
    'src/App.js',
    'node_modules/library/dev/index.js',
    'dev/standIns/index.js',
  ].map(file => path.resolve(file));

  expect(leaksIn({ sources, code: `signIn("${DEMO_LOGINS.agent}")` })).toEqual([
    path.normalize('dev/standIns/index.js'),
    DEMO_LOGINS.agent,
  ]);
});
