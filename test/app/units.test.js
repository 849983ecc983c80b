import { expect, test } from 'vitest';
import { HOURS, MONEY } from '../../src/Screens/Contracts/units.js';

test.for([
  ['20', 1200],
  ['17.5', 1050],
  ['151,67', 9100],
  ['17:30', 1050],
  ['17 h 05', 1025],
  ['-3', '-3'],
  ['17:75', '17:75'],
])('"%s" hours are read as %j', ([text, expected]) => {
  expect(HOURS.parse(text)).toBe(expected);
});

test('every minute of an hour is read back from its text', () => {
  const minutes = Array.from({ length: 60 }, (_, index) => 1020 + index);

  expect(minutes.map(HOURS.format).map(HOURS.parse)).toEqual(minutes);
});

test.for([
  ['2125', 212_500],
  ['2,125.50', 212_550],
  ['2.125,50', 212_550],
  ['2 125,5', 212_550],
  ['19.99', 1999],
  ['-21', '-21'],
])('the amount "%s" is read as %j', ([text, expected]) => {
  expect(MONEY.parse(text)).toBe(expected);
});
