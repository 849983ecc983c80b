// Edge cases by kind. Most are well-formed, so that they pass a schema and reach the rules and SQL.

export const PROTOTYPE_KEYS = [
  '__proto__',
  'constructor',
  'toString',
  'valueOf',
  'toJSON',
  'length',
];

// PostgreSQL refuses these. As a group of their own, they are picked often
// wherever a schema accepts them.
const UNSTORABLE_TEXTS = ['a\0b', '\ud800', 'a\udfff'];

const TEXTS = [
  ...UNSTORABLE_TEXTS,
  ...['', ' ', '\n\n\n', '\u0001\u001b\u007f', '\ufffe\uffff'],
  ...[
    '\u202eabc',
    '\u200b',
    '\u0301\u0301',
    'İß',
    'مرحبا 12 abc',
    '👩‍👩‍👧'.repeat(5),
    '清扫',
  ],
  ...[
    "'; --",
    '%_\\',
    '{"a","b"}',
    '\\u0000',
    '$1 $&',
    '=1+1',
    '../..',
    '%',
    '%00',
    '<a>]]>&',
  ],
  ...['{{site}} $t(menu.Hours)', 'a\n'.repeat(60), 'a\n'.repeat(250)],
  ...[40, 120, 500, 2000, 5000].map(length => 'W'.repeat(length)),
  ...PROTOTYPE_KEYS,
];

const DATES = [
  ...[
    '0000-01-01',
    '1999-12-31',
    '2000-01-01',
    '2099-12-31',
    '2099-12-28',
    '9999-12-31',
  ],
  ...[
    '2027-02-29',
    '2028-02-29',
    '2027-13-01',
    '+275760-09-13',
    '2026-03-04',
    '2028-03-04',
  ],
  ...[
    '2027-03-03',
    '2027-03-04',
    '2027-03-05',
    '2027-03-11',
    '2027-03-28',
    '2027-10-31',
  ],
];

const INSTANTS = [
  ...[
    '0000-01-01T00:00:00+23:59',
    '1970-01-01T00:00:00Z',
    '2000-01-01T00:00:00Z',
  ],
  ...[
    '2099-12-31T23:59:59.999Z',
    '9999-12-31T23:59:59-23:59',
    '2026-03-05T00:00:00Z',
  ],
  ...['2027-03-04T24:00:00Z', '2027-03-04T23:59:60Z', '2027-03-04T06:00Z'],
  ...['2027-03-04T06:00:00+99:99', `2027-03-04T06:00:00.${'9'.repeat(400)}Z`],
];

const TIMES = [
  '00:00',
  '02:30',
  '08:00',
  '10:00',
  '23:59',
  '24:00',
  '8:00',
  '08:00:00',
];

const CURSORS = [
  '0.aaaaaaaaaa',
  'zzzzzzzzzz.aaaaaaaaaa.zzzzzzzzzz',
  '-1.aaaaaaaaaa',
  '..',
];

const KEYWORDS = `
  planned in_progress paused done cancelled scheduled pending approved rejected delivered
  open resolved closed accepted refused absence incident day following agent supervisor
  manager report quality request fr csv xlsx people planning catalogue`
  .trim()
  .split(/\s+/);

const NUMBERS = [
  0,
  -1,
  1,
  2,
  7,
  52,
  720,
  999,
  1440,
  0.5,
  2 ** 31,
  2 ** 53,
  1e308,
];

const STRUCTURES = [
  ...[null, {}, [], [null], [[]], [1, 7], [4, 4], ['a', 'a'], PROTOTYPE_KEYS],
  ...PROTOTYPE_KEYS.map(key => ({ [key]: { isPolluted: true } })),
];

const VALUES_BY_PATTERN = [
  [/^\d{4}-\d\d-\d\d$/, DATES],
  [/^\d{4}-\d\d-\d\dT/, [...INSTANTS, ...CURSORS]],
  [/^\d\d:\d\d$/, TIMES],
];

/** Edge cases of the same kind as `value`. `ids` are the ids of stored records. */
export const listSimilarValues = (value, ids) => {
  if (typeof value === 'number') return NUMBERS;
  if (typeof value === 'boolean') return [!value];
  if (Array.isArray(value))
    return [[], [...value, ...value], Array(100).fill(value[0])];
  if (typeof value !== 'string') return STRUCTURES;
  if (KEYWORDS.includes(value)) return KEYWORDS;
  if (/^[0-9a-f]{8}-/.test(value)) return [...ids, value.toUpperCase()];

  const [, cursorScope] = /^\w+\.([\w-]{10})$/.exec(value) ?? [];
  if (cursorScope)
    return CURSORS.map(cursor => cursor.replace('aaaaaaaaaa', cursorScope));
  return (
    VALUES_BY_PATTERN.find(([pattern]) => pattern.test(value))?.[1] ?? TEXTS
  );
};

/** Every edge case, as one list per kind. */
export const listValueGroups = ids => [
  TEXTS,
  UNSTORABLE_TEXTS,
  UNSTORABLE_TEXTS.map(text => [text]),
  DATES,
  INSTANTS,
  TIMES,
  CURSORS,
  KEYWORDS,
  NUMBERS,
  STRUCTURES,
  [true, false],
  ids,
  ids.map(id => [id]),
];
