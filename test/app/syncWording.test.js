import { inferCommandName } from '@tidyround/domain/commands/inferCommandName';
import { commands } from '@tidyround/domain/commands/registry';
import { readSnapshot } from '@tidyround/domain/records/snapshot';
import { formatDate } from '@tidyround/domain/translations/formats';
import {
  getI18n,
  translatorFor,
} from '@tidyround/domain/translations/translator';
import { expect, test } from 'vitest';
import { formatValue, isContent } from '../../src/Screens/Sync/formatValue.js';
import { formFor } from '../../src/Screens/Sync/formFor.js';
import { wordWrite } from '../../src/Screens/Sync/wordWrite.js';

const byId = records => new Map(Object.entries(records));

const wording = {
  t: translatorFor('en'),
  format: { date: (date, style) => formatDate(date, 'en', style) },
  records: readSnapshot({
    sites: byId({ harbour: { name: 'Harbour Point' } }),
    users: byId({ awa: { displayName: 'Awa' }, jo: { displayName: 'Jo' } }),
    assignments: byId({ round: { siteId: 'harbour' } }),
    orders: byId({ order: { siteId: 'harbour' } }),
    'catalogue-items': byId({ bags: { name: 'Bin bags' } }),
  }),
};

const write = (method, path, body) => {
  const [, entity, recordId] = path.split('/');
  const command = inferCommandName({ method, path, body });
  return { id: 'write', command, method, path, body, entity, recordId };
};

test('every kind of record and every field that a write can hold has a name', () => {
  const keys = commands.flatMap(({ entity, schema }) => [
    `sync.entities.${entity}`,
    ...Object.keys(schema.shape)
      .filter(isContent)
      .map(name => `fieldNames.${name}`),
  ]);
  expect(keys.filter(key => !getI18n('en').exists(key))).toEqual([]);
});

test.for([
  [
    'Started, Harbour Point',
    'POST',
    '/interventions',
    { assignmentId: 'round' },
  ],
  [
    'Report, Leak, 2 photos',
    'POST',
    '/reports',
    { title: 'Leak', photoIds: ['a', 'b'] },
  ],
  [
    'Order, Harbour Point, 1 item',
    'POST',
    '/orders',
    { siteId: 'harbour', lines: [{}] },
  ],
  [
    'Order, Rejected, Harbour Point',
    'PATCH',
    '/orders/order',
    { status: 'rejected' },
  ],
  ['Appointment, Awa', 'POST', '/appointments', { agentId: 'awa' }],
  ['Order, Deleted', 'DELETE', '/orders/gone', {}],
])('a queued write reads "%s"', ([words, ...parts]) => {
  const { title, details } = wordWrite(write(...parts), wording);
  expect([title, ...details].join(', ')).toBe(words);
});

test.for([
  ['agentIds', ['awa', 'jo'], 'Awa, Jo'],
  ['sectorId', 'gone', 'Not on this device'],
  ['repeatUntil', '2027-03-04', '4 March 2027'],
  ['repeatUntil', null, '(empty)'],
  ['weekdays', [1, 7], 'Mon, Sun'],
  ['weeklyRepeat', false, 'No'],
  [
    'monthlyRepeat',
    { everyMonths: 3, weekday: 2, ordinal: 1 },
    'First Tuesday · Every 3 months',
  ],
  ['siteIds', ['harbour'], 'Harbour Point'],
  ['toUserId', 'jo', 'Jo'],
  [
    'exceptions',
    [{ assignmentId: 'round', toUserId: null }],
    'Harbour Point · Nobody',
  ],
  [
    'visits',
    [{ assignmentId: 'round', date: '2027-03-04' }],
    'Harbour Point · 4 March 2027',
  ],
  ['durationMin', 90, '1 h 30'],
  ['lines', [{ itemId: 'bags', qty: 4 }], '4 × Bin bags'],
  ['items', [{ label: 'Bins', rating: 0, note: 'Full' }], 'Bins · 0/5 · Full'],
])('a value of %s is shown in words', ([name, value, words]) => {
  expect(formatValue(name, value, wording)).toBe(words);
});

test('"Edit" is offered only where a form can hold the whole write', () => {
  const formOf = (...parts) => formFor(write(...parts), wording.records);
  const on = '2027-03-04';

  expect(formOf('POST', '/orders', {})).toEqual([
    'OrderForm',
    { rejectedWriteId: 'write' },
  ]);
  expect(formOf('PATCH', '/assignments/round', { on, end: '11:00' })).toEqual([
    'AssignmentForm',
    { rejectedWriteId: 'write', id: 'round', date: on },
  ]);
  expect(formOf('PATCH', '/assignments/round', { on, cancelled: true })).toBe(
    null,
  );
  expect(formOf('PATCH', '/orders/order', { status: 'rejected' })).toBe(null);
  expect(formOf('PATCH', '/reports/gone', { title: 'Leak' })).toBe(null);
  expect(formOf('POST', '/interventions', { assignmentId: 'round' })).toBe(
    null,
  );
});

test.for([
  [
    'dashboardWidgets',
    ['orders', 'assignments'],
    'Pending orders\nToday’s assignments',
  ],
  ['sidebarPins', ['hours'], 'Hours'],
  ['theme', 'system', 'Same as the device'],
])(
  'a conflict in %s shows the names from Settings',
  ([name, value, expected]) => {
    expect(formatValue(name, value, wording)).toBe(expected);
  },
);

test('notification categories show as the names of those that are on', () => {
  const value = { assignment: true, quality: false, order: true };

  expect(formatValue('notifyCategories', value, wording)).toBe(
    'Planning, Orders',
  );
});
