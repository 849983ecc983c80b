import { expect, test } from 'vitest';
import { stringifyPage } from '../../server/sync/pageJson.js';

const QUAY = '{"name":"Quay \\"7\\", [east]"}';
const DEPOT = '{"name":"Dépôt"}';

test.for([
  ['an empty list', [], []],
  ['a list', [QUAY, DEPOT], [{ name: 'Quay "7", [east]' }, { name: 'Dépôt' }]],
  ['no entity', {}, {}],
  [
    'lists by entity',
    { sites: [QUAY], 'catalogue-items': [DEPOT] },
    {
      sites: [{ name: 'Quay "7", [east]' }],
      'catalogue-items': [{ name: 'Dépôt' }],
    },
  ],
])('a page with %s is valid JSON', ([, texts, expected]) => {
  const fields = { removed: ['a'], more: false };

  expect(JSON.parse(stringifyPage('records', texts, fields))).toEqual({
    records: expected,
    ...fields,
  });
});
