import { expect, test } from 'vitest';
import {
  getInitialValues,
  previewMinutes,
  toCorrectionTimes,
} from '../../src/Screens/Hours/correctionForm.js';

const TIME_ZONE = 'Europe/Paris';

const NIGHT = {
  date: '2027-03-01',
  startedAt: '22:00',
  endedAt: '06:00',
  endsNextDay: true,
  breakMin: '30',
};

const NIGHT_TIMES = {
  startedAt: '2027-03-01T21:00:00.000Z',
  endedAt: '2027-03-02T05:00:00.000Z',
};

test('a night ends on the next day', () => {
  expect(toCorrectionTimes(NIGHT, TIME_ZONE)).toEqual({
    ...NIGHT_TIMES,
    breakMin: 30,
  });
});

test('the night when clocks go forward is an hour shorter', () => {
  expect(previewMinutes({ ...NIGHT, date: '2027-03-27' }, TIME_ZONE)).toBe(390);
});

test('a break that is not whole minutes is refused on its field', () => {
  expect(() =>
    toCorrectionTimes({ ...NIGHT, breakMin: '0,5' }, TIME_ZONE),
  ).toThrow(expect.objectContaining({ fields: { breakMin: 'not_minutes' } }));
});

test('recorded pauses become the break', () => {
  const entry = { ...NIGHT_TIMES, recordedMin: 450 };

  expect(getInitialValues(entry, undefined, TIME_ZONE)).toEqual(NIGHT);
});

test('a clock left running opens with its start and no end', () => {
  const entry = { ...NIGHT_TIMES, endedAt: null, recordedMin: 0 };

  expect(getInitialValues(entry, NIGHT_TIMES, TIME_ZONE)).toEqual({
    ...NIGHT,
    endedAt: null,
    breakMin: '',
  });
});
