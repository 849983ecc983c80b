import { expect, test, vi } from 'vitest';
import { createPdf } from '../../server/documents/pdf.js';
import { FONTS, writeText } from '../../server/documents/pdfText.js';

const ROOM = 'غرفة';
const LEAK = 'تسرب';

const reverseWord = word => [...word].reverse().join('');

/** Returns the lines that `text` prints as, from left to right, with ROOM and LEAK by name. */
const printLines = (text, { locale = 'en', ...options } = {}) => {
  const pdf = createPdf({ title: 'Test', organizationName: 'Test', locale });
  const drawText = vi.spyOn(pdf.doc, 'text');
  writeText(pdf, text, options);

  const linesByY = new Map();
  for (const [run, , y] of drawText.mock.calls) {
    const isReversed = FONTS.regular.layout(run).direction === 'rtl';
    linesByY.set(
      y,
      (linesByY.get(y) ?? '') + (isReversed ? reverseWord(run) : run),
    );
  }
  return [...linesByY.values()].map(line =>
    line
      .replaceAll('\u00a0', ' ')
      .replaceAll(reverseWord(ROOM), 'ROOM')
      .replaceAll(reverseWord(LEAK), 'LEAK'),
  );
};

test.each([
  ['Arabic digits keep their order', `${ROOM} ١٢٣`, '١٢٣ ROOM'],
  ['Arabic digits alone keep their order', '١٢٣', '١٢٣'],
  ['a number attached to a word keeps its order', `${ROOM}12`, '12ROOM'],
  ['brackets face inwards', `${LEAK} (${ROOM})`, '(ROOM) LEAK'],
  [
    'a Latin name keeps its order',
    `${LEAK} Harbour Point ${ROOM}`,
    'ROOM Harbour Point LEAK',
  ],
  [
    'an English sentence keeps its direction',
    `See ${LEAK} ${ROOM} now`,
    'See ROOM LEAK now',
  ],
  [
    'a time range stays left to right',
    `${ROOM} 08:00–10:00`,
    '08:00–10:00 ROOM',
  ],
  [
    'a phone number stays left to right',
    `${ROOM} +33 6 12 34 56 78`,
    '+33 6 12 34 56 78 ROOM',
  ],
  ['a door code stays left to right', `${ROOM} 45-21#`, '45-21# ROOM'],
])('%s', (_, text, expected) => {
  expect(printLines(text)).toEqual([expected]);
});

test('an Arabic document starts a sentence on the right, even with a Latin name', () => {
  expect(printLines(`Maria ${ROOM}`, { locale: 'ar' })).toEqual(['ROOM Maria']);
});

test.each([
  [' · ', ' · '],
  [', ', ' ,'],
])(
  'a number after "%s" stays with its Arabic word',
  (separator, mirroredSeparator) => {
    expect(printLines(`Maria${separator}12 ${ROOM}`, { locale: 'ar' })).toEqual(
      [`ROOM 12${mirroredSeparator}Maria`],
    );
  },
);

test('wrapped text has its first words on the first line', () => {
  expect(
    printLines(`${LEAK} Harbour Point ${ROOM} 12`, { width: 105 }),
  ).toEqual(['Harbour Point LEAK', '12 ROOM']);
});

test('truncated text ends on the left', () => {
  expect(
    printLines(`${LEAK} ${ROOM} Harbour`, { width: 75, lines: 1 }),
  ).toEqual(['…ROOM LEAK']);
});

test('long text flows onto a second page', () => {
  const pdf = createPdf({
    title: 'Test',
    organizationName: 'Test',
    locale: 'ar',
  });
  writeText(pdf, `${ROOM}\n`.repeat(70));
  expect(pdf.doc.bufferedPageRange().count).toBe(2);
});
